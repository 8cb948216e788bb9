import { shelfMonthsOf, USUAL_SHELF_MONTHS } from './expiry';
import { openingAfter } from './states';
import { readVolume } from './typedNumbers';
import { oneLine } from './typedText';

/** @import { Day } from './days' */
/** @import { Category, ProductFields, State, VolumeUnit } from './schema' */
/** @import { KnownDate } from './typedDate' */

/**
 * @typedef {'name' | 'paoMonths' | 'brand' | 'shade' | 'texture' | 'volume' | 'newLocation'
 *   | 'barcode' | 'notes'} TextField
 */
/** @typedef {'shelfLifeDate' | 'openedDate'} DateField */
/** @typedef {TextField | DateField} TypedField */

/** @typedef {string | KnownDate} DateEntry Text as typed, or a day that is never read again. */

/**
 * The form as it stands: text as typed, and what is picked.
 * @typedef {Record<TextField, string> & Record<DateField, DateEntry> & {
 *   category: Category | null, state: State, volumeUnit: VolumeUnit, locationId: string | null,
 *   shelfMonths: number,
 * }} Draft
 */

/** The fields under "More details". */
export const DETAIL_FIELDS = /** @type {const} */ ([
  'brand',
  'shade',
  'texture',
  'volume',
  'locationId',
  'newLocation',
  'barcode',
  'notes',
]);

/** What a barcode tells. Dates and state belong to one jar, and are never copied. */
const PREFILLED_FIELDS = /** @type {const} */ ([
  'brand',
  'name',
  'category',
  'shade',
  'texture',
  'volume',
  'volumeUnit',
  'paoMonths',
]);

/** @type {(day: Day | null | undefined) => DateEntry} */
const entryOf = (day) => (day ? { day } : '');

/** @type {(entry: DateEntry) => DateEntry | null} */
const unlessBlank = (entry) => (typeof entry === 'string' && !oneLine(entry) ? null : entry);

/** @type {(a: Draft[keyof Draft], b: Draft[keyof Draft]) => boolean} */
export const isSameEntry = (a, b) => a === b || JSON.stringify(a) === JSON.stringify(b);

/**
 * @param {Partial<ProductFields>} product
 * @returns {Draft}
 */
export const draftOf = (product) => ({
  name: product.name ?? '',
  category: product.category ?? null,
  shelfLifeDate:
    product.madeDate && shelfMonthsOf(product)
      ? { day: product.madeDate, isMadeOn: true }
      : entryOf(product.shelfLifeDate),
  shelfMonths: shelfMonthsOf(product) ?? USUAL_SHELF_MONTHS,
  paoMonths: String(product.paoMonths ?? ''),
  openedDate: entryOf(product.openedDate),
  state: product.state ?? 'unopened',
  brand: product.brand ?? '',
  shade: product.shade ?? '',
  texture: product.texture ?? '',
  volume: String(product.volume ?? ''),
  volumeUnit: product.volumeUnit ?? 'ml',
  locationId: product.locationId ?? null,
  newLocation: '',
  barcode: product.barcode ?? '',
  notes: product.notes ?? '',
});

/**
 * Applies what she typed or picked, and keeps the fields that depend on it in step.
 * @param {Draft} draft
 * @param {Partial<Draft>} change
 * @param {Day} today
 * @returns {Draft}
 */
export function changeDraft(draft, change, today) {
  const next = { ...draft, ...change };
  if (change.state) {
    const { openedDate } = openingAfter(draft, { state: change.state }, entryOf(today));
    next.openedDate = openedDate ?? '';
  } else if (change.openedDate !== undefined) {
    const opening = { state: draft.state, openedDate: unlessBlank(draft.openedDate) };
    next.state = openingAfter(opening, { openedDate: unlessBlank(change.openedDate) }, today).state;
  }
  const volume = readVolume(next.volume);
  if (volume.ok && volume.value?.unit) {
    if (change.volumeUnit) next.volume = String(volume.value.amount);
    else next.volumeUnit = volume.value.unit;
  }
  if (change.newLocation) next.locationId = null;
  if (change.locationId) next.newLocation = '';
  return next;
}

/**
 * Fills in what a barcode told, in place of what an earlier barcode did. What she has set stays.
 * @param {Draft} draft
 * @param {Partial<ProductFields>} found
 * @param {ReadonlySet<string>} touched
 * @returns {Draft}
 */
export function prefillDraft(draft, found, touched) {
  const source = draftOf(found);
  const fields = PREFILLED_FIELDS.filter(
    (field) => !touched.has(field) && !(field === 'volumeUnit' && touched.has('volume')),
  );
  return { ...draft, ...Object.fromEntries(fields.map((field) => [field, source[field]])) };
}

/** @type {(a: Draft, b: Draft) => (keyof Draft)[]} */
export const differingFields = (a, b) =>
  /** @type {(keyof Draft)[]} */ (Object.keys(a)).filter(
    (field) => !isSameEntry(a[field], b[field]),
  );
