import { dayOf } from '@/utils/calendar/days';
import { liveEvents } from '@/utils/records/history';

/** @import { Day } from '@/utils/calendar/days' */
/** @import { Product, State } from '@/utils/records/schema' */

/** @typedef {{ id: string, day: Day, move?: { fromState: State, toState: State } }} Step */

/**
 * What has happened to a product, oldest first. The step that opened it bears its opened date,
 * which she may have corrected since.
 * @param {Product} product
 * @returns {Step[]} The one with no move is its adding.
 */
export function timelineOf(product) {
  const { id, createdAt, openedDate } = product;
  /** @type {Step[]} */
  const steps = [
    { id, day: dayOf(new Date(createdAt)) },
    ...liveEvents(product).map((move) => ({ id: move.id, day: dayOf(new Date(move.at)), move })),
  ];
  const unsealed = steps.map(({ move }) => move?.fromState).lastIndexOf('unopened');
  const opening =
    unsealed > 0 && steps.slice(unsealed).find(({ move }) => move?.toState === 'inUse');
  if (!opening || !openedDate) return steps;

  const others = steps.filter((step) => step !== opening);
  // It goes before the adding at most: the last line must be the move that gave the product its state.
  const isFirstMove = opening === steps[1];
  const place = isFirstMove && steps[0].day > openedDate ? 0 : steps.indexOf(opening);
  others.splice(place, 0, { ...opening, day: openedDate });
  return others;
}
