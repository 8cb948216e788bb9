import { findDuplicate, isSameShade } from '../utils/duplicates';
import { changedFields } from '../utils/productChanges';
import { isActive } from '../utils/states';
import { oneLine } from '../utils/typedText';
import { ensureLocation } from './locations';
import { addProduct, editProduct } from './products';
import { useStore } from './store';

/** @import { Product, ProductFields } from '../utils/schema' */

/**
 * @typedef {object} Submission
 * @property {string} id
 * @property {Product | undefined} original The product as it was when the form opened.
 * @property {ProductFields} fields
 * @property {string} newLocation
 */

/**
 * The product to warn of. An edit that keeps the shade was warned about when it was first saved.
 * @param {Submission} submission
 */
export function duplicateOf({ id, original, fields }) {
  const isNewShade = !original || !isActive(original) || !isSameShade(original, fields);
  return isNewShade && isActive(fields)
    ? findDuplicate(useStore.getState().products, fields, id)
    : undefined;
}

/** @param {Submission} submission */
export async function saveForm({ id, original, fields, newLocation }) {
  const location = oneLine(newLocation) ? await ensureLocation(newLocation) : null;
  if (location && !location.ok) return location;
  const placed = location ? { ...fields, locationId: location.value } : fields;
  return original ? editProduct(id, changedFields(original, placed)) : addProduct(id, placed);
}
