import { groupBy } from '@/utils/lists';
import { duplicateGroups } from '@/utils/matching/duplicates';
import { priceOf } from '@/utils/money/price';
import { isActive } from '@/utils/product/states';

/** @import { Money } from '@/utils/money/price' */
/** @import { Category, Product, State } from '@/utils/records/schema' */
/** @import { Ledger } from './ledger' */
/** @import { Period } from './periods' */

/**
 * Names one number in Insights. The number and the list behind it both come from this, so they
 * cannot differ.
 * @typedef {object} Figure
 * @property {keyof typeof MEASURES} measure
 * @property {Period} [period]
 * @property {string} [currency]
 * @property {Category} [category]
 * @property {State} [state]
 * @property {string} [productId] For duplicates: only those that are the same as this one.
 */

/** @type {(months: Map<Period, Product[]>, figure: Figure) => Product[]} */
const during = (months, { period = '' }) =>
  months.get(period) ??
  [...months.keys()]
    .filter((month) => month.startsWith(period))
    .sort()
    .flatMap((month) => months.get(month) ?? []);

/** @satisfies {Record<string, (ledger: Ledger, figure: any) => Product[]>} */
const MEASURES = {
  spent: ({ bought }, figure) => during(bought, figure).filter(priceOf),
  spentUndated: ({ bought }, figure) =>
    during(bought, figure).filter((product) => !product.purchaseDate && priceOf(product)),
  bought: ({ bought }, figure) => during(bought, figure),
  finished: ({ finished }, figure) => during(finished, figure),
  waste: ({ wasted }, figure) => during(wasted, figure),
  discarded: ({ wasted }, figure) => during(wasted, figure).filter((product) => !isActive(product)),
  expired: ({ wasted }, figure) => during(wasted, figure).filter(isActive),
  recorded: ({ products }) => products,
  owned: ({ products }) => products.filter(isActive),
  duplicates: ({ products }, { productId }) =>
    duplicateGroups(products)
      .filter((group) => !productId || group.some(({ id }) => id === productId))
      .flat(),
};

/** @type {(ledger: Ledger, figure: Figure) => Product[]} */
export function productsBehind(ledger, figure) {
  const { measure, currency, category, state } = figure;
  // A browser's address can hold any text.
  if (!Object.keys(MEASURES).includes(measure)) return [];
  return MEASURES[measure](ledger, figure).filter(
    (product) =>
      (!currency || priceOf(product)?.currency === currency) &&
      (!category || product.category === category) &&
      (!state || product.state === state),
  );
}

/**
 * One total for each currency, the one with the most products first. They are never added together.
 * @type {(products: Product[]) => Money[]}
 */
export const totalsOf = (products) =>
  [
    ...groupBy(
      products.flatMap((product) => priceOf(product) ?? []),
      ({ currency }) => currency,
    ),
  ]
    .sort(([, a], [, b]) => b.length - a.length)
    .map(([currency, prices]) => ({
      currency,
      minor: prices.reduce((sum, { minor }) => sum + minor, 0),
    }));

/** @typedef {{ figure: Figure, count: number, unpriced: number, totals: Money[] }} Tally */

/** @type {(ledger: Ledger, figure: Figure) => Tally} */
export function tallyOf(ledger, figure) {
  const products = productsBehind(ledger, figure);
  const unpriced = products.filter((product) => !priceOf(product)).length;
  return { figure, count: products.length, unpriced, totals: totalsOf(products) };
}

/**
 * For a tally in one currency.
 * @type {(tally: Tally) => Money}
 */
export const amountOf = ({ figure, totals }) =>
  totals[0] ?? { minor: 0, currency: figure.currency ?? '' };
