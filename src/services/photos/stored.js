import { attempt } from '@/services/data/failures';
import { oneAtATime } from '@/services/data/queue';
import { logFailure } from '@/services/device/log';
import * as photoFiles from '@/services/device/photoFiles';
import { usePendingImport } from '@/services/state/importing';
import { useStore } from '@/services/state/store';
import { reportFailure } from '@/services/state/toasts';
import { photosBefore } from '@/utils/importing/undo';
import { isOldPhoto, photosOf } from '@/utils/product/photos';

/**
 * The photos of open forms, by the name that each will have. They stay temporary files until Save.
 * @type {Map<string, string>}
 */
export const staged = new Map();

/**
 * The photos of an import, until the records that name them are stored too.
 * @type {Set<string>}
 */
export const incoming = new Set();

/** @param {string[]} names */
export async function keepStaged(names) {
  for (const name of names) {
    const uri = staged.get(name);
    if (uri) await photoFiles.keep(name, uri);
  }
}

/** @param {string} name */
export function dropStaged(name) {
  const uri = staged.get(name);
  staged.delete(name);
  if (uri) removeTemporary(uri);
}

/** @param {string} uri */
export function removeTemporary(uri) {
  try {
    photoFiles.removeTemporary(uri);
  } catch (cause) {
    logFailure('deleting a temporary photo', cause);
  }
}

/**
 * Deletes those of these files that no product names. One that cannot be deleted is swept later.
 * @param {string[]} names
 */
export async function releasePhotos(names) {
  if (names.length === 0) return;
  const needed = new Set([
    ...useStore.getState().products.flatMap(photosOf),
    ...photosBefore(usePendingImport.getState().log),
  ]);
  await photoFiles
    .removeMany(names.filter((name) => !needed.has(name) && !incoming.has(name)))
    .catch((cause) => logFailure('deleting photos', cause));
}

/** Deletes what a save or a deletion that was cut off has left behind. */
export async function sweepPhotos() {
  const names = await photoFiles.list();
  const { status, unreadable } = useStore.getState();
  // A product that cannot be read may name any file.
  if (status !== 'ready' || unreadable.some(({ kind }) => kind === 'product')) return;
  const now = new Date();
  await releasePhotos(names.filter((name) => isOldPhoto(name, now)));
}

/** Makes the pictures that were missing look for their files again. */
export const announcePhotos = () =>
  useStore.setState(({ photoArrivals }) => ({ photoArrivals: photoArrivals + 1 }));

export const knownPhotoUri = photoFiles.knownUri;

/** @type {(name: string) => Promise<string | null>} */
export const findPhotoUri = (name) =>
  photoFiles.findUri(name).catch((cause) => {
    logFailure('reading a photo', cause);
    return null;
  });

export const sharePhoto = oneAtATime(async (/** @type {string} */ name) => {
  reportFailure(await attempt(() => photoFiles.share(name), 'shareFailed'));
});
