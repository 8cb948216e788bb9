import { LIMITS } from '@/utils/limits';
import { fail, ok } from '@/utils/result';
import { plainForm } from '@/utils/text/cleaning';
import { patternFor } from './words';

/** @import { Result } from '@/utils/result' */
/** @import { VolumeUnit } from '@/utils/records/schema' */

const NUMBER_AND_UNIT = /^(\d+(?:[.,]\d*)?|[.,]\d+) ?(\D*)$/;
const MONTHS = new RegExp(`^(${patternFor('periodMonths')}|月)?\\.?$`);
const YEARS = new RegExp(`^${patternFor('periodYears')}\\.?$`);
const PIECES = new RegExp(`^${patternFor('pcs')}\\.?$`);
// One country's thousands separator is another's decimal mark.
const THOUSANDS_OR_DECIMAL = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** @type {[VolumeUnit, RegExp][]} */
const UNIT_WORDS = [
  // Packs follow the amount with the estimated sign, ℮.
  ['ml', new RegExp(`^${patternFor('ml')}\\.? ?[e℮]?$`)],
  ['g', new RegExp(`^${patternFor('g')}\\.? ?[e℮]?$`)],
  ['pcs', PIECES],
];

/** @param {string} text */
function splitAmount(text) {
  const [, digits, unit = ''] = NUMBER_AND_UNIT.exec(text) ?? [];
  return digits ? { digits, amount: Number(digits.replace(',', '.')), unit } : null;
}

/**
 * @param {string} typed
 * @returns {Result<number | null>}
 */
export function readPaoMonths(typed) {
  const text = plainForm(typed);
  if (!text) return ok(null);
  const { amount = NaN, unit = '' } = splitAmount(text) ?? {};
  const months = YEARS.test(unit) ? amount * 12 : MONTHS.test(unit) ? amount : NaN;
  return Number.isInteger(months) && months >= 1 && months <= LIMITS.paoMonths
    ? ok(months)
    : fail('pao', LIMITS.paoMonths);
}

/**
 * @param {string} typed
 * @returns {Result<{ amount: number, unit: VolumeUnit | null } | null>}
 */
export function readVolume(typed) {
  const text = plainForm(typed);
  if (!text) return ok(null);
  const parts = splitAmount(text);
  if (!parts || parts.amount <= 0 || parts.amount > LIMITS.volume) {
    return fail('volume', LIMITS.volume);
  }
  if (THOUSANDS_OR_DECIMAL.test(parts.digits)) {
    return fail('volumeAmbiguous', parts.digits);
  }
  const unit = UNIT_WORDS.find(([, words]) => words.test(parts.unit))?.[0] ?? null;
  return parts.unit && !unit ? fail('volumeUnit') : ok({ amount: parts.amount, unit });
}

/**
 * @param {string} typed How many of a product. Nothing is one.
 * @returns {Result<number>}
 */
export function readCount(typed) {
  const text = plainForm(typed).replace(/^[x×] ?| ?[x×]$/, '') || '1';
  const { amount = NaN, unit = '' } = splitAmount(text) ?? {};
  const isCount = /^\d+(?![\d.,])/.test(text) && (!unit || PIECES.test(unit));
  return isCount && amount >= 1 && amount <= LIMITS.copies
    ? ok(amount)
    : fail('count', LIMITS.copies);
}
