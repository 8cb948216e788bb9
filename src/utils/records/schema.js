import * as v from '@badrap/valita';

import { isDay } from '@/utils/calendar/days';
import { LIMITS } from '@/utils/limits';
import { oncePerRecord } from '@/utils/oncePerRecord';

export const FORMAT_VERSION = 1;

export const CATEGORIES = /** @type {const} */ (['skincare', 'makeup', 'fragrance', 'tool']);
export const STATES = /** @type {const} */ (['unopened', 'inUse', 'idle', 'usedUp', 'discarded']);
export const VOLUME_UNITS = /** @type {const} */ (['ml', 'g', 'pcs']);

const TIME = '(?:[01]\\d|2[0-3]):[0-5]\\d';
const TIME_OF_DAY = new RegExp(`^${TIME}$`);
const INSTANT = new RegExp(
  `^\\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\\d|3[01])[T ]${TIME}:[0-5]\\d(?:\\.\\d{1,9})?(?:Z| ?[+-][\\d:]{2,5})$`,
);

/** @param {(text: string) => boolean} isValid */
const textThat = (isValid) => v.string().assert(isValid);

/** @type {<T extends string>(values: readonly T[]) => v.Type<T>} */
const oneOf = (values) => v.union(...values.map((value) => v.literal(value)));

/**
 * Null or absent reads as null. A record that needs no default is checked without being copied.
 * @type {<T>(type: v.Type<T>) => v.Type<T | null>}
 */
const orNull = (type) => type.nullable().optional(() => null);

/**
 * Absent until it is used, so that a record without it is stored as earlier releases stored it.
 * @type {<T>(type: v.Type<T>) => v.Optional<T | null>}
 */
const orAbsent = (type) => type.nullable().optional();

/** @type {<T>(type: v.Type<T>, fallback: T) => v.Type<T>} */
const orElse = (type, fallback) => type.nullable(() => fallback).optional(() => fallback);

/** @type {(min: number, max: number) => v.Type<number>} */
const wholeNumber = (min, max) =>
  v.number().assert((number) => Number.isInteger(number) && number >= min && number <= max);

/**
 * Fields that a later release adds survive an edit in this one. They stay out of the type, so that
 * a mistyped field is an error.
 * @type {<S extends Parameters<typeof v.object>[0]>(shape: S) => v.ObjectType<S, undefined>}
 */
const loose = (shape) => /** @type {any} */ (v.object(shape).rest(v.unknown()));

const version = v.literal(FORMAT_VERSION);
const requiredText = textThat((text) => text !== '');
const optionalText = orNull(v.string());
const optionalDay = orNull(textThat(isDay));
const time = textThat((text) => TIME_OF_DAY.test(text));
// The pattern allows offsets that Date cannot read. Only those need the slower second check.
const instant = textThat(
  (text) => INSTANT.test(text) && (text.endsWith('Z') || !Number.isNaN(Date.parse(text))),
);
const state = oneOf(STATES);

/** When each field was last changed. It holds only while `asOf` is the record's `updatedAt`. */
const changedAt = loose({ asOf: instant, others: instant, fields: v.record(instant) }).optional();

export const UsageEventSchema = loose({
  id: requiredText,
  fromState: state,
  toState: state,
  at: instant,
  openedDate: textThat(isDay).optional(),
  gaveAway: v.boolean().optional(),
  updatedAt: instant.optional(),
  deletedAt: instant.nullable().optional(),
});

export const ProductSchema = loose({
  v: version,
  id: requiredText,
  name: requiredText,
  category: oneOf(CATEGORIES),
  type: optionalText,
  state,
  shelfLifeDate: optionalDay,
  madeDate: optionalDay,
  estimatedFrom: orAbsent(textThat(isDay)),
  needsNoDate: orAbsent(v.boolean()),
  keptUntil: orAbsent(textThat(isDay)),
  batchCode: orAbsent(v.string()),
  paoMonths: orNull(wholeNumber(1, LIMITS.paoMonths)),
  openedDate: optionalDay,
  finishedDate: orAbsent(textThat(isDay)),
  gaveAway: orAbsent(v.boolean()),
  brand: optionalText,
  shade: optionalText,
  swatch: optionalText,
  texture: optionalText,
  volume: orNull(v.number()),
  volumeUnit: orNull(oneOf(VOLUME_UNITS)),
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
  amountLeft: orAbsent(v.number().assert((share) => share > 0 && share <= 1)),
  amountDate: orAbsent(textThat(isDay)),
  rebuy: orAbsent(v.boolean()),
  inRotation: orAbsent(v.boolean()),
  uses: v.record(v.array(wholeNumber(0, Number.MAX_SAFE_INTEGER))).optional(),
  isImported: orAbsent(v.boolean()),
  createdAt: instant,
  updatedAt: instant,
  changedAt,
  refilings: wholeNumber(0, 999).optional(),
  overruled: loose({ state, openedDate: optionalDay, gaveAway: orAbsent(v.boolean()) }).optional(),
  history: orElse(v.array(UsageEventSchema), []),
});

