// By name, since a namespace import keeps all of valibot in the web build.
import {
  array,
  boolean,
  check,
  integer,
  isoTime,
  literal,
  looseObject,
  maxValue,
  minValue,
  nonEmpty,
  nullish,
  number,
  parse,
  picklist,
  pipe,
  string,
} from 'valibot';

import { isDay } from './days';
import { LIMITS } from './limits';

/** @import * as v from 'valibot' */

export const FORMAT_VERSION = 1;

export const CATEGORIES = /** @type {const} */ (['skincare', 'makeup', 'fragrance', 'tool']);
export const STATES = /** @type {const} */ (['unopened', 'inUse', 'idle', 'usedUp', 'discarded']);
export const VOLUME_UNITS = /** @type {const} */ (['ml', 'g', 'pcs']);

const version = literal(FORMAT_VERSION);
const requiredText = pipe(string(), nonEmpty());
const optionalText = nullish(string(), null);
// valibot's own isoDate accepts 31 February.
const optionalDay = nullish(pipe(string(), check(isDay)), null);
const time = pipe(string(), isoTime());
const instant = pipe(
  string(),
  check((text) => !Number.isNaN(Date.parse(text))),
);
const state = picklist(STATES);

/** @type {(min: number, max: number) => v.GenericSchema<number>} */
const wholeNumber = (min, max) => pipe(number(), integer(), minValue(min), maxValue(max));

// Every object is loose, so that fields which a later release adds survive an edit in this one.

const UsageEventSchema = looseObject({
  id: requiredText,
  fromState: state,
  toState: state,
  at: instant,
  deletedAt: nullish(instant),
});

export const ProductSchema = looseObject({
  v: version,
  id: requiredText,
  name: requiredText,
  category: picklist(CATEGORIES),
  state,
  shelfLifeDate: optionalDay,
  paoMonths: nullish(wholeNumber(1, LIMITS.paoMonths), null),
  openedDate: optionalDay,
  brand: optionalText,
  shade: optionalText,
  texture: optionalText,
  volume: nullish(number(), null),
  volumeUnit: nullish(picklist(VOLUME_UNITS), null),
  locationId: optionalText,
  barcode: optionalText,
  notes: optionalText,
  createdAt: instant,
  updatedAt: instant,
  history: nullish(array(UsageEventSchema), () => []),
});

export const LocationSchema = looseObject({
  v: version,
  id: requiredText,
  name: requiredText,
  sortOrder: nullish(number(), 0),
  updatedAt: nullish(instant, null),
  deletedAt: nullish(instant, null),
});

export const SettingsSchema = looseObject({
  v: version,
  onboarded: nullish(boolean(), false),
  reminderTime: nullish(time, '09:00'),
  weeklyDay: nullish(wholeNumber(0, 6), 0),
  weeklyTime: nullish(time, '20:00'),
});

export const LookupSchema = looseObject({
  barcode: requiredText,
  brand: optionalText,
  name: optionalText,
  fetchedAt: instant,
});

export const TombstoneSchema = looseObject({ v: version, id: requiredText, deletedAt: instant });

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
/** @typedef {Known<typeof LookupSchema>} Lookup */
/** @typedef {Known<typeof TombstoneSchema>} Tombstone */

/** @type {Settings} */
export const DEFAULT_SETTINGS = parse(SettingsSchema, { v: FORMAT_VERSION });
