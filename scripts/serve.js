const { once } = require('node:events');
const http = require('node:http');
const path = require('node:path');

const sirv = require('sirv');

/** Serves the web build on loopback as a plain static server would: files only, no rewrites. */
async function serveBuild() {
  const server = http.createServer(sirv(path.join(__dirname, '../dist')));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${server.address().port}`, close: () => server.close() };
}

module.exports = { serveBuild };
