import { dayOf } from '@/utils/calendar/days';
import { groupBy } from '@/utils/lists';
import { priceOf } from '@/utils/money/price';
import { oncePerRecord } from '@/utils/oncePerRecord';
import { expiryOf } from '@/utils/product/expiry';
import { finishDayOf } from '@/utils/product/finish';
import { isActive, statusOf } from '@/utils/product/states';
import { periodOf } from './periods';

/** @import { Day } from '@/utils/calendar/days' */
/** @import { Product } from '@/utils/records/schema' */
/** @import { Period } from './periods' */

/**
 * Products by the month in which each thing befell them.
 * @typedef {object} Ledger
 * @property {Product[]} products
 * @property {Map<Period, Product[]>} bought
 * @property {Map<Period, Product[]>} wasted
 * @property {Map<Period, Product[]>} finished
 */

/** @param {string} instant */
const localDayOf = (instant) => dayOf(new Date(instant));

/** @type {(product: Product) => Day} */
const spentOn = oncePerRecord(
  (/** @type {Product} */ product) => product.purchaseDate ?? localDayOf(product.createdAt),
);

const endedOn = oncePerRecord(
  (/** @type {Product} */ product) => finishDayOf(product) ?? localDayOf(product.createdAt),
);

/**
 * At the earlier of discard and expiry, but never before the user had it.
 * @type {(product: Product, today: Day) => Day | null}
 */
function wastedOn(product, today) {
  if (['usedUp', 'gaveAway'].includes(statusOf(product))) return null;
  const expiry = expiryOf(product);
  const end = isActive(product) ? null : endedOn(product);
  const lost = expiry && expiry < (end ?? today) ? expiry : end;
  return lost && (lost > spentOn(product) ? lost : spentOn(product));
}

/** @type {(products: Product[], dayIn: (product: Product) => Day | null) => Map<Period, Product[]>} */
function byMonth(products, dayIn) {
  const months = groupBy(products, (product) => periodOf(dayIn(product) ?? '', 'month'));
  months.delete('');
  return months;
}

/** @type {(products: Product[], today: Day) => Ledger} */
export const ledgerOf = (products, today) => ({
  products,
  bought: byMonth(products, spentOn),
  wasted: byMonth(products, (product) => wastedOn(product, today)),
  finished: byMonth(products, (product) => (product.state === 'usedUp' ? endedOn(product) : null)),
});

/**
 * The first and the last month that the user can step to.
 * @type {(ledger: Ledger, today: Day) => { first: Period, last: Period }}
 */
export function spanOf({ bought, wasted, finished }, today) {
  const months = [
    periodOf(today, 'month'),
    ...bought.keys(),
    ...wasted.keys(),
    ...finished.keys(),
  ].sort();
  return { first: months[0], last: months[months.length - 1] };
}

/** @param {Ledger} ledger */
export const hasPrices = ({ products }) => products.some(priceOf);
