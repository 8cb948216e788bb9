import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';

/**
 * Streams a ZIP of the export file and the photos, so that only one photo is in memory at a time.
 * @param {{ name: string, text: string }} exportFile
 * @param {{ names: string[], read: (name: string) => Promise<Uint8Array | null> }} photos
 * @param {(bytes: Uint8Array) => void} append
 */
export async function writeArchive(exportFile, photos, append) {
  /** @type {Uint8Array[]} */
  const ready = [];
  // fflate catches what its callback throws, so a failing `append` is called from outside it.
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    ready.push(bytes);
  });
  const flush = () => ready.splice(0).forEach((bytes) => append(bytes));

  /** @type {(file: ZipDeflate | ZipPassThrough, bytes: Uint8Array) => void} */
  function add(file, bytes) {
    zip.add(file);
    file.push(bytes, true);
    flush();
  }

  add(new ZipDeflate(exportFile.name, { level: 1 }), strToU8(exportFile.text));
  for (const name of photos.names) {
    const bytes = await photos.read(name);
    // A photo is compressed already.
    if (bytes) add(new ZipPassThrough(`photos/${name}`), bytes);
  }
  zip.end();
  flush();
}
