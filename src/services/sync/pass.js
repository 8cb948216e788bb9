import { useStore } from '@/services/state/store';
import { SETTINGS_KEY } from '@/utils/records/kinds';
import { fail, Refusal } from '@/utils/result';
import { compare } from '@/utils/sync/comparison';
import { obsoleteFiles, planPruning } from '@/utils/sync/pruning';
import { joinTwinLocations } from '@/utils/sync/twinLocations';
import { takeHoldings } from './holdings';
import { claimFolder, keepNotes } from './notes';
import { receivePhotos, sendPhotos, unsentPhotos } from './photos';
import { answerPleas, photosNamedBy, receiveRecords, sendRecords, unsentRecords } from './records';
import { ifFull, removeListed, store, workThrough } from './run';

/** @import { SyncNotes } from '@/utils/records/schema' */
/** @import { Holdings } from '@/utils/sync/comparison' */
/** @import { Run } from './run' */

/**
 * A record goes after its photos, so that whatever device has it can get them.
 * @param {Run} run
 * @param {Holdings} holdings
 * @returns {Promise<Refusal | null>} A full cloud.
 */
async function send(run, holdings) {
  const noRoomForPhotos = await sendPhotos(run, holdings).catch(ifFull);
  const unsent = new Set(unsentPhotos(run, holdings));
  const ready = unsentRecords(run, holdings).filter(
    ({ record }) => !photosNamedBy(record).some((name) => unsent.has(name)),
  );
  return (await sendRecords(run, ready).catch(ifFull)) ?? noRoomForPhotos ?? null;
}

/** @type {(run: Run, holdings: Holdings) => Promise<Holdings>} */
async function joinLocations(run, holdings) {
  const locations = [...holdings.records.values()].flatMap(({ kind, record }) =>
    kind === 'location' ? record : [],
  );
  const changes = joinTwinLocations(locations, useStore.getState().products);
  await store(run, changes);
  return changes.length > 0 ? takeHoldings() : holdings;
}

/** @type {(run: Run, notes: SyncNotes, obsolete: string[]) => Promise<void>} */
async function prune(run, notes, obsolete) {
  const plan = planPruning(notes, obsolete, new Date());
  await workThrough(run, null, plan.due, (name) => removeListed(run, name));
  if (plan.notes !== notes) await keepNotes(run, plan.notes);
}

/**
 * Makes this device and the cloud hold the same. It can be cut off at any call and run again.
 * Throws a Refusal that says why, unless nothing is left pending.
 * @param {Run['cloud']} cloud
 * @param {{ isStopped: () => boolean, startsAnew: boolean, awaitsShelf: boolean }} options
 *   `awaitsShelf`: a new phone's first listings may be empty, though her shelf is there.
 */
export async function runPass(cloud, { isStopped, startsAnew, awaitsShelf }) {
  await cloud.ensureReachable();
  /** @type {Run} */
  const run = { cloud, listing: await cloud.list(), problems: new Map(), isStopped };
  let holdings = await takeHoldings();
  const notes = await claimFolder(run, { hasRecords: holdings.records.size > 0, startsAnew });

  let noRoom = await send(run, holdings);
  await answerPleas(run, holdings).catch(ifFull);
  let comparison = compare(holdings, run.listing);
  if (comparison.news.length > 0) {
    await receiveRecords(run, comparison.news);
    holdings = await takeHoldings();
  }
  const joined = await joinLocations(run, holdings);
  if (joined !== holdings || comparison.news.length > 0) {
    holdings = joined;
    noRoom ??= await send(run, holdings);
    comparison = compare(holdings, run.listing);
  }
  const missingPhotos = await receivePhotos(run, holdings);

  const cutShort = [...run.problems].flatMap(([name, why]) => (why === 'cutShort' ? name : []));
  await prune(run, notes, obsoleteFiles(holdings, run.listing, comparison, cutShort));

  if (noRoom) throw noRoom;
  const pending = comparison.news.length + missingPhotos + unsentRecords(run, holdings).length;
  if (pending > run.problems.size) throw new Refusal(fail('cloudWaiting', pending));
  if (pending > 0) throw new Refusal(fail('cloudUnreadable', run.problems.size));
  if (awaitsShelf && useStore.getState().products.length === 0)
    throw new Refusal(fail('cloudLooking'));

  await store(run, [
    {
      key: SETTINGS_KEY,
      rule: (settings, now) => ({ ...settings, lastSyncAt: now.toISOString() }),
    },
  ]);
}
