import { dayOf } from './days';
import { decode, kindOf } from './records';
import { DEFAULT_SETTINGS } from './schema';

/** @import { Entry, Kind } from './records' */

const EXPORT_VERSION = 1;

/**
 * Everything stored, as one JSON file. docs/formats.md describes it.
 * @param {readonly Entry[]} entries
 * @param {Date} now
 */
export function exportFileOf(entries, now) {
  /** @type {Record<Kind, object[]>} */
  const byKind = { product: [], location: [], settings: [], lookup: [] };
  const unreadable = [];
  for (const [key, json] of entries) {
    const kind = kindOf(key);
    const record = decode([key, json]);
    if (record.kind === 'unreadable') unreadable.push({ key, value: json });
    else if (kind && record.kind !== 'absent') byKind[kind].push(record.value);
  }
  const content = {
    format: 'cosmetics-expiry-tracker',
    version: EXPORT_VERSION,
    exportedAt: now.toISOString(),
    settings: byKind.settings[0] ?? DEFAULT_SETTINGS,
    locations: byKind.location,
    products: byKind.product,
    lookups: byKind.lookup,
    unreadable,
  };
  return { name: `cosmetics-${dayOf(now)}.json`, text: JSON.stringify(content, null, 2) };
}
