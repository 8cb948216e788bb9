import { readingsOf, splitDate, yearlessReadingsOf } from './dateReadings';
import { isDay, plusDays, plusMonths } from './days';
import { LIMITS } from './limits';
import { fail, ok } from './result';
import { strings } from './strings';
import { plainForm } from './typedText';

/** @import { Day } from './days' */
/** @import { Failure, Result } from './result' */

/** @typedef {'shelfLifeDate' | 'openedDate'} DateField */
/** @typedef {Result<Day | null> | (Failure & { choices: Day[] })} DateReading */

const MADE_ON = /mf[gd]|manufactur|made|prod|제조|生[产產産]|[製制]造/;
const LATIN_EXPIRY_WORDS =
  /(^|[^a-z])(exp(ir(y|es|ed|ation))?|use|best|by|before|end|of|on|date|until|bbe?|opened)(?![a-z])/g;
const ASIAN_EXPIRY_WORDS =
  /까지|(사용|유통|소비) ?기한|限期使用|限用|使用期限|有效期限?|有效|有効期限|保[质質]期|保存期限|到期|日期|前使用|まで|至/g;
const ASIAN_DATE_MARKS = /[年月日년월일]/g;
const ORDINAL = /(\d)(st|nd|rd|th)(?![a-z])/g;
const SEPARATORS = /[-/.,:'’()_·・。、‐-―−]/g;
const ASIAN_SCRIPT = /[\u3040-\u30ff\u4e00-\u9fff\uac00-\ud7af]/;
const YEAR_ALONE = /^(19|20)\d\d$/;

const LIKELY_YEARS_BACK = 5;
const LIKELY_YEARS_AHEAD = 10;

/** @param {string} text */
const bareDate = (text) =>
  text
    .replace(ORDINAL, '$1 ')
    .replace(LATIN_EXPIRY_WORDS, '$1')
    .replace(ASIAN_EXPIRY_WORDS, ' ')
    .replace(ASIAN_DATE_MARKS, ' ')
    .replace(SEPARATORS, ' ')
    .trim();

/** @type {(days: Day[]) => DateReading} */
function oneOf(days) {
  const choices = [...new Set(days)];
  return choices.length > 1
    ? { ...fail(strings.errors.dateAmbiguous), choices }
    : ok(choices[0] ?? null);
}

/**
 * Reads a date as a pack prints it. The phone's locale has no say: packs come from everywhere.
 * @param {string} typed
 * @param {DateField} field
 * @param {Day} today
 * @returns {DateReading}
 */
export function readDate(typed, field, today) {
  const text = plainForm(typed);
  if (!text) return ok(null);
  if (text.length > LIMITS.shortText) return fail(strings.errors.notADate);
  if (text === 'today') return ok(today);
  if (text === 'yesterday') return ok(plusDays(today, -1));
  if (MADE_ON.test(text)) return fail(strings.errors.madeOnDate);

  const bare = bareDate(text);
  if (YEAR_ALONE.test(bare)) return fail(strings.errors.monthMissing);
  const parts = /^[a-z\d ]+$/.test(bare) ? splitDate(bare) : null;
  if (!parts) return fail(strings.errors.notADate);

  const isOpened = field === 'openedDate';
  const yearFirst = ASIAN_SCRIPT.test(text);
  // 月 with 日 names the month and the day, so neither of two numbers can be the year.
  const hasNoYear = parts.length === 2 && /[月월].*\d ?[日일]/.test(text);
  const shapes = hasNoYear
    ? []
    : readingsOf(parts, { yearFirst, monthAlone: isOpened ? 'first' : 'last' });
  const real = shapes.filter(isDay);
  const yearless = yearlessReadingsOf(parts, { yearFirst, today });

  const earliest = plusMonths(today, -12 * LIKELY_YEARS_BACK);
  const latest = isOpened ? today : plusMonths(today, 12 * LIKELY_YEARS_AHEAD);
  const likely = real.filter((day) => day >= earliest && day <= latest);
  // An opened date comes from memory, where "12/25" is as often a day as a year.
  const candidates = isOpened ? [...likely, ...yearless] : likely;
  if (candidates.length > 0) return oneOf(candidates);
  if (yearless.length > 0) return fail(strings.errors.yearMissing);

  if (isOpened && real.some((day) => day > today)) return fail(strings.errors.openedInFuture);
  if (real.length > 0) return oneOf(real);

  // Eight digits are meant as a date. Fewer, with no separator, are more often a batch code.
  const looksLikeDate = shapes.length > 0 && (parts.length > 1 || bare.length === 8);
  return fail(looksLikeDate ? strings.errors.noSuchDay : strings.errors.notADate);
}
