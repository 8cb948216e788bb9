import { isDay } from '@/utils/calendar/days';
import { readVolume } from '@/utils/input/numbers';
import { readPrice } from '@/utils/input/price';
import { readLocationName } from '@/utils/inventory/locations';
import { LIMITS } from '@/utils/limits';
import { FIELDS, isDateField } from '@/utils/product/fields';
import { proposalFor } from '@/utils/product/naming';
import { fieldsFor } from '@/utils/product/states';
import { TYPES } from '@/utils/product/types';
import { fail, ok } from '@/utils/result';
import { orderOfColumn, readDateCell } from './dateColumn';
import { vocabularyOf } from './vocabulary';

/** @import { Day } from '@/utils/calendar/days' */
/** @import { Words } from '@/utils/locale/en/words' */
/** @import { ProductFields } from '@/utils/records/schema' */
/** @import { Result } from '@/utils/result' */
/** @import { Order } from './dateColumn' */
/** @import { Column } from './table' */

/**
 * What the user must decide before anything is imported. `key` is that of the answer.
 * @typedef {{ key: string } & (
 *   | { kind: 'order', heading: string, text: string, readings: { order: Order, day: Day }[] }
 *   | { kind: 'currency', heading: string, text: string, currencies: string[] }
 *   | { kind: 'category', count: number, text: string }
 *   | { kind: 'headings', text: string }
 * )} Question
 */

/** @typedef {Record<string, string | undefined>} Answers */
/** @typedef {{ words: Words, today: Day, currency: string, answers: Answers }} Context */
/** @typedef {Partial<ProductFields> & { location?: string }} Values */

/**
 * @typedef {(cell: string, row: Values, isOwn: boolean) => Result<Values>} CellReader
 *   `row` has what was read before it. `isOwn`: the app wrote this row.
 */

/** @type {<T>(read: Result<T>, values: (value: T) => Values) => Result<Values>} */
const giving = (read, values) => (read.ok ? ok(values(read.value)) : read);

/** @type {(field: keyof Values, found: { value: string } | undefined) => Result<Values>} */
const known = (field, found) => (found ? ok({ [field]: found.value }) : fail('cellUnknownWord'));

/**
 * A list's "Type" may hold categories, and its "Category" types.
 * @type {(words: Words) => CellReader}
 */
const kindReader = (words) => (cell, row) => {
  const vocabulary = vocabularyOf(words);
  const category = vocabulary.category(cell)?.value;
  if (category) return ok({ category: row.category ?? category });
  const type =
    vocabulary.type(cell)?.value ??
    proposalFor(cell.slice(0, LIMITS.shortText), words, row.category).type;
  return type && (!row.category || TYPES[type].category === row.category)
    ? ok({ type, category: TYPES[type].category })
    : fail('cellUnknownWord');
};

/** @type {(column: Column, cells: string[], key: string, context: Context) => { read: CellReader, question?: Question }} */
function dateReader({ heading, target }, cells, key, { words, today, answers }) {
  const { source = 'remembered' } = FIELDS[/** @type {keyof typeof FIELDS} */ (target)];
  const { order: shown, doubt } = orderOfColumn(cells, source, today);
  const order = shown ?? doubt?.readings.find((one) => one.order === answers[key])?.order;
  return {
    question: doubt && { key, kind: 'order', heading, ...doubt },
    read(cell, row, isOwn) {
      if (isOwn && isDay(cell)) return ok({ [target]: cell });
      // Some only tick off what is open.
      const state =
        target === 'openedDate' && !/\d/.test(cell) && vocabularyOf(words).state(cell)?.value;
      if (state) return ok(fieldsFor(state));
      const read = readDateCell(cell, { source, order, today });
      if (!read.ok && doubt && !order && read.message.code === 'cellDateUnclear') return ok({});
      return giving(read, (date) => ({
        [date?.isMadeOn ? 'madeDate' : target]: date?.day ?? null,
      }));
    },
  };
}

const DECIMAL_MARK = /([.,])\d{1,2}\D*$/;
const ONE_GROUP = /^\D*[1-9]\d{0,2}([.,])\d{3}\D*$/;

