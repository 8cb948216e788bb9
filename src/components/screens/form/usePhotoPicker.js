import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { discardPhotos, isLost, pickPhoto, recoverPhoto } from '@/services/photos/picking';
import { PHOTO_FIELDS, photosOf } from '@/utils/product/photos';
import { message } from '@/utils/result';

/** @import { InterruptedForm } from '@/services/photos/picking' */
/** @import { Edits } from '@/utils/form/draft' */
/** @import { PhotoField } from '@/utils/product/photos' */
/** @import { Message, Result } from '@/utils/result' */

/**
 * Picks a form's photos, and deletes their temporary files when it closes.
 * @param {Omit<InterruptedForm, 'field'> & { awaited: PhotoField | undefined, change: (edits: Edits) => void, forget: (field: PhotoField) => void }} form
 *   `awaited` is the photo that the user was picking when Android closed the app.
 */
export function usePhotoPicker({ awaited, change, forget, ...form }) {
  const [busyField, setBusyField] = useState(awaited);
  const [failure, setFailure] = useState(
    /** @type {{ fields: PhotoField[], message: Message } | null} */ (null),
  );
  const own = useRef({ names: photosOf(/** @type {object} */ (form.edits)), isClosed: false });

  /** @type {(field: PhotoField, result: Result<string | null>) => void} */
  function finish(field, result) {
    setBusyField(undefined);
    if (!result.ok) return setFailure({ fields: [field], message: result.message });
    if (!result.value) return;
    if (own.current.isClosed) return discardPhotos([result.value]);
    own.current.names.push(result.value);
    change({ [field]: result.value });
  }

  /** @returns {PhotoField[]} Those whose file was gone, and which the form no longer names. */
  function dropLost() {
    const lost = PHOTO_FIELDS.filter((field) => isLost(form.edits[field] ?? ''));
    lost.forEach(forget);
    if (lost.length > 0) setFailure({ fields: lost, message: message('photoLost') });
    return lost;
  }

  const finishRecovery = useEffectEvent(
    /** @type {typeof finish} */ (field, result) => {
      dropLost();
      finish(field, result);
    },
  );
  useEffect(() => {
    if (awaited) recoverPhoto(awaited).then((result) => finishRecovery(awaited, result));
  }, [awaited]);

  useEffect(() => {
    const photos = own.current;
    photos.isClosed = false;
    return () => {
      photos.isClosed = true;
      discardPhotos(photos.names);
    };
  }, []);

  return {
    busyField,
    failure,
    dropLost,
    /** @type {(field: PhotoField, source: 'camera' | 'library') => Promise<void>} */
    async pick(field, source) {
      if (busyField) return;
      setBusyField(field);
      setFailure(null);
      finish(field, await pickPhoto(source, { ...form, field }));
    },
  };
}
