import { lookupHeaders } from './lookupHeaders';

export const HOME_PAGE = 'https://world.openbeautyfacts.org';

const TIMEOUT_MS = 5000;

/**
 * @param {string} barcode
 * @param {string[]} fields
 * @param {AbortSignal} signal
 * @returns {Promise<unknown>} The reply's body. Rejects on a timeout or an error status.
 */
export async function fetchProduct(barcode, fields, signal) {
  const { default: axios } = await import('axios');
  const reply = await axios.get(`/api/v0/product/${barcode}.json`, {
    baseURL: process.env.EXPO_PUBLIC_LOOKUP_URL || HOME_PAGE,
    headers: lookupHeaders,
    params: { fields: fields.join() },
    // A miss can come as a 404 with the usual body.
    validateStatus: (status) => status === 200 || status === 404,
    timeout: TIMEOUT_MS,
    signal,
  });
  return reply.data;
}
