import { planReminders } from './plan';

/** @import { Planned, Reminder } from './plan' */
/** @import { Product, Settings } from '@/utils/records/schema' */

const HOUR_MS = 3_600_000;
// Android may deliver about an hour late. Twice that is given up for lost.
const LATE_DELIVERY_MS = 2 * HOUR_MS;
// The most that a change of time zone can move the clock.
const WIDEST_TRAVEL_MS = 26 * HOUR_MS;

/** @type {(a: Reminder, b: Reminder) => boolean} */
const saysTheSame = (a, b) =>
  a.id === b.id && a.title === b.title && a.body === b.body && a.productId === b.productId;

/** @type {(list: Reminder[], reminder: Reminder) => boolean} */
const holds = (list, reminder) =>
  list.some((other) => saysTheSame(other, reminder) && other.fireAt === reminder.fireAt);

/**
 * The least that turns what is pending into the plan. A reminder whose local time has passed is left
 * alone while it is true and on its way: Android may be late with it, or the user has flown east.
 * @param {{ products: Product[], settings: Settings }} collection
 * @param {Reminder[]} pending
 * @param {{ now: Date, reissue: boolean, word: (planned: Planned) => Reminder }} options
 *   `reissue` schedules the unchanged ones again too.
 */
export function reminderChanges(collection, pending, { now, reissue, word }) {
  const time = now.getTime();
  const plan = planReminders(collection, now).map(word);
  const unplanned = pending.filter((reminder) => !holds(plan, reminder));
  const passed = unplanned.some(({ fireAt }) => fireAt <= time + WIDEST_TRAVEL_MS)
    ? planReminders(collection, new Date(time - WIDEST_TRAVEL_MS))
        .filter(({ fireAt }) => fireAt <= time)
        .map(word)
    : [];
  /** @param {Reminder} reminder */
  const isOnItsWay = (reminder) =>
    reminder.fireAt > time - LATE_DELIVERY_MS &&
    passed.some((other) => saysTheSame(other, reminder));
  return {
    cancel: unplanned.filter((reminder) => !isOnItsWay(reminder)),
    schedule: reissue ? plan : plan.filter((reminder) => !holds(pending, reminder)),
  };
}
