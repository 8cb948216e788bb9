import * as v from 'valibot';

import { cutToShortText } from './typedText';

const text = v.fallback(v.string(), '');
const HitSchema = v.object({
  status: v.literal(1),
  product: v.object({ brands: text, product_name: text }),
});

/**
 * @param {unknown} body What Open Beauty Facts answered.
 * @returns {{ brand: string | null, name: string | null } | null} Null when it names nothing.
 */
export function readLookupReply(body) {
  const hit = v.safeParse(HitSchema, body);
  if (!hit.success) return null;
  const { brands, product_name: productName } = hit.output.product;
  const brand = brands.split(',').map(cutToShortText).find(Boolean) ?? null;
  const name = cutToShortText(productName);
  return brand || name ? { brand, name } : null;
}
