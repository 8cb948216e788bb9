import { enqueue, pause } from '@/services/data/queue';
import { noteSharing } from '@/services/data/sharing';
import * as photoFiles from '@/services/device/photoFiles';
import * as storage from '@/services/device/storage';
import { usePendingImport } from '@/services/state/importing';
import { useStore } from '@/services/state/store';
import { canUndo, whileUndoable } from '@/utils/importing/undo';
import { chunked } from '@/utils/lists';
import { photosOf } from '@/utils/product/photos';
import { recordsOf } from '@/utils/records/collection';
import { decode } from '@/utils/records/decoding';
import { isSynced, keyOfRecord, kindOf, SYNCED_KINDS } from '@/utils/records/kinds';
import { versionIn } from '@/utils/records/versions';
import { Refusal } from '@/utils/result';
import { filesOf, recordNameOf } from '@/utils/sync/recordFiles';

/** @import { SyncedKind } from '@/utils/records/kinds' */
/** @import { Version } from '@/utils/records/versions' */
/** @import { LocalRecord, Snapshot } from '@/utils/sync/comparison' */
/** @import { Listing } from '@/utils/sync/names' */
/** @import { ImportLog } from '@/utils/importing/undo' */

const HASHED_AT_ONCE = 250;

/** Every synced record by its key, with null for one that cannot be read. */
async function readVersions() {
  const collection = useStore.getState();
  const keys = (await storage.allKeys()).filter((key) => isSynced(kindOf(key)));
  // The store's records are used as they are, since their files' names are known from the last pass.
  /** @type {Map<string, Version | null>} */
  const versions = new Map(
    SYNCED_KINDS.flatMap((kind) =>
      recordsOf(collection, kind).map((record) => [keyOfRecord(kind, record), record]),
    ),
  );
  collection.unreadable.forEach(({ key }) => versions.delete(key));
  for (const entry of await storage.readMany(keys.filter((key) => !versions.has(key))))
    versions.set(entry[0], versionIn(decode(entry)));
  return versions;
}

/**
 * Sync sends nothing of an import that Undo could not take back without harm to another device.
 * @type {(record: LocalRecord, log: ImportLog, listing: Listing) => Version}
 */
function asShared({ kind, version }, log, listing) {
  const imported = log.records.get(keyOfRecord(kind, version));
  if (!imported || !canUndo(version, imported)) return version;
  imported.isInCloud = listing.has(filesOf(kind, version)[0].name);
  return imported.isInCloud ? version : whileUndoable(version, imported, log);
}

/**
 * Settings that were never changed hold nothing but their format's version.
 * @param {LocalRecord} record
 */
const isBlank = ({ kind, version }) => Object.keys(filesOf(kind, version)[0].content).length === 1;

/**
 * @param {Listing | null} listing Null outside a pass.
 * @returns {Promise<Snapshot>}
 */
export async function takeSnapshot(listing) {
  // Inside the queue, so that the records and the photos are those of one moment.
  const read = await enqueue(async () => {
    const { log } = usePendingImport.getState();
    if (listing) noteSharing();
    return { log, versions: await readVersions(), photos: new Set(await photoFiles.list()) };
  }, 'syncFailed');
  if (!read.ok) throw new Refusal(read);
  const { log, versions, photos } = read.value;

  /** @type {Snapshot} */
  const snapshot = { records: new Map(), unreadable: new Set(), photos, neededPhotos: new Set() };
  // A part at a time: hashing all at once would hold up a tap.
  for (const part of chunked([...versions], HASHED_AT_ONCE)) {
    for (const [key, stored] of part) {
      const kind = /** @type {SyncedKind} */ (kindOf(key));
      if (!stored) {
        snapshot.unreadable.add(recordNameOf(kind, key));
        continue;
      }
      const version = log && listing ? asShared({ kind, version: stored }, log, listing) : stored;
      if (isBlank({ kind, version })) continue;
      snapshot.records.set(recordNameOf(kind, key), { kind, version });
      photosOf(version).forEach((name) => snapshot.neededPhotos.add(name));
    }
    await pause();
  }
  return snapshot;
}
