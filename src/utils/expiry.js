import { plusDays, plusMonths } from './days';
import { oncePerRecord } from './oncePerRecord';
import { isActive } from './states';

/** @import { Day } from './days' */
/** @import { Product } from './schema' */

/** @typedef {Pick<Product, 'shelfLifeDate' | 'paoMonths' | 'openedDate'>} Dates */

export const TIERS = /** @type {const} */ (['expired', 'nearExpiry', 'urgent', 'watch', 'safe']);

/** @typedef {typeof TIERS[number] | 'undated'} Tier `undated` shows as "Set when opened". */

/** The most days left that each tier holds. Beyond the last, a product is safe. */
export const TIER_LIMITS = { nearExpiry: 7, urgent: 30, watch: 90 };

/** @param {Dates} dates */
export const paoEndOf = ({ openedDate, paoMonths }) =>
  openedDate && paoMonths ? plusMonths(openedDate, paoMonths) : null;

/** The shelf-life date or the end of the period after opening, whichever is first. */
export const expiryOf = oncePerRecord((/** @type {Dates} */ dates) => {
  const { shelfLifeDate } = dates;
  const paoEnd = paoEndOf(dates);
  return paoEnd && (!shelfLifeDate || paoEnd < shelfLifeDate) ? paoEnd : shelfLifeDate;
});

/**
 * @param {Dates} dates
 * @returns {'shelfLifeDate' | 'paoMonths' | null}
 */
export function decidingField(dates) {
  const expiry = expiryOf(dates);
  if (!expiry) return null;
  return expiry === dates.shelfLifeDate ? 'shelfLifeDate' : 'paoMonths';
}

/**
 * Works out a day's tier boundaries once, so that rating a product is a string comparison.
 * @param {Day} today
 * @returns {(product: Product) => Tier | null} Null for a used up or discarded product.
 */
export function tiersOn(today) {
  const nearExpiryEnd = plusDays(today, TIER_LIMITS.nearExpiry);
  const urgentEnd = plusDays(today, TIER_LIMITS.urgent);
  const watchEnd = plusDays(today, TIER_LIMITS.watch);
  return (product) => {
    if (!isActive(product)) return null;
    const expiry = expiryOf(product);
    if (!expiry) return 'undated';
    if (expiry < today) return 'expired';
    if (expiry <= nearExpiryEnd) return 'nearExpiry';
    if (expiry <= urgentEnd) return 'urgent';
    return expiry <= watchEnd ? 'watch' : 'safe';
  };
}
