import { groupBy } from '@/utils/groupBy';
import { nameKey } from '@/utils/text/folding';

/** @import { Product } from '@/utils/records/schema' */

const MOST_SUGGESTED = 6;

/**
 * What she has entered in a field before, the most used first, each in its commonest spelling.
 * @param {Product[]} products
 * @param {'channel' | 'currency'} field
 */
export function earlierValues(products, field) {
  const spellings = [
    ...groupBy(
      products.flatMap((product) => product[field] ?? []),
      (text) => text,
    ).values(),
  ];
  /** @type {<T>(a: T[], b: T[]) => number} */
  const mostFirst = (a, b) => b.length - a.length;
  return [...groupBy(spellings.sort(mostFirst), ([text]) => nameKey(text)).values()]
    .map((group) => group.flat())
    .sort(mostFirst)
    .map(([text]) => text);
}

/** @type {(values: string[], typed: string) => string[]} */
export const suggestionsFor = (values, typed) =>
  values
    .filter((value) => value !== typed && nameKey(value).includes(nameKey(typed)))
    .slice(0, MOST_SUGGESTED);
