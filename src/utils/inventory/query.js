import { searchProducts } from '@/utils/matching/search';
import { leftAtExpiry } from '@/utils/pace/forecast';
import { tiersOn } from '@/utils/product/expiry';
import { proposalFor, typesWith } from '@/utils/product/naming';
import { isActive } from '@/utils/product/states';
import { familyOf } from '@/utils/product/swatches';
import { isOfType } from '@/utils/product/types';

/** @import { Day } from '@/utils/calendar/days' */
/** @import { Tier } from '@/utils/product/expiry' */
/** @import { Category, Product, State } from '@/utils/records/schema' */

/**
 * @typedef {object} Filters
 * @property {Category | null} category
 * @property {import('@/utils/product/types').Type | null} type
 * @property {import('@/utils/product/swatches').Family | null} family
 * @property {State | null} state
 * @property {Tier | 'notInTime' | null} tier
 * @property {string | null} locationId
 * @property {boolean} isFinished Only what is used up or discarded.
 */

/** @typedef {Filters & { search: string, sort: import('./sortOrders').Sort }} Query */

/**
 * @typedef {object} Results
 * @property {Product[]} shown
 * @property {number} among How many were looked through.
 * @property {number} hidden How many the search finds and the filters leave out.
 * @property {number} uncoloured How many might be of the colour searched for, but have none.
 * @property {Product} [firstByType] From here on, they only share a type with the search.
 * @property {boolean} isExact
 */

/**
 * Finished products show only when the user asks for them, by a filter or a search.
 * @param {Product[]} products
 * @param {Filters & { search: string }} query
 * @param {Day} today
 * @param {import('@/utils/locale/en/words').Words} words
 * @returns {Results}
 */
export function filterProducts(products, query, today, words) {
  const { search, category, type, family, state, tier, locationId } = query;
  const isSearching = search.trim() !== '';
  const wantsFinished = query.isFinished || (state !== null && !isActive({ state }));
  /** @param {Product} product */
  const isAskedFor = (product) =>
    isActive(product) ? !wantsFinished : wantsFinished || isSearching;

  const {
    matches,
    isExact,
    byType = [],
    uncoloured = [],
  } = searchProducts(products, search, words);
  const shelf = { products, today, vocabulary: words };
  const [tierOf, typeOf] = [tiersOn(today), typesWith(words)];
  /** @param {Product} product */
  const passes = (product) =>
    isAskedFor(product) &&
    (!category || product.category === category) &&
    (!state || product.state === state) &&
    (!locationId || product.locationId === locationId) &&
    (!family || familyOf(product) === family) &&
    (!type || isOfType(typeOf(product), type)) &&
    (!tier || (tier === 'notInTime' ? leftAtExpiry(product, shelf) > 0 : tierOf(product) === tier));
  const shown = matches.filter(passes);
  return {
    shown,
    among: products.filter(isAskedFor).length,
    hidden: isSearching ? matches.length - shown.length : 0,
    uncoloured: uncoloured.filter(passes).length,
    firstByType: byType.find(passes),
    isExact,
  };
}

/**
 * The type that the user is looking for: that of the filter, of the search's words, or of all that it finds.
 * @type {(query: Query, shown: Product[], words: import('@/utils/locale/en/words').Words) => import('@/utils/product/types').Type | null}
 */
export function typeSought({ type, search }, shown, words) {
  if (type || !search.trim()) return type;
  const typeOf = typesWith(words);
  const first = shown[0] ? typeOf(shown[0]) : null;
  return (
    proposalFor(search, words).type ??
    (shown.every((product) => typeOf(product) === first) ? first : null)
  );
}
