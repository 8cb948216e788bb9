import { decode } from '@/utils/records/decoding';
import { keyOf } from '@/utils/records/kinds';
import {
  eventRecordOf,
  historyOf,
  rankOfVersion,
  textOf,
  versionIn,
} from '@/utils/records/merging';
import { oncePerRecord } from '@/utils/records/oncePerRecord';
import { FORMAT_VERSION, UsageEventSchema } from '@/utils/records/schema';

/** @import { Ordered, Version } from '@/utils/records/merging' */
/** @import { UsageEvent } from '@/utils/records/schema' */

/** @typedef {'location' | 'product'} SyncedKind */

/**
 * One version of a record or an event, as its file's name tells it. docs/pro.md has the format.
 * @typedef {object} RecordFile
 * @property {string} name
 * @property {SyncedKind | 'event'} kind
 * @property {string} subject What it is a version of.
 * @property {string} owner The subject of the stored record that it belongs in.
 * @property {string} rank
 */

/** @typedef {RecordFile & { content: Ordered }} OwnFile */

const RECORD_FILE = /^((location|product|event)~([\w-]+)(?:\.[\w-]+)?)~(\d{15}~\w+~\w{8})\.json$/;

/**
 * Any id as part of a name, on a file system that may not tell capitals apart.
 * @param {string} id
 */
const escaped = (id) =>
  id.replace(/[^a-z\d-]/g, (unit) => `_${unit.charCodeAt(0).toString(16).padStart(4, '0')}`);

/** @type {(kind: SyncedKind, id: string) => string} */
export const subjectOf = (kind, id) => `${kind}~${escaped(id)}`;

/** @type {(name: string) => RecordFile | null} */
export function recordFileNamed(name) {
  const [, subject, found, id, rank] = RECORD_FILE.exec(name) ?? [];
  const kind = /** @type {RecordFile['kind']} */ (found);
  if (!subject) return null;
  return { name, kind, subject, owner: kind === 'event' ? `product~${id}` : subject, rank };
}

/** @type {(kind: RecordFile['kind'], subject: string, owner: string, content: Ordered) => OwnFile} */
function ownFile(kind, subject, owner, content) {
  const rank = rankOfVersion(content);
  return { name: `${subject}~${rank}.json`, kind, subject, owner, rank, content };
}

/** @type {(productId: string, event: UsageEvent) => OwnFile} */
const eventFile = (productId, event) =>
  ownFile(
    'event',
    `event~${escaped(productId)}.${escaped(event.id)}`,
    subjectOf('product', productId),
    eventRecordOf(productId, event),
  );

/** @param {SyncedKind} kind */
const filesOfKind = (kind) =>
  oncePerRecord((/** @type {Version} */ record) => {
    const subject = subjectOf(kind, record.id);
    const events = historyOf(record).map((event) => eventFile(record.id, event));
    return [ownFile(kind, subject, subject, record), ...events];
  });

/** The files that hold a stored record: its own, and then one for each event. */
export const FILES_OF = { location: filesOfKind('location'), product: filesOfKind('product') };

/** @param {OwnFile} file */
export const textOfFile = ({ content }) => textOf(content);

/**
 * Anything that would not be given this very name again is not taken, and so cannot go back and forth.
 * @param {RecordFile} file
 * @param {string} text
 * @returns {{ record: Version } | { event: UsageEvent } | { problem: 'cutShort' | 'unknown' }}
 */
export function readRecordFile({ name, kind }, text) {
  let data;
  try {
    data = JSON.parse(text);
  } catch {
    return { problem: 'cutShort' };
  }
  if (kind === 'event') {
    const { v, productId, updatedAt, ...fields } = data ?? {};
    const read = UsageEventSchema.try(updatedAt === fields.at ? fields : { ...fields, updatedAt });
    return read.ok && v === FORMAT_VERSION && eventFile(String(productId), read.value).name === name
      ? { event: read.value }
      : { problem: 'unknown' };
  }
  const record = versionIn(decode([keyOf(kind, data?.id), text]));
  return record && FILES_OF[kind](record)[0].name === name ? { record } : { problem: 'unknown' };
}
