import { plusDays, plusMonths } from '@/utils/calendar/days';
import { NUMBER_WORDS, numberIn, patternFor } from './words';

/** @import { Day } from '@/utils/calendar/days' */

/** Each with how many days and months ago it is. */
const NAMED = /** @type {const} */ ([
  ['today', 0, 0],
  ['yesterday', 1, 0],
  ['dayBeforeYesterday', 2, 0],
  ['lastWeek', 7, 0],
  ['lastMonth', 0, 1],
  ['lastYear', 0, 12],
]).map(([meaning, days, months]) => ({
  pattern: new RegExp(`^${patternFor(meaning)}$`),
  days,
  months,
}));
const HALF_YEAR = new RegExp(patternFor('halfYear'));

const UNITS = /** @type {const} */ (['day', 'week', 'month', 'year']).map(
  (unit) => `(${patternFor(unit)})`,
);
const SPAN = `(\\d{1,3}|${NUMBER_WORDS.flat().join('|')}) ?(?:${UNITS.join('|')})`;
const AGO = [
  new RegExp(`^${patternFor('about')}?${SPAN}${patternFor('agoAfter')}$`),
  new RegExp(`^${patternFor('agoBefore')}${SPAN}$`),
];

/**
 * @param {string} text Such as "yesterday" or "3 months ago", in lower case and without accents.
 * @param {Day} today
 * @returns {Day | null}
 */
export function readRelativeDate(text, today) {
  const named = NAMED.find(({ pattern }) => pattern.test(text));
  if (named) return plusMonths(plusDays(today, -named.days), -named.months);
  const span = text.replace(HALF_YEAR, '6 months');
  const [, amount, days, weeks, months] =
    AGO.map((pattern) => pattern.exec(span)).find(Boolean) ?? [];
  if (!amount) return null;
  const count = numberIn(amount);
  if (days || weeks) return plusDays(today, -count * (days ? 1 : 7));
  return plusMonths(today, -count * (months ? 1 : 12));
}
