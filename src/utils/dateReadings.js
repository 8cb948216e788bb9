import { isDay, lastDateOf, makeDay, partsOf } from './days';
import { strings } from './strings';

/** @import { Day } from './days' */

/** @typedef {{ digits: string, isMonthName?: boolean }} Part One number or month name. */

const TOKEN = /\d+|[a-z]+/g;
const MONTH_NAMES = strings.months.map((name) => name.toLowerCase());
const YEAR = /^((19|20)\d\d|\d\d)$/;

/** The usual orders of day, month and year, the most common first. */
const ORDERS = ['dmy', 'mdy', 'ymd', 'my', 'ym'];
const YEARLESS_ORDERS = ['dm', 'md'];

/**
 * @param {string} text Lower case, with nothing but digits, letters and separators.
 * @returns {Part[] | null} Null when a word is not a month.
 */
export function splitDate(text) {
  const parts = [];
  for (const token of text.match(TOKEN) ?? []) {
    const month = MONTH_NAMES.findIndex((name) => token.length >= 3 && name.startsWith(token));
    if (month >= 0) parts.push({ digits: String(month + 1), isMonthName: true });
    else if (/\d/.test(token)) parts.push({ digits: token });
    else return null;
  }
  return parts;
}

/**
 * Cuts digits that were typed without separators into the parts of an order.
 * @param {string} digits
 * @param {string} order
 * @returns {Part[]}
 */
function cut(digits, order) {
  const yearLength = digits.length - 2 * (order.length - 1);
  if (yearLength !== 2 && yearLength !== 4) return [];
  let end = 0;
  return [...order].map((role) => {
    const start = end;
    end += role === 'y' ? yearLength : 2;
    return { digits: digits.slice(start, end) };
  });
}

/**
 * @param {Part[]} parts
 * @param {string} order
 * @returns {{ year?: number, month: number, date?: number } | null} Null when they do not fit it.
 */
function assign(parts, order) {
  const fits = parts.every(({ digits, isMonthName }, index) => {
    if (isMonthName) return order[index] === 'm';
    return order[index] === 'y' ? YEAR.test(digits) : digits.length <= 2;
  });
  if (!fits || parts.length !== order.length) return null;

  const [year, month = 0, date] = [...'ymd'].map((role) => {
    const part = parts[order.indexOf(role)];
    return part && Number(part.digits);
  });
  return { year: year !== undefined && year < 100 ? 2000 + year : year, month, date };
}

/**
 * What the parts say in each order that they fit, whether or not there is such a day.
 * @param {Part[]} parts
 * @param {{ yearFirst: boolean, monthAlone: 'first' | 'last' }} options
 */
export function readingsOf(parts, { yearFirst, monthAlone }) {
  const [first] = parts;
  return ORDERS.filter((order) => !yearFirst || order.startsWith('y')).flatMap((order) => {
    const found = assign(first && parts.length === 1 ? cut(first.digits, order) : parts, order);
    if (!found?.year) return [];
    const { year, month, date } = found;
    return makeDay(year, month, date ?? (monthAlone === 'first' ? 1 : lastDateOf(year, month)));
  });
}

/**
 * Reads a day and a month as the last time that they came round.
 * @param {Part[]} parts
 * @param {{ yearFirst: boolean, today: Day }} options
 */
export function yearlessReadingsOf(parts, { yearFirst, today }) {
  const { year } = partsOf(today);
  return YEARLESS_ORDERS.filter((order) => !yearFirst || order.startsWith('m')).flatMap((order) => {
    const found = assign(parts, order);
    if (!found?.date) return [];
    const { month, date } = found;
    const days = [year, year - 1].map((candidate) => makeDay(candidate, month, date));
    return days.find((day) => isDay(day) && day <= today) ?? [];
  });
}
