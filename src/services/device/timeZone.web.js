// A browser's clock follows the system's zone by itself.

/** @type {typeof import('./timeZone').systemTimeZone} */
export const systemTimeZone = () => null;
