import * as v from 'valibot';

import {
  FORMAT_VERSION,
  LocationSchema,
  LookupSchema,
  ProductSchema,
  SetAsideSchema,
  SettingsSchema,
  TombstoneSchema,
} from './schema';

/** @import { Location, Lookup, Product, SetAside, Settings } from './schema' */

/** @typedef {{ product: Product, location: Location, settings: Settings, lookup: Lookup, setAside: SetAside }} Values */
/** @typedef {keyof Values} Kind */
/** @typedef {readonly [key: string, json: string | null | Error]} Entry An Error: reading it threw. */

/**
 * @typedef {{ [K in Kind]: { kind: K, value: Values[K] } }[Kind]
 *   | { kind: 'absent' }
 *   | { kind: 'unreadable' }} Decoded
 */

const SCHEMAS = {
  product: ProductSchema,
  location: LocationSchema,
  settings: SettingsSchema,
  lookup: LookupSchema,
  setAside: SetAsideSchema,
};

export const SETTINGS_KEY = 'settings';

/** @type {(kind: Exclude<Kind, 'settings'>, id: string) => string} */
export const keyOf = (kind, id) => `${kind}:${id}`;

/** @param {string} key */
export const idOf = (key) => key.slice(key.indexOf(':') + 1);

/**
 * Null for a key that is not this app's: a browser shares storage among all pages of one origin.
 * @param {string} key
 * @returns {Kind | null}
 */
export function kindOf(key) {
  if (key.startsWith('product:')) return 'product';
  if (key.startsWith('location:')) return 'location';
  if (key.startsWith('lookup:')) return 'lookup';
  if (key.startsWith('setAside:')) return 'setAside';
  return key === SETTINGS_KEY ? 'settings' : null;
}

/**
 * Anything but a whole, valid record of this format is unreadable: it is never guessed at. A
 * deleted one is absent.
 * @param {Entry} entry
 * @returns {Decoded}
 */
export function decode([key, json]) {
  const kind = kindOf(key);
  if (kind === null || json === null) return { kind: 'absent' };
  if (typeof json !== 'string') return { kind: 'unreadable' };
  try {
    const data = JSON.parse(json);
    if (kind === 'product' || kind === 'location') {
      if (data.id !== idOf(key)) return { kind: 'unreadable' };
      if (data.deletedAt) return { kind: v.is(TombstoneSchema, data) ? 'absent' : 'unreadable' };
    }
    return /** @type {Decoded} */ ({ kind, value: v.parse(SCHEMAS[kind], data) });
  } catch {
    return { kind: 'unreadable' };
  }
}

/**
 * A record's next `updatedAt`, which never runs backwards even when the clock does.
 * @param {{ updatedAt: string | null }} record
 * @param {Date} now
 */
export function nextUpdatedAt({ updatedAt }, now) {
  const earliest = updatedAt ? Date.parse(updatedAt) + 1 : 0;
  return new Date(Math.max(now.getTime(), earliest)).toISOString();
}

/**
 * @param {{ id: string, createdAt?: string, updatedAt: string | null }} record
 * @param {Date} now
 */
export function tombstoneOf(record, now) {
  const { id, createdAt } = record;
  const at = nextUpdatedAt(record, now);
  return { v: FORMAT_VERSION, id, createdAt, updatedAt: at, deletedAt: at };
}
