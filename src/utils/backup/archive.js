import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import { chunked } from '@/utils/lists';

const PHOTOS_AT_ONCE = 20;

/**
 * Streams a ZIP of the export file and the photos, so that only a few photos are in memory at a time.
 * @param {{ name: string, text: string }} exportFile
 * @param {{ names: string[], read: (name: string) => Promise<Uint8Array | null> }} photos
 * @param {(pieces: Uint8Array[]) => void} append
 */
export async function writeArchive(exportFile, photos, append) {
  /** @type {Uint8Array[]} */
  const ready = [];
  // fflate catches what its callback throws, so a failing `append` is called from outside it.
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    ready.push(bytes);
  });
  const flush = () => append(ready.splice(0));

  /** @type {(file: ZipDeflate | ZipPassThrough, bytes: Uint8Array) => void} */
  function add(file, bytes) {
    zip.add(file);
    file.push(bytes, true);
  }

  add(new ZipDeflate(exportFile.name, { level: 1 }), strToU8(exportFile.text));
  for (const names of chunked(photos.names, PHOTOS_AT_ONCE)) {
    const contents = await Promise.all(names.map((name) => photos.read(name)));
    // A photo is compressed already.
    contents.forEach(
      (bytes, index) => bytes && add(new ZipPassThrough(`photos/${names[index]}`), bytes),
    );
    flush();
  }
  zip.end();
  flush();
}
