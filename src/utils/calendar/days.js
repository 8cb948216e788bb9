import { addDays } from 'date-fns/addDays';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

/**
 * A calendar day as `YYYY-MM-DD`. It has no time zone, and days sort and compare as strings.
 * @typedef {string} Day
 */

/**
 * A time on the local clock as `HH:MM`.
 * @typedef {string} Time
 */

const DAY_SHAPE = /^[1-9]\d{3}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
const DAY_MS = 86_400_000;
const SHORTEST_MONTH = 28;

/** @param {number} value */
const twoDigits = (value) => String(value).padStart(2, '0');

/** @type {(year: number, month: number, date: number) => Day} */
export const makeDay = (year, month, date) => `${year}-${twoDigits(month)}-${twoDigits(date)}`;

/** @param {Day} day */
export const partsOf = (day) => ({
  year: Number(day.slice(0, 4)),
  month: Number(day.slice(5, 7)),
  date: Number(day.slice(8)),
});

/** @type {(year: number, month: number) => number} */
export const lastDateOf = (year, month) => getDaysInMonth(new Date(year, month - 1, 15));

/** @type {(year: number, month: number, date: number) => boolean} */
const fitsMonth = (year, month, date) => date <= SHORTEST_MONTH || date <= lastDateOf(year, month);

/** @param {string} text */
export function isDay(text) {
  if (!DAY_SHAPE.test(text)) return false;
  if (Number(text.slice(8)) <= SHORTEST_MONTH) return true;
  const { year, month, date } = partsOf(text);
  return date <= lastDateOf(year, month);
}

/** @type {(instant: Date) => Day} */
export const dayOf = (instant) =>
  makeDay(instant.getFullYear(), instant.getMonth() + 1, instant.getDate());

/** @type {(instant: Date) => Time} */
export const timeOf = (instant) =>
  `${twoDigits(instant.getHours())}:${twoDigits(instant.getMinutes())}`;

/**
 * The instant at which the local clock shows this time on this day. The default is noon, which
 * no change of the clocks skips or repeats.
 * @param {Day} day
 * @param {Time} [time]
 */
export function instantOf(day, time = '12:00') {
  const { year, month, date } = partsOf(day);
  return new Date(year, month - 1, date, Number(time.slice(0, 2)), Number(time.slice(3)));
}

/** @type {(day: Day, days: number) => Day} */
export const plusDays = (day, days) => dayOf(addDays(instantOf(day), days));

/**
 * Clamps to the month's end: 31 August plus 6 months is the last day of February.
 * Opening the app does this for every opened product, so it makes no Date unless it must.
 * @type {(day: Day, months: number) => Day}
 */
export function plusMonths(day, months) {
  const { year: fromYear, month: fromMonth, date } = partsOf(day);
  const index = fromYear * 12 + fromMonth - 1 + months;
  const year = Math.floor(index / 12);
  const month = (index % 12) + 1;
  return makeDay(year, month, fitsMonth(year, month, date) ? date : lastDateOf(year, month));
}

/** @type {(from: Day, to: Day) => number} A day alone parses as midnight in UTC, where all days are equally long. */
export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/**
 * The whole months from one day to a later one.
 * @type {(from: Day, to: Day) => number}
 */
export function monthsBetween(from, to) {
  const [start, end] = [partsOf(from), partsOf(to)];
  const months = (end.year - start.year) * 12 + end.month - start.month;
  return plusMonths(from, months) > to ? months - 1 : months;
}

/**
 * 0 is Sunday.
 * @param {Day} day
 */
export const weekdayOf = (day) => instantOf(day).getDay();
