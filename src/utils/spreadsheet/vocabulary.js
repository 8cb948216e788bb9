import { LIMITS } from '@/utils/limits';
import { oncePerRecord } from '@/utils/oncePerRecord';
import { FIELD_NAMES } from '@/utils/product/fields';
import { LONGEST_EDGE } from '@/utils/product/photos';
import { plainForm } from '@/utils/text/cleaning';
import { nameKey } from '@/utils/text/folding';

/** @import { FieldName } from '@/utils/product/fields' */
/** @import { Words } from '@/utils/locale/en/words' */

/** @typedef {Exclude<FieldName, import('@/utils/product/photos').PhotoField | 'gaveAway'>} SheetField */
/** @typedef {SheetField | 'id' | 'skip'} Target What a column is taken as. */

/** Every field that has a column. Gave away is a word in the status column. */
export const SHEET_FIELDS = /** @type {SheetField[]} */ (
  FIELD_NAMES.filter((field) => !(field in LONGEST_EDGE) && field !== 'gaveAway')
);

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

/** The heading of each target in the app's own spreadsheet. */
export const headingsIn = (/** @type {Words} */ words) =>
  /** @type {Record<Target, string>} */ ({
    ...Object.fromEntries(SHEET_FIELDS.map((field) => [field, words.fields[field]])),
    ...words.sheet.headings,
  });

/** @typedef {Words & { catalogs?: Words[] }} AllWords With the other languages that a sheet may be in. */

export const vocabularyOf = oncePerRecord((/** @type {AllWords} */ words) => {
  const all = [words, ...(words.catalogs ?? [])];
  const sheetWords = (words.catalogs ?? all).map(({ sheetWords }) => sheetWords);
  const nothing = new Set(sheetWords.flatMap(({ nothing }) => nothing.split(', ')));
  const longestNothing = Math.max(...[...nothing].map(({ length }) => length));
  return {
    /** @param {string} cell */
    meansNothing: (cell) => cell.length <= longestNothing && nothing.has(plainForm(cell)),
    heading: lookupIn(
      all.map(headingsIn),
      sheetWords.map(({ headings }) => headings),
    ),
    category: lookupIn(
      all.map(({ categories }) => categories),
      sheetWords.map(({ categories }) => categories),
    ),
    state: lookupIn(
      all.map(({ states }) => states),
      sheetWords.map(({ states }) => states),
    ),
    type: lookupIn(
      all.map(({ types }) => types),
      words.typeWords.map(({ searched = {} }) => searched),
    ),
    swatch: lookupIn(all.map(({ swatches }) => swatches)),
    unit: lookupIn(all.map(({ units }) => units)),
    total: lookupIn(
      [],
      sheetWords.map(({ total }) => ({ total })),
    ),
  };
});
