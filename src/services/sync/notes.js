import { readRecord } from '@/services/data/loading';
import { randomId } from '@/services/device/ids';
import { SyncNotesSchema } from '@/utils/records/schema';
import { fail, Refusal } from '@/utils/result';
import { store } from './run';

/** @import { SyncNotes } from '@/utils/records/schema' */
/** @import { Run } from './run' */

const MARKER = 'marker~';

const readNotes = async () => (await readRecord('sync')) ?? SyncNotesSchema.parse({});

/** @type {(run: Run, notes: SyncNotes) => Promise<void>} */
export const keepNotes = (run, notes) =>
  store(run, [{ key: 'sync', replacesUnreadable: true, rule: () => notes }]);

/**
 * A marker is how a device knows its own copy: iCloud cannot tell one account from another. Two
 * devices that start at once leave two, which does no harm.
 * @param {Run} run
 * @param {{ hasRecords: boolean, startsAnew: boolean }} options `startsAnew`: she has been asked.
 * @returns {Promise<SyncNotes>}
 */
export async function claimFolder(run, { hasRecords, startsAnew }) {
  const notes = await readNotes();
  if (notes.marker && run.listing.has(notes.marker)) return notes;
  if (notes.marker && !startsAnew) throw new Refusal(fail('cloudCopyGone'));

  let marker = [...run.listing.keys()].find((name) => name.startsWith(MARKER)) ?? null;
  if (!marker && hasRecords) {
    marker = MARKER + randomId();
    await run.cloud.createFolder();
    await run.cloud.writeText(marker, 'Cosmetics Expiry Tracker');
  }
  const claimed = SyncNotesSchema.parse({ marker });
  if (marker !== notes.marker) await keepNotes(run, claimed);
  return claimed;
}
