import { pause } from '@/services/data/pause';
import { enqueue } from '@/services/data/queue';
import * as photoFiles from '@/services/device/photoFiles';
import * as storage from '@/services/device/storage';
import { useStore } from '@/services/state/store';
import { chunked } from '@/utils/chunked';
import { photosOf } from '@/utils/product/photos';
import { decode } from '@/utils/records/decoding';
import { idOf, keyOf, kindOf } from '@/utils/records/kinds';
import { versionIn } from '@/utils/records/merging';
import { Refusal } from '@/utils/result';
import { filesOf } from '@/utils/sync/comparison';
import { subjectOf } from '@/utils/sync/recordFiles';

/** @import { Held, Holdings } from '@/utils/sync/comparison' */
/** @import { SyncedKind } from '@/utils/sync/recordFiles' */

const HASHED_AT_ONCE = 250;

/** @returns {Promise<Holdings>} */
async function readHoldings() {
  const { products } = useStore.getState();
  // The store's products are used as they are, since their files' names are known from the last pass.
  /** @type {Held[]} */
  const held = products.map((record) => ({ kind: 'product', record }));
  const shown = new Set(products.map(({ id }) => keyOf('product', id)));
  const others = (await storage.allKeys()).filter(
    (key) => !shown.has(key) && (kindOf(key) === 'product' || kindOf(key) === 'location'),
  );
  const unreadable = new Set();
  for (const entry of await storage.readMany(others)) {
    const kind = /** @type {SyncedKind} */ (kindOf(entry[0]));
    const record = versionIn(decode(entry));
    if (record) held.push({ kind, record });
    else unreadable.add(subjectOf(kind, idOf(entry[0])));
  }
  return {
    records: new Map(held.map((one) => [subjectOf(one.kind, one.record.id), one])),
    unreadable,
    photos: new Set(await photoFiles.list()),
    neededPhotos: new Set(products.flatMap(photosOf)),
  };
}

/** Inside the queue, so that the records and the photos are those of one moment. */
export async function takeHoldings() {
  const result = await enqueue(readHoldings, 'syncFailed');
  if (!result.ok) throw new Refusal(result);
  // Hashed ahead, a part at a time: all at once would hold up a tap.
  for (const part of chunked([...result.value.records.values()], HASHED_AT_ONCE)) {
    part.forEach(filesOf);
    await pause();
  }
  return result.value;
}