export const LocationSchema = loose({
  v: version,
  id: requiredText,
  name: requiredText,
  sortOrder: orElse(v.number(), 0),
  updatedAt: orNull(instant),
  changedAt,
  deletedAt: orNull(instant),
});

export const SettingsSchema = loose({
  v: version,
  onboarded: orElse(v.boolean(), false),
  reminderTime: orElse(time, '09:00'),
  weeklyDay: orElse(wholeNumber(0, 6), 0),
  weeklyTime: orElse(time, '20:00'),
  currency: optionalText,
  locale: optionalText,
  syncEnabled: orElse(v.boolean(), false),
  lastSyncAt: orNull(instant),
  inventoryView: v.string().optional(),
  dismissedSyncStop: v.string().optional(),
  dismissedKeys: orElse(v.array(v.string()), []),
  heldReminderAt: orNull(instant),
  heldSummaryAt: orNull(instant),
  updatedAt: instant.optional(),
  changedAt,
});

export const LookupSchema = loose({
  barcode: requiredText,
  brand: optionalText,
  name: optionalText,
  fetchedAt: instant,
});

export const EntitlementSchema = loose({
  isPro: v.boolean(),
  productId: optionalText,
  expiresAt: orNull(instant),
  checkedAt: instant,
});

const textList = orElse(v.array(v.string()), []);

export const SyncStateSchema = loose({
  marker: optionalText,
  markerMissingSince: orNull(instant),
  merged: textList,
  handedOver: textList,
  obsolete: textList,
  obsoleteSince: orNull(instant),
});

export const SetAsideSchema = loose({ key: requiredText, value: optionalText });

export const TombstoneSchema = loose({
  v: version,
  id: requiredText,
  updatedAt: v
    .unknown()
    .optional()
    .map((text) => (instant.try(text).ok ? String(text) : null)),
  deletedAt: instant,
  joinedTo: v.string().optional(),
});

/** @typedef {typeof CATEGORIES[number]} Category */
/** @typedef {typeof STATES[number]} State */
/** @typedef {typeof VOLUME_UNITS[number]} VolumeUnit */
/** @typedef {v.Infer<typeof ProductSchema>} Product */
/** @typedef {Omit<Product, 'v' | 'id' | 'isImported' | 'createdAt' | 'updatedAt' | 'changedAt' | 'refilings' | 'overruled' | 'history' | 'uses'>} ProductFields */
/** @typedef {NonNullable<Product['changedAt']>} ChangedAt */
/** @typedef {v.Infer<typeof UsageEventSchema>} UsageEvent */
/** @typedef {v.Infer<typeof EntitlementSchema>} Entitlement */
/** @typedef {v.Infer<typeof SyncStateSchema>} SyncState */
/** @typedef {v.Infer<typeof LocationSchema>} Location */
/** @typedef {v.Infer<typeof SettingsSchema>} Settings */
/** @typedef {v.Infer<typeof TombstoneSchema> & { updatedAt: string }} Tombstone */

/** What each field that may be absent then reads as. */
export const defaultsOf = oncePerRecord((/** @type {v.ObjectType} */ { shape }) =>
  Object.fromEntries(
    Object.entries(shape).flatMap(([field, type]) => {
      const read = v.object({ [field]: type }).try({});
      return read.ok ? Object.entries(read.value) : [];
    }),
  ),
);

/**
 * Leaves out the empty fields that are stored only when they hold something.
 * @type {<F extends Partial<Product>>(fields: F) => F}
 */
export const withoutUnused = (fields) =>
  /** @type {any} */ (
    Object.fromEntries(
      Object.entries(fields).filter(
        ([field, value]) =>
          (value ?? null) !== null ||
          !(field in ProductSchema.shape) ||
          field in defaultsOf(ProductSchema),
      ),
    )
  );

/** @type {Settings} */
export const DEFAULT_SETTINGS = SettingsSchema.parse({ v: FORMAT_VERSION });
