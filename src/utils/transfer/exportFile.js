import { dayOf } from '@/utils/calendar/days';
import { decode, kindOf } from '@/utils/records/decoding';
import { DEFAULT_SETTINGS } from '@/utils/records/schema';
import { keptAsItIs } from '@/utils/records/unreadable';

/** @import { Entry, Kind } from '@/utils/records/decoding' */

const EXPORT_VERSION = 1;

/** @param {string[]} items Each a JSON text. */
const list = (items) => `[\n${items.join(',\n')}\n]`;

/**
 * Everything stored, as one JSON file. docs/formats.md describes it. A record that decodes is JSON
 * already, and goes in letter for letter.
 * @param {readonly Entry[]} entries
 * @param {Date} now
 */
export function exportFileOf(entries, now) {
  /** @type {Record<Kind, string[]>} */
  const texts = { product: [], location: [], settings: [], lookup: [], setAside: [] };
  for (const [key, json] of entries) {
    const kind = kindOf(key);
    if (kind === null || json === null) continue;
    if (typeof json === 'string' && decode([key, json]).kind !== 'unreadable')
      texts[kind].push(json);
    else texts.setAside.push(keptAsItIs([key, json]));
  }
  const text = `{
"format": "cosmetics-expiry-tracker",
"version": ${EXPORT_VERSION},
"exportedAt": "${now.toISOString()}",
"settings": ${texts.settings[0] ?? JSON.stringify(DEFAULT_SETTINGS)},
"locations": ${list(texts.location)},
"products": ${list(texts.product)},
"lookups": ${list(texts.lookup)},
"unreadable": ${list(texts.setAside)}
}
`;
  return { name: `cosmetics-${dayOf(now)}.json`, text };
}
