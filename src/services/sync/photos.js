import { announcePhotos } from '@/services/data/photos';
import { randomId } from '@/services/device/ids';
import * as photoFiles from '@/services/device/photoFiles';
import { mimeTypeOf } from '@/utils/product/photos';
import { hashOf } from '@/utils/records/merging';
import { namesOfCopy, photosIn } from '@/utils/sync/photoCopies';
import { pleaFor } from '@/utils/sync/pleas';
import { ensureRunning, readOrRequest, reportCutShort, workThrough } from './run';

/** @import { Holdings } from '@/utils/sync/comparison' */
/** @import { Copy } from '@/utils/sync/photoCopies' */
/** @import { Run } from './run' */

/** @type {(run: Run, holdings: Holdings) => string[]} */
export function unsentPhotos({ listing }, { photos, neededPhotos }) {
  const inCloud = photosIn(listing);
  return [...neededPhotos].filter(
    (name) =>
      photos.has(name) &&
      !inCloud.get(name)?.copies.some(({ file }) => !listing.has(pleaFor(file))),
  );
}

/** @type {(run: Run, holdings: Holdings) => Promise<void>} */
export const sendPhotos = (run, holdings) =>
  workThrough(run, 'sendingPhotos', unsentPhotos(run, holdings), async (name) => {
    const bytes = await photoFiles.read(name);
    // She has just replaced it.
    if (!bytes) return;
    const { file, seal } = namesOfCopy(name, randomId(), hashOf(bytes));
    await run.cloud.writeBytes(file, bytes, mimeTypeOf(name));
    await run.cloud.writeText(seal, name);
    run.listing.set(file, true).set(seal, true);
  });

/** @type {(run: Run, name: string, copies: Copy[]) => Promise<boolean>} */
async function receivePhoto(run, name, copies) {
  for (const { file, hash } of copies) {
    const bytes = await readOrRequest(run, file, run.cloud.readBytes);
    if (!bytes) continue;
    if (hashOf(bytes) === hash) {
      ensureRunning(run);
      await photoFiles.write(name, bytes);
      return true;
    }
    await reportCutShort(run, file);
  }
  return false;
}

/**
 * A photo that the cloud has no trace of is not waited for: no device may have it any more.
 * @param {Run} run
 * @param {Holdings} holdings
 * @returns {Promise<number>} How many are still to come.
 */
export async function receivePhotos(run, { photos, neededPhotos }) {
  const awaited = [...photosIn(run.listing)].filter(
    ([name]) => neededPhotos.has(name) && !photos.has(name),
  );
  let missing = awaited.length;
  await workThrough(
    run,
    'receivingPhotos',
    awaited,
    ([name, { copies }]) => receivePhoto(run, name, copies),
    (arrivals) => {
      missing -= arrivals.filter(Boolean).length;
      if (arrivals.includes(true)) announcePhotos();
    },
  );
  return missing;
}
