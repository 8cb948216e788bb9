import pLimit from 'p-limit';

import { attempt } from './failures';

const queue = pLimit(1);

/**
 * Runs a task when all earlier ones have ended, so that none sees another's half-done work.
 * @type {typeof attempt}
 */
export const enqueue = (task, code) => attempt(() => queue(task), code);

/** Lets taps and frames through, in the middle of long work. */
export const pause = () => new Promise((resolve) => setTimeout(resolve));

/**
 * A second tap joins the first: the system refuses a share while another is open.
 * @template {unknown[]} Args
 * @template T
 * @param {(...args: Args) => Promise<T>} action
 * @returns {(...args: Args) => Promise<T>}
 */
export function oneAtATime(action) {
  /** @type {Promise<T> | null} */
  let running = null;
  return (...args) => (running ??= action(...args).finally(() => (running = null)));
}

/**
 * Runs a task, one at a time. A burst of calls shares one run, which starts after all of them.
 * @param {() => Promise<void>} task
 * @param {import('p-limit').LimitFunction} [turns] For a caller with other tasks that must not overlap it.
 * @returns {() => Promise<void>}
 */
export function coalesced(task, turns = pLimit(1)) {
  /** @type {Promise<void> | null} */
  let waiting = null;
  return () =>
    (waiting ??= turns(() => {
      waiting = null;
      return task();
    }));
}
