import { existing, write } from '@/services/data/write';
import { randomId } from '@/services/device/ids';
import { useStore } from '@/services/state/store';
import { reportFailure, showToast, showUndo } from '@/services/state/toasts';
import { LIMITS } from '@/utils/limits';
import { strings } from '@/utils/locale/en';
import { edited, moved, newProduct, undone } from '@/utils/product/changes';
import { findById } from '@/utils/records/collection';
import { keyOf, tombstoneOf } from '@/utils/records/decoding';
import { Refusal } from '@/utils/refusal';

/** @import { Product, ProductFields } from '@/utils/records/schema' */
/** @import { Move } from '@/utils/product/states' */
/** @import { Change } from '@/services/data/write' */

/** A form takes its id when it opens, so that saving twice cannot add twice. */
export const newProductId = randomId;

/** @type {(id: string, rule: Change<'product'>['rule']) => Change} */
const productChange = (id, rule) => ({ key: keyOf('product', id), rule });

/**
 * @param {string} id
 * @param {ProductFields} fields
 * @param {Change[]} [needed] What the product refers to, to be stored first or not at all.
 */
export const addProduct = (id, fields, needed = []) =>
  write(
    ...needed,
    productChange(id, (current, now) => {
      const { products } = useStore.getState();
      if (findById(products, id)) return current;
      if (products.length >= LIMITS.products) {
        throw new Refusal(strings.refusals.tooManyProducts(LIMITS.products));
      }
      return newProduct(id, fields, now);
    }),
  );

/**
 * @param {string} id
 * @param {Partial<ProductFields>} change Only what she changed, so that nothing newer is undone.
 * @param {Change[]} [needed]
 */
export const editProduct = (id, change, needed = []) =>
  write(
    ...needed,
    productChange(id, (current, now) => edited(existing(current), change, randomId(), now)),
  );

/**
 * Changes the state in one tap, and offers to take that back.
 * @param {string} id
 * @param {Move} move
 */
export async function markProduct(id, move) {
  const eventId = randomId();
  /** @type {Product | undefined} */
  let before;
  const result = await write(
    productChange(id, (current, now) => {
      before = existing(current);
      return moved(before, move, eventId, now);
    }),
  );
  if (result.ok && before && before.state !== move) {
    const undo = { eventId, wasOpened: before.openedDate !== null };
    showUndo(`${strings.toasts.moved[move]}: ${before.name}`, () =>
      write(productChange(id, (current, now) => undone(existing(current), undo, now))),
    );
  }
  return reportFailure(result);
}

/** @param {string} id */
export async function deleteProduct(id) {
  const result = await write(
    productChange(id, (current, now) => current && tombstoneOf(current, now)),
  );
  if (result.ok) showToast(strings.toasts.productDeleted);
  return reportFailure(result);
}
