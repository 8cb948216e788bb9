import { findByBarcode } from '../utils/barcodes';
import { readLookupReply } from '../utils/lookupReply';
import { decode, keyOf } from '../utils/records';
import { fetchProduct } from './device/openBeautyFacts';
import * as storage from './device/storage';
import { useStore } from './store';
import { write } from './writeQueue';

/** @import { Product } from '../utils/schema' */

/**
 * @typedef {{ kind: 'owned', fields: Product }
 *   | { kind: 'found' | 'notFound', fields: Partial<Product> }} Identification
 */

/** @type {(hit: { brand: string | null, name: string | null }) => Identification} */
const found = ({ brand, name }) => ({ kind: 'found', fields: { brand, name: name ?? undefined } });

/** @param {string} key */
async function readCache(key) {
  const record = decode([key, await storage.read(key).catch(() => null)]);
  return record.kind === 'lookup' ? record.value : null;
}

/**
 * Asks her own products, then the cache, then Open Beauty Facts. Every failure is "not found":
 * whatever the cause, her next step is to type the name.
 * @param {string} barcode
 * @param {{ exceptId: string, signal: AbortSignal }} options
 * @returns {Promise<Identification>}
 */
export async function identifyBarcode(barcode, { exceptId, signal }) {
  const product = findByBarcode(useStore.getState().products, barcode, exceptId);
  if (product) return { kind: 'owned', fields: product };

  const key = keyOf('lookup', barcode);
  const cached = await readCache(key);
  if (cached) return found(cached);

  const hit = await fetchProduct(barcode, signal).then(readLookupReply, () => null);
  if (!hit) return { kind: 'notFound', fields: {} };
  // A hit that cannot be cached is still a hit.
  await write({ key, rule: (_, now) => ({ barcode, ...hit, fetchedAt: now.toISOString() }) });
  return found(hit);
}
