// What 0.2.0's own build wrote, through its screens, on two devices of the sandbox. Never change the files.
import { readFileSync } from 'node:fs';

const read = (name) => readFileSync(`${__dirname}/release-0.2.0/${name}`);
const bytesByName = (name, isBinary) =>
  new Map(
    Object.entries(JSON.parse(read(name))).map(([key, text]) => [
      key,
      Buffer.from(text, isBinary(key) ? 'base64' : 'utf8'),
    ]),
  );

export const STORE = JSON.parse(read('localStorage.json'));
export const PHOTOS = bytesByName('photos.json', () => true);
export const CLOUD = bytesByName('cloud.json', (name) => name.startsWith('photo~'));
export const ZIP = read('export.zip');
export const CSV = read('export.csv');
/** The spreadsheet that the shelf began with. */
export const SHEET = read('sheet.csv');
