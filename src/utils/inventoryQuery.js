import { tiersOn } from './expiry';
import { rankOf } from './expiryOrder';
import { oncePerRecord } from './oncePerRecord';
import { searchProducts } from './search';
import { alphabetical, sortedBy } from './sorting';

/** @import { Day } from './days' */
/** @import { Tier } from './expiry' */
/** @import { Category, Product, State } from './schema' */

/**
 * @typedef {object} Filters
 * @property {Category | null} category
 * @property {State | null} state
 * @property {Tier | null} tier
 * @property {string | null} locationId
 */

/** @typedef {'expiry' | 'name'} Sort */
/** @typedef {Filters & { search: string, sort: Sort }} Query */

const nameRankOf = oncePerRecord(
  (/** @type {Product} */ product) => `${alphabetical(product.name)} ${rankOf(product)}`,
);

/**
 * @param {Product[]} products In use-first order.
 * @param {Sort} sort
 */
export const sortProducts = (products, sort) =>
  sort === 'name' ? sortedBy(products, nameRankOf) : products;

/**
 * @param {Product[]} products
 * @param {Filters & { search: string }} query
 * @param {Day} today
 * @returns {{ shown: Product[], hidden: number, isExact: boolean }} `hidden` counts what the search
 *   finds and the filters leave out.
 */
export function filterProducts(products, { search, category, state, tier, locationId }, today) {
  const { matches, isExact } = searchProducts(products, search);
  const tierOf = tiersOn(today);
  const shown = matches.filter(
    (product) =>
      (!category || product.category === category) &&
      (!state || product.state === state) &&
      (!locationId || product.locationId === locationId) &&
      (!tier || tierOf(product) === tier),
  );
  return { shown, hidden: search.trim() ? matches.length - shown.length : 0, isExact };
}
