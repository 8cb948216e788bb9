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
 * Two sorted lists as one, in a single pass.
 * @type {<R>(sorted: R[], added: R[], keyOf: SortKey<R>) => R[]}
 */
export function merged(sorted, added, keyOf) {
  if (sorted.length === 0) return added;
  const records = [];
  let next = 0;
  for (const record of added) {
    const key = keyOf(record);
    while (next < sorted.length && keyOf(sorted[next]) < key) records.push(sorted[next++]);
    records.push(record);
  }
  return records.concat(sorted.slice(next));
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
