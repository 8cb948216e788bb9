import { groupBy } from '@/utils/lists';
import { lastChangeOf } from '@/utils/records/changeTimes';
import { SYNCED_KINDS } from '@/utils/records/kinds';
import { isDeleted } from '@/utils/records/versions';
import { hashOf } from '@/utils/text/hash';
import { filesOf, isEvent, recordFileNamed } from './recordFiles';

/** @import { SyncedKind } from '@/utils/records/kinds' */
/** @import { Version } from '@/utils/records/versions' */
/** @import { Listing } from './names' */
/** @import { RecordFile } from './recordFiles' */

/** @typedef {{ kind: SyncedKind, version: Version }} LocalRecord */

/**
 * What one device holds at one moment.
 * @typedef {object} Snapshot
 * @property {Map<string, LocalRecord>} records By their names in the cloud, tombstones included.
 * @property {Set<string>} unreadable The records that must not be written over.
 * @property {Set<string>} photos The files that it has.
 * @property {Set<string>} neededPhotos Those that its products name.
 */

/**
 * The cloud's files of one record that this device has yet to merge.
 * @typedef {{ kind: SyncedKind, own?: Version, files: RecordFile[] }} Incoming
 */

/**
 * @typedef {object} Comparison
 * @property {Incoming[]} incoming In the order of the table of kinds.
 * @property {string[]} merged The other versions that this device's own ones contain.
 * @property {string[]} superseded Files that say nothing more than a listed file of its own.
 * @property {boolean} knowsAll No record in the cloud or on the device is unread.
 */

/** @type {(record: LocalRecord, listing: Listing) => ReturnType<typeof filesOf>} */
export const unsentFiles = ({ kind, version }, listing) =>
  filesOf(kind, version).filter(({ name }) => !listing.has(name));

/** @type {(snapshot: Snapshot, listing: Listing) => LocalRecord[]} */
export const unsentRecords = ({ records }, listing) =>
  [...records.values()].filter((record) => unsentFiles(record, listing).length > 0);

/**
 * Short enough to store one for every record.
 * @param {LocalRecord} record
 */
export const digestOf = ({ kind, version }) => hashOf(filesOf(kind, version)[0].name);

/**
 * Such a version is neither read nor counted as merged: if a later edit overrules the deletion, its
 * changes are wanted again.
 * @type {(file: RecordFile, own: Version) => boolean}
 */
const isBeforeDeletion = ({ rank }, own) =>
  isDeleted(own) && parseInt(rank, 10) <= lastChangeOf(own);

/**
 * A file that is absent says nothing. An older version may hold a change that the newest lacks, so
 * each is read once.
 * @param {Snapshot} snapshot
 * @param {Listing} listing
 * @param {Set<string>} wasMerged
 * @returns {Comparison}
 */
export function compare({ records, unreadable }, listing, wasMerged) {
  const ownFiles = [...records.values()].flatMap(({ kind, version }) => filesOf(kind, version));
  const ownNames = new Set(ownFiles.map(({ name }) => name));
  const bySubject = new Map(ownFiles.map((file) => [file.subject, file]));
  /** @type {[RecordFile[], string[], string[]]} */
  const [unread, merged, superseded] = [[], [], []];

  for (const name of listing.keys()) {
    const file = ownNames.has(name) ? null : recordFileNamed(name);
    if (!file || unreadable.has(file.record)) continue;
    const own = records.get(file.record)?.version;
    // A deleted product's events stay in the cloud, for a later edit that may bring it back.
    if (own && isDeleted(own) && isEvent(file)) continue;
    const successor = bySubject.get(file.subject);
    if (!own || !successor || file.rank > successor.rank) unread.push(file);
    else if (!isEvent(file) && !isBeforeDeletion(file, own) && !wasMerged.has(name))
      unread.push(file);
    else {
      if (!isEvent(file) && !isBeforeDeletion(file, own)) merged.push(name);
      if (listing.has(successor.name)) superseded.push(name);
    }
  }

  const byKind = groupBy(groupBy(unread, ({ record }) => record).values(), ([{ kind }]) => kind);
  const incoming = SYNCED_KINDS.flatMap((kind) =>
    (byKind.get(kind) ?? []).map((files) => ({
      kind,
      own: records.get(files[0].record)?.version,
      files,
    })),
  );
  return { incoming, merged, superseded, knowsAll: unread.length + unreadable.size === 0 };
}
