import Papa from 'papaparse';

import { LIMITS } from '@/utils/limits';
import { fail, Refusal } from '@/utils/result';
import { findHeadings, ROWS_SEARCHED } from './headings';

/** @import { Words } from '@/utils/locale/en/words' */

const DELIMITERS = [',', ';', '\t', '|'];
const NOT_A_SHEET = /^\s*(<[!?a-z]|%PDF|\{\\rtf)|[\0-\x08]/i;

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
  // People leave out an empty last cell, but seldom more in the last row alone.
  if (!lines.endsWith('\n') && data.length > 3 && first === second && last < second - 1 && last > 1)
    throw new Refusal(fail('rowCutOff', data.length));
  return data;
}
