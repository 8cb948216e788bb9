const { once } = require('node:events');
const { readFileSync } = require('node:fs');
const http = require('node:http');
const path = require('node:path');
const { buffer } = require('node:stream/consumers');

const sirv = require('sirv');

const { createAccount, createDevice } = require('../support/fakeICloud');
const { controlsPage, withLabel } = require('./pages');
const { createRevenueCat } = require('./revenueCat');

const BUILD = path.join(__dirname, '../../.sandbox');

// RevenueCat's SDK posts analytics to its own host, whatever the proxy. This forbids every other host.
const POLICY = "default-src 'self' blob: data: 'unsafe-inline' 'wasm-unsafe-eval'";

/** Serves the sandbox's build on loopback, with one Apple Account that lives in memory. */
async function startSandbox(port = 0) {
  const account = createAccount();
  const revenueCat = createRevenueCat();
  const devices = new Map();
  let signedInTo = account;

  // A call's bytes stand in for the file on the device.
  const transfers = new Map();
  const disk = {
    exists: (name) => transfers.has(name),
    read: (name) => transfers.get(name),
    write: (name, bytes) => transfers.set(name, bytes),
  };
  const setRoomOnDevices = (room) => devices.forEach((device) => (device.roomFor = room));

  function signIn(next) {
    signedInTo = next;
    devices.forEach((device) => device.signIn(next));
  }

  const controls = {
    'End the subscription': revenueCat.lapse,
    'Sign out of iCloud': () => signIn(null),
    'Sign in to iCloud': () => signIn(account),
    'Fill iCloud': () => (account.roomFor = 0),
    'Make room in iCloud': () => (account.roomFor = Infinity),
    'Make the devices refuse writes': () => setRoomOnDevices(0),
    'Let the devices write again': () => setRoomOnDevices(Infinity),
    'Delete the iCloud copy': () => account.files.clear(),
  };

  async function callICloud(method, query, body) {
    const id = query.get('device');
    if (!devices.has(id)) devices.set(id, createDevice(signedInTo, disk));
    const file = Symbol(method);
    const extra = { createFile: [body.toString()], uploadFile: [file], downloadFile: [file] };
    if (method === 'uploadFile') transfers.set(file, body);
    try {
      const result = await devices
        .get(id)
        .native[method](query.get('path'), ...(extra[method] ?? []), query.get('scope'));
      return method === 'downloadFile' ? transfers.get(file) : JSON.stringify(result ?? null);
    } finally {
      transfers.delete(file);
    }
  }

  const files = sirv(BUILD);
  const app = withLabel(readFileSync(path.join(BUILD, 'index.html'), 'utf8'));

  async function respond(request, response) {
    const { pathname, searchParams } = new URL(request.url, 'http://127.0.0.1');
    const body = await buffer(request);
    const send = (type, content) => response.setHeader('Content-Type', type).end(content);
    response.setHeader('Content-Security-Policy', POLICY);

    if (pathname === '/' || pathname === '/index.html') return send('text/html', app);
    if (pathname === '/controls') {
      const done = new URLSearchParams(body.toString()).get('do');
      const isKnown = Object.hasOwn(controls, done);
      if (isKnown) controls[done]();
      return send('text/html', controlsPage(Object.keys(controls), isKnown && done));
    }
    if (pathname.startsWith('/icloud/'))
      return response.end(await callICloud(path.posix.basename(pathname), searchParams, body));
    const answer = revenueCat.answer(pathname, body);
    return answer ? send('application/json', JSON.stringify(answer)) : files(request, response);
  }

  const server = http.createServer((request, response) =>
    respond(request, response).catch(({ code }) => response.writeHead(409).end(String(code))),
  );
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    account,
    devices,
    controls,
    close: () => server.close(),
  };
}

module.exports = { startSandbox };