/** @type {(column: Column, cells: string[], key: string, context: Context) => { read: CellReader, question?: Question }} */
function priceReader({ heading, unit }, cells, key, { currency: usualCurrency, answers }) {
  const sign = readPrice(`${unit} 1`, usualCurrency);
  const isUnitMoney = unit !== '' && (sign.ok || 'currencies' in sign);
  /** @param {string} cell */
  const marked = (cell) => (isUnitMoney && /^[\d.,\s]+$/.test(cell) ? `${unit} ${cell}` : cell);
  const distinct = [...new Set(cells)];
  const decimalMarks = new Set(distinct.map((cell) => DECIMAL_MARK.exec(cell)?.[1]));
  const [doubt] = distinct.flatMap((text) => {
    const read = /[^\d.,]/.test(marked(text)) ? readPrice(marked(text), usualCurrency) : {};
    return 'currencies' in read
      ? { text, currencies: /** @type {string[]} */ (read.currencies) }
      : [];
  });
  const answer = doubt?.currencies.find((code) => code === answers[key]);
  // Beside several signs, a bare number is no more of the one that was asked about than of another.
  const signs = new Set(distinct.flatMap((cell) => /[^\d.,\s]+/.exec(marked(cell))?.[0] ?? []));
  /** @param {string} cell */
  const assumedFor = (cell) =>
    (signs.size === 1 || /[^\d.,\s]/.test(marked(cell)) ? answer : null) ?? usualCurrency;
  return {
    question: doubt && { key, kind: 'currency', heading, ...doubt },
    read(cell, row) {
      // Below 24.50, the point in 12.345 is no thousands separator.
      const group = ONE_GROUP.exec(cell)?.[1];
      if (group && decimalMarks.has(group)) return fail('priceAmbiguous', cell);
      const read = readPrice(marked(cell), row.currency ?? assumedFor(cell));
      if ('currencies' in read) return answer ? fail('unknownCurrency') : ok({});
      return giving(read, (paid) => paid ?? {});
    },
  };
}

/**
 * How a column's cells are read, with the form's own readers. What one cell cannot settle is settled
 * for the whole column, or asked.
 * @param {Column} column
 * @param {string[]} cells
 * @param {string} key
 * @param {Context} context
 * @returns {{ read: CellReader, question?: Question }}
 */
export function readerOf(column, cells, key, context) {
  const { target, unit } = column;
  const vocabulary = vocabularyOf(context.words);
  if (isDateField(target)) return dateReader(column, cells, key, context);
  switch (target) {
    case 'price':
      return priceReader(column, cells, key, context);
    case 'category':
    case 'type':
      return { read: kindReader(context.words) };
    case 'swatch':
      return { read: (cell) => known(target, vocabulary.swatch(cell)) };
    case 'volumeUnit':
      return { read: (cell) => known(target, vocabulary.unit(cell)) };
    case 'state':
      return {
        read(cell, row) {
          const state = vocabulary.state(cell);
          if (!state) return fail('cellUnknownWord');
          return state.value === 'unopened' && row.openedDate
            ? fail('cellSealedButOpened')
            : ok(fieldsFor(state.value));
        },
      };
    case 'currency':
      return {
        read(cell) {
          const read = readPrice(`${cell} 1`, context.currency);
          return read.ok && read.value
            ? ok({ currency: read.value.currency })
            : fail('cellUnknownWord');
        },
      };
    case 'volume':
      return {
        read: (cell, row) =>
          giving(readVolume(cell), (volume) => ({
            volume: volume?.amount ?? null,
            volumeUnit: volume?.unit ?? row.volumeUnit ?? vocabulary.unit(unit)?.value ?? null,
          })),
      };
    case 'locationId':
      return {
        read: (cell) => giving(readLocationName(cell), (name) => ({ location: name ?? undefined })),
      };
    case 'barcode':
      return {
        read: (cell, row) =>
          /\de\+?\d+$/i.test(cell)
            ? fail('cellBarcodeRounded')
            : formReader(target)(cell, row, false),
      };
    case 'id':
    case 'skip':
    case 'notes':
      return { read: () => ok({}) };
    default:
      return { read: formReader(target) };
  }
}

/** @type {(field: keyof typeof FIELDS) => CellReader} */
const formReader = (field) => (cell) =>
  giving(FIELDS[field].read?.(cell, { currency: null }) ?? ok(null), (value) => ({
    [field]: value,
  }));
