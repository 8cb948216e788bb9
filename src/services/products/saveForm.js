import { attempt } from '@/services/data/failures';
import { keepStaged, releasePhotos, staged } from '@/services/photos/stored';
import { changedFields } from '@/utils/product/changes';
import { photosOf } from '@/utils/product/photos';
import { oneLine } from '@/utils/text/cleaning';
import { addProduct, editProduct } from './editing';
import { locationNamed } from './locations';

/** @import { Product, ProductFields } from '@/utils/records/schema' */

/**
 * @typedef {object} Submission
 * @property {string} id
 * @property {Product | undefined} saved The product being edited.
 * @property {boolean} hasChosenState Otherwise the state only follows the opened date.
 * @property {boolean} hasChosenType
 * @property {ProductFields} fields
 * @property {string} newLocation
 */

/** @param {Submission} submission */
function writeForm({ id, saved, hasChosenState, hasChosenType, fields, newLocation }) {
  const location = oneLine(newLocation) ? locationNamed(newLocation) : null;
  const placed = location ? { ...fields, locationId: location.id } : fields;
  if (!saved) return addProduct(id, placed, location?.changes);
  const { state, ...change } = changedFields(saved, placed);
  // The type that the name gives shows without being stored, so it is no reason to write.
  if (!saved.type && !hasChosenType && !change.name) delete change.type;
  // An amount means nothing without its currency, which another tab may have changed.
  if (change.price || change.currency)
    Object.assign(change, { price: fields.price, currency: fields.currency });
  return editProduct(
    id,
    hasChosenState && state ? { ...change, state } : change,
    location?.changes,
  );
}

/**
 * A photo's file is written before the record that names it, and taken back if that fails.
 * @param {Submission} submission
 */
export async function saveForm(submission) {
  const photos = photosOf(submission.fields).filter((name) => staged.has(name));
  const kept = await attempt(() => keepStaged(photos), 'writeFailed');
  const result = kept.ok ? await writeForm(submission) : kept;
  if (!result.ok) await releasePhotos(photos);
  return result;
}
