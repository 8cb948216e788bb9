import { lookupHeaders } from './lookupHeaders';

export const HOME_PAGE = 'https://world.openbeautyfacts.org';

const TIMEOUT_MS = 5000;

/**
 * @param {string} barcode
 * @param {AbortSignal} signal
 * @returns {Promise<unknown>} The reply's body. Rejects on a timeout or an error status.
 */
export async function fetchProduct(barcode, signal) {
  const { default: axios } = await import('axios');
  const reply = await axios.get(`/api/v0/product/${barcode}.json`, {
    baseURL: process.env.EXPO_PUBLIC_LOOKUP_URL || HOME_PAGE,
    headers: lookupHeaders,
    timeout: TIMEOUT_MS,
    signal,
  });
  return reply.data;
}
