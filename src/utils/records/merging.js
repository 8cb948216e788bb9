import CRC32 from 'crc-32';

import { groupBy } from '@/utils/groupBy';
import { sortedBy } from '@/utils/text/sorting';
import { FORMAT_VERSION } from './schema';

/** @import { Location, Product, Tombstone, UsageEvent } from './schema' */

/** @typedef {Product | Location | Tombstone} Version One state of a record. */
/** @typedef {{ updatedAt: string | null, deletedAt?: string | null, refilings?: number }} Ordered */

/** @param {string | Uint8Array} content */
export const hashOf = (content) =>
  ((typeof content === 'string' ? CRC32.str(content) : CRC32.buf(content)) >>> 0)
    .toString(16)
    .padStart(8, '0');

/**
 * The same text for equal records on every device. A history is joined, and is no part of a version.
 * @param {Record<string, unknown>} record
 */
export function textOf(record) {
  const fields = Object.keys(record)
    .filter((key) => key !== 'history' && record[key] !== null && record[key] !== undefined)
    .sort();
  return `{${fields.map((key) => `${JSON.stringify(key)}:${JSON.stringify(record[key])}`).join()}}`;
}

/** @param {string | null} instant */
const sortable = (instant) => String(Math.max(Date.parse(instant ?? '') || 0, 0)).padStart(15, '0');

/**
 * Sorts the versions of one record: by time, then by standing, then by content. A deletion wins a
 * tie, which two slow clocks make easily, since each adds 1 ms to the version that it saw.
 * @param {Ordered} record
 */
export function rankOfVersion(record) {
  const standing = record.deletedAt ? 'x' : String(record.refilings ?? 0).padStart(3, '0');
  return `${sortable(record.updatedAt)}~${standing}~${hashOf(textOf(record))}`;
}

/** @type {(record: Ordered, than: Ordered) => boolean} */
const isLater = (record, than) => rankOfVersion(record) > rankOfVersion(than);

/**
 * An event as a record of its own. Undo leaves its time alone, so the undone version always wins.
 * @type {(productId: string, event: UsageEvent) => UsageEvent & Ordered & { v: number, productId: string }}
 */
export const eventRecordOf = (productId, event) => ({
  ...event,
  v: FORMAT_VERSION,
  productId,
  updatedAt: event.updatedAt ?? event.at,
});

/** @type {(decoded: import('./decoding').Decoded) => Version | null} */
export function versionIn(decoded) {
  if (decoded.kind === 'deleted') return decoded.tombstone;
  return decoded.kind === 'product' || decoded.kind === 'location' ? decoded.value : null;
}

/** @param {Version} record */
export const isDeleted = (record) => 'deletedAt' in record && Boolean(record.deletedAt);

/** @param {Version} record */
export const historyOf = (record) => ('history' in record ? record.history : []);

/** @param {UsageEvent[]} events */
export const inOrder = (events) =>
  sortedBy(events, (event) => `${sortable(event.updatedAt ?? event.at)} ${event.id}`);

/** @type {(product: Product, events: UsageEvent[]) => Product} */
function withEvents(product, events) {
  const { id, history } = product;
  /** @type {(own: UsageEvent, other: UsageEvent) => UsageEvent} */
  const laterEvent = (own, other) =>
    isLater(eventRecordOf(id, other), eventRecordOf(id, own)) ? other : own;
  const joined = [...groupBy([...history, ...events], (event) => event.id).values()].map((same) =>
    same.reduce(laterEvent),
  );
  if (joined.every((event) => history.includes(event))) return product;
  return { ...product, history: inOrder(joined) };
}

/**
 * The later version, with the events of both. The order in which versions meet does not matter.
 * @param {Version | null} own
 * @param {Version} other
 * @returns {Version} `own` itself when the other brings nothing new.
 */
export function mergeVersions(own, other) {
  const winner = !own || isLater(other, own) ? other : own;
  if (!own || !('history' in winner)) return winner;
  return withEvents(winner, historyOf(winner === own ? other : own));
}
