/** @import { State } from '@/utils/records/schema' */

/** @typedef {Exclude<State, 'unopened'>} Move The state that a one-tap action leads to. */

/** @type {readonly Move[]} */
export const MOVES = ['inUse', 'idle', 'usedUp', 'discarded'];

/** @param {{ state: State }} product */
export const isActive = ({ state }) => state !== 'usedUp' && state !== 'discarded';

/** @type {(product: { state: State }, move: Move) => boolean} */
export const canMove = (product, move) => isActive(product) && product.state !== move;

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
  const moved = state !== current.state;
  if (state === 'unopened') {
    return change.openedDate ? { state: 'inUse', openedDate } : { state, openedDate: null };
  }
  if (state === 'inUse' && !openedDate) {
    if (moved) return { state, openedDate: today };
    if (current.openedDate) return { state: 'unopened', openedDate: null };
  }
  return { state, openedDate };
}
