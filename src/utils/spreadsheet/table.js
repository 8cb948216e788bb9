import { LIMITS } from '@/utils/limits';
import { fail, message, Refusal } from '@/utils/result';
import { oneLine } from '@/utils/text/cleaning';
import { vocabularyOf } from './vocabulary';

/** @import { Words } from '@/utils/locale/en/words' */
/** @import { Message } from '@/utils/result' */
/** @import { Target } from './vocabulary' */

/** @typedef {{ name: string, rows: string[][] }} Sheet */
/** @typedef {{ number: number, cells: string[] }} Row Numbered as the user's spreadsheet shows it. */

/**
 * @typedef {object} Column
 * @property {string} heading
 * @property {string} unit What the heading has in brackets: "€", "ml".
 * @property {Target} target
 * @property {boolean} isNotesColumn Any other column that goes to the notes is named there.
 */

/**
 * Something that the user is told of, because it is not imported as it stands.
 * @typedef {{ row?: number, heading?: string, text: string, cause: Message }} Problem
 */

export const ROWS_SEARCHED = 30;

const BRACKETED = /^(.+?)\s*(?:[([（](.+)[)\]）]|([€$£¥₩]))[\s:*]*$/;

/** @param {string} cell */
function split(cell) {
  const heading = oneLine(cell.slice(0, LIMITS.shortText));
  const [, name = heading, inBrackets, sign] = BRACKETED.exec(heading) ?? [];
  return { heading, name, unit: inBrackets ?? sign ?? '' };
}

/** @type {(cell: string, words: Words) => { value: Target, rank: number } | undefined} */
function targetOf(cell, words) {
  const { heading, name } = split(cell);
  return vocabularyOf(words).heading(heading) ?? vocabularyOf(words).heading(name);
}

/** @type {(cells: string[], words: Words) => number} */
const countHeadings = (cells, words) =>
  new Set(cells.slice(0, LIMITS.sheetColumns).flatMap((cell) => targetOf(cell, words)?.value ?? []))
    .size;

/** @param {string[]} cells */
const filled = (cells) => cells.filter((cell) => cell.trim());

/**
 * The row with most headings that the app knows. A single one counts only in the first row, since a
 * product's cell can say "Store" too.
 * @type {(rows: string[][], words: Words) => { index: number, known: number } | undefined}
 */
export function findHeadings(rows, words) {
  const first = rows.findIndex((cells) => filled(cells).length > 0);
  return rows
    .slice(0, ROWS_SEARCHED)
    .map((cells, index) => ({ index, known: countHeadings(cells, words) }))
    .filter(({ index, known }) => known > (index === first ? 0 : 1))
    .sort((a, b) => b.known - a.known)[0];
}

/** @type {(rows: Row[], column: number) => boolean} */
const countsRows = (rows, column) =>
  rows.length > 1 &&
  rows.slice(0, 5).every(({ cells }, index) => cells[column]?.trim() === String(index + 1));

/**
 * Of two headings for one field the surer is taken. Any other column goes to the notes.
 * @type {(headings: string[], rows: Row[], words: Words) => Column[]}
 */
function matchColumns(headings, rows, words) {
  const width = rows.reduce((most, { cells }) => Math.max(most, cells.length), headings.length);
  if (
    width > LIMITS.sheetColumns &&
    rows.some(({ cells }) => filled(cells.slice(LIMITS.sheetColumns)).length > 0)
  )
    throw new Refusal(fail('sheetTooWide', LIMITS.sheetRows, LIMITS.sheetColumns));
  const cells = Array.from(
    { length: Math.min(width, LIMITS.sheetColumns) },
    (_, index) => headings[index] ?? '',
  );
  const found = cells.map((cell, index) => {
    const target = targetOf(cell, words);
    // A "Number" that runs 1, 2, 3 is no shade.
    return target?.value === 'shade' && target.rank > 0 && countsRows(rows, index)
      ? undefined
      : target;
  });
  return cells.map((cell, index) => {
    const own = found[index];
    const isSurest =
      own &&
      !found.some(
        (other, place) =>
          other?.value === own.value &&
          (other.rank < own.rank || (other.rank === own.rank && place < index)),
      );
    const { heading, unit } = split(cell);
    return {
      heading,
      unit,
      target: isSurest ? own.value : 'notes',
      isNotesColumn: Boolean(isSurest) && own?.value === 'notes',
    };
  });
}

/**
 * Finds the headings, and the rows below them that are products.
 * @param {Sheet} sheet
 * @param {Words} words
 * @param {boolean} hasHeadings The user's answer, for a sheet with none that the app knows.
 * @returns {{ columns: Column[], rows: Row[], passedOver: Problem[], width: number }} `width` is that of the headings.
 */
export function tableOf(sheet, words, hasHeadings) {
  const all = sheet.rows.flatMap((cells, index) =>
    cells.some((cell) => cell.trim()) ? { number: index + 1, cells } : [],
  );
  const found = findHeadings(sheet.rows, words);
  const headingRow = found ? found.index + 1 : hasHeadings ? all[0].number : 0;
  const headings = sheet.rows[headingRow - 1] ?? [];
  const below = all.filter(({ number }) => number > headingRow);
  const columns = matchColumns(headings, below, words);
  const nameAt = columns.findIndex(({ target }) => target === 'name');

  /** @type {(row: Row) => 'rowAboveHeadings' | 'rowOfHeadings' | 'rowOfTotals' | false} */
  function whyNoProduct({ number, cells }) {
    if (number < headingRow) return 'rowAboveHeadings';
    if (
      headingRow > 0 &&
      cells.length > 1 &&
      cells.every((cell, index) => cell === headings[index])
    )
      return 'rowOfHeadings';
    const [first, ...others] = filled(cells);
    const isTotal = vocabularyOf(words).total(first) && others.every((cell) => /\d/.test(cell));
    return (
      Boolean(isTotal && (cells[nameAt] === first || !/[^\d\s.,]/.test(cells[nameAt] ?? ''))) &&
      'rowOfTotals'
    );
  }

  /** @type {[Row[], Problem[]]} */
  const [rows, passedOver] = [[], []];
  for (const row of all) {
    if (row.number === headingRow || (row.number === 1 && /^sep=/i.test(row.cells[0]))) continue;
    const code = whyNoProduct(row);
    if (code)
      passedOver.push({ row: row.number, text: filled(row.cells).join(' '), cause: message(code) });
    else rows.push(row);
  }
  return { columns, rows, passedOver, width: headings.length || columns.length };
}
