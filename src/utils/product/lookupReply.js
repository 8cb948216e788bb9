import { decode } from 'html-entities';

import { LookupReplySchema } from '@/utils/records/schema';
import { cutToShortText } from '@/utils/text/cleaning';
import { NAME_FIELDS } from './lookupService';

/** @typedef {{ brand: string | null, name: string | null }} Hit */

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
  const reply = LookupReplySchema.parse(body);
  if (reply.status === 0) return null;
  /** @param {string} field */
  const textIn = (field) => (typeof reply.product[field] === 'string' ? reply.product[field] : '');
  const brand =
    decode(textIn('brands'), { scope: 'strict' }).split(',').map(cutToShortText).find(Boolean) ??
    null;
  const name =
    [`product_name_${language}`, 'product_name', ...NAME_FIELDS]
      .map((field) => unescaped(textIn(field)))
      .find(Boolean) ?? null;
  return brand || name ? { brand, name } : null;
}
