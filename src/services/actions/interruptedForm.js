import { staged } from '@/services/data/photos';
import { takeInterruption } from '@/services/device/interruption';
import { logFailure } from '@/services/device/log';

/**
 * @typedef {object} InterruptedForm
 * @property {{ id?: string, barcode?: string }} params
 * @property {import('@/utils/form/draft').Edits} edits
 * @property {import('@/utils/product/photos').PhotoField} field The photo that she was picking.
 */

/** @returns {Promise<InterruptedForm | null>} The form that was open when Android closed the app. */
export async function takeInterruptedForm() {
  const note = await takeInterruption().catch((cause) => logFailure('resuming a form', cause));
  for (const [name, uri] of note?.staged ?? []) staged.set(name, uri);
  return note?.form ?? null;
}
