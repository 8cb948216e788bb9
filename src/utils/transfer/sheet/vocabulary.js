import { LIMITS } from '@/utils/limits';
import { SHEET_WORDS } from '@/utils/locale/sheetWords';
import { oncePerRecord } from '@/utils/records/oncePerRecord';
import { plainForm } from '@/utils/text/cleaning';
import { nameKey } from '@/utils/text/folding';

/** @import { Words } from '@/utils/locale/en' */

/** @typedef {keyof typeof SHEET_WORDS.headings} SheetField */
/** @typedef {SheetField | 'id' | 'skip'} Target What a column is taken as. */

export const SHEET_FIELDS = /** @type {SheetField[]} */ (Object.keys(SHEET_WORDS.headings));

/**
 * Looks a text up whatever its case, accents and punctuation.
 * @template {string} K
 * @param {Partial<Record<K, string>>} labels The app's own words, which rank first.
 * @param {Partial<Record<K, string>>} [phrases]
 * @returns {(text: string) => { value: K, rank: number } | undefined}
 */
function lookupIn(labels, phrases = {}) {
  const known = new Map();
  for (const value of /** @type {K[]} */ (Object.keys({ ...labels, ...phrases }))) {
    [labels[value], ...(phrases[value]?.split(', ') ?? [])].forEach((phrase, rank) => {
      if (phrase && !known.has(nameKey(phrase))) known.set(nameKey(phrase), { value, rank });
    });
  }
  return (text) => known.get(nameKey(text.slice(0, LIMITS.shortText)));
}

const NOTHING = new Set(SHEET_WORDS.nothing.split(', '));
const LONGEST_NOTHING = Math.max(...[...NOTHING].map(({ length }) => length));

/** @param {string} cell */
export const meansNothing = (cell) =>
  cell.length <= LONGEST_NOTHING && NOTHING.has(plainForm(cell));

/** The heading of each target in the app's own spreadsheet. */
export const headingsIn = (/** @type {Words} */ words) =>
  /** @type {Record<Target, string>} */ ({
    ...Object.fromEntries(SHEET_FIELDS.map((field) => [field, words.fields[field]])),
    ...words.sheet.headings,
  });

export const vocabularyOf = oncePerRecord((/** @type {Words} */ words) => ({
  heading: lookupIn(headingsIn(words), SHEET_WORDS.headings),
  category: lookupIn(words.categories, SHEET_WORDS.categories),
  state: lookupIn(words.states, SHEET_WORDS.states),
  type: lookupIn(words.types),
  swatch: lookupIn(words.swatches),
  unit: lookupIn(words.units),
  total: lookupIn({}, { total: SHEET_WORDS.total }),
}));
