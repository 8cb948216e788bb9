import { legacyHookDecode } from '@exodus/bytes/encoding.js';

import { planBackup } from '@/utils/backup/plan';
import { readBackup } from '@/utils/backup/reading';
import { LIMITS, MEGABYTE } from '@/utils/limits';
import { loadCatalogs, withTypesOf } from '@/utils/locale/languages';
import { photosOf } from '@/utils/product/photos';
import { fail, Refusal } from '@/utils/result';
import { readCsv, textIn } from '@/utils/spreadsheet/csv';
import { planSheet, usableSheets } from '@/utils/spreadsheet/plan';

/** @import { Words } from '@/utils/locale/en/words' */
/** @import { Plan, Shelf } from './plan' */
/** @import { Sheet } from '@/utils/spreadsheet/table' */
/** @import { Readable, ZipEntry } from '@/utils/backup/zip' */

/**
 * A file that has been read, and can say what importing it would do.
 * @typedef {object} Source
 * @property {(shelf: Shelf, context: Parameters<typeof planSheet>[2]) => Plan} plan
 * @property {Map<string, ZipEntry>} photos By the bare name that a record gives.
 */

const ZIP_START = /^PK[\x03\x05]/;
const JSON_START = /^(ï»¿)?\s*(\{\s*("|\}|$)|\[\s*[{\]])/;

/** @type {(size: number, megabytes: number) => void} */
function ensureWithin(size, megabytes) {
  if (size > megabytes * MEGABYTE) throw new Refusal(fail('fileTooLarge', megabytes));
}

/**
 * A sheet may be in any of the app's languages, whichever is in use.
 * @type {(readSheets: (words: Words) => Sheet[] | Promise<Sheet[]>, inUse: Words) => Promise<Source>}
 */
async function sheetSource(readSheets, inUse) {
  const catalogs = await loadCatalogs();
  const words = { ...withTypesOf(inUse, catalogs), catalogs };
  const usable = usableSheets(await readSheets(words), words);
  return {
    plan: (shelf, context) => planSheet(usable, shelf, { ...context, words }),
    photos: new Map(),
  };
}

/** @type {(bytes: Uint8Array, folder?: Map<string, ZipEntry>) => Source} */
function backupSource(bytes, folder = new Map()) {
  const backup = readBackup(legacyHookDecode(bytes));
  const photos = new Map();
  // Looked up by what the records name, so no name in the archive ever becomes a path.
  for (const name of [...backup.records.values()].flatMap(photosOf)) {
    const entry = folder.get(`photos/${name}`);
    if (entry && entry.size > LIMITS.photoMegabytes * MEGABYTE)
      throw new Refusal(fail('photoTooLarge', LIMITS.photoMegabytes));
    if (entry) photos.set(name, entry);
  }
  return { plan: (shelf) => planBackup(backup, shelf), photos };
}

/** @type {(file: Readable, words: Words) => Promise<Source>} */
async function zipSource(file, words) {
  const { entries, readSheets } = await (await import('@/utils/backup/zip')).openZip(file);
  if (readSheets) {
    ensureWithin(file.size, LIMITS.sheetMegabytes);
    return sheetSource(readSheets, words);
  }
  const records = entries.find(({ name }) => name.endsWith('.json'));
  if (!records) throw new Refusal(fail('notImportable'));
  ensureWithin(records.size, LIMITS.jsonMegabytes);
  // One that the user has unpacked and packed again has everything in a folder.
  const depth = records.name.lastIndexOf('/') + 1;
  return backupSource(
    await records.bytes(),
    new Map(entries.map((entry) => [entry.name.slice(depth), entry])),
  );
}

/**
 * Goes by what is in the file, not by its name. Throws a Refusal that names the cause.
 * @param {Readable} file
 * @param {Words} words
 * @returns {Promise<Source>}
 */
export async function readSource(file, words) {
  if (file.size === 0) throw new Refusal(fail('fileEmpty'));
  const start = String.fromCharCode(...(await file.read(0, 64)));
  if (ZIP_START.test(start)) return zipSource(file, words);
  const isJson = JSON_START.test(start);
  ensureWithin(file.size, isJson ? LIMITS.jsonMegabytes : LIMITS.sheetMegabytes);
  const bytes = await file.read(0, file.size);
  return isJson
    ? backupSource(bytes)
    : sheetSource((all) => [{ name: '', rows: readCsv(textIn(bytes), all) }], words);
}
