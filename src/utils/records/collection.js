import { isSynced, kindOf, KINDS, SYNCED_KINDS } from './kinds';
import { FORMAT_VERSION } from './schema';

/** @import { SyncedKind } from './kinds' */
/** @import { Version } from './versions' */

/**
 * What the owner has stored, without the deleted records. Products are in use-first order, so that no
 * screen has to sort them by expiry.
 * @typedef {import('./kinds').SyncedRecords & { unreadable: import('./unreadable').Unreadable[] }} Collection
 */

export const EMPTY_COLLECTION = /** @type {Collection} */ (
  Object.fromEntries([
    ['unreadable', []],
    ...SYNCED_KINDS.map((kind) => {
      const { name, isSingle, schema } = KINDS[kind];
      return [name, isSingle ? schema.parse({ v: FORMAT_VERSION }) : []];
    }),
  ])
);

/** @param {string} key */
export const isInCollection = (key) => isSynced(kindOf(key));

/** @type {(collection: Collection, kind: SyncedKind) => Version[]} */
export function recordsOf(collection, kind) {
  const held = /** @type {Record<string, any>} */ (collection)[KINDS[kind].name];
  return KINDS[kind].isSingle ? [held] : held;
}

/** @type {<R extends { id: string }>(records: R[], id: string | null | undefined) => R | undefined} */
export const findById = (records, id) =>
  id ? records.find((record) => record.id === id) : undefined;
