import { hasValidCheckDigit, readBarcode } from './barcodes';
import { readLocationName } from './locations';
import { draftOf } from './productDraft';
import { ok } from './result';
import { strings } from './strings';
import { readDate } from './typedDate';
import { readPaoMonths, readVolume } from './typedNumbers';
import { readNotes, readShortText } from './typedText';

/** @import { Day } from './days' */
/** @import { Dates } from './expiry' */
/** @import { Draft, TypedField } from './productDraft' */
/** @import { Result } from './result' */
/** @import { ProductFields } from './schema' */

/** @typedef {Partial<Record<keyof Draft, string>>} Messages */

/**
 * @typedef {object} DraftReading
 * @property {ProductFields | null} fields Null while there is any error.
 * @property {Dates} dates Those that can be read so far.
 * @property {Messages} errors
 * @property {Messages} warnings These never block saving.
 * @property {Partial<Record<TypedField, Day[]>>} choices The readings of an ambiguous date.
 */

/**
 * @param {Draft} draft
 * @param {ProductFields | undefined} saved The product being edited.
 * @param {Day} today
 * @returns {DraftReading}
 */
export function readDraft(draft, saved, today) {
  const savedDraft = draftOf(saved ?? {});
  /** @type {Pick<DraftReading, 'errors' | 'warnings' | 'choices'>} */
  const { errors, warnings, choices } = { errors: {}, warnings: {}, choices: {} };

  /**
   * Text that she has not changed keeps its stored value unjudged, so that an opened date which
   * is "tomorrow" after a flight west blocks no edit.
   * @template T
   * @param {TypedField} field
   * @param {T | null | undefined} stored
   * @param {(text: string) => Result<T | null> & { choices?: Day[] }} reader
   */
  function read(field, stored, reader) {
    if (draft[field] === savedDraft[field]) return stored ?? null;
    const result = reader(draft[field]);
    if (result.ok) return result.value;
    errors[field] = result.message;
    choices[field] = result.choices;
    return null;
  }

  /** @param {'shelfLifeDate' | 'openedDate'} field */
  const date = (field) => read(field, saved?.[field], (text) => readDate(text, field, today));
  /** @param {'name' | 'brand' | 'shade' | 'texture'} field */
  const shortText = (field) => read(field, saved?.[field], readShortText);

  const name = shortText('name');
  const dates = {
    shelfLifeDate: date('shelfLifeDate'),
    paoMonths: read('paoMonths', saved?.paoMonths, readPaoMonths),
    openedDate: date('openedDate'),
  };
  const volume = read('volume', saved?.volume, (text) => {
    const result = readVolume(text);
    return result.ok ? ok(result.value?.amount ?? null) : result;
  });
  const details = {
    brand: shortText('brand'),
    shade: shortText('shade'),
    texture: shortText('texture'),
    volume,
    volumeUnit: volume === null ? null : draft.volumeUnit,
    locationId: draft.locationId,
    barcode: read('barcode', saved?.barcode, readBarcode),
    notes: read('notes', saved?.notes, readNotes),
  };
  read('newLocation', null, readLocationName);

  const { category } = draft;
  if (!name) errors.name ??= strings.errors.nameMissing;
  if (!category) errors.category = strings.errors.categoryMissing;
  if (!dates.shelfLifeDate && !dates.paoMonths && !errors.paoMonths) {
    errors.shelfLifeDate ??= strings.errors.expiryMissing;
  }
  if (dates.openedDate && dates.shelfLifeDate && dates.openedDate > dates.shelfLifeDate) {
    warnings.openedDate = strings.warnings.openedAfterShelfLife;
  }
  if (details.barcode && !hasValidCheckDigit(details.barcode)) {
    warnings.barcode = strings.warnings.checkDigit;
  }

  const isValid = name && category && Object.keys(errors).length === 0;
  const fields = isValid ? { name, category, state: draft.state, ...dates, ...details } : null;
  return { fields, dates, errors, warnings, choices };
}
