import { plusMonths } from '@/utils/calendar/days';

/** @import { Day } from '@/utils/calendar/days' */

/** @typedef {string} Period A month as `YYYY-MM` or a year as `YYYY`: what its days start with. */
/** @typedef {'month' | 'year'} Unit */

export const UNITS = /** @type {const} */ (['month', 'year']);

/** Stands for a period, and holds what has no known day. */
export const NO_MONTH = 'none';

const MONTHS_BESIDE_A_MONTH = 6;

/** @type {(period: Period) => Unit} */
export const unitOf = (period) => (period.length === 4 ? 'year' : 'month');

/** @type {(dayOrMonth: Day | Period, unit: Unit) => Period} */
export const periodOf = (dayOrMonth, unit) => dayOrMonth.slice(0, unit === 'year' ? 4 : 7);

/** @type {(period: Period, steps: number) => Period} */
export const stepped = (period, steps) =>
  unitOf(period) === 'year'
    ? String(Number(period) + steps)
    : periodOf(plusMonths(`${period}-01`, steps), 'month');

/**
 * A year's twelve months, or a month with those that led up to it.
 * @type {(period: Period) => Period[]}
 */
export const chartedMonths = (period) =>
  unitOf(period) === 'year'
    ? Array.from({ length: 12 }, (_, index) => stepped(`${period}-01`, index))
    : Array.from({ length: MONTHS_BESIDE_A_MONTH }, (_, index) =>
        stepped(period, index + 1 - MONTHS_BESIDE_A_MONTH),
      );

/**
 * The month to come back to after stepping to a year: the same one if it is in it, or else its last so far.
 * @type {(month: Period, year: Period, today: Day) => Period}
 */
export const monthIn = (month, year, today) =>
  month.startsWith(year) ? month : [`${year}-12`, periodOf(today, 'month')].sort()[0];
