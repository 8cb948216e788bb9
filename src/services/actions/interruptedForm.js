import { staged } from '@/services/data/photos';
import { takeInterruption } from '@/services/device/interruption';
import { logFailure } from '@/services/device/log';

/**
 * @typedef {object} FormParams
 * @property {string} [id] The product to edit.
 * @property {string} [againId] The product to buy again.
 * @property {string} [barcode]
 * @property {string} [locationId] Kept from the product before.
 * @property {'Scan'} [from] Where "Save and add another" returns to, if not to the form.
 */

/**
 * @typedef {object} InterruptedForm
 * @property {FormParams} params
 * @property {import('@/utils/form/draft').Edits} edits
 * @property {import('@/utils/product/photos').PhotoField} field The photo that she was picking.
 */

/** @returns {Promise<InterruptedForm | null>} The form that was open when Android closed the app. */
export async function takeInterruptedForm() {
  const note = await takeInterruption().catch((cause) => logFailure('resuming a form', cause));
  for (const [name, uri] of note?.staged ?? []) staged.set(name, uri);
  return note?.form ?? null;
}
