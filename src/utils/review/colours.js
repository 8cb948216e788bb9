import { groupBy } from '@/utils/lists';
import { identityKey } from '@/utils/matching/identity';
import { typesWith } from '@/utils/product/naming';
import { isActive } from '@/utils/product/states';
import { familiesFor } from '@/utils/product/swatches';
import { isOfType } from '@/utils/product/types';

/** @import { Vocabulary } from '@/utils/product/typeWords' */
/** @import { Product } from '@/utils/records/schema' */

/** @type {(products: Product[], vocabulary: Vocabulary) => Product[]} Make-up on the shelf that comes in colours, and has none. */
export function uncolouredIn(products, vocabulary) {
  const typeOf = typesWith(vocabulary);
  return products.filter(
    (product) =>
      product.category === 'makeup' &&
      !product.swatch &&
      isActive(product) &&
      familiesFor({ category: 'makeup', type: typeOf(product) }).length > 0,
  );
}

/**
 * One card for all of a shade, by type.
 * @type {(products: Product[], vocabulary: Vocabulary) => import('./cards').Card[]}
 */
export function colourCardsFor(products, vocabulary) {
  const byType = groupBy(uncolouredIn(products, vocabulary), typesWith(vocabulary));
  // Lips first: they have the most shades to tell apart. Two with no shade's name may differ.
  const types = [...byType].sort(
    ([a], [b]) =>
      Number(isOfType(b, 'lip')) - Number(isOfType(a, 'lip')) || (String(a) < String(b) ? -1 : 1),
  );
  const shades = groupBy(
    types.flatMap(([, those]) => those),
    (product) => (product.shade ? identityKey(product) : product.id),
  );
  return [...shades.values()].map((equal) => ({
    key: `colour ${equal[0].id}`,
    question: 'colour',
    products: equal,
  }));
}
