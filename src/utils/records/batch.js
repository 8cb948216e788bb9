import { fail, Refusal } from '@/utils/result';
import { recordsOf } from './collection';
import { decode } from './decoding';
import { keyOf, kindOf, KINDS, SYNCED_KINDS } from './kinds';
import { keptAsItIs } from './unreadable';

/** @import { Collection } from './collection' */
/** @import { Decoded, Entry } from './decoding' */
/** @import { Kind, Values } from './kinds' */
/** @import { Tombstone } from './schema' */

/**
 * @template {Kind} K
 * @callback Rule
 * @param {Values[K] | null} current The stored record, not a screen's copy, which may be stale.
 * @param {Date} now
 * @param {Tombstone | null} tombstone Set where the record has been deleted.
 * @returns {object | null} `current` to write nothing, or `ERASED`.
 */

/**
 * @typedef {object} Change
 * @property {string} key
 * @property {Rule<any>} rule
 * @property {boolean} [passesLimit] For what the user has on another device, which must not be refused.
 * @property {boolean} [replacesUnreadable] What stands there is set aside for the export.
 */

/** What a rule returns to leave nothing under its key, not even a tombstone. */
export const ERASED = Object.freeze({});

/** @type {<K extends Kind>(kind: K, id: string, rule: Rule<K>) => Change} */
export const changeOf = (kind, id, rule) => ({ key: keyOf(kind, id), rule });

/**
 * For rules that need their record to be there still.
 * @type {<R>(record: R | null) => R}
 */
export const existing = (record) => {
  if (!record) throw new Refusal(fail('gone'));
  return record;
};

/**
 * Applies the rules in turn and validates what they give. Throws if any refuses.
 * @param {Change[]} changes
 * @param {readonly Entry[]} entries What storage holds under their keys.
 * @param {Collection} collection
 * @param {Date} now
 * @returns {{ writes: Map<string, string | null>, records: Map<string, Decoded> }} What to store, in
 *   order, and what each key then holds.
 */
export function applyBatch(changes, entries, collection, now) {
  const stored = new Map(entries);
  const records = new Map(entries.map((entry) => [entry[0], decode(entry)]));
  /** @type {Map<string, string | null>} */
  const writes = new Map();
  /** @type {Map<Kind | null, number>} */
  const growth = new Map();

  for (const { key, rule, passesLimit, replacesUnreadable } of changes) {
    const before = records.get(key) ?? { kind: 'absent' };
    if (before.kind === 'unreadable') {
      const text = stored.get(key) ?? null;
      // A read that fails this once is no reason to take the record for damaged.
      if (text instanceof Error && !collection.unreadable.some((known) => known.key === key))
        throw text;
      if (!replacesUnreadable) throw new Refusal(fail('unreadable'));
      writes.set(keyOf('setAside', `${now.toISOString()} ${key}`), keptAsItIs([key, text]));
    }
    const current = 'value' in before ? before.value : null;
    const next = rule(current, now, before.kind === 'deleted' ? before.tombstone : null);
    if (next === current) continue;

    const json = next === ERASED ? null : JSON.stringify(next);
    const after = decode([key, json]);
    if (after.kind === 'unreadable') throw new Error(`Invalid record for ${key}`);
    writes.set(key, json);
    records.set(key, after);
    if (passesLimit) continue;
    const kind = kindOf(key);
    growth.set(
      kind,
      (growth.get(kind) ?? 0) + Number('value' in after) - Number('value' in before),
    );
  }

  for (const kind of SYNCED_KINDS) {
    const { limit } = KINDS[kind];
    const added = growth.get(kind) ?? 0;
    if (!limit || added <= 0) continue;
    if (recordsOf(collection, kind).length + added > limit.most)
      throw new Refusal(fail(limit.code, limit.most));
  }
  return { writes, records };
}
