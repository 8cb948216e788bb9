import { groupBy } from '@/utils/lists';
import { oncePerRecord } from '@/utils/oncePerRecord';
import { lastGoodDayOf } from '@/utils/product/expiry';
import { isActive } from '@/utils/product/states';
import { swatchOf, WALL } from '@/utils/product/swatches';
import { alphabetical, padNumbers, sortedBy } from '@/utils/text/sorting';

/** @import { Location, Product } from '@/utils/records/schema' */

export const SORTS = /** @type {const} */ (['expiry', 'name', 'purchaseDate', 'colour']);

/** @typedef {typeof SORTS[number]} Sort */

/** Sorts the soonest expiry first, then products with none yet, those with no date, and finished ones. */
export const rankOf = oncePerRecord((/** @type {Product} */ product) => {
  const place = isActive(product)
    ? (lastGoodDayOf(product) ?? (product.paoMonths ? 'A' : 'B'))
    : 'C';
  return `${place}${alphabetical(product.name)} ${product.id}`;
});

const nameRankOf = oncePerRecord(
  (/** @type {Product} */ product) => `${alphabetical(product.name)} ${rankOf(product)}`,
);

/** The latest purchase first, then products with no purchase date. */
const purchaseRankOf = oncePerRecord((/** @type {Product} */ product) => {
  const backwards = product.purchaseDate?.replace(/\d/g, (digit) => String(9 - Number(digit)));
  return `${backwards ?? 'A'}${rankOf(product)}`;
});

/** Along the shade wall, and then products with no colour. */
const colourRankOf = oncePerRecord((/** @type {Product} */ product) => {
  const swatch = swatchOf(product);
  return `${swatch ? 100 + WALL.indexOf(swatch) : 'A'}${nameRankOf(product)}`;
});

const RANKS = { colour: colourRankOf, name: nameRankOf, purchaseDate: purchaseRankOf };

// Their characters have no order of their own: they go by how they are read.
const COLLATED = ['zh', 'ja'];

/** @type {(products: Product[], language: string) => Product[]} */
function byReading(products, language) {
  const { compare } = new Intl.Collator(language, { numeric: true });
  const groups = groupBy(products, ({ name }) => name);
  return [...groups.keys()].sort(compare).flatMap((name) => groups.get(name) ?? []);
}

/**
 * @param {Product[]} products In use-first order.
 * @param {Sort} sort
 * @param {string} [language]
 */
export function sortProducts(products, sort, language = 'en') {
  if (sort === 'name' && COLLATED.includes(language)) return byReading(products, language);
  return sort === 'expiry' ? products : sortedBy(products, RANKS[sort]);
}

/** @param {Location} location */
export const placeOf = ({ sortOrder, id }) => `${padNumbers(String(sortOrder))} ${id}`;
