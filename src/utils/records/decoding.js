import { FORMATS } from './formats';
import { idOf, isSynced, kindOf, KINDS } from './kinds';
import { TombstoneSchema } from './schema';

/** @import { Kind, Values } from './kinds' */
/** @import { Tombstone } from './schema' */

/** @typedef {readonly [key: string, json: string | null | Error]} Entry An Error: reading it threw. */

/**
 * @typedef {{ [K in Kind]: { kind: K, value: Values[K] } }[Kind]
 *   | { kind: 'deleted', tombstone: Tombstone }
 *   | { kind: 'absent' }
 *   | { kind: 'unreadable' }} Decoded
 */

/**
 * Anything but a whole, valid record of this format is unreadable: it is never guessed at.
 * @param {Entry} entry
 * @returns {Decoded}
 */
export function decode([key, json]) {
  const kind = kindOf(key);
  if (kind === null || json === null) return { kind: 'absent' };
  if (typeof json !== 'string') return { kind: 'unreadable' };
  const { schema, isSingle } = KINDS[kind];
  const hasId = isSynced(kind) && !isSingle;
  try {
    const data = JSON.parse(json);
    if (hasId && data.id !== idOf(key)) return { kind: 'unreadable' };
    if (hasId && data.deletedAt) {
      const tombstone = TombstoneSchema.parse(data);
      const updatedAt =
        typeof tombstone.updatedAt === 'string' && FORMATS.instant(tombstone.updatedAt)
          ? tombstone.updatedAt
          : tombstone.deletedAt;
      return { kind: 'deleted', tombstone: { ...tombstone, updatedAt } };
    }
    return /** @type {Decoded} */ ({ kind, value: schema.parse(data) });
  } catch {
    return { kind: 'unreadable' };
  }
}
