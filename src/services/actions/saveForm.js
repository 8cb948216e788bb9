import { changedFields } from '@/utils/product/changes';
import { oneLine } from '@/utils/text/cleaning';
import { locationNamed } from './locations';
import { addProduct, editProduct } from './products';

/** @import { Product, ProductFields } from '@/utils/records/schema' */

/**
 * @typedef {object} Submission
 * @property {string} id
 * @property {Product | undefined} saved The product being edited.
 * @property {boolean} hasChosenState Otherwise the state only follows the opened date.
 * @property {ProductFields} fields
 * @property {string} newLocation
 */

/** @param {Submission} submission */
export function saveForm({ id, saved, hasChosenState, fields, newLocation }) {
  const location = oneLine(newLocation) ? locationNamed(newLocation) : null;
  const placed = location ? { ...fields, locationId: location.id } : fields;
  if (!saved) return addProduct(id, placed, location?.changes);
  const { state, ...change } = changedFields(saved, placed);
  // An amount means nothing without its currency, which another tab may have changed.
  if (change.price || change.currency)
    Object.assign(change, { price: fields.price, currency: fields.currency });
  return editProduct(
    id,
    hasChosenState && state ? { ...change, state } : change,
    location?.changes,
  );
}
