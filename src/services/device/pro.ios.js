import { legalLinks } from './legalLinks';

const key = process.env.EXPO_PUBLIC_REVENUECAT_KEY;
const { terms, privacy } = legalLinks;

/** @type {typeof import('./pro').pro} */
export const pro =
  key && terms && privacy
    ? {
        key,
        links: { terms, privacy },
        loadPurchases: () => import('./purchases'),
        loadCloud: () => import('./cloud'),
      }
    : null;
