import * as v from '@badrap/valita';
import { decode } from 'html-entities';

import { cutToShortText } from '@/utils/text/cleaning';
import { NAME_FIELDS } from './lookupService';

/** @typedef {{ brand: string | null, name: string | null }} Hit */

const textOrEmpty = v.unknown().map((value) => (typeof value === 'string' ? value : ''));

const ReplySchema = v.union(
  v.object({ status: v.literal(0) }),
  v.object({ status: v.literal(1), product: v.record(textOrEmpty) }),
);

/**
 * The service sends some text escaped for a web page.
 * @param {string | null | undefined} text
 */
export const unescaped = (text) => cutToShortText(decode(text, { scope: 'strict' }));

/**
 * @param {unknown} body What Open Beauty Facts answered.
 * @param {string} language The app's, whose name for the product comes first.
 * @returns {Hit | null} Null when it names nothing. Throws when it is no answer of that service.
 */
export function readLookupReply(body, language) {
  const reply = ReplySchema.parse(body, { mode: 'strip' });
  if (reply.status === 0) return null;
  const { product } = reply;
  const brand =
    decode(product.brands, { scope: 'strict' }).split(',').map(cutToShortText).find(Boolean) ??
    null;
  const name =
    [`product_name_${language}`, 'product_name', ...NAME_FIELDS]
      .map((field) => unescaped(product[field]))
      .find(Boolean) ?? null;
  return brand || name ? { brand, name } : null;
}
