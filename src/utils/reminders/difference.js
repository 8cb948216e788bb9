import { planReminders } from './plan';

/** @import { Planned, Reminder } from './plan' */
/** @import { Product, Settings } from '@/utils/records/schema' */

// Android may deliver about an hour late. Twice that is given up for lost.
const LATE_DELIVERY_MS = 2 * 60 * 60 * 1000;

/** @type {(list: Reminder[], reminder: Reminder) => boolean} */
const holds = (list, { id, fireAt, title, body, productId }) =>
  list.some(
    (other) =>
      other.id === id &&
      other.fireAt === fireAt &&
      other.title === title &&
      other.body === body &&
      other.productId === productId,
  );

/**
 * The least that turns what is pending into the plan. A reminder that is overdue and still true is
 * left alone, since the system may be about to deliver it.
 * @param {{ products: Product[], settings: Settings }} collection
 * @param {Reminder[]} pending
 * @param {{ now: Date, reissue: boolean, word: (planned: Planned) => Reminder }} options
 *   `reissue` schedules the unchanged ones again too.
 */
export function reminderChanges(collection, pending, { now, reissue, word }) {
  const plan = planReminders(collection, now).map(word);
  /** @param {{ fireAt: number }} reminder */
  const isOverdue = ({ fireAt }) => fireAt <= now.getTime();
  const onTheirWay = pending.some(isOverdue)
    ? planReminders(collection, new Date(now.getTime() - LATE_DELIVERY_MS))
        .filter(isOverdue)
        .map(word)
    : [];
  return {
    cancel: pending.filter((reminder) => !holds(plan, reminder) && !holds(onTheirWay, reminder)),
    schedule: reissue ? plan : plan.filter((reminder) => !holds(pending, reminder)),
  };
}
