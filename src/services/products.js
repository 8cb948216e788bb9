import { findById } from '../utils/collection';
import { LIMITS } from '../utils/limits';
import { edited, moved, newProduct, undone } from '../utils/productChanges';
import { keyOf, tombstoneOf } from '../utils/records';
import { Refusal } from '../utils/refusal';
import { strings } from '../utils/strings';
import { randomId } from './device/ids';
import { useStore } from './store';
import { reportFailure, showToast, showUndo } from './toasts';
import { existing, writeRecord } from './writeQueue';

/** @import { Product, ProductFields } from '../utils/schema' */
/** @import { Move } from '../utils/states' */

/** A form takes its id when it opens, so that saving twice cannot add twice. */
export const newProductId = randomId;

/**
 * @param {string} id
 * @param {(current: Product | null, now: Date) => object | null} rule
 */
const writeProduct = (id, rule) => writeRecord('product', keyOf('product', id), rule);

/**
 * @param {string} id
 * @param {ProductFields} fields
 */
export const addProduct = (id, fields) =>
  writeProduct(id, (current, now) => {
    const { products } = useStore.getState();
    if (findById(products, id)) return current;
    if (products.length >= LIMITS.products) {
      throw new Refusal(strings.refusals.tooManyProducts(LIMITS.products));
    }
    return newProduct(id, fields, now);
  });

/**
 * @param {string} id
 * @param {Partial<ProductFields>} change Only what she changed, so that nothing newer is undone.
 */
export const editProduct = (id, change) =>
  writeProduct(id, (current, now) => edited(existing(current), change, randomId(), now));

/**
 * Changes the state in one tap, and offers to take that back.
 * @param {string} id
 * @param {Move} move
 */
export async function markProduct(id, move) {
  const eventId = randomId();
  const result = await writeProduct(id, (current, now) =>
    moved(existing(current), move, eventId, now),
  );
  if (result.ok && result.value.changed && result.value.before) {
    const { name, openedDate } = result.value.before;
    const undo = { eventId, wasOpened: openedDate !== null };
    showUndo(`${strings.toasts.moved[move]}: ${name}`, () =>
      writeProduct(id, (current, now) => undone(existing(current), undo, now)),
    );
  }
  return reportFailure(result);
}

/** @param {string} id */
export async function deleteProduct(id) {
  const result = await writeProduct(id, (current, now) => current && tombstoneOf(current, now));
  if (result.ok) showToast(strings.toasts.productDeleted);
  return reportFailure(result);
}
