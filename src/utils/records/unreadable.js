import { cutToShortText } from '@/utils/text/cleaning';
import { kindOf } from './kinds';

/** @import { Entry } from './decoding' */
/** @import { Kind } from './kinds' */

/** @typedef {{ key: string, kind: Kind | null, name: string | null }} Unreadable */

/**
 * Passes over the instant that `changedAt` holds under the same name.
 * @type {(json: string, field: string) => string}
 */
const legible = (json, field) =>
  new RegExp(`"${field}" ?: ?"(?![\\d-]{10}T)([^"\\\\]*)`).exec(json)?.[1] ?? '';

/**
 * What can still be made out of a record, so that the user knows which one to enter again.
 * @param {Entry} entry
 * @returns {Unreadable}
 */
export function describeUnreadable([key, json]) {
  const words =
    typeof json === 'string' ? ['brand', 'name', 'shade'].map((field) => legible(json, field)) : [];
  return { key, kind: kindOf(key), name: cutToShortText(words.join(' ')) };
}

/**
 * A record that cannot be read, as the export lists it and as it is kept when it has to make way.
 * @param {Entry} entry
 */
export const keptAsItIs = ([key, json]) =>
  JSON.stringify({ key, value: typeof json === 'string' ? json : null });
