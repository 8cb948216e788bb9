import { readVolume } from '@/utils/input/numbers';
import { shelfMonthsOf, USUAL_SHELF_MONTHS } from '@/utils/product/expiry';
import { openingAfter } from '@/utils/product/states';
import { oneLine } from '@/utils/text/cleaning';

/** @import { Day } from '@/utils/calendar/days' */
/** @import { Category, ProductFields, State, VolumeUnit } from '@/utils/records/schema' */
/** @import { KnownDate } from '@/utils/input/date' */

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

/** @typedef {Partial<Draft>} Edits What she has set herself. */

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

/** @type {(a: Draft, b: Draft) => (keyof Draft)[]} */
export const differingFields = (a, b) =>
  /** @type {(keyof Draft)[]} */ (Object.keys(a)).filter(
    (field) => !isSameEntry(a[field], b[field]),
  );

/**
 * Adds what she has just typed or picked to her edits, and settles those that it contradicts.
 * @param {Edits} edits
 * @param {Edits} change
 * @param {Draft} shown
 * @returns {Edits}
 */
export function withChange(edits, change, shown) {
  const next = { ...edits, ...change };
  if (change.state === 'inUse' && !unlessBlank(next.openedDate ?? '')) delete next.openedDate;
  if (change.openedDate !== undefined && (next.state === 'unopened' || next.state === 'inUse')) {
    next.state = unlessBlank(change.openedDate) ? 'inUse' : 'unopened';
  }
  const volume = readVolume(change.volume ?? shown.volume);
  if (volume.ok && volume.value?.unit) {
    if (change.volumeUnit) next.volume = String(volume.value.amount);
    else next.volumeUnit = volume.value.unit;
  }
  if (change.newLocation) next.locationId = null;
  if (change.locationId) next.newLocation = '';
  return next;
}

/**
 * What the form shows: the stored product, its gaps filled by the barcode, under her edits. Nothing
 * derived is kept, so a tap that she takes back leaves no trace.
 * @param {{ stored: Draft, found: Partial<ProductFields>, edits: Edits }} layers
 * @param {Day} today
 * @returns {Draft}
 */
export function composeDraft({ stored, found, edits }, today) {
  const told = draftOf(found);
  const isGap = (/** @type {keyof Draft} */ field) =>
    field === 'volumeUnit' ? !stored.volume && edits.volume === undefined : !stored[field];
  const filled = Object.fromEntries(
    PREFILLED_FIELDS.filter(isGap).map((field) => [field, told[field]]),
  );

  // Unopened hides a date that she has typed, which is back if she taps another state.
  const typed = edits.state === 'unopened' ? undefined : edits.openedDate;
  const { state, openedDate } = openingAfter(
    { state: stored.state, openedDate: unlessBlank(stored.openedDate) },
    { state: edits.state, openedDate: typed === undefined ? undefined : unlessBlank(typed) },
    entryOf(today),
  );
  return { ...stored, ...filled, ...edits, state, openedDate: openedDate ?? typed ?? '' };
}
