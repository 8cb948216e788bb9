import { groupBy } from '@/utils/groupBy';
import { isDeleted } from '@/utils/records/merging';
import { FILES_OF, recordFileNamed } from './recordFiles';

/** @import { Version } from '@/utils/records/merging' */
/** @import { OwnFile, RecordFile, SyncedKind } from './recordFiles' */

/** @typedef {{ kind: SyncedKind, record: Version }} Held */

/**
 * What one device holds at one moment.
 * @typedef {object} Holdings
 * @property {Map<string, Held>} records By subject, tombstones included.
 * @property {Set<string>} unreadable The subjects that must not be written over.
 * @property {Set<string>} photos The files that it has.
 * @property {Set<string>} neededPhotos Those that its products name.
 */

/** @typedef {Map<string, boolean>} Listing The cloud's names, and whether each is downloaded. */

/**
 * What the cloud has for one stored record that this device lacks. Each list is the latest first.
 * @typedef {{ kind: SyncedKind, held?: Version, versions: RecordFile[], events: RecordFile[][] }} News
 */

/** @type {(held: Held) => OwnFile[]} */
export const filesOf = ({ kind, record }) => FILES_OF[kind](record);

/** @type {(files: RecordFile[], held: Version | undefined) => News} */
function newsOf(files, held) {
  const subjects = [...groupBy(files, ({ subject }) => subject).values()].map((versions) =>
    versions.sort((a, b) => (a.rank < b.rank ? 1 : -1)),
  );
  return {
    kind: files[0].kind === 'location' ? 'location' : 'product',
    held,
    versions: subjects.find(([{ kind }]) => kind !== 'event') ?? [],
    events: subjects.filter(([{ kind }]) => kind === 'event'),
  };
}

/**
 * What the cloud has that is later than this device's, and what this device's has replaced. A file
 * that is absent says nothing.
 * @param {Holdings} holdings
 * @param {Listing} listing
 * @returns {{ news: News[], superseded: string[] }} Locations come first, since products name them.
 */
export function compare({ records, unreadable }, listing) {
  const own = [...records.values()].flatMap(filesOf);
  const ownNames = new Set(own.map(({ name }) => name));
  const bySubject = new Map(own.map((file) => [file.subject, file]));
  const later = [];
  const superseded = [];
  for (const name of listing.keys()) {
    const file = ownNames.has(name) ? null : recordFileNamed(name);
    if (!file || unreadable.has(file.owner)) continue;
    const held = bySubject.get(file.subject);
    if (!held || file.rank > held.rank) later.push(file);
    else if (listing.has(held.name)) superseded.push(name);
  }
  const news = [...groupBy(later, ({ owner }) => owner)]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([owner, files]) => newsOf(files, records.get(owner)?.record))
    // A deleted product's events stay in the cloud, for a later edit that may bring it back.
    .filter(({ held, versions }) => versions.length > 0 || !held || !isDeleted(held));
  return { news, superseded };
}
