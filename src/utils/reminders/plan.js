import { dayOf, daysBetween, instantOf, plusDays, weekdayOf } from '@/utils/calendar/days';
import { formatFullName, markIfEstimated } from '@/utils/locale/display';
import { strings } from '@/utils/locale/en';
import { expiryOf, TIER_LIMITS } from '@/utils/product/expiry';
import { isActive } from '@/utils/product/states';

/** @import { Day } from '@/utils/calendar/days' */
/** @import { Product, Settings } from '@/utils/records/schema' */

/**
 * @typedef {object} Reminder
 * @property {string} id Stable, so that scheduling it again replaces it.
 * @property {number} fireAt Milliseconds since 1970.
 * @property {string} title
 * @property {string} body
 * @property {string | null} productId Set when it names exactly one product.
 */

/** @typedef {Map<number, Product[]>} ByDaysLeft */

// iOS keeps 64 pending notifications. The rest is room for those that are being delivered late.
const MOST_PENDING = 60;
const SUMMARIES = 8;
const MOST_REMINDER_DAYS = MOST_PENDING - SUMMARIES - 1;
const DAYS_BEFORE_EXPIRY = [7, 14, 30];
const MOST_NAMES_IN_A_LINE = 10;
const NOTICE_LEAD_MS = 60_000;

/** @type {(products: Product[], today: Day) => ByDaysLeft} */
function groupByDaysLeft(products, today) {
  /** @type {Map<Day, Product[]>} */
  const byExpiry = new Map();
  for (const product of products) {
    const expiry = isActive(product) && expiryOf(product);
    if (!expiry) continue;
    const group = byExpiry.get(expiry) ?? [];
    byExpiry.set(expiry, group);
    group.push(product);
  }
  return new Map([...byExpiry].map(([expiry, group]) => [daysBetween(today, expiry), group]));
}

/** @type {(byDaysLeft: ByDaysLeft, daysAhead: number) => Omit<Reminder, 'id' | 'fireAt'>} */
function productReminder(byDaysLeft, daysAhead) {
  const lines = DAYS_BEFORE_EXPIRY.flatMap((daysLeft) => {
    const products = byDaysLeft.get(daysAhead + daysLeft);
    return products ? { daysLeft, products } : [];
  });
  const named = lines.flatMap((line) => line.products);
  const body = lines.map(({ daysLeft, products }) => {
    const names = products
      .slice(0, MOST_NAMES_IN_A_LINE)
      .map((product) => markIfEstimated(formatFullName(product), product));
    return strings.notifications.line(daysLeft, names, products.length - names.length);
  });
  return {
    title: strings.notifications.title(named.length),
    body: body.join('\n'),
    productId: (named.length === 1 && named[0]?.id) || null,
  };
}

/** @type {(byDaysLeft: ByDaysLeft, daysAhead: number) => Omit<Reminder, 'id' | 'fireAt'>} */
function weeklySummary(byDaysLeft, daysAhead) {
  let expiring = 0;
  let expired = 0;
  for (const [daysLeft, products] of byDaysLeft) {
    if (daysLeft < daysAhead) expired += products.length;
    else if (daysLeft <= daysAhead + TIER_LIMITS.urgent) expiring += products.length;
  }
  const { summaryTitle, summary } = strings.notifications;
  return { title: summaryTitle, body: summary(expiring, expired), productId: null };
}

/**
 * Every notification that should be pending now, soonest first. Each is dated and worded for its
 * own day, because the app may stay closed until then.
 * @param {{ products: Product[], settings: Settings }} collection
 * @param {Date} now
 * @returns {Reminder[]}
 */
export function planReminders({ products, settings }, now) {
  if (!settings.onboarded) return [];
  const today = dayOf(now);
  const byDaysLeft = groupByDaysLeft(products, today);

  /**
   * The first `room` of these days that are still to come, and when the one after them is due.
   * @param {{ kind: string, days: number[], time: string, heldAt: string | null, room: number }} series
   * @param {typeof weeklySummary} word
   */
  function fit({ kind, days, time, heldAt, room }, word) {
    const held = heldAt ? new Date(heldAt) : null;
    const slots = days
      // Two spare: today's may be over, and one more tells when the notice is due.
      .slice(0, room + 2)
      .map((daysAhead) => {
        const day = plusDays(today, daysAhead);
        const due = held && dayOf(held) === day ? held : instantOf(day, time);
        return { daysAhead, id: `${kind}:${day}`, fireAt: due.getTime() };
      })
      .filter(({ fireAt }) => fireAt > now.getTime());
    return {
      planned: slots
        .slice(0, room)
        .map(({ daysAhead, ...slot }) => ({ ...slot, ...word(byDaysLeft, daysAhead) })),
      firstLeftOut: slots[room]?.fireAt ?? Infinity,
    };
  }

  const reminderDays = [...byDaysLeft.keys()]
    .flatMap((daysLeft) => DAYS_BEFORE_EXPIRY.map((before) => daysLeft - before))
    .filter((daysAhead) => daysAhead >= 0);
  const reminders = fit(
    {
      kind: 'reminder',
      days: [...new Set(reminderDays)].sort((a, b) => a - b),
      time: settings.reminderTime,
      heldAt: settings.heldReminderAt,
      room: MOST_REMINDER_DAYS,
    },
    productReminder,
  );

  const firstSummary = (settings.weeklyDay - weekdayOf(today) + 7) % 7;
  const summaries = fit(
    {
      kind: 'summary',
      days: Array.from({ length: SUMMARIES + 2 }, (_, week) => firstSummary + 7 * week),
      time: settings.weeklyTime,
      heldAt: settings.heldSummaryAt,
      room: SUMMARIES,
    },
    weeklySummary,
  );

  const notice = {
    id: 'notice',
    fireAt: Math.min(reminders.firstLeftOut, summaries.firstLeftOut) - NOTICE_LEAD_MS,
    ...strings.notifications.notice,
    productId: null,
  };
  return [...reminders.planned, ...summaries.planned, notice].sort((a, b) => a.fireAt - b.fireAt);
}
