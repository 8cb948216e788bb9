import { findLocationNamed } from '@/utils/inventory/locations';
import { LIMITS } from '@/utils/limits';
import { changeOf } from '@/utils/records/batch';
import { decode } from '@/utils/records/decoding';
import { keyOf, SETTINGS_KEY } from '@/utils/records/kinds';
import { hashOf, isDeleted, mergeVersions, versionIn } from '@/utils/records/merging';
import { describeUnreadable } from '@/utils/records/unreadable';
import { fail, message, Refusal } from '@/utils/result';
import { EXPORT_FORMAT, EXPORT_VERSION } from './exportFile';
import { revived } from './importPlan';

/** @import { Change } from '@/utils/records/batch' */
/** @import { Version } from '@/utils/records/merging' */
/** @import { Location, Product, Settings } from '@/utils/records/schema' */
/** @import { Plan, Shelf } from './importPlan' */
/** @import { Problem } from './sheet/table' */

/**
 * An export file's records, each checked as a stored one is.
 * @typedef {object} Backup
 * @property {Version[]} products
 * @property {Version[]} locations
 * @property {Settings | null} settings
 * @property {[key: string, record: object][]} others Cached lookups, and texts that were set aside.
 * @property {Problem[]} problems
 */

const LONGEST_ID = 64;
// The app writes nothing near this, and Android cannot read back a row of 2 MB.
const LONGEST_RECORD = 500_000;

/** @param {string} text */
function parsed(text) {
  try {
    return JSON.parse(text);
  } catch {
    throw new Refusal(
      fail(text.slice(0, 200).includes(EXPORT_FORMAT) ? 'fileCutOff' : 'notImportable'),
    );
  }
}

/** @param {unknown} section */
const listIn = (section) => (Array.isArray(section) ? section : []);

/** @param {any} record */
const isWithinLimits = (record) =>
  String(record?.id).length <= LONGEST_ID &&
  Object.values(record ?? {}).every(
    (value) => typeof value !== 'string' || value.length <= 2 * LIMITS.notes,
  );

/**
 * @param {string} text
 * @returns {Backup}
 */
export function readBackup(text) {
  const file = parsed(text);
  if (file?.format !== EXPORT_FORMAT) throw new Refusal(fail('notImportable'));
  if (file.version > EXPORT_VERSION) throw new Refusal(fail('fileFromNewerVersion'));
  if (file.version !== EXPORT_VERSION || !Array.isArray(file.products))
    throw new Refusal(fail('fileDamaged'));

  /** @type {(key: string, record: unknown) => ReturnType<typeof decode>} */
  function checked(key, record) {
    const json = JSON.stringify(record ?? null);
    return decode([key, json.length > LONGEST_RECORD ? null : json]);
  }

  /** @type {Problem[]} */
  const problems = [];
  /** @type {(kind: 'product' | 'location', section: unknown) => Version[]} */
  function versionsIn(kind, section) {
    /** @type {Map<string, Version>} */
    const versions = new Map();
    for (const record of listIn(section)) {
      const key = keyOf(kind, typeof record?.id === 'string' ? record.id : '');
      const version = isWithinLimits(record) && versionIn(checked(key, record));
      if (version) versions.set(key, mergeVersions(versions.get(key) ?? null, version));
      else
        problems.push({
          text: describeUnreadable([key, JSON.stringify(record)]).name ?? '',
          cause: message('recordUnreadable'),
        });
    }
    return [...versions.values()];
  }

  /** @type {(kind: 'lookup' | 'setAside', section: unknown, idOf: (record: any) => string) => Backup['others']} */
  const othersIn = (kind, section, idOf) =>
    listIn(section).flatMap((record) => {
      const read = checked(keyOf(kind, ''), record);
      return 'value' in read
        ? [[keyOf(kind, idOf(read.value).slice(0, LONGEST_ID)), read.value]]
        : [];
    });

  const settings = checked(SETTINGS_KEY, file.settings);
  return {
    locations: versionsIn('location', file.locations),
    products: versionsIn('product', file.products),
    settings: settings.kind === 'settings' ? settings.value : null,
    others: [
      ...othersIn('lookup', file.lookups, ({ barcode }) => barcode),
      ...othersIn('setAside', file.unreadable, (record) => hashOf(JSON.stringify(record))),
    ],
    problems,
  };
}

/**
 * The newer version wins and histories are joined, as in sync. But a deletion in the file deletes
 * nothing, and one of hers gives way.
 * @type {(kind: 'product' | 'location', version: Version) => Change}
 */
const restoring = (kind, version) => ({
  ...changeOf(kind, version.id, (current, now, tombstone) => {
    if (isDeleted(version)) return current ?? (tombstone ? null : version);
    return current
      ? mergeVersions(current, version)
      : revived(/** @type {Product | Location} */ (version), tombstone, now);
  }),
  replacesUnreadable: true,
});

/**
 * Only her preferences. What is true of one device, such as sync being on, is never taken.
 * @type {(settings: Settings) => Change}
 */
const restoringSettings = ({ reminderTime, weeklyDay, weeklyTime, currency, locale, ...rest }) => ({
  key: SETTINGS_KEY,
  rule: (current) => ({
    v: rest.v,
    onboarded: true,
    ...current,
    reminderTime,
    weeklyDay,
    weeklyTime,
    currency,
    locale,
  }),
});

/** @type {(backup: Backup, shelf: Shelf) => Plan} */
export function planBackup(backup, shelf) {
  const own = new Map(shelf.products.map((product) => [product.id, product]));
  /** Locations that she has under another id. */
  const twins = new Map();
  const locations = backup.locations.filter((location) => {
    if (isDeleted(location)) return !shelf.keys.has(keyOf('location', location.id));
    const isNew = !shelf.locations.some(({ id }) => id === location.id);
    const twin =
      isNew && findLocationNamed(shelf.locations, /** @type {Location} */ (location).name);
    if (twin) twins.set(location.id, twin.id);
    return !twin;
  });

  const counts = { added: 0, revived: 0, updated: 0, known: 0 };
  /** @type {[Product[], Change[]]} */
  const [products, changes] = [[], locations.map((location) => restoring('location', location))];
  const isReadable = (/** @type {string} */ key) =>
    !shelf.unreadable.some((record) => record.key === key);
  for (const version of backup.products) {
    const key = keyOf('product', version.id);
    if (!('history' in version) || isDeleted(version)) {
      if (!shelf.keys.has(key)) changes.push(restoring('product', version));
      continue;
    }
    const product = { ...version, locationId: twins.get(version.locationId) ?? version.locationId };
    const mine = own.get(product.id);
    const merged = /** @type {Product} */ (mergeVersions(mine ?? null, product));
    if (mine) counts[merged === mine ? 'known' : 'updated'] += 1;
    else counts[shelf.keys.has(key) ? 'revived' : 'added'] += 1;
    if (merged === mine) continue;
    products.push(merged);
    changes.push(restoring('product', product));
  }

  for (const [key, record] of backup.others) {
    if (!shelf.keys.has(key)) changes.push({ key, rule: (current) => current ?? record });
  }
  const { settings } = backup;
  const restoresSettings = settings !== null && own.size === 0 && isReadable(SETTINGS_KEY);
  if (restoresSettings) changes.unshift(restoringSettings(settings));
  return {
    products,
    locations: /** @type {Location[]} */ (locations),
    counts,
    changes,
    problems: backup.problems,
    questions: [],
    restoresSettings,
  };
}
