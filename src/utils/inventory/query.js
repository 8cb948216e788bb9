import { tiersOn } from '@/utils/product/expiry';
import { searchProducts } from './search';

/** @import { Day } from '@/utils/calendar/days' */
/** @import { Tier } from '@/utils/product/expiry' */
/** @import { Category, Product, State } from '@/utils/records/schema' */

/**
 * @typedef {object} Filters
 * @property {Category | null} category
 * @property {State | null} state
 * @property {Tier | null} tier
 * @property {string | null} locationId
 */

/** @typedef {Filters & { search: string, sort: import('./sortOrders').Sort }} Query */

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
