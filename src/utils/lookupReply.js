import { fallback, literal, object, safeParse, string } from 'valibot';

import { cutToShortText } from './typedText';

const text = fallback(string(), '');
const HitSchema = object({
  status: literal(1),
  product: object({ brands: text, product_name: text }),
});

/**
 * @param {unknown} body What Open Beauty Facts answered.
 * @returns {{ brand: string | null, name: string | null } | null} Null when it names nothing.
 */
export function readLookupReply(body) {
  const hit = safeParse(HitSchema, body);
  if (!hit.success) return null;
  const { brands, product_name: productName } = hit.output.product;
  const brand = brands.split(',').map(cutToShortText).find(Boolean) ?? null;
  const name = cutToShortText(productName);
  return brand || name ? { brand, name } : null;
}
