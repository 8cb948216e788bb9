import { formatDay } from './formats';
import { openingAfter } from './states';
import { readVolume } from './typedNumbers';
import { oneLine } from './typedText';

/** @import { Day } from './days' */
/** @import { Category, ProductFields, State, VolumeUnit } from './schema' */

/**
 * @typedef {'name' | 'shelfLifeDate' | 'paoMonths' | 'openedDate' | 'brand' | 'shade' | 'texture'
 *   | 'volume' | 'newLocation' | 'barcode' | 'notes'} TypedField
 */

/**
 * The form as it stands: text as typed, and what is picked.
 * @typedef {Record<TypedField, string> & {
 *   category: Category | null, state: State, volumeUnit: VolumeUnit, locationId: string | null,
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

/**
 * @param {Partial<ProductFields>} product
 * @returns {Draft}
 */
export const draftOf = (product) => ({
  name: product.name ?? '',
  category: product.category ?? null,
  shelfLifeDate: product.shelfLifeDate ? formatDay(product.shelfLifeDate) : '',
  paoMonths: String(product.paoMonths ?? ''),
  openedDate: product.openedDate ? formatDay(product.openedDate) : '',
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
    const { openedDate } = openingAfter(draft, { state: change.state }, formatDay(today));
    next.openedDate = openedDate ?? '';
  } else if (change.openedDate !== undefined) {
    const opening = { state: draft.state, openedDate: oneLine(draft.openedDate) };
    next.state = openingAfter(opening, { openedDate: oneLine(change.openedDate) }, today).state;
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
  /** @type {(keyof Draft)[]} */ (Object.keys(a)).filter((field) => a[field] !== b[field]);
