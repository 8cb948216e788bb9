import * as v from 'valibot';

import { isDay } from '@/utils/calendar/days';
import { LIMITS } from '@/utils/limits';

export const FORMAT_VERSION = 1;

export const CATEGORIES = /** @type {const} */ (['skincare', 'makeup', 'fragrance', 'tool']);
export const STATES = /** @type {const} */ (['unopened', 'inUse', 'idle', 'usedUp', 'discarded']);
export const VOLUME_UNITS = /** @type {const} */ (['ml', 'g', 'pcs']);

/**
 * One step where a pipe would take two: opening the app runs these tens of thousands of times.
 * @param {(text: string) => boolean} isValid
 * @returns {v.GenericSchema<string>}
 */
const textThat = (isValid) => v.custom((input) => typeof input === 'string' && isValid(input));

const version = v.literal(FORMAT_VERSION);
const requiredText = textThat((text) => text !== '');
const optionalText = v.nullish(v.string(), null);
// valibot's own isoDate accepts 31 February.
const optionalDay = v.nullish(textThat(isDay), null);
const time = textThat((text) => v.ISO_TIME_REGEX.test(text));
// The pattern allows offsets that Date cannot read. Only those need the slower second check.
const instant = textThat(
  (text) =>
    v.ISO_TIMESTAMP_REGEX.test(text) && (text.endsWith('Z') || !Number.isNaN(Date.parse(text))),
);
const state = v.picklist(STATES);

/** @type {(min: number, max: number) => v.GenericSchema<number>} */
const wholeNumber = (min, max) => v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

// Every object is loose, so that fields which a later release adds survive an edit in this one.

const UsageEventSchema = v.looseObject({
  id: requiredText,
  fromState: state,
  toState: state,
  at: instant,
  deletedAt: v.nullish(instant),
});

export const ProductSchema = v.looseObject({
  v: version,
  id: requiredText,
  name: requiredText,
  category: v.picklist(CATEGORIES),
  state,
  shelfLifeDate: optionalDay,
  madeDate: optionalDay,
  paoMonths: v.nullish(wholeNumber(1, LIMITS.paoMonths), null),
  openedDate: optionalDay,
  brand: optionalText,
  shade: optionalText,
  texture: optionalText,
  volume: v.nullish(v.number(), null),
  volumeUnit: v.nullish(v.picklist(VOLUME_UNITS), null),
  locationId: optionalText,
  barcode: optionalText,
  notes: optionalText,
  price: optionalText,
  currency: optionalText,
  purchaseDate: optionalDay,
  channel: optionalText,
  orderNumber: optionalText,
  receiptPhotoPath: optionalText,
  photoPath: optionalText,
  createdAt: instant,
  updatedAt: instant,
  history: v.nullish(v.array(UsageEventSchema), () => []),
});

export const LocationSchema = v.looseObject({
  v: version,
  id: requiredText,
  name: requiredText,
  sortOrder: v.nullish(v.number(), 0),
  updatedAt: v.nullish(instant, null),
  deletedAt: v.nullish(instant, null),
});

export const SettingsSchema = v.looseObject({
  v: version,
  onboarded: v.nullish(v.boolean(), false),
  reminderTime: v.nullish(time, '09:00'),
  weeklyDay: v.nullish(wholeNumber(0, 6), 0),
  weeklyTime: v.nullish(time, '20:00'),
  currency: optionalText,
  dismissedKeys: v.nullish(v.array(v.string()), () => []),
  heldReminderAt: v.nullish(instant, null),
  heldSummaryAt: v.nullish(instant, null),
});

export const LookupSchema = v.looseObject({
  barcode: requiredText,
  brand: optionalText,
  name: optionalText,
  fetchedAt: instant,
});

export const SetAsideSchema = v.looseObject({ key: requiredText, value: optionalText });

export const TombstoneSchema = v.looseObject({
  v: version,
  id: requiredText,
  updatedAt: v.fallback(v.nullable(instant), null),
  deletedAt: instant,
});

/**
 * A schema's output without the catch-all of a loose object, so that a mistyped field is an error.
 * @template {{ entries: v.ObjectEntries }} S
 * @typedef {v.InferOutput<v.ObjectSchema<S['entries'], undefined>>} Known
 */

/** @typedef {typeof CATEGORIES[number]} Category */
/** @typedef {typeof STATES[number]} State */
/** @typedef {typeof VOLUME_UNITS[number]} VolumeUnit */
/** @typedef {Known<typeof ProductSchema>} Product */
/** @typedef {Omit<Product, 'v' | 'id' | 'createdAt' | 'updatedAt' | 'history'>} ProductFields */
/** @typedef {Known<typeof LocationSchema>} Location */
/** @typedef {Known<typeof SettingsSchema>} Settings */
/** @typedef {Known<typeof TombstoneSchema> & { updatedAt: string }} Tombstone */

/** @type {Settings} */
export const DEFAULT_SETTINGS = v.parse(SettingsSchema, { v: FORMAT_VERSION });
