import { dayOf } from '@/utils/calendar/days';
import { liveEvents } from '@/utils/records/history';

/** @import { Day } from '@/utils/calendar/days' */
/** @import { Product, State } from '@/utils/records/schema' */

/** @typedef {{ id: string, day: Day, event?: { fromState: State, toState: State } }} Entry */

/**
 * What has happened to a product, oldest first. The entry that opened it bears its opened date,
 * which the user may have corrected since.
 * @param {Product} product
 * @returns {Entry[]} The one with no event is its adding.
 */
export function timelineOf(product) {
  const { id, createdAt, openedDate } = product;
  /** @type {Entry[]} */
  const entries = [
    { id, day: dayOf(new Date(createdAt)) },
    ...liveEvents(product).map((event) => ({
      id: event.id,
      day: dayOf(new Date(event.at)),
      event,
    })),
  ];
  const unsealed = entries.map(({ event }) => event?.fromState).lastIndexOf('unopened');
  const opening =
    unsealed > 0 && entries.slice(unsealed).find(({ event }) => event?.toState === 'inUse');
  if (!opening || !openedDate) return entries;

  const others = entries.filter((entry) => entry !== opening);
  // It goes before the adding at most: the last line must be the event that gave the product its state.
  const isFirstEvent = opening === entries[1];
  const place = isFirstEvent && entries[0].day > openedDate ? 0 : entries.indexOf(opening);
  others.splice(place, 0, { ...opening, day: openedDate });
  return others;
}
