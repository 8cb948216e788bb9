import { releasePhotos } from '@/services/data/photos';
import { photosOf } from '@/utils/product/photos';
import { changeOf } from '@/utils/records/batch';
import { inOrder, isDeleted, mergeVersions } from '@/utils/records/merging';
import { filesOf } from '@/utils/sync/comparison';
import { askedAgain, pleaFor } from '@/utils/sync/pleas';
import { readRecordFile, textOfFile } from '@/utils/sync/recordFiles';
import { readOrRequest, removeListed, reportCutShort, store, workThrough } from './run';

/** @import { Change } from '@/utils/records/batch' */
/** @import { Version } from '@/utils/records/merging' */
/** @import { UsageEvent } from '@/utils/records/schema' */
/** @import { Held, Holdings, News } from '@/utils/sync/comparison' */
/** @import { RecordFile } from '@/utils/sync/recordFiles' */
/** @import { Run } from './run' */

/** @type {(run: Run, held: Held) => ReturnType<typeof filesOf>} */
const unsentFiles = ({ listing }, held) => filesOf(held).filter(({ name }) => !listing.has(name));

/** @type {(run: Run, holdings: Holdings) => Held[]} */
export const unsentRecords = (run, { records }) =>
  [...records.values()].filter((held) => unsentFiles(run, held).length > 0);

/** @param {Version | undefined} record */
export const photosNamedBy = (record) => (record && 'history' in record ? photosOf(record) : []);

/** @type {(run: Run, records: Held[]) => Promise<void>} */
export const sendRecords = (run, records) =>
  workThrough(run, 'sending', records, async (held) => {
    for (const file of unsentFiles(run, held)) {
      await run.cloud.writeText(file.name, textOfFile(file));
      run.listing.set(file.name, true);
    }
  });

/**
 * The one case in which a name is written twice, and then with the same content.
 * @type {(run: Run, holdings: Holdings) => Promise<void>}
 */
export async function answerPleas(run, { records }) {
  const asked = new Set(askedAgain(run.listing));
  if (asked.size === 0) return;
  const files = [...records.values()].flatMap(filesOf).filter(({ name }) => asked.has(name));
  await workThrough(run, null, files, async (file) => {
    await run.cloud.writeText(file.name, textOfFile(file));
    await removeListed(run, pleaFor(file.name));
  });
}

/**
 * Waits for a version that is still to be downloaded, and passes over one that cannot be used.
 * @param {Run} run
 * @param {RecordFile[]} versions The latest first.
 * @returns {Promise<{ record?: Version, event?: UsageEvent }>}
 */
async function readLatest(run, versions) {
  for (const file of versions) {
    const text = await readOrRequest(run, file.name, run.cloud.readText);
    if (text === null) break;
    const read = readRecordFile(file, text);
    if (!('problem' in read)) return read;
    if (read.problem === 'cutShort') await reportCutShort(run, file.name);
    else run.problems.set(file.name, read.problem);
  }
  return {};
}

/** @type {(run: Run, news: News) => Promise<Change | null>} */
async function readNews(run, { kind, held, versions, events }) {
  const { record } = await readLatest(run, versions);
  const latest = record ?? held;
  const history = [];
  for (const ofEvent of latest && isDeleted(latest) ? [] : events) {
    const { event } = await readLatest(run, ofEvent);
    if (event) history.push(event);
  }
  if (!latest || (!record && history.length === 0)) return null;

  const arrived = 'history' in latest ? { ...latest, history: inOrder(history) } : latest;
  return changeOf(kind, latest.id, (current, _, tombstone) => {
    const own = current ?? tombstone;
    // Nothing is replaced before it is in the cloud: a deletion would take unsent events with it.
    if (own && record && unsentFiles(run, { kind, record: own }).length > 0) return current;
    const merged = mergeVersions(own, arrived);
    return merged === own ? current : merged;
  });
}

/** @type {(run: Run, news: News[]) => Promise<void>} */
export const receiveRecords = (run, news) =>
  workThrough(
    run,
    'receiving',
    news,
    async (one) => ({ change: await readNews(run, one), held: one.held }),
    async (read) => {
      await store(
        run,
        read.flatMap(({ change }) => change ?? []),
      );
      await releasePhotos(read.flatMap(({ held }) => photosNamedBy(held)));
    },
  );
