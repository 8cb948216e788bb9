import { LANGUAGE_CODES } from '@/utils/locale/languages';

/** @param {string} url A catalog is needed before Home, and shares nothing. */
const isCatalog = (url) => LANGUAGE_CODES.some((code) => url.includes(`/${code}-`));

/**
 * Expo gathers what later chunks share into one, and loads that before Home. The release build
 * takes it out of the page, and here it comes ahead of the first chunk that is asked for.
 * @type {typeof import('./sharedChunk').loadSharedChunkOnDemand}
 */
export function loadSharedChunkOnDemand() {
  const shared = document.querySelector('meta[name=shared-chunk]')?.getAttribute('content');
  if (!shared) return;
  /** @type {{ __loadBundleAsync: (url: string) => Promise<void> }} */
  const metro = /** @type {any} */ (globalThis);
  const load = metro.__loadBundleAsync;
  metro.__loadBundleAsync = async (url) => {
    if (!isCatalog(url)) await load(shared);
    return load(url);
  };
}
