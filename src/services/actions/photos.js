import { useEffect, useState } from 'react';

import { attempt } from '@/services/data/failures';
import { logFailure } from '@/services/device/log';
import * as photoFiles from '@/services/device/photoFiles';
import { useStore } from '@/services/state/store';
import { reportFailure } from '@/services/state/toasts';
import { oneAtATime } from './oneAtATime';

/**
 * @param {string} name
 * @param {string} [stagedUri] Its temporary file, where it is not saved yet.
 * @returns {{ uri: string | null | undefined, onError: () => void }} The address is null when the
 *   file is missing or its picture has reported an error, and undefined while looking.
 */
export function usePhoto(name, stagedUri) {
  const known = stagedUri ?? photoFiles.knownUri(name);
  const arrivals = useStore((state) => state.photoArrivals);
  // What was found out holds until more photos arrive.
  const search = `${arrivals} ${name} ${stagedUri}`;
  const [found, setFound] = useState(
    /** @type {{ search: string, uri: string | null } | null} */ (null),
  );
  useEffect(() => {
    if (known) return;
    let isWanted = true;
    photoFiles
      .findUri(name)
      .catch((cause) => logFailure('reading a photo', cause))
      .then((uri) => isWanted && setFound({ search, uri: uri ?? null }));
    return () => {
      isWanted = false;
    };
  }, [name, known, search]);
  return {
    uri: found?.search === search ? found.uri : known,
    onError: () => setFound({ search, uri: null }),
  };
}

export const sharePhoto = oneAtATime(async (/** @type {string} */ name) => {
  reportFailure(await attempt(() => photoFiles.share(name), 'shareFailed'));
});
