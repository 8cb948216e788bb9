import { dayOf } from '@/utils/calendar/days';
import { decode } from '@/utils/records/decoding';
import { EXPORTED_KINDS, kindOf, KINDS } from '@/utils/records/kinds';
import { DEFAULT_SETTINGS } from '@/utils/records/schema';
import { keptAsItIs } from '@/utils/records/unreadable';

/** @import { Entry } from '@/utils/records/decoding' */

export const EXPORT_FORMAT = 'cosmetics-expiry-tracker';
export const EXPORT_VERSION = 1;

/** @param {string[]} items Each a JSON text. */
const list = (items) => `[\n${items.join(',\n')}\n]`;

/**
 * Everything stored, as one JSON file. docs/formats.md describes it. A record that decodes is JSON
 * already, and goes in letter for letter.
 * @param {readonly Entry[]} entries
 * @param {Date} now
 */
export function exportFileOf(entries, now) {
  /** @type {Record<string, string[]>} */
  const texts = Object.fromEntries(EXPORTED_KINDS.map((kind) => [kind, []]));
  for (const [key, json] of entries) {
    const kind = kindOf(key);
    if (kind === null || json === null || !texts[kind]) continue;
    if (typeof json === 'string' && decode([key, json]).kind !== 'unreadable')
      texts[kind].push(json);
    else texts.setAside.push(keptAsItIs([key, json]));
  }
  texts.settings[0] ??= JSON.stringify(DEFAULT_SETTINGS);
  const sections = EXPORTED_KINDS.map((kind) => {
    const { name, isSingle } = KINDS[kind];
    return `"${name}": ${isSingle ? (texts[kind][0] ?? null) : list(texts[kind])}`;
  });
  const text = `{
"format": "${EXPORT_FORMAT}",
"version": ${EXPORT_VERSION},
"exportedAt": "${now.toISOString()}",
${sections.join(',\n')}
}
`;
  return { name: `cosmetics-${dayOf(now)}.json`, text };
}
