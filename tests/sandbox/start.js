const { startSandbox } = require('./server');

startSandbox(Number(process.env.PORT ?? 8082)).then(({ url }) =>
  console.log(
    `The sandbox is at ${url}\nOpen it in two browser profiles, or in one window and a private one.`,
  ),
);
