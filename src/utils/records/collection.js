import { groupBy } from '@/utils/groupBy';
import { merged, sortedBy } from '@/utils/text/sorting';
import { decode } from './decoding';
import { idOf, isSynced, kindOf, KINDS, SETTINGS_KEY, SYNCED_KINDS } from './kinds';
import { DEFAULT_SETTINGS, FORMAT_VERSION } from './schema';
import { describeUnreadable } from './unreadable';

/** @import { Decoded, Entry } from './decoding' */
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

/**
 * The collection after these keys have changed. Other records and lists keep their identity, so
 * that their rows do not render again.
 * @param {Collection} collection
 * @param {readonly Entry[]} entries No key twice.
 * @param {(entry: Entry) => Decoded} [read] For a caller that has decoded them already.
 * @returns {Collection}
 */
export function withEntries(collection, entries, read = decode) {
  const byKind = groupBy(entries, ([key]) => kindOf(key));
  const unreadable = collection.unreadable.filter(
    ({ key }) => !entries.some(([changed]) => changed === key),
  );
  /** @type {Record<string, any>} */
  const next = { ...collection, unreadable };

  for (const [kind, changed] of byKind) {
    if (!isSynced(kind)) continue;
    const { name, isSingle, sortKey = ({ id }) => id } = KINDS[kind];
    const found = [];
    for (const entry of changed) {
      const record = read(entry);
      if ('value' in record) found.push(record.value);
      else if (record.kind === 'unreadable') unreadable.push(describeUnreadable(entry));
    }
    if (!isSingle) {
      const ids = new Set(next[name].length > 0 ? changed.map(([key]) => idOf(key)) : []);
      const kept = next[name].filter((/** @type {{ id: string }} */ { id }) => !ids.has(id));
      next[name] = merged(kept, sortedBy(found, sortKey), sortKey);
    } else next[name] = found[0] ?? EMPTY_COLLECTION[/** @type {keyof Collection} */ (name)];
  }
  // Only someone who is past onboarding has a settings record.
  if (byKind.has('settings') && unreadable.some(({ key }) => key === SETTINGS_KEY)) {
    next.settings = { ...DEFAULT_SETTINGS, onboarded: true };
  }
  return /** @type {Collection} */ (next);
}

/** @param {readonly Entry[]} entries */
export const collect = (entries) => withEntries(EMPTY_COLLECTION, entries);

/** @type {<R extends { id: string }>(records: R[], id: string | null | undefined) => R | undefined} */
export const findById = (records, id) =>
  id ? records.find((record) => record.id === id) : undefined;
