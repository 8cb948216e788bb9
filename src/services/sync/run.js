import { pause } from '@/services/data/pause';
import { write } from '@/services/data/write';
import { useProStore } from '@/services/state/pro';
import { chunked } from '@/utils/chunked';
import { fail, Refusal } from '@/utils/result';
import { pleaFor } from '@/utils/sync/pleas';

/** @import { Progress } from '@/services/state/pro' */
/** @import { Change } from '@/utils/records/batch' */

/**
 * What the steps of one pass share.
 * @typedef {object} Run
 * @property {typeof import('@/services/device/cloud')} cloud
 * @property {import('@/utils/sync/comparison').Listing} listing With what this pass has added.
 * @property {Map<string, 'cutShort' | 'unknown'>} problems The files that it could not use.
 * @property {() => boolean} isStopped Sync has been switched off since it began.
 */

const CALLS_AT_ONCE = 16;
const ITEMS_A_ROUND = 192;
const LONG_STEP = 20;

/** @param {Run} run */
export function ensureRunning(run) {
  if (run.isStopped()) throw new Refusal(fail('syncStopped'));
}

/**
 * Does a task for each item, a few at a time, and shows how far it is. It stops at a failure, with
 * no call left open.
 * @template T, R
 * @param {Run} run
 * @param {Progress['step'] | null} step
 * @param {T[]} items
 * @param {(item: T) => Promise<R>} task
 * @param {(results: R[]) => unknown} [afterRound] Keeps what has been done, a part at a time.
 */
export async function workThrough(run, step, items, task, afterRound) {
  const total = items.length;
  let done = 0;
  for (const round of chunked(items, ITEMS_A_ROUND)) {
    const results = [];
    try {
      for (const group of chunked(round, CALLS_AT_ONCE)) {
        ensureRunning(run);
        if (step && total >= LONG_STEP) useProStore.setState({ progress: { step, done, total } });
        const outcomes = await Promise.allSettled(group.map(task));
        for (const outcome of outcomes) {
          if (outcome.status === 'rejected') throw outcome.reason;
          results.push(outcome.value);
        }
        done += group.length;
      }
    } finally {
      await afterRound?.(results);
    }
    await pause();
  }
}

/**
 * Writes through the one write path, unless sync is off by the time that its turn comes: Delete all
 * data may have gone first.
 * @type {(run: Run, changes: Change[]) => Promise<void>}
 */
export async function store(run, changes) {
  if (changes.length === 0) return;
  const result = await write(
    changes.map((change) => ({
      ...change,
      passesLimit: true,
      rule(...current) {
        ensureRunning(run);
        return change.rule(...current);
      },
    })),
  );
  if (!result.ok) throw new Refusal(result);
}

/**
 * Reads a listed file, or else asks for its download.
 * @type {<T>(run: Run, name: string, read: (name: string) => Promise<T | null>) => Promise<T | null>}
 */
export async function readOrRequest({ cloud, listing }, name, read) {
  const content = listing.get(name) ? await read(name) : null;
  if (content === null) await cloud.request(name);
  return content;
}

/** @type {(run: Run, name: string) => Promise<unknown>} */
export const removeListed = ({ cloud, listing }, name) =>
  cloud.remove(name, Boolean(listing.get(name)));

/**
 * For `catch`: a full cloud need not stop what she receives.
 * @param {unknown} cause
 */
export const ifFull = (cause) =>
  cause instanceof Refusal && cause.failure.message.code === 'cloudFull'
    ? cause
    : Promise.reject(cause);

/**
 * The rest of it may be on its way. In case it is not, any device that has it is asked to send it again.
 * @type {(run: Run, name: string) => Promise<void>}
 */
export async function reportCutShort({ cloud, listing, problems }, name) {
  problems.set(name, 'cutShort');
  await cloud.request(name);
  if (!listing.has(pleaFor(name))) await cloud.writeText(pleaFor(name), name).catch(ifFull);
}
