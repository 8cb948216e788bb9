import { changeOf } from '@/utils/records/batch';
import { nextUpdatedAt } from '@/utils/records/versions';

/** @import { Change } from '@/utils/records/batch' */
/** @import { Collection } from '@/utils/records/collection' */
/** @import { Location, Product, Tombstone } from '@/utils/records/schema' */
/** @import { Question } from './sheet/cells' */
/** @import { Column, Problem } from './sheet/table' */

/**
 * What an import would do. Nothing is stored until she has seen it.
 * @typedef {object} Plan
 * @property {Product[]} products Those that it adds or changes, as they will look.
 * @property {Location[]} locations Those that come with them.
 * @property {{ added: number, revived: number, updated: number, known: number }} counts
 * @property {Change[]} changes Each can be run again, and then does nothing.
 * @property {Problem[]} problems
 * @property {Question[]} questions
 * @property {boolean} [needsName] No column is matched to the name.
 * @property {boolean} [restoresSettings]
 * @property {(Column & { index: number, sample: string })[]} [columns]
 * @property {import('./sheet/vocabulary').Target[]} [targets] What a column can be matched to.
 * @property {{ names: string[], chosen: number }} [sheets]
 */

/**
 * What she has now, and the keys of all that is stored, deleted records included.
 * @typedef {Collection & { keys: Set<string> }} Shelf
 */

/**
 * What she has deleted since comes back, as a later version than its deletion.
 * @type {<R extends Product | Location>(record: R, tombstone: Tombstone | null, now: Date) => R}
 */
export const revived = (record, tombstone, now) =>
  tombstone ? { ...record, updatedAt: nextUpdatedAt(tombstone, now) } : record;

/** @type {(kind: 'product' | 'location', record: Product | Location) => Change} */
export const adding = (kind, record) => ({
  ...changeOf(
    kind,
    record.id,
    (current, now, tombstone) => current ?? revived(record, tombstone, now),
  ),
  replacesUnreadable: true,
});
