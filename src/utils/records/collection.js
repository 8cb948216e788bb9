import { rankOf } from '@/utils/inventory/sortOrders';
import { padNumbers, replaceInOrder, sortedBy } from '@/utils/text/sorting';
import { decode, idOf, kindOf, SETTINGS_KEY } from './decoding';
import { DEFAULT_SETTINGS } from './schema';
import { describeUnreadable } from './unreadable';

/** @import { Entry } from './decoding' */
/** @import { Location, Product, Settings } from './schema' */

/**
 * What the owner has stored, without the deleted records.
 * @typedef {object} Collection
 * @property {Product[]} products In use-first order, so that no screen has to sort them by expiry.
 * @property {Location[]} locations
 * @property {Settings} settings
 * @property {import('./unreadable').Unreadable[]} unreadable
 */

/** @param {Location} location */
const placeOf = ({ sortOrder, id }) => `${padNumbers(String(sortOrder))} ${id}`;

/**
 * @param {readonly Entry[]} entries
 * @returns {Collection}
 */
export function collect(entries) {
  /** @type {Collection} */
  const found = { products: [], locations: [], settings: DEFAULT_SETTINGS, unreadable: [] };
  for (const entry of entries) {
    const record = decode(entry);
    if (record.kind === 'product') found.products.push(record.value);
    else if (record.kind === 'location') found.locations.push(record.value);
    else if (record.kind === 'settings') found.settings = record.value;
    else if (record.kind === 'unreadable') found.unreadable.push(describeUnreadable(entry));
  }
  // Only someone who is past onboarding has a settings record.
  if (found.unreadable.some(({ key }) => key === SETTINGS_KEY)) {
    found.settings = { ...DEFAULT_SETTINGS, onboarded: true };
  }
  return {
    ...found,
    products: sortedBy(found.products, rankOf),
    locations: sortedBy(found.locations, placeOf),
  };
}

/**
 * The collection after one key has changed. Other records keep their identity, so that their rows
 * do not render again.
 * @param {Collection} collection
 * @param {Entry} entry
 * @returns {Collection}
 */
export function withEntry({ products, locations, settings, unreadable }, entry) {
  const [key] = entry;
  const kind = kindOf(key);
  const found = collect([entry]);
  return {
    products:
      kind === 'product'
        ? replaceInOrder(products, idOf(key), found.products[0], rankOf)
        : products,
    locations:
      kind === 'location'
        ? replaceInOrder(locations, idOf(key), found.locations[0], placeOf)
        : locations,
    settings: kind === 'settings' ? found.settings : settings,
    unreadable: [...unreadable.filter((other) => other.key !== key), ...found.unreadable],
  };
}

/** @type {<R extends { id: string }>(records: R[], id: string | null | undefined) => R | undefined} */
export const findById = (records, id) =>
  id ? records.find((record) => record.id === id) : undefined;
