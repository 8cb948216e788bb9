import { v5 as hashedId } from 'uuid';

/** @typedef {Map<string, boolean>} Listing The cloud's names. False for one that is listed as a placeholder. */

// Two ids, a rank and a placeholder's affixes must fit in a name of 255 bytes.
const LONGEST_PART = 96;

/** @param {string} part Of a name. */
export const shortened = (part) =>
  part.length > LONGEST_PART ? `_h${hashedId(part, hashedId.URL)}` : part;

/**
 * Any id as part of a name, on a file system that may not tell capitals apart.
 * @param {string} id
 */
export const namePartOf = (id) =>
  shortened(
    id.replace(/[^a-z\d-]/g, (unit) => `_${unit.charCodeAt(0).toString(16).padStart(4, '0')}`),
  );

// The device that sent a file never reads it back. One that finds it cut short asks for it again.
const RESEND = 'again~';

/** @param {string} name */
export const resendRequestFor = (name) => RESEND + name;

/** @param {Listing} listing */
export const filesToResend = (listing) =>
  [...listing.keys()].flatMap((name) => (name.startsWith(RESEND) ? name.slice(RESEND.length) : []));

/** @type {(listing: Listing, written: string[]) => Listing} */
export const withWritten = (listing, written) =>
  written.length === 0
    ? listing
    : new Map([...listing, ...written.map((name) => /** @type {const} */ ([name, true]))]);
