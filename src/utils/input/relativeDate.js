import { plusDays, plusMonths } from '@/utils/calendar/days';
import { NUMBER_WORDS, patternFor } from './words';

/** @import { Day } from '@/utils/calendar/days' */

const TODAY = new RegExp(`^${patternFor('today')}$`);
const YESTERDAY = new RegExp(`^${patternFor('yesterday')}$`);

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
  if (TODAY.test(text)) return today;
  if (YESTERDAY.test(text)) return plusDays(today, -1);
  const [, amount, days, weeks, months] =
    AGO.map((pattern) => pattern.exec(text)).find(Boolean) ?? [];
  if (!amount) return null;
  const count =
    Math.max(...NUMBER_WORDS.map((words) => words.indexOf(amount))) + 1 || Number(amount);
  if (days || weeks) return plusDays(today, -count * (days ? 1 : 7));
  return plusMonths(today, -count * (months ? 1 : 12));
}
