import { expiryOf } from '@/utils/product/expiry';
import { finishDayOf } from '@/utils/product/finish';
import { typesWith } from '@/utils/product/naming';
import { isActive } from '@/utils/product/states';
import { familyOf } from '@/utils/product/swatches';
import { isSameLine, isSameShade } from './duplicates';

/** @import { Day } from '@/utils/calendar/days' */
/** @import { Product, ProductFields } from '@/utils/records/schema' */

// Each takes the products in use-first order, and keeps to it.

/** @type {<T>(items: T[], isFirst: (item: T) => boolean) => T[]} */
const withFirst = (items, isFirst) => [
  ...items.filter(isFirst),
  ...items.filter((item) => !isFirst(item)),
];

/**
 * What else the user has of this brand and name, the same shade first.
 * @type {(products: Product[], product: Product) => Product[]}
 */
export const othersOf = (products, product) =>
  withFirst(
    products.filter(
      (other) => other.id !== product.id && isActive(other) && isSameLine(other, product),
    ),
    (other) => isSameShade(other, product),
  );

/** @type {(products: Product[], product: Product, today: Day) => boolean} */
function hasSuccessor(products, product, today) {
  const finish = isActive(product) ? today : finishDayOf(product);
  return products.some(
    (other) =>
      other.id !== product.id &&
      other.openedDate !== null &&
      other.openedDate >= (finish ?? '') &&
      // Of two that were finished on one day, the older is not the successor.
      (isActive(other) || other.openedDate > (product.openedDate ?? '')) &&
      isSameLine(other, product) &&
      isSameShade(other, product),
  );
}

/**
 * The sealed one of the same shade that expires first, and has not yet. None once one has been
 * opened in its place.
 * @type {(products: Product[], product: Product, today: Day) => Product | undefined}
 */
export function nextToOpen(products, product, today) {
  const next = othersOf(products, product).find(
    (other) =>
      isSameShade(other, product) &&
      other.state !== 'inUse' &&
      !other.openedDate &&
      (expiryOf(other) ?? today) >= today,
  );
  return next && !hasSuccessor(products, product, today) ? next : undefined;
}

/**
 * The user's products of this type in the same swatch, and then in the same family, whatever the brand.
 * @param {Product[]} products
 * @param {Pick<ProductFields, 'type' | 'name' | 'category' | 'swatch'> & { id: string }} product
 * @param {import('@/utils/product/typeWords').Vocabulary} vocabulary
 */
export function similarShades(products, product, vocabulary) {
  const family = familyOf(product);
  if (!family) return [];
  const typeOf = typesWith(vocabulary);
  return withFirst(
    products.filter(
      (other) =>
        familyOf(other) === family &&
        other.id !== product.id &&
        isActive(other) &&
        typeOf(other) === typeOf(product),
    ),
    (other) => other.swatch === product.swatch,
  );
}
