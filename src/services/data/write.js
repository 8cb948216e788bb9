import pLimit from 'p-limit';

import * as storage from '@/services/device/storage';
import { useStore } from '@/services/state/store';
import { strings } from '@/utils/locale/en';
import { withEntry } from '@/utils/records/collection';
import { decode, keyOf } from '@/utils/records/decoding';
import { keptAsItIs } from '@/utils/records/unreadable';
import { Refusal } from '@/utils/refusal';
import { fail, ok } from '@/utils/result';

/** @import { Entry, Kind, Values } from '@/utils/records/decoding' */
/** @import { Result } from '@/utils/result' */

const queue = pLimit(1);

/**
 * Runs a task when all earlier ones have ended, so that none sees another's half-done work.
 * @template T
 * @param {() => Promise<T>} task
 * @param {string} failure What to tell the owner when it throws anything but a Refusal.
 * @returns {Promise<Result<T>>}
 */
export const enqueue = (task, failure) =>
  queue(task).then(ok, (error) => fail(error instanceof Refusal ? error.message : failure));

/** @param {Entry} entry */
export function publish(entry) {
  useStore.setState((state) => withEntry(state, entry));
}

/**
 * @template {Kind} [K=any]
 * @typedef {object} Change
 * @property {string} key
 * @property {(current: Values[K] | null, now: Date) => object | null} rule Returns `current` to
 *   write nothing. It gets the stored record, not the screen's copy, which may be stale.
 * @property {boolean} [replacesUnreadable] What stands there is set aside for the export.
 */

/**
 * @param {Change} change
 * @param {Entry[1]} stored
 * @param {Date} now
 * @returns {{ entry: Entry, json?: string }[]} `json` is set where there is something to write.
 */
function apply({ key, rule, replacesUnreadable }, stored, now) {
  // A read that fails this once is no reason to take the record for damaged.
  if (stored instanceof Error && !useStore.getState().unreadable.some((known) => known.key === key))
    throw stored;
  const record = decode([key, stored]);
  const isUnreadable = record.kind === 'unreadable';
  if (isUnreadable && !replacesUnreadable) throw new Refusal(strings.refusals.unreadable);

  const before = 'value' in record ? record.value : null;
  const after = rule(before, now);
  if (after === before) return [{ entry: [key, stored] }];
  const json = JSON.stringify(after);
  if (decode([key, json]).kind === 'unreadable') throw new Error(`Invalid record for ${key}`);
  const written = [[key, json]];
  if (isUnreadable)
    written.unshift([keyOf('setAside', now.toISOString()), keptAsItIs([key, stored])]);
  return written.map(([key = '', json = '']) => ({ entry: [key, json], json }));
}

/**
 * The one way in which records change: read them, apply pure rules, validate, store, and only then
 * show them. If any rule refuses, nothing is written.
 * @param {Change[]} changes
 */
export const write = (...changes) =>
  enqueue(async () => {
    const now = new Date();
    const outcomes = [];
    for (const change of changes)
      outcomes.push(...apply(change, await storage.read(change.key), now));
    for (const { entry, json } of outcomes) {
      if (json) await storage.write(entry[0], json);
      publish(entry);
    }
  }, strings.refusals.writeFailed);

/**
 * For rules that need their record to be there still.
 * @type {<R>(record: R | null) => R}
 */
export const existing = (record) => {
  if (!record) throw new Refusal(strings.refusals.gone);
  return record;
};
