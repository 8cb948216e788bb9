import { foldLetters } from './folding';

/**
 * Gives each record a string that sorts it, and that no other record has.
 * @template R
 * @typedef {(record: R) => string} SortKey
 */

/**
 * Sorts the keys themselves, which the engine does natively: no comparator runs in JavaScript.
 * @type {<R>(records: R[], keyOf: SortKey<R>) => R[]}
 */
export function sortedBy(records, keyOf) {
  const byKey = new Map(records.map((record) => [keyOf(record), record]));
  return [...byKey.keys()]
    .sort()
    .map((key) => byKey.get(key))
    .filter((record) => record !== undefined);
}

/**
 * A sorted list with one record replaced, added or, with no replacement, removed.
 * @template {{ id: string }} R
 * @param {R[]} sorted
 * @param {string} id
 * @param {R | undefined} replacement
 * @param {SortKey<R>} keyOf
 */
export function replaceInOrder(sorted, id, replacement, keyOf) {
  const records = sorted.filter((record) => record.id !== id);
  if (replacement) {
    const key = keyOf(replacement);
    const place = records.findIndex((record) => key < keyOf(record));
    records.splice(place < 0 ? records.length : place, 0, replacement);
  }
  return records;
}

/**
 * Makes the numbers in a key sort by value: 2 before 10, and 0.25 before 0.5.
 * @param {string} text
 */
export const padNumbers = (text) =>
  text.replace(
    /(\d+)(?:[.,](\d+))?/g,
    (_, whole, fraction = '') => whole.padStart(8, '0') + fraction.padEnd(4, '0'),
  );

/**
 * A key that sorts names as a person would. Not Intl.Collator, which is slow on Hermes.
 * @param {string} name
 */
export const alphabetical = (name) => padNumbers(foldLetters(name)).replace(/[ -/:-@’·°]+/g, '');
