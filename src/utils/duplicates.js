import { fold, foldLetters, nameKey } from './folding';
import { oncePerRecord } from './oncePerRecord';
import { isActive } from './states';

/** @import { Product } from './schema' */

/** @typedef {Pick<Product, 'brand' | 'name' | 'shade'>} Identity */

const NUMBER_WORDS = /\bn(?:o|r|°)[. ]*(?=#?\d)|(\d) ?[号號호]/g;
// Split by this, a shade alternates between words and numbers.
const NUMBER = /(\d+(?:[.,]\d+)?)/;

/** @param {string | null} shade */
const shadeKey = (shade) =>
  foldLetters(shade ?? '')
    .replace(NUMBER_WORDS, '$1')
    .split(NUMBER)
    .map((piece, index) =>
      index % 2 ? piece.replace(',', '.').replace(/^0+(?=\d)/, '') : fold(piece),
    )
    .join(' ');

const foldedNameOf = oncePerRecord((/** @type {Identity} */ { name }) => nameKey(name));

/** @type {(a: Identity, b: Identity) => boolean} */
export const isSameShade = (a, b) =>
  foldedNameOf(a) === foldedNameOf(b) &&
  nameKey(a.brand) === nameKey(b.brand) &&
  shadeKey(a.shade) === shadeKey(b.shade);

/**
 * An active product with the same brand, name and shade.
 * @param {Product[]} products
 * @param {Identity} candidate
 * @param {string} ownId
 */
export const findDuplicate = (products, candidate, ownId) =>
  products.find(
    (product) => product.id !== ownId && isActive(product) && isSameShade(product, candidate),
  );
