import { strFromU8, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/universal';

import { makeDay } from '@/utils/calendar/days';
import { LIMITS, MEGABYTE } from '@/utils/limits';
import { fail, Refusal } from '@/utils/result';
import { unambiguous } from './escaping';

/** @import { Sheet } from './table' */
/** @import { ZipEntry } from '@/utils/backup/zip' */

// The library fills every cell up to the furthest one: here, one with a value past CZ19999.
const FAR_CELL =
  /<(?:\w+:)?(?:c [^>]*?\br=.(?:(?:[D-Z][A-Z]|[A-Z]{3,})\d|[A-Z]+(?:[2-9]\d{4}|\d{6}))[^>]*[^/]>\s*<(?!\/)|row [^>]*?\br=.\d{8})/;

/** @param {unknown} cell */
function textOf(cell) {
  // Dates arrive at midnight in UTC, and numbers with the noise of binary fractions.
  if (cell instanceof Date)
    return makeDay(cell.getUTCFullYear(), cell.getUTCMonth() + 1, cell.getUTCDate());
  if (typeof cell === 'number') return unambiguous(String(Number(cell.toPrecision(15))));
  return String(cell ?? '');
}

/**
 * @param {ZipEntry[]} entries Those of an XLSX file.
 * @returns {Promise<Sheet[]>}
 */
export async function readXlsx(entries) {
  const parts = entries.filter(({ name }) => /\.(xml|rels)$/.test(name));
  if (parts.reduce((sum, { size }) => sum + size, 0) > LIMITS.unpackedMegabytes * MEGABYTE)
    throw new Refusal(fail('sheetTooLargeUnpacked', LIMITS.unpackedMegabytes));

  /** @type {Record<string, Uint8Array>} */
  const unpacked = {};
  for (const { name, bytes } of parts) {
    unpacked[name] = await bytes();
    if (FAR_CELL.test(strFromU8(unpacked[name])))
      throw new Refusal(fail('sheetTooWide', LIMITS.sheetRows, LIMITS.sheetColumns));
  }
  // Packed again without compression, for which the library would want a Worker that phones lack.
  const { buffer } = zipSync(unpacked, { level: 0 });
  const sheets = await readWorkbook(/** @type {ArrayBuffer} */ (buffer)).catch(() => {
    throw new Refusal(fail('fileDamaged'));
  });
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.map((row) => row.map(textOf)),
  }));
}
