import { expiryOf } from '@/utils/product/expiry';
import { isActive } from '@/utils/product/states';
import { oncePerRecord } from '@/utils/records/oncePerRecord';
import { alphabetical, padNumbers, sortedBy } from '@/utils/text/sorting';

/** @import { Location, Product } from '@/utils/records/schema' */

/** @typedef {'expiry' | 'name'} Sort */

/** Sorts the soonest expiry first, then products with none yet, then finished ones. */
export const rankOf = oncePerRecord((/** @type {Product} */ product) => {
  const place = isActive(product) ? (expiryOf(product) ?? 'A') : 'B';
  return `${place}${alphabetical(product.name)} ${product.id}`;
});

const nameRankOf = oncePerRecord(
  (/** @type {Product} */ product) => `${alphabetical(product.name)} ${rankOf(product)}`,
);

/**
 * @param {Product[]} products In use-first order.
 * @param {Sort} sort
 */
export const sortProducts = (products, sort) =>
  sort === 'name' ? sortedBy(products, nameRankOf) : products;

/** @param {Location} location */
export const placeOf = ({ sortOrder, id }) => `${padNumbers(String(sortOrder))} ${id}`;
