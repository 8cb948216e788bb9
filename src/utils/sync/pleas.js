// The device that sent a file never reads it back. One that finds it cut short leaves a plea beside it.

const PLEA = 'again~';

/** @param {string} name */
export const pleaFor = (name) => PLEA + name;

/**
 * The names of the files that have been asked for again.
 * @param {import('./comparison').Listing} listing
 */
export const askedAgain = (listing) =>
  [...listing.keys()].flatMap((name) => (name.startsWith(PLEA) ? name.slice(PLEA.length) : []));
