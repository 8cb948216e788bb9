import { tiersOn } from '@/utils/product/expiry';

/** @import { Day } from '@/utils/calendar/days' */
/** @import { Tier } from '@/utils/product/expiry' */
/** @import { Product } from '@/utils/records/schema' */

/** @typedef {'soon' | 'expired' | 'later' | 'openUndated' | 'undated' | 'noDate'} Group */

/**
 * Home's tier counts and its groups, in the order shown.
 * @param {Product[]} products In use-first order.
 * @param {Day} today
 */
export function groupForHome(products, today) {
  const tierOf = tiersOn(today);
  /** @type {Record<Tier, Product[]>} */
  const byTier = {
    expired: [],
    nearExpiry: [],
    urgent: [],
    watch: [],
    safe: [],
    openUndated: [],
    undated: [],
    noDate: [],
  };
  for (const product of products) {
    const tier = tierOf(product);
    if (tier) byTier[tier].push(product);
  }
  /** @type {{ key: Group, data: Product[] }[]} */
  const groups = [
    { key: 'soon', data: byTier.nearExpiry.concat(byTier.urgent) },
    { key: 'expired', data: byTier.expired },
    { key: 'later', data: byTier.watch.concat(byTier.safe) },
    { key: 'openUndated', data: byTier.openUndated },
    { key: 'undated', data: byTier.undated },
    { key: 'noDate', data: byTier.noDate },
  ];
  return { byTier, groups: groups.filter((group) => group.data.length > 0) };
}
