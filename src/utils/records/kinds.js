import { placeOf, rankOf } from '@/utils/inventory/sortOrders';
import { LIMITS } from '@/utils/limits';
import {
  EntitlementSchema,
  LocationSchema,
  LookupSchema,
  ProductSchema,
  SetAsideSchema,
  SettingsSchema,
  SyncNotesSchema,
} from './schema';

/** @import { Infer, Type } from '@badrap/valita' */

/**
 * @typedef {object} RecordKind
 * @property {Type} schema
 * @property {string} name Its place in the export and, if it is loaded, in the collection.
 * @property {boolean} [isLoaded] Read at launch. Any other is read by its key when it is needed.
 * @property {boolean} [isSingle] There is one, and its key is the kind alone.
 * @property {boolean} [staysOnDevice] It is true of this device alone, and is left out of the export.
 * @property {(record: any) => string} [sortKey] Set for a list of records that have an id. A deleted
 *   one of those leaves a tombstone.
 * @property {{ most: number, code: 'tooManyProducts' | 'tooManyLocations' }} [limit]
 */

/** Everything that the app stores. Loading, writing, export and Delete all data go by this table. */
const TABLE = /** @type {const} @satisfies {Record<string, RecordKind>} */ ({
  settings: { schema: SettingsSchema, name: 'settings', isLoaded: true, isSingle: true },
  location: {
    schema: LocationSchema,
    name: 'locations',
    isLoaded: true,
    sortKey: placeOf,
    limit: { most: LIMITS.locations, code: 'tooManyLocations' },
  },
  product: {
    schema: ProductSchema,
    name: 'products',
    isLoaded: true,
    sortKey: rankOf,
    limit: { most: LIMITS.products, code: 'tooManyProducts' },
  },
  lookup: { schema: LookupSchema, name: 'lookups' },
  entitlement: {
    schema: EntitlementSchema,
    name: 'entitlement',
    isSingle: true,
    staysOnDevice: true,
  },
  sync: { schema: SyncNotesSchema, name: 'sync', isSingle: true, staysOnDevice: true },
  setAside: { schema: SetAsideSchema, name: 'unreadable' },
});

/** @typedef {keyof typeof TABLE} Kind */
/** @typedef {{ [K in Kind]: Infer<typeof TABLE[K]['schema']> }} Values */

/** @type {Record<Kind, RecordKind>} */
export const KINDS = TABLE;
export const KIND_NAMES = /** @type {Kind[]} */ (Object.keys(KINDS));

export const SETTINGS_KEY = 'settings';

/** @type {(kind: Kind, id: string) => string} */
export const keyOf = (kind, id) => `${kind}:${id}`;

/** @param {string} key */
export const idOf = (key) => key.slice(key.indexOf(':') + 1);

/** By a key's start, up to and with its colon. */
const BY_PREFIX = new Map(
  KIND_NAMES.map((kind) => [KINDS[kind].isSingle ? kind : `${kind}:`, kind]),
);

/**
 * Null for a key that is not this app's: a browser shares storage among all pages of one origin.
 * @param {string} key
 */
export const kindOf = (key) => BY_PREFIX.get(key.slice(0, key.indexOf(':') + 1) || key) ?? null;
