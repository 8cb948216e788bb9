import { filesToResend, resendRequestFor, shortened } from './names';
import { photosIn } from './photoCopies';
import { isEvent } from './recordFiles';

/** @import { SyncState } from '@/utils/records/schema' */
/** @import { Comparison, Snapshot } from './comparison' */
/** @import { Listing } from './names' */

/** @typedef {Pick<SyncState, 'obsolete' | 'obsoleteSince'>} Watched */

const GRACE_MS = 30 * 86_400_000;

/**
 * The files that are of no use to this device as things stand.
 * @param {Snapshot} snapshot
 * @param {Listing} listing
 * @param {Comparison} comparison
 * @param {string[]} cutShort
 */
export function obsoleteFiles(snapshot, listing, { incoming, superseded, knowsAll }, cutShort) {
  const needed = new Set([...snapshot.neededPhotos].map(shortened));
  // A record that has not been read may name any photo.
  const photos = [...photosIn(listing)].flatMap(([photo, { halves, names }]) =>
    knowsAll && !needed.has(photo) ? names : halves,
  );
  const strayEvents = incoming
    .filter(({ own, files }) => !own && files.every(isEvent))
    .flatMap(({ files }) => files.map(({ name }) => name));
  const strayRequests = filesToResend(listing).flatMap((name) =>
    listing.has(name) ? [] : resendRequestFor(name),
  );
  return [...superseded, ...cutShort, ...photos, ...strayEvents, ...strayRequests];
}

/**
 * A file goes only when this device has found it obsolete on every pass for the whole grace period.
 * The times in names cannot tell that: they come from other clocks, and from before the upload.
 * @param {Watched} watched
 * @param {string[]} found The files that are obsolete now.
 * @param {Date} now
 * @returns {Watched & { due: string[] }}
 */
export function planPruning({ obsolete, obsoleteSince }, found, now) {
  const isObsolete = new Set(found);
  const still = obsolete.filter((name) => isObsolete.has(name));
  const waited = now.getTime() - Date.parse(obsoleteSince ?? '');
  if (found.length === 0 || (still.length > 0 && waited >= 0 && waited < GRACE_MS))
    return { due: [], obsolete: still, obsoleteSince };
  const due = waited >= GRACE_MS ? still : [];
  due.forEach((name) => isObsolete.delete(name));
  return { due, obsolete: [...isObsolete], obsoleteSince: now.toISOString() };
}
