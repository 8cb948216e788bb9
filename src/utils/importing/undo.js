import { photosOf } from '@/utils/product/photos';
import { ERASED } from '@/utils/records/batch';
import { provisionalInstant, tombstoneAt } from '@/utils/records/changeTimes';
import { isSynced, kindOf, KINDS } from '@/utils/records/kinds';
import { deviceFieldsOf, isDeleted } from '@/utils/records/versions';

/** @import { Change } from '@/utils/records/batch' */
/** @import { Product } from '@/utils/records/schema' */
/** @import { Version } from '@/utils/records/versions' */

/**
 * What an import did to one key.
 * @typedef {object} ImportedRecord
 * @property {any} before The record or its tombstone. Null where the import added it.
 * @property {any} after
 * @property {boolean} [isInCloud] iCloud has it from elsewhere, so it is not this import's to take back.
 */

/**
 * @typedef {object} ImportLog
 * @property {Map<string, ImportedRecord>} records
 * @property {number} at When it began.
 * @property {() => boolean} wasShared Whether what it added may have been sent, as provisional versions.
 */

/**
 * The same change, which also notes what it did.
 * @type {(change: Change, log: ImportLog) => Change}
 */
export const logged = (change, { records }) => ({
  ...change,
  rule(current, now, tombstone) {
    const after = change.rule(current, now, tombstone);
    if (after !== current) records.set(change.key, { before: current ?? tombstone, after });
    return after;
  },
});

/** @param {ImportLog | null} log */
export const photosBefore = (log) =>
  [...(log?.records.values() ?? [])].flatMap(({ before }) => photosOf(before ?? {}));

/** @type {(version: Version, imported: ImportedRecord) => boolean} */
export const canUndo = (version, { after, isInCloud }) =>
  !isInCloud && version.updatedAt === after.updatedAt && isDeleted(version) === isDeleted(after);

/**
 * What sync may share of a record while its import can be undone: what it was before or, if it is
 * new, a provisional version. Deleting that one cannot touch the same record on another device.
 * @type {(version: Version, imported: ImportedRecord, log: ImportLog) => Version}
 */
export function whileUndoable({ changedAt, ...version }, { before }, { at }) {
  const updatedAt = provisionalInstant(at);
  return (
    before ?? (version.deletedAt ? tombstoneAt(version, updatedAt) : { ...version, updatedAt })
  );
}

/**
 * Puts each record back exactly as it was, so that Undo is no change that could outrank another
 * device's. It keeps a record that has changed since or that iCloud has, and a location that is still named.
 * @param {ImportLog} log
 * @param {() => Product[]} productsNow Called when the changes are applied.
 * @returns {{ changes: Change[], kept: Set<string> }} `kept` fills with keys as they are applied.
 */
export function undoing(log, productsNow) {
  /** @type {Set<string>} */
  const kept = new Set();
  /** @type {Set<string> | undefined} */
  let named;
  // Products are undone first, so their fates are known by the time that a location asks.
  const namedLocations = () =>
    (named ??= new Set(
      productsNow().map((product) => {
        const key = `product:${product.id}`;
        const imported = kept.has(key) ? undefined : log.records.get(key);
        return `location:${(imported ? imported.before : product)?.locationId}`;
      }),
    ));

  /** @type {(key: string, imported: ImportedRecord) => Change['rule']} */
  const ruleFor = (key, imported) => (current, _, tombstone) => {
    const { before } = imported;
    const kind = kindOf(key);
    const stored = current ?? tombstone;
    if (!stored || !isSynced(kind)) return stored && (before ?? ERASED);
    const wouldGo = !before || isDeleted(before);
    if (
      !canUndo(stored, imported) ||
      (wouldGo && kind === 'location' && namedLocations().has(key))
    ) {
      if (current) kept.add(key);
      return current;
    }
    if (before || KINDS[kind].isSingle)
      return { v: stored.v, ...before, ...deviceFieldsOf(kind, stored) };
    return log.wasShared() ? tombstoneAt(stored, provisionalInstant(log.at)) : ERASED;
  };

  const changes = [...log.records]
    .reverse()
    .map(([key, imported]) => ({ key, passesLimit: true, rule: ruleFor(key, imported) }));
  return { changes, kept };
}
