import { useEffect, useState } from 'react';

import { attempt } from '@/services/data/failures';
import { logFailure } from '@/services/device/log';
import * as photoFiles from '@/services/device/photoFiles';
import { reportFailure } from '@/services/state/toasts';
import { oneAtATime } from './oneAtATime';

/**
 * @param {string} name
 * @param {string} [stagedUri] Its temporary file, where it is not saved yet.
 * @returns {string | null | undefined} Null when the file is missing, undefined while looking.
 */
export function usePhotoUri(name, stagedUri) {
  const known = stagedUri ?? photoFiles.knownUri(name);
  const [found, setFound] = useState(
    /** @type {{ name: string, uri: string | null } | null} */ (null),
  );
  useEffect(() => {
    if (known) return;
    let isWanted = true;
    photoFiles
      .findUri(name)
      .catch((cause) => logFailure('reading a photo', cause))
      .then((uri) => isWanted && setFound({ name, uri: uri ?? null }));
    return () => {
      isWanted = false;
    };
  }, [name, known]);
  return known ?? (found?.name === name ? found.uri : undefined);
}

export const sharePhoto = oneAtATime(async (/** @type {string} */ name) => {
  reportFailure(await attempt(() => photoFiles.share(name), 'shareFailed'));
});
