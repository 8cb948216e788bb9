import { isSameBarcode } from '@/utils/product/barcodes';
import { isActive } from '@/utils/product/states';
import { identityKey } from './identity';
import { isOfOneShade, matchesOf } from './likeness';

/** @import { Vocabulary } from '@/utils/product/typeWords' */
/** @import { Product, ProductFields } from '@/utils/records/schema' */
/** @import { Identity } from './identity' */
/** @import { Match } from './likeness' */

/**
 * The closest active product, to warn of before saving. An edit that keeps what it is was warned
 * about when it was first saved.
 * @param {Product[]} products
 * @param {Identity & Pick<ProductFields, 'state'>} candidate
 * @param {Vocabulary} vocabulary
 * @param {Product} [saved] The product being edited.
 * @returns {Match | undefined}
 */
export function findDuplicate(products, candidate, vocabulary, saved) {
  const isKnown =
    saved &&
    isActive(saved) &&
    identityKey(saved) === identityKey(candidate) &&
    saved.barcode === candidate.barcode;
  if (isKnown || !isActive(candidate)) return undefined;
  const others = products.filter((product) => product.id !== saved?.id && isActive(product));
  return matchesOf(others, candidate, vocabulary).find(isOfOneShade);
}

/**
 * What the user has or had of a scanned product. One with its barcode says more of it than the lookup does.
 * @param {Product[]} products
 * @param {{ barcode: string, brand?: string | null, name?: string | null }} scanned
 * @param {Vocabulary} vocabulary
 * @returns {Match[]}
 */
export function findOwned(products, { barcode, brand = null, name }, vocabulary) {
  const wanted =
    products.find((product) => isSameBarcode(product.barcode, barcode)) ??
    (name && { brand, name, barcode, shade: null });
  return wanted ? matchesOf(products, wanted, vocabulary) : [];
}

/**
 * The answer to "do I own this?": those of the closest grade, on the shelf before finished.
 * @type {(matches: Match[]) => Match[]}
 */
export function closestOf(matches) {
  const active = matches.filter(({ product }) => isActive(product));
  const among = [active.filter(isOfOneShade), matches.filter(isOfOneShade), active];
  const closest = among.find((group) => group.length > 0) ?? [];
  return closest.filter(({ grade }) => grade === closest[0].grade);
}
