import { create } from 'zustand';

/** @import { Filters, Query } from '../utils/inventoryQuery' */

/** @type {Filters} */
export const NO_FILTERS = { category: null, state: null, tier: null, locationId: null };

/** What Inventory is showing. It lives outside that screen because Home sets it too. */
export const useInventoryQuery = create(
  () => /** @type {Query} */ ({ ...NO_FILTERS, search: '', sort: 'expiry' }),
);

/** @param {Partial<Query>} change */
export const changeQuery = (change) => useInventoryQuery.setState(change);

/**
 * Drops the search and every filter but those given.
 * @param {Partial<Filters>} filters
 */
export const showOnly = (filters) => changeQuery({ ...NO_FILTERS, search: '', ...filters });
