import { dayOf } from '@/utils/calendar/days';
import { groupBy } from '@/utils/lists';
import { sortedBy } from '@/utils/text/sorting';
import { FORMAT_VERSION, withoutUnused } from './schema';
import { rankOfContent, sortable, timeOf } from './versions';

/** @import { Product, UsageEvent } from './schema' */

/** @param {Product} product */
export const liveEvents = (product) => product.history.filter((event) => !event.deletedAt);

/**
 * An event as a record of its own. Undo leaves its time alone, so the undone version always wins.
 * @type {(productId: string, event: UsageEvent) => import('./versions').Content}
 */
export const contentOfEvent = (productId, event) => ({
  ...event,
  v: FORMAT_VERSION,
  productId,
  updatedAt: event.updatedAt ?? event.at,
});

/** @type {(product: Product, events: UsageEvent[]) => Product} `product` itself if it has them all. */
export function withEvents(product, events) {
  const { id, history } = product;
  /** @param {UsageEvent} event */
  const rankOf = (event) => rankOfContent(contentOfEvent(id, event));
  const joined = [...groupBy([...history, ...events], (event) => event.id).values()].map((same) =>
    same.reduce((own, other) => (rankOf(other) > rankOf(own) ? other : own)),
  );
  if (joined.every((event) => history.includes(event))) return product;
  return {
    ...product,
    history: sortedBy(
      joined,
      ({ id, at, updatedAt }) => `${sortable(timeOf(updatedAt ?? at))} ${id}`,
    ),
  };
}

/** @param {UsageEvent[]} events Without the undone ones. */
function openedDateBy(events) {
  const sealed = events.map(({ toState }) => toState).lastIndexOf('unopened');
  const opening = events.slice(sealed + 1).find(({ toState }) => toState === 'inUse');
  return opening ? (opening.openedDate ?? dayOf(new Date(opening.at))) : null;
}

/**
 * Gives a product the state in which its history ends. The two differ where a device that did not
 * know of the last event wrote the state again, as 0.2.0 does with every edit. What that device wrote
 * is kept in `overruled` and still merged, so the order in which versions and events arrive does not matter.
 * @type {(product: Product) => Product} `product` itself if they agree.
 */
export function followingHistory(product) {
  if (product.history.length === 0) return product;
  const { overruled, ...rest } = product;
  const written = overruled ? withoutUnused({ ...rest, ...overruled }) : product;
  const events = liveEvents(product);
  const last = events[events.length - 1];
  const state = last?.toState ?? product.history[0].fromState;
  if (state === written.state) return written;

  const openedDate = state === 'unopened' ? null : (written.openedDate ?? openedDateBy(events));
  const gaveAway = last?.gaveAway && !written.gaveAway;
  const shown = { state, openedDate, ...(gaveAway && { gaveAway }) };
  const isShown =
    state === product.state &&
    openedDate === product.openedDate &&
    product.gaveAway === (gaveAway || written.gaveAway);
  if (isShown) return product;
  return {
    ...written,
    ...shown,
    overruled: {
      state: written.state,
      openedDate: written.openedDate,
      ...(gaveAway && { gaveAway: null }),
    },
  };
}
