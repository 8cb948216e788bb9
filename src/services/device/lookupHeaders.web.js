/**
 * Safari fails a request that sets its own User-Agent.
 * @type {typeof import('./lookupHeaders').lookupHeaders}
 */
export const lookupHeaders = {};
