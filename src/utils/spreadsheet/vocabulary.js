import { LIMITS } from '@/utils/limits';
import { SHEET_HEADINGS, SHEET_WORDS } from '@/utils/locale/sheetWords';
import { oncePerRecord } from '@/utils/oncePerRecord';
import { plainForm } from '@/utils/text/cleaning';
import { nameKey } from '@/utils/text/folding';

/** @import { Words } from '@/utils/locale/en' */

/** @typedef {keyof typeof SHEET_HEADINGS} SheetField */
/** @typedef {SheetField | 'id' | 'skip'} Target What a column is taken as. */

export const SHEET_FIELDS = /** @type {SheetField[]} */ (Object.keys(SHEET_HEADINGS));

/**
 * Looks a text up whatever its case, accents and punctuation.
 * @template {string} K
 * @param {Partial<Record<K, string>>[]} labels The app's own words in each language, which rank first.
 * @param {Partial<Record<K, string>>[]} [phrases]
 * @returns {(text: string) => { value: K, rank: number } | undefined}
 */
function lookupIn(labels, phrases = []) {
  const known = new Map();
  /** @type {(lists: Partial<Record<K, string>>[], firstRank: number) => void} */
  function add(lists, firstRank) {
    for (const [value, list] of lists.flatMap((one) => Object.entries(one))) {
      String(list)
        .split(', ')
        .forEach((phrase, place) => {
          if (phrase && !known.has(nameKey(phrase)))
            known.set(nameKey(phrase), { value, rank: firstRank + place });
        });
    }
  }
  add(labels, 0);
  add(phrases, 1);
  return (text) => known.get(nameKey(text.slice(0, LIMITS.shortText)));
}

const NOTHING = new Set(SHEET_WORDS.flatMap(({ nothing }) => nothing.split(', ')));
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

/** @typedef {Words & { catalogs?: Words[] }} SheetWords With the other languages that a sheet may be in. */

export const vocabularyOf = oncePerRecord((/** @type {SheetWords} */ words) => {
  const all = [words, ...(words.catalogs ?? [])];
  return {
    heading: lookupIn(
      all.map(headingsIn),
      SHEET_WORDS.map(({ headings }) => headings),
    ),
    category: lookupIn(
      all.map(({ categories }) => categories),
      SHEET_WORDS.map(({ categories }) => categories),
    ),
    state: lookupIn(
      all.map(({ states }) => states),
      SHEET_WORDS.map(({ states }) => states),
    ),
    type: lookupIn(all.map(({ types }) => types)),
    swatch: lookupIn(all.map(({ swatches }) => swatches)),
    unit: lookupIn(all.map(({ units }) => units)),
    total: lookupIn(
      [],
      SHEET_WORDS.map(({ total }) => ({ total })),
    ),
  };
});
