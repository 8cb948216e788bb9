const { once } = require('node:events');
const http = require('node:http');
const path = require('node:path');

const sirv = require('sirv');

/** Serves the web build on loopback as a plain static server would: files only, no rewrites. */
async function serveBuild(folder = path.join(__dirname, '../dist'), { port = 0, maxAge } = {}) {
  const server = http.createServer(sirv(folder, { maxAge }));
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  };
}

module.exports = { serveBuild };
