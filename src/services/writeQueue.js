import pLimit from 'p-limit';

import { withEntry } from '../utils/collection';
import { decode } from '../utils/records';
import { Refusal } from '../utils/refusal';
import { fail, ok } from '../utils/result';
import { strings } from '../utils/strings';
import * as storage from './device/storage';
import { syncReminders } from './reminders';
import { useStore } from './store';

/** @import { Entry, Kind, Values } from '../utils/records' */
/** @import { Result } from '../utils/result' */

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
  syncReminders();
}

/**
 * The one way in which a record changes: read it, apply a pure rule, validate, store, and only
 * then show it. The rule gets the stored record, not the screen's copy, which may be stale.
 * @template {Kind} K
 * @param {K} kind
 * @param {string} key
 * @param {(current: Values[K] | null, now: Date) => object | null} rule Returns `current` to write
 *   nothing.
 * @returns {Promise<Result<{ before: Values[K] | null, changed: boolean }>>}
 */
export const writeRecord = (kind, key, rule) =>
  enqueue(async () => {
    const stored = await storage.read(key);
    const record = decode([key, stored]);
    if (record.kind === 'unreadable') throw new Refusal(strings.refusals.unreadable);
    const before = record.kind === kind ? /** @type {Values[K]} */ (record.value) : null;

    const after = rule(before, new Date());
    const changed = after !== before;
    const json = changed ? JSON.stringify(after) : stored;
    if (changed && json) {
      if (decode([key, json]).kind === 'unreadable') throw new Error(`Invalid record for ${key}`);
      await storage.write(key, json);
    }
    publish([key, json]);
    return { before, changed };
  }, strings.refusals.writeFailed);

/**
 * For rules that need their record to be there still.
 * @type {<R>(record: R | null) => R}
 */
export const existing = (record) => {
  if (!record) throw new Refusal(strings.refusals.gone);
  return record;
};
