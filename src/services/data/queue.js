import pLimit from 'p-limit';

import { attempt } from './failures';

const queue = pLimit(1);

/**
 * Runs a task when all earlier ones have ended, so that none sees another's half-done work.
 * @type {typeof attempt}
 */
export const enqueue = (task, code) => attempt(() => queue(task), code);
