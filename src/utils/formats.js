import { dayOf, daysBetween, partsOf, timeOf } from './days';
import { strings } from './strings';

/** @import { Day } from './days' */
/** @import { Product } from './schema' */

/**
 * "15 March 2028", which reads the same in every country and back into a date field.
 * @param {Day} day
 */
export function formatDay(day) {
  const { year, month, date } = partsOf(day);
  return `${date} ${strings.months[month - 1]} ${year}`;
}

/** @param {string} instant */
export const formatDayOfInstant = (instant) => formatDay(dayOf(new Date(instant)));

/** @param {Date} instant */
export const formatMoment = (instant) =>
  `${strings.weekdays[instant.getDay()]} ${formatDay(dayOf(instant))}, ${timeOf(instant)}`;

/** @type {(expiry: Day | null, today: Day) => string} */
export const formatTimeLeft = (expiry, today) =>
  expiry ? strings.timeLeft(daysBetween(today, expiry)) : strings.tiers.undated;

/** @type {(...parts: (string | null | undefined)[]) => string} */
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
