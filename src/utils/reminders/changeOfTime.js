import { dayOf, instantOf } from '@/utils/calendar/days';
import { revised } from '@/utils/records/changeTimes';
import { planReminders } from './plan';

/** @import { Product, Settings } from '@/utils/records/schema' */

const SERIES = /** @type {const} */ ([
  { kind: 'reminder', time: 'reminderTime', held: 'heldReminderAt' },
  { kind: 'summary', time: 'weeklyTime', held: 'heldSummaryAt' },
]);

/**
 * Changes the settings. Today's notification is held to its old time where the new one would drop
 * it, being past, or would bring it a second time.
 * @param {{ products: Product[], settings: Settings }} collection
 * @param {Partial<Settings>} change
 * @param {Date} now
 * @returns {Settings}
 */
export function withSettings({ products, settings }, change, now) {
  const next = revised('settings', settings, change, now);
  const today = dayOf(now);
  const lastNight = new Date(instantOf(today, '00:00').getTime() - 1);

  for (const { kind, time, held } of SERIES) {
    if (next[time] === settings[time]) continue;
    /** @param {Product[]} among */
    const dueAt = (among) =>
      planReminders({ products: among, settings }, lastNight).find(
        ({ id }) => id === `${kind}:${today}`,
      )?.fireAt;
    const due = dueAt(products) ?? 0;
    const isKept =
      due > now.getTime()
        ? instantOf(today, next[time]) <= now
        : // A product that was added after the old time has not had its reminder.
          dueAt(products.filter(({ createdAt }) => Date.parse(createdAt) < due)) === due;
    next[held] = isKept ? new Date(due).toISOString() : null;
  }
  return next;
}
