import { attempt } from '@/services/data/failures';
import { dropStaged, removeTemporary, staged } from '@/services/data/photos';
import { randomId } from '@/services/device/ids';
import { forgetInterruption, noteInterruption } from '@/services/device/interruption';
import { LIMITS, MEGABYTE } from '@/utils/limits';
import { LONGEST_EDGE, photoName } from '@/utils/product/photos';
import { fail, Refusal } from '@/utils/result';

/** @import { Picked, Source } from '@/services/device/photoPicker' */
/** @import { PhotoField } from '@/utils/product/photos' */
/** @import { Result } from '@/utils/result' */
/** @import { InterruptedForm } from './interruptedForm' */

const loadPicker = () => import('@/services/device/photoPicker');

/**
 * @param {PhotoField} field
 * @param {() => Promise<Picked | null>} choose
 * @returns {Promise<Result<string | null>>} The staged photo's name, or null when she cancels.
 */
const stage = (field, choose) =>
  attempt(async () => {
    const picked = await choose();
    if (!picked) return null;
    try {
      if ((picked.fileSize ?? 0) > LIMITS.photoMegabytes * MEGABYTE)
        throw new Refusal(fail('photoTooLarge', LIMITS.photoMegabytes));
      const { uri, extension } = await (await loadPicker()).encode(picked, LONGEST_EDGE[field]);
      const name = photoName(randomId(), extension, new Date());
      staged.set(name, uri);
      return name;
    } finally {
      // The picker's copy still holds the place where it was taken.
      removeTemporary(picked.uri);
    }
  }, 'notAPicture');

/**
 * @param {Source} source
 * @param {InterruptedForm} form What to come back to, should Android close the app meanwhile.
 * @returns {Promise<Result<string | null>>}
 */
export async function pickPhoto(source, form) {
  const picked = await attempt(
    async () => {
      const picker = await loadPicker();
      if (source === 'camera' && !(await picker.askForCamera()))
        throw new Refusal(fail('cameraDenied'));
      try {
        noteInterruption({ form, staged: [...staged] });
        return await picker.pick(source);
      } finally {
        forgetInterruption();
      }
    },
    source === 'camera' ? 'cameraFailed' : 'notAPicture',
  );
  return picked.ok ? stage(form.field, async () => picked.value) : picked;
}

/** @param {PhotoField} field */
export const recoverPhoto = (field) => stage(field, async () => (await loadPicker()).pending());

/** @param {string} name */
export const stagedUri = (name) => staged.get(name);

/** @param {string[]} names Those that were staged for a form which has now closed. */
export const discardPhotos = (names) => names.forEach(dropStaged);
