import { photosIn } from './photoCopies';
import { askedAgain, pleaFor } from './pleas';

/** @import { SyncNotes } from '@/utils/records/schema' */
/** @import { Holdings, Listing, News } from './comparison' */

const GRACE_MS = 30 * 86_400_000;

/**
 * The files that are of no use to this device as things stand.
 * @param {Holdings} holdings
 * @param {Listing} listing
 * @param {{ news: News[], superseded: string[] }} comparison
 * @param {string[]} cutShort
 */
export function obsoleteFiles(holdings, listing, { news, superseded }, cutShort) {
  // A record that has not been read may name any photo.
  const knowsAll = news.length === 0 && holdings.unreadable.size === 0;
  const photos = [...photosIn(listing)].flatMap(([photo, { halves, names }]) =>
    knowsAll && !holdings.neededPhotos.has(photo) ? names : halves,
  );
  const strayEvents = news
    .filter(({ held, versions }) => !held && versions.length === 0)
    .flatMap(({ events }) => events.flat().map(({ name }) => name));
  const strayPleas = askedAgain(listing).flatMap((name) =>
    listing.has(name) ? [] : pleaFor(name),
  );
  return [...superseded, ...cutShort, ...photos, ...strayEvents, ...strayPleas];
}

/**
 * A file goes only when this device has found it obsolete on every pass for the whole grace period.
 * The times in names cannot tell that: they come from other clocks, and from before the upload.
 * @param {SyncNotes} notes
 * @param {string[]} found The files that are obsolete now.
 * @param {Date} now
 * @returns {{ due: string[], notes: SyncNotes }} The same notes when they still hold.
 */
export function planPruning(notes, found, now) {
  const isObsolete = new Set(found);
  const still = notes.obsolete.filter((name) => isObsolete.has(name));
  const waited = now.getTime() - Date.parse(notes.obsoleteSince ?? '');
  if (still.length > 0 && waited >= 0 && waited < GRACE_MS) {
    const isSame = still.length === notes.obsolete.length;
    return { due: [], notes: isSame ? notes : { ...notes, obsolete: still } };
  }
  if (found.length === 0 && notes.obsolete.length === 0) return { due: [], notes };
  const due = waited >= GRACE_MS ? still : [];
  due.forEach((name) => isObsolete.delete(name));
  return { due, notes: { ...notes, obsolete: [...isObsolete], obsoleteSince: now.toISOString() } };
}
