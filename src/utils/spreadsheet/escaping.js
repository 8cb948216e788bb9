// What keeps text from being run or changed by a spreadsheet program, and the way back.

const FORMULA = /^'*[=+\-@＝＋－＠]/;
// Excel would drop the zero of 01, round a barcode, and make a date of 1-2.
const NUMBER_OR_DATE = /^[\d(.$€£][\d\s.,:/%()e+-]*$|^(true|false)$/i;
// Has no width, and is dropped from every text that the app reads.
const WORD_JOINER = '\u2060';

/** @param {string} text */
export function guarded(text) {
  if (FORMULA.test(text.trimStart())) return `'${text.trimStart()}`;
  return NUMBER_OR_DATE.test(text) ? WORD_JOINER + text : text;
}

/** @param {string} cell */
export const unguarded = (cell) =>
  cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;

/**
 * A number as text that the form's readers cannot take for thousands: 1.125 becomes 1.1250.
 * @param {string} digits With a point for its decimals.
 */
export const unambiguous = (digits) =>
  /^[1-9]\d{0,2}\.\d{3}$/.test(digits) ? `${digits}0` : digits;
