import { tiersOn } from './expiry';
import { rankOf } from './expiryOrder';
import { fold, foldLetters, nameKey } from './folding';
import { oncePerRecord } from './oncePerRecord';
import { padNumbers, sortedBy } from './sorting';

/** @import { Day } from './days' */
/** @import { Tier } from './expiry' */
/** @import { Category, Product, State } from './schema' */

/**
 * @typedef {object} Filters
 * @property {Category | null} category
 * @property {State | null} state
 * @property {Tier | null} tier
 * @property {string | null} locationId
 */

/** @typedef {'expiry' | 'name'} Sort */
/** @typedef {Filters & { search: string, sort: Sort }} Query */

/** @param {Product} product */
const searchedFields = ({ name, brand, shade }) => [name, brand ?? '', shade ?? ''];

const foldedTextOf = oncePerRecord((/** @type {Product} */ product) =>
  searchedFields(product).map(fold).join(' '),
);

/**
 * Does a first search's heavy part ahead of it.
 * @param {Product[]} products
 */
export const prepareSearch = (products) => products.forEach(foldedTextOf);

// Not Intl.Collator, which is slow on Hermes.
const nameRankOf = oncePerRecord(
  (/** @type {Product} */ product) => `${padNumbers(nameKey(product.name))} ${rankOf(product)}`,
);

/**
 * @param {Product[]} products In use-first order.
 * @param {Sort} sort
 */
export const sortProducts = (products, sort) =>
  sort === 'name' ? sortedBy(products, nameRankOf) : products;

/**
 * @param {string} search
 * @returns {(product: Product) => boolean}
 */
function matcherFor(search) {
  const typed = search.split(/\s+/).filter(Boolean);
  const words = typed.map(fold).filter(Boolean);
  if (words.length > 0)
    return (product) => words.every((word) => foldedTextOf(product).includes(word));

  // Punctuation alone is looked for as it stands.
  const marks = typed.map(foldLetters);
  return (product) =>
    marks.every((mark) => foldLetters(searchedFields(product).join(' ')).includes(mark));
}

/**
 * @param {Product[]} products
 * @param {Filters & { search: string }} query
 * @param {Day} today
 */
export function filterProducts(products, { search, category, state, tier, locationId }, today) {
  const matches = matcherFor(search);
  const tierOf = tiersOn(today);
  return products.filter(
    (product) =>
      (!category || product.category === category) &&
      (!state || product.state === state) &&
      (!locationId || product.locationId === locationId) &&
      (!tier || tierOf(product) === tier) &&
      matches(product),
  );
}
