import { plusMonths } from '@/utils/calendar/days';
import { readDate } from '@/utils/input/date';
import { readPaoMonths, readVolume } from '@/utils/input/numbers';
import { readLocationName } from '@/utils/inventory/locations';
import { strings } from '@/utils/locale/en';
import { hasValidCheckDigit, readBarcode } from '@/utils/product/barcodes';
import { fail, ok } from '@/utils/result';
import { readNotes, readShortText } from '@/utils/text/cleaning';
import { draftOf, isSameEntry } from './draft';

/** @import { Day } from '@/utils/calendar/days' */
/** @import { Dates } from '@/utils/product/expiry' */
/** @import { DateField, Draft, TextField } from './draft' */
/** @import { Result } from '@/utils/result' */
/** @import { ProductFields } from '@/utils/records/schema' */
/** @import { DateSource, KnownDate } from '@/utils/input/date' */

/** @typedef {Partial<Record<keyof Draft, string>>} Messages */

/**
 * @typedef {object} DraftReading
 * @property {ProductFields | null} fields Null while there is any error.
 * @property {Dates} dates Those that can be read so far.
 * @property {Messages} errors
 * @property {Messages} warnings These never block saving.
 * @property {Partial<Record<DateField, KnownDate[]>>} choices What a date that is in doubt may be.
 * @property {Record<DateField, KnownDate | null>} known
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
   * Text that she has not changed keeps its stored value unjudged.
   * @template T
   * @param {TextField} field
   * @param {T | null | undefined} stored
   * @param {(text: string) => Result<T | null>} reader
   */
  function read(field, stored, reader) {
    if (draft[field] === savedDraft[field]) return stored ?? null;
    const result = reader(draft[field]);
    if (result.ok) return result.value;
    errors[field] = result.message;
    return null;
  }

  /** @type {(field: DateField, source: DateSource) => KnownDate | null} */
  function date(field, source) {
    const entry = draft[field];
    const result =
      typeof entry === 'string' ? readDate(entry, source, today) : held(field, entry, source);
    if (result.ok) return result.value;
    errors[field] = result.message;
    if ('choices' in result) choices[field] = result.choices;
    return null;
  }

  /**
   * A browser's calendar lets any day be typed. A stored day is not judged again, so that an opened
   * date which is "tomorrow" after a flight west blocks no edit.
   * @type {(field: DateField, entry: KnownDate, source: DateSource) => ReturnType<typeof readDate>}
   */
  const held = (field, entry, source) =>
    source === 'remembered' && entry.day > today && !isSameEntry(entry, savedDraft[field])
      ? fail(strings.errors.dateInFuture)
      : ok(entry);

  /** @param {'name' | 'brand' | 'shade' | 'texture'} field */
  const shortText = (field) => read(field, saved?.[field], readShortText);

  const name = shortText('name');
  const known = {
    shelfLifeDate: date('shelfLifeDate', 'printed'),
    openedDate: date('openedDate', 'remembered'),
  };
  const printed = known.shelfLifeDate;
  const madeDate = printed?.isMadeOn ? printed.day : null;
  const dates = {
    shelfLifeDate: madeDate ? plusMonths(madeDate, draft.shelfMonths) : (printed?.day ?? null),
    madeDate,
    paoMonths: read('paoMonths', saved?.paoMonths, readPaoMonths),
    openedDate: known.openedDate?.day ?? null,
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
  return { fields, dates, errors, warnings, choices, known };
}
