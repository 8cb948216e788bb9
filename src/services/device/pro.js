/**
 * @typedef {object} Pro
 * @property {string} key RevenueCat's public one.
 * @property {{ terms: string, privacy: string }} links
 * @property {() => Promise<typeof import('./purchases')>} loadPurchases
 * @property {() => Promise<typeof import('./cloud')>} loadCloud
 */

/**
 * Null where Pro cannot be delivered. The libraries are reached only through it, so they are in no
 * Android or web bundle.
 * @type {Pro | null}
 */
export const pro = null;
