import { isDay, makeDay } from '@/utils/calendar/days';
import { likelyDays, readDate } from '@/utils/input/date';
import { fail, ok } from '@/utils/result';
import { plainForm } from '@/utils/text/cleaning';

/** @import { Day } from '@/utils/calendar/days' */
/** @import { DateSource, KnownDate } from '@/utils/input/date' */
/** @import { Result } from '@/utils/result' */

const ORDERS = /** @type {const} */ (['dmy', 'mdy', 'ymd']);

/** @typedef {typeof ORDERS[number]} Order */

// Excel shows an empty cell as a day in 1899 or 1900.
const EARLIEST = '1950-01-01';
const TIME_OF_DAY = /[t ,]+\d{1,2}:\d\d(:\d\d(\.\d+)?)? ?([ap]m|z|utc|[+-]\d\d:?\d\d)?$/;
const THREE_NUMBERS = /^(\d{1,2}) ?[-/. ] ?(\d{1,2}) ?[-/. ] ?(\d\d|\d{4})\.?$/;
// "15 Dec" and "yesterday" mean something only on the day that they are written.
const HAS_YEAR = /\d{4}|\d\D+\d\d|^\D+\d\d$/;

/** @param {string} cell */
const bare = (cell) => plainForm(cell.slice(0, 200)).replace(TIME_OF_DAY, '');

/** @type {(text: string, order: Order) => Day | undefined} */
function dayInOrder(text, order) {
  const parts = THREE_NUMBERS.exec(text)?.slice(1) ?? [];
  const [year, month, date] = [...'ymd'].map((role) => Number(parts[order.indexOf(role)]));
  const day = makeDay(year < 100 ? 2000 + year : year, month, date);
  return isDay(day) ? day : undefined;
}

/**
 * The order of day and month in a column, from its own cells.
 * @param {string[]} cells
 * @param {DateSource} source
 * @param {Day} today
 * @returns {{ order?: Order, doubt?: { text: string, readings: { order: Order, day: Day }[] } }}
 */
export function orderOfColumn(cells, source, today) {
  const [earliest, latest] = likelyDays(source === 'remembered', today);
  const read = [...new Set(cells)].flatMap((cell) => {
    const text = bare(cell);
    if (!THREE_NUMBERS.test(text)) return [];
    const real = ORDERS.flatMap((order) => {
      const day = dayInOrder(text, order);
      return day ? { order, day } : [];
    });
    const likely = real.filter(({ day }) => day >= earliest && day <= latest);
    return real.length > 0 ? { text, readings: likely.length > 0 ? likely : real } : [];
  });
  const fitting = ORDERS.filter((order) =>
    read.every(({ readings }) => readings.some((one) => one.order === order)),
  );
  const doubt = read
    .map(({ text, readings }) => ({
      text,
      readings: readings.filter(({ order }) => fitting.length === 0 || fitting.includes(order)),
    }))
    .filter(
      ({ readings }) =>
        new Set(readings.map(({ day }) => day)).size > 1 || readings[0].order === 'ymd',
    )
    .sort((a, b) => b.readings.length - a.readings.length)[0];
  return doubt ? { doubt } : { order: fitting[0] };
}

/**
 * @param {string} cell
 * @param {{ source: DateSource, order: Order | undefined, today: Day }} column
 * @returns {Result<KnownDate | null>}
 */
export function readDateCell(cell, { source, order, today }) {
  const text = bare(cell);
  const day = isDay(text) ? text : order && dayInOrder(text, order);
  // A day long past is likely enough in an old list, where on the form it would be a typo.
  if (day && day <= today && day >= EARLIEST && (day === text || /\d{4}\.?$/.test(text)))
    return ok({ day });
  if (!HAS_YEAR.test(text)) return fail('cellNoDate');
  const read = readDate(day ?? text, source, today);
  if (read.ok || ['dateInFuture', 'noSuchDay', 'monthMissing'].includes(read.message.code))
    return read;
  if (read.message.code === 'yearAlone') return fail('monthMissing');
  return fail('choices' in read ? 'cellDateUnclear' : 'cellNoDate');
}
