import { groupBy } from '@/utils/lists';
import { priceOf } from '@/utils/money/price';
import { endingOf, spendingOf, wasteOf } from './dating';
import { NO_MONTH, periodOf } from './periods';

/** @import { Day } from '@/utils/calendar/days' */
/** @import { Product } from '@/utils/records/schema' */
/** @import { Dating } from './dating' */
/** @import { Period } from './periods' */

/** What can befall a product, and when it counts. */
export const DATINGS =
  /** @satisfies {Record<string, (product: Product, today: Day) => Dating | null>} */ ({
    bought: (product) => spendingOf(product),
    wasted: wasteOf,
    finished: (product) => endingOf(product, 'usedUp'),
    discarded: (product) => endingOf(product, 'discarded'),
  });

/** @typedef {keyof typeof DATINGS} Book */

/**
 * Products by the month in which each thing befell them.
 * @typedef {{ products: Product[], today: Day, books: Record<Book, Map<Period, Product[]>> }} Ledger
 */

/** @type {(products: Product[], today: Day) => Ledger} */
export function ledgerOf(products, today) {
  const books = Object.entries(DATINGS).map(([book, datingOf]) => {
    const months = groupBy(products, (product) => {
      const dating = datingOf(product, today);
      return dating && (dating.day ? periodOf(dating.day, 'month') : NO_MONTH);
    });
    months.delete(null);
    return [book, months];
  });
  return { products, today, books: Object.fromEntries(books) };
}

/**
 * The first and the last month that the user can step to.
 * @type {(ledger: Ledger) => { first: Period, last: Period }}
 */
export function spanOf({ books, today }) {
  const months = Object.values(books)
    .flatMap((book) => [...book.keys()])
    .filter((month) => month !== NO_MONTH)
    .concat(periodOf(today, 'month'))
    .sort();
  return { first: months[0], last: months[months.length - 1] };
}

/** @param {Ledger} ledger */
export const hasPrices = ({ products }) => products.some(priceOf);
