import { dayOf } from '@/utils/calendar/days';
import { liveEvents } from '@/utils/records/history';
import { isActive } from './states';

/** @import { Day } from '@/utils/calendar/days' */
/** @import { Product } from '@/utils/records/schema' */

/**
 * The last event that took it off the shelf. One that only corrects the way it ended does not count.
 * @param {Product} product
 */
export const finishEventOf = (product) =>
  liveEvents(product)
    .filter(
      ({ fromState, toState }) => isActive({ state: fromState }) && !isActive({ state: toState }),
    )
    .pop();

/**
 * The day on which it was used up or discarded.
 * @type {(product: Product) => Day | null} Null on the shelf, and where the day is not known.
 */
export function finishDayOf(product) {
  if (isActive(product)) return null;
  if (product.finishedDate) return product.finishedDate;
  const event = finishEventOf(product);
  return event ? dayOf(new Date(event.at)) : null;
}
