import { readDate } from '@/utils/input/date';
import { codeIn, lotIn, monthsOfMaking } from '@/utils/product/batchCodes';
import { cutToShortText } from '@/utils/text/cleaning';

/** @import { Day } from '@/utils/calendar/days' */
/** @import { Product } from '@/utils/records/schema' */
/** @import { Answer } from './cards' */

/**
 * What the user has copied from a pack: a date, which is offered, or else a batch code.
 * @type {(text: string, product: Product, today: Day) => { dates: Answer[], typed?: Pick<Product, 'batchCode'> }}
 *   `typed` is a code that is not stored yet.
 */
export function readPackText(text, product, today) {
  const batchCode = codeIn(text) ?? cutToShortText(text);
  if (batchCode === (product.batchCode ?? null) || text === product.batchCode) return { dates: [] };
  const read = readDate(text, 'printed', today);
  const known = read.ok ? [read.value ?? []].flat() : 'choices' in read ? read.choices : [];
  /** @type {Answer[]} */
  const dates = known.map(({ day, isMadeOn }) => ({ kind: isMadeOn ? 'made' : 'printed', day }));
  const isCode =
    dates.length === 0 ||
    (codeIn(text) && (!read.ok || monthsOfMaking(product.brand, text, today).length > 0));
  const lot = !product.batchCode && lotIn(text);
  return { dates, typed: isCode ? { batchCode } : lot ? { batchCode: lot } : undefined };
}
