// What follows from the answers to "Buy it again?". Of several for one product, the latest holds.
import { groupBy } from '@/utils/lists';
import { oncePerRecord } from '@/utils/oncePerRecord';
import { finishDayOf, finishEventOf } from '@/utils/product/finish';
import { typesWith } from '@/utils/product/naming';
import { isActive } from '@/utils/product/states';
import { mayBeOneType } from '@/utils/product/types';
import { sortedBy } from '@/utils/text/sorting';
import { isOfOneShade, matchesOf } from './likeness';

/** @import { Vocabulary } from '@/utils/product/typeWords' */
/** @import { Product } from '@/utils/records/schema' */
/** @import { Identity } from './identity' */

/** @typedef {{ product: Product, ids: string[] }} Wish `ids` are all of it that have a Yes. */

/** @param {Product} product */
export const hasEndedWithYes = (product) => product.rebuy === true && !isActive(product);

/** Those with an answer, the last to have ended first. */
const answeredIn = oncePerRecord((/** @type {Product[]} */ products) =>
  sortedBy(
    products.filter(({ rebuy }) => typeof rebuy === 'boolean'),
    (product) =>
      `${finishDayOf(product) ?? product.openedDate ?? '0'} ${product.updatedAt} ${product.id}`,
  ).reverse(),
);

/** @type {(products: Product[], wanted: Identity, vocabulary: Vocabulary) => Product[]} In the order given. */
function sameAs(products, wanted, vocabulary) {
  const same = new Set(
    matchesOf(products, wanted, vocabulary)
      .filter(isOfOneShade)
      .map(({ product }) => product),
  );
  return products.filter((product) => same.has(product));
}

/**
 * Each Yes of which none is left, and none has been added since. Each costs a search, so a screen asks for no more than it shows.
 * @type {(products: Product[], vocabulary: Vocabulary, most?: number) => Wish[]}
 */
export function toBuy(products, vocabulary, most = Infinity) {
  const answered = answeredIn(products);
  const wanted = answered.filter(hasEndedWithYes);
  const typeOf = typesWith(vocabulary);
  const byType = wanted.length > 0 ? [...groupBy(products, typeOf)] : [];
  /** @type {Wish[]} */
  const wishes = [];
  const settled = new Set();
  for (const product of wanted) {
    if (wishes.length >= most) break;
    if (settled.has(product)) continue;
    const endedAt = finishEventOf(product)?.at ?? product.createdAt;
    const replaces = (/** @type {Product} */ other) => isActive(other) || other.createdAt > endedAt;
    const type = typeOf(product);
    const candidates = byType.flatMap(([other, those]) =>
      !type || !other || mayBeOneType(type, other) ? those : [],
    );
    // What is bought again mostly keeps its spelling, which spares the search.
    const namesakes = candidates.filter(
      ({ brand, name }) => brand === product.brand && name === product.name,
    );
    if (sameAs(namesakes, product, vocabulary).some(replaces)) continue;
    const same = sameAs(candidates, product, vocabulary);
    same.forEach((other) => settled.add(other));
    const isWanted =
      answered.find((other) => same.includes(other)) === product && !same.some(replaces);
    if (isWanted)
      wishes.push({ product, ids: same.filter(({ rebuy }) => rebuy).map(({ id }) => id) });
  }
  return wishes;
}

/**
 * The product like this one that the user would not buy again. With no shade given, any shade of it counts.
 * @type {(products: Product[], wanted: Identity, vocabulary: Vocabulary) => Product | undefined}
 */
export function refusedOf(products, wanted, vocabulary) {
  const answered = answeredIn(products);
  if (!answered.some(({ rebuy }) => !rebuy)) return undefined;
  const [latest] = sameAs(answered, wanted, vocabulary);
  const candidates = latest
    ? [latest]
    : wanted.shade
      ? []
      : matchesOf(answered, wanted, vocabulary).map(({ product }) => product);
  return candidates.find(
    (product) => !product.rebuy && !sameAs(answered, product, vocabulary)[0]?.rebuy,
  );
}
