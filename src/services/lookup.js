import { findByBarcode } from '../utils/barcodes';
import { LOOKUP_FIELDS, readLookupReply, unescaped } from '../utils/lookupReply';
import { decode, keyOf } from '../utils/records';
import { strings } from '../utils/strings';
import { fetchProduct } from './device/openBeautyFacts';
import * as storage from './device/storage';
import { useStore } from './store';
import { write } from './writeQueue';

/** @import { Product } from '../utils/schema' */

/**
 * @typedef {{ kind: 'owned', fields: Product }
 *   | { kind: 'found' | 'notFound' | 'failed', fields: Partial<Product> }} Identification
 */

/** @type {(hit: import('../utils/lookupReply').Hit) => Identification} */
const found = ({ brand, name }) => ({ kind: 'found', fields: { brand, name: name ?? undefined } });

/** @param {string} key */
async function readCache(key) {
  const record = decode([key, await storage.read(key)]);
  return record.kind === 'lookup' ? record.value : null;
}

/**
 * Asks her own products, then the cache, then Open Beauty Facts.
 * @param {string} barcode
 * @param {{ exceptId: string, signal: AbortSignal }} options
 * @returns {Promise<Identification>}
 */
export async function identifyBarcode(barcode, { exceptId, signal }) {
  const product = findByBarcode(useStore.getState().products, barcode, exceptId);
  if (product) return { kind: 'owned', fields: product };

  const key = keyOf('lookup', barcode);
  const cached = await readCache(key);
  if (cached?.name) return found({ brand: unescaped(cached.brand), name: unescaped(cached.name) });

  let hit;
  try {
    hit = readLookupReply(await fetchProduct(barcode, LOOKUP_FIELDS, signal), strings.language);
  } catch {
    return { kind: 'failed', fields: {} };
  }
  if (!hit) return { kind: 'notFound', fields: {} };
  // One with no name is asked for again next time. One that cannot be cached is still a hit.
  if (hit.name)
    await write({ key, rule: (_, now) => ({ barcode, ...hit, fetchedAt: now.toISOString() }) });
  return found(hit);
}
