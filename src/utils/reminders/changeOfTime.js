import { dayOf, instantOf } from '@/utils/calendar/days';
import { changeTimesOf, revised } from '@/utils/records/changeTimes';
import { planReminders } from './plan';

/** @import { Product, Settings } from '@/utils/records/schema' */

const SERIES = /** @type {const} */ ([
  { kind: 'reminder', time: 'reminderTime', days: [], held: 'heldReminderAt' },
  { kind: 'summary', time: 'weeklyTime', days: ['weeklyDay'], held: 'heldSummaryAt' },
]);

/** @type {(settings: Settings, fields: readonly string[]) => number} */
function lastChangeIn(settings, fields) {
  const times = changeTimesOf(settings);
  return Math.max(0, ...fields.map((field) => times.fields[field] ?? 0));
}

/**
 * Changes the settings. Today's notification is held to its old time where the new one would drop
 * it, being past, or would bring it a second time. A day and a time that the user only passed
 * through hold nothing, so the order in which the two are changed makes no difference.
 * @param {{ products: Product[], settings: Settings }} collection
 * @param {Partial<Settings>} change
 * @param {Date} now
 * @returns {Settings}
 */
export function withSettings({ products, settings }, change, now) {
  const next = revised('settings', settings, change, now);
  const today = dayOf(now);
  const lastNight = new Date(instantOf(today, '00:00').getTime() - 1);

  for (const { kind, time, days, held } of SERIES) {
    const fields = [time, ...days];
    const heldAt = Date.parse(settings[held] ?? '');
    const isOver = heldAt > lastNight.getTime() && heldAt <= now.getTime();
    if (isOver || fields.every((field) => next[field] === settings[field])) continue;

    /** @param {Product[]} among */
    const dueAt = (among) =>
      planReminders({ products: among, settings }, lastNight).find(
        ({ id }) => id === `${kind}:${today}`,
      )?.fireAt;
    const due = dueAt(products) ?? 0;
    const isKept =
      due > now.getTime()
        ? instantOf(today, next[time]) <= now && lastChangeIn(next, days) <= lastNight.getTime()
        : // It was not delivered if its time was chosen, or its product added, only afterwards.
          due > lastChangeIn(settings, fields) &&
          dueAt(products.filter(({ createdAt }) => Date.parse(createdAt) < due)) === due;
    next[held] = isKept ? new Date(due).toISOString() : null;
  }
  return next;
}
