import { groupBy } from '@/utils/lists';
import { oncePerRecord } from '@/utils/oncePerRecord';
import { isSameBarcode } from '@/utils/product/barcodes';
import { isActive } from '@/utils/product/states';
import { joinWords, nameKey, tellingWordsOf } from '@/utils/text/folding';
import { isOneTypoApart } from '@/utils/text/typos';

/** @import { Product, ProductFields } from '@/utils/records/schema' */

/** @typedef {Pick<Product, 'brand' | 'name' | 'shade'> & { barcode?: string | null }} Identity */
/** @typedef {{ key: string, words: string[] }} Name */

/**
 * `isSame` is false for one that only looks like it.
 * @typedef {{ product: Product, isSame: boolean }} Match
 */

/** @type {(text: string | null) => Name} */
function nameOf(text) {
  const words = tellingWordsOf(text ?? '');
  return { key: joinWords(words) || nameKey(text), words };
}

/** @param {'brand' | 'name' | 'shade'} field */
const cached = (field) =>
  oncePerRecord((/** @type {Identity} */ product) => nameOf(product[field]));
const [brandIn, nameIn, shadeIn] = [cached('brand'), cached('name'), cached('shade')];

/** @type {(a: Name, b: Name) => string[]} */
const wordsOnlyIn = (a, b) => a.words.filter((word) => !b.words.includes(word));

/**
 * In a number, a code or a short word, another letter is another thing: NC20, vitamin C, AHA.
 * @type {(a: string, b: string) => boolean}
 */
const isMisspelt = (a, b) =>
  a.length + b.length >= (a.length === b.length ? 8 : 5) &&
  !/\d/.test(a + b) &&
  isOneTypoApart(a, b);

/**
 * Equal but for the order of the words and one typo.
 * @type {(a: Name, b: Name) => boolean}
 */
function isAlike(a, b) {
  if (a.key === b.key) return true;
  if (a.words.length !== b.words.length || a.words.length === 0) return false;
  const [[first, more], [second = '']] = [wordsOnlyIn(a, b), wordsOnlyIn(b, a)];
  return first ? !more && isMisspelt(first, second) : !second;
}

/** @type {(a: Name, b: Name) => boolean} */
const isWithin = (a, b) => a.words.length > 0 && wordsOnlyIn(a, b).length === 0;

/** @type {(a: Name, b: Name) => boolean} */
const overlaps = (a, b) => isAlike(a, b) || isWithin(a, b) || isWithin(b, a);

/** @type {(a: Identity, b: Identity) => boolean} */
const mayShareBrand = (a, b) => !a.brand || !b.brand || overlaps(brandIn(a), brandIn(b));

/** @type {(a: Identity, b: Identity) => boolean} */
export const isSameLine = (a, b) =>
  nameIn(a).key === nameIn(b).key && brandIn(a).key === brandIn(b).key;

/** @type {(a: Identity, b: Identity) => boolean} */
export const isSameShade = (a, b) => isSameLine(a, b) && shadeIn(a).key === shadeIn(b).key;

/** @type {(a: Identity, b: Identity) => boolean} */
function looksLike(a, b) {
  if (isSameBarcode(a.barcode, b.barcode)) return true;
  // A shade says so much that the rest may be looser. Without one, "Cream" is in too many names.
  if (a.shade && b.shade) {
    return (
      overlaps(shadeIn(a), shadeIn(b)) && overlaps(nameIn(a), nameIn(b)) && mayShareBrand(a, b)
    );
  }
  return !a.shade && !b.shade && isAlike(nameIn(a), nameIn(b)) && isAlike(brandIn(a), brandIn(b));
}

/**
 * The active product to warn of before saving, the same one before one that looks like it. An edit
 * that keeps what it is was warned about when it was first saved.
 * @param {Product[]} products
 * @param {Identity & Pick<ProductFields, 'state'>} candidate
 * @param {Product} [saved] The product being edited.
 * @returns {Match | undefined}
 */
export function findDuplicate(products, candidate, saved) {
  const isKnown =
    saved &&
    isActive(saved) &&
    isSameShade(saved, candidate) &&
    saved.barcode === candidate.barcode;
  if (isKnown || !isActive(candidate)) return undefined;
  const alike = products.filter(
    (product) => product.id !== saved?.id && isActive(product) && looksLike(product, candidate),
  );
  const same = alike.find((product) => isSameShade(product, candidate));
  const product = same ?? alike[0];
  return product && { product, isSame: product === same };
}

/**
 * What the user has of a scanned product: the jars with its barcode and those like them without one, or else
 * those that bear the name which the lookup gave.
 * @param {Product[]} products
 * @param {{ barcode: string, brand?: string | null, name?: string | null }} scanned
 * @returns {Match[]}
 */
export function findOwned(products, { barcode, brand = null, name }) {
  const coded = products.filter((product) => isSameBarcode(product.barcode, barcode));
  if (coded.length > 0) {
    return products
      .filter((product) => coded.some((jar) => jar === product || isSameShade(jar, product)))
      .map((product) => ({ product, isSame: true }));
  }
  if (!name) return [];
  const named = { brand, name, shade: null };
  return (
    products
      .filter((product) => {
        const isNamed = product.shade
          ? overlaps(nameIn(product), nameIn(named))
          : isAlike(nameIn(product), nameIn(named));
        return isNamed && mayShareBrand(product, named);
      })
      // Another barcode on an owned product means another shade or size.
      .map((product) => ({ product, isSame: !product.barcode && isSameLine(product, named) }))
  );
}

/** @type {(groups: Product[][], nameIn: (product: Product) => Name) => Product[][]} */
const splitBy = (groups, nameIn) =>
  groups
    .flatMap((group) => [...groupBy(group, (product) => nameIn(product).key).values()])
    .filter((group) => group.length > 1);

/**
 * The active products of which the user has the same more than once, the largest group first. Only those
 * that share a name have their brand and shade compared.
 */
export const duplicateGroups = oncePerRecord((/** @type {Product[]} */ products) =>
  [nameIn, brandIn, shadeIn]
    .reduce(splitBy, [products.filter(isActive)])
    .sort((a, b) => b.length - a.length),
);
