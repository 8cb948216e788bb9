import { plusDays, plusMonths } from '@/utils/calendar/days';

/** @import { Day } from '@/utils/calendar/days' */

const NUMBERS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const AGO = new RegExp(
  `^(?:about |~ ?)?(\\d{1,3}|a|${NUMBERS.join('|')}) ?(day|week|month|year)s? ago$`,
);

/**
 * @param {string} text Such as "yesterday" or "3 months ago", in lower case.
 * @param {Day} today
 * @returns {Day | null}
 */
export function readRelativeDate(text, today) {
  if (text === 'today') return today;
  if (text === 'yesterday') return plusDays(today, -1);
  const [, amount, unit] = AGO.exec(text) ?? [];
  if (!amount) return null;
  const count = amount === 'a' ? 1 : NUMBERS.indexOf(amount) + 1 || Number(amount);
  if (unit === 'day' || unit === 'week') return plusDays(today, -count * (unit === 'day' ? 1 : 7));
  return plusMonths(today, -count * (unit === 'month' ? 1 : 12));
}
