const path = require('node:path');

const { generateSW } = require('workbox-build');

const WORKER = 'sw.js';

/** A new worker waits for the old one's tabs, whose later chunks only the old one holds. */
async function writeWorker(folder) {
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*'],
    // Given here, since the default leaves out the font and the decoder, which are under node_modules.
    globIgnores: ['metadata.json', '**/*.map'],
    swDest: path.join(folder, WORKER),
    // The screen's address is the query.
    ignoreURLParametersMatching: [/./],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  // A file that is left out, as one past Workbox's size limit is, would be missing offline.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

module.exports = { WORKER, writeWorker };
