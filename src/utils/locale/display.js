import { dayOf, daysBetween, partsOf, timeOf } from '@/utils/calendar/days';
import { expiryOf, isExpiryEstimated, shelfMonthsOf } from '@/utils/product/expiry';
import { strings } from './en';

/** @import { Day } from '@/utils/calendar/days' */
/** @import { Dates } from '@/utils/product/expiry' */
/** @import { Product } from '@/utils/records/schema' */

/**
 * "15 March 2028", which reads the same in every country and back into a date field.
 * @param {Day} day
 */
export function formatDay(day) {
  const { year, month, date } = partsOf(day);
  return `${date} ${strings.months[month - 1]} ${year}`;
}

/** @param {import('@/utils/form/draft').DateEntry} entry */
export function formatEntry(entry) {
  if (typeof entry === 'string') return entry;
  return entry.isMadeOn ? strings.form.madeOn(formatDay(entry.day)) : formatDay(entry.day);
}

/** @param {Date} instant */
export const formatMoment = (instant) =>
  `${strings.weekdays[instant.getDay()]} ${formatDay(dayOf(instant))}, ${timeOf(instant)}`;

/** @type {(text: string, dates: Dates) => string} */
export const markIfEstimated = (text, dates) =>
  isExpiryEstimated(dates) ? strings.estimated(text) : text;

/** @type {(dates: Dates, today: Day) => string} */
export function formatTimeLeft(dates, today) {
  const expiry = expiryOf(dates);
  return expiry ? strings.timeLeft(daysBetween(today, expiry)) : strings.tiers.undated;
}

/** @type {(dates: Dates, today: Day) => string} */
export function formatExpiry(dates, today) {
  const expiry = expiryOf(dates);
  return expiry
    ? markIfEstimated(strings.detail.expiry(formatDay(expiry), expiry < today), dates)
    : strings.form.startsWhenOpened;
}

/** @param {Dates} dates */
export function formatShelfLife(dates) {
  const day = dates.shelfLifeDate && formatDay(dates.shelfLifeDate);
  return day && shelfMonthsOf(dates) ? strings.estimated(day) : day;
}

/** @type {(...parts: (string | false | null | undefined)[]) => string} */
export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

/** @param {Product} product */
export const formatVolume = ({ volume, volumeUnit }) =>
  volume === null ? null : `${volume} ${volumeUnit ?? ''}`.trim();

/**
 * Enough to tell a product from its siblings in a line of text.
 * @param {Product} product
 */
export function formatFullName({ brand, name, shade }) {
  const branded = brand ? `${brand} ${name}` : name;
  return shade ? `${branded} (${shade})` : branded;
}
