const key = process.env.EXPO_PUBLIC_REVENUECAT_KEY;
const terms = process.env.EXPO_PUBLIC_TERMS_URL;
const privacy = process.env.EXPO_PUBLIC_PRIVACY_URL;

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
