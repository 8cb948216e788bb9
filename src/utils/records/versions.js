import { FORMAT_VERSION } from './schema';

/**
 * A record's next `updatedAt`, which never runs backwards even when the clock does.
 * @param {{ updatedAt: string | null }} record
 * @param {Date} now
 */
export function nextUpdatedAt({ updatedAt }, now) {
  const earliest = updatedAt ? Date.parse(updatedAt) + 1 : 0;
  return new Date(Math.max(now.getTime(), earliest)).toISOString();
}

/**
 * @param {{ id: string, createdAt?: string, updatedAt: string | null }} record
 * @param {Date} now
 */
export function tombstoneOf(record, now) {
  const { id, createdAt } = record;
  const at = nextUpdatedAt(record, now);
  return { v: FORMAT_VERSION, id, createdAt, updatedAt: at, deletedAt: at };
}
