import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { analyse } from 'chardet';
import Papa from 'papaparse';

import { LIMITS } from '@/utils/limits';
import { fail, Refusal } from '@/utils/result';
import { findHeadings, ROWS_SEARCHED } from './table';

/** @import { Words } from '@/utils/locale/en/words' */

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_BYTES = 16_384;
// By a few accents, chardet takes Crème for Czech. All the app's Latin languages use Windows-1252.
const OTHER_LATIN = /^(ISO-8859-[29]|windows-125[0478])$/;
const NOT_A_SHEET = /^\s*(<[!?a-z]|%PDF|\{\\rtf)|[\0-\x08]/i;

/**
 * chardet takes seconds over a whole file, so it is shown the part where plain ASCII ends.
 * @param {Uint8Array} bytes
 */
export function textIn(bytes) {
  const from = Math.max(0, bytes.findIndex((byte) => byte > 0x7f) - 1024) & ~1;
  const likely = analyse(bytes.subarray(from, from + SAMPLE_BYTES)).find(
    ({ name }) => !OTHER_LATIN.test(name),
  );
  try {
    return legacyHookDecode(bytes, likely?.name);
  } catch {
    throw new Refusal(fail('notImportable'));
  }
}

/**
 * @param {string} text
 * @param {Words} words
 * @returns {string[][]}
 */
export function readCsv(text, words) {
  if (NOT_A_SHEET.test(text.slice(0, 4096))) throw new Refusal(fail('notImportable'));
  const lines = text.replace(/\r\n?/g, '\n');
  /** @type {(delimiter: string | undefined, preview: number) => Papa.ParseResult<string[]>} */
  const parse = (delimiter, preview) => Papa.parse(lines, { delimiter, preview, newline: '\n' });

  // A title misleads the library's own guess. The right delimiter is that which shows most headings.
  const [best] = DELIMITERS.map((delimiter) => ({
    delimiter,
    known: findHeadings(parse(delimiter, ROWS_SEARCHED).data, words)?.known ?? 0,
  })).sort((a, b) => b.known - a.known);
  const { data, errors } = parse(best.known > 0 ? best.delimiter : undefined, LIMITS.sheetRows + 1);

  const quote = errors.find(({ type }) => type === 'Quotes');
  if (quote) throw new Refusal(fail('unclosedQuote', (quote.row ?? 0) + 1));
  if (data.length > LIMITS.sheetRows && data[data.length - 1]?.join('').trim())
    throw new Refusal(fail('sheetTooWide', LIMITS.sheetRows, LIMITS.sheetColumns));
  const [first, second, last] = data.slice(-3).map((row) => row.length);
  if (!lines.endsWith('\n') && data.length > 3 && first === second && last < second && last > 1)
    throw new Refusal(fail('rowCutOff', data.length));
  return data;
}
