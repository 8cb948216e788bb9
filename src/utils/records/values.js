export const FORMAT_VERSION = 1;

export const CATEGORIES = /** @type {const} */ (['skincare', 'makeup', 'fragrance', 'tool']);
export const STATES = /** @type {const} */ (['unopened', 'inUse', 'idle', 'usedUp', 'discarded']);
export const VOLUME_UNITS = /** @type {const} */ (['ml', 'g', 'pcs']);
