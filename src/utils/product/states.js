/** @import { State } from '@/utils/records/schema' */

/** @typedef {Exclude<State, 'unopened'>} NextState The state that a one-tap action leads to. */

/** @type {readonly NextState[]} */
export const NEXT_STATES = ['inUse', 'idle', 'usedUp', 'discarded'];

/** @param {{ state: State }} product */
export const isActive = ({ state }) => state !== 'usedUp' && state !== 'discarded';

/** @type {(product: { state: State }, toState: NextState) => boolean} */
export const canMark = (product, toState) => isActive(product) && product.state !== toState;

/**
 * @template D A day, or the form's entry for one.
 * @typedef {{ state: State, openedDate: D | null }} Opening
 */

/**
 * Keeps the state and the opened date in step when either changes: an unopened product has no
 * opened date, and one that comes into use has one.
 * @template D
 * @param {Opening<D>} current
 * @param {Partial<Opening<D>>} change
 * @param {D} today
 * @returns {Opening<D>}
 */
export function openingAfter(current, change, today) {
  const { state = current.state, openedDate = current.openedDate } = change;
  const hasChanged = state !== current.state;
  if (state === 'unopened') {
    return change.openedDate ? { state: 'inUse', openedDate } : { state, openedDate: null };
  }
  if (state === 'inUse' && !openedDate) {
    if (hasChanged) return { state, openedDate: today };
    if (current.openedDate) return { state: 'unopened', openedDate: null };
  }
  return { state, openedDate };
}
