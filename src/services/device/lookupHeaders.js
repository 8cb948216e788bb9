import { name, version } from '@package';

const contact = process.env.EXPO_PUBLIC_LOOKUP_CONTACT || name;

/**
 * Open Beauty Facts asks each app to name itself in this form.
 * @type {Record<string, string>}
 */
export const lookupHeaders = { 'User-Agent': `CosmeticsExpiryTracker/${version} (${contact})` };
