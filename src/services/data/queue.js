import pLimit from 'p-limit';

import { Refusal } from '@/utils/refusal';
import { fail, ok } from '@/utils/result';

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
