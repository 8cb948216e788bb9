// The days on which a product was used. Each day has a counter, which is odd where it was: logging a
// use and taking it back both raise it, so that the later of the two survives a merge.
import { isDay, partsOf } from '@/utils/calendar/days';
import { priceOf } from '@/utils/money/price';
import { oncePerRecord } from '@/utils/oncePerRecord';
import { revised } from '@/utils/records/changeTimes';
import { joinCounters } from '@/utils/records/counters';

/** @import { Day } from '@/utils/calendar/days' */
/** @import { Money } from '@/utils/money/price' */
/** @import { Product } from '@/utils/records/schema' */

/** @type {(product: Product, day: Day) => number} */
const counterOf = ({ uses }, day) => uses?.[day.slice(0, 7)]?.[partsOf(day).date - 1] ?? 0;

/** @type {(product: Product, day: Day) => boolean} */
export const wasUsedOn = (product, day) => counterOf(product, day) % 2 === 1;

/** The earliest first. */
export const daysUsed = oncePerRecord((/** @type {Product} */ { uses = {} }) =>
  Object.entries(uses)
    .flatMap(([month, counters]) =>
      counters.flatMap((counter, index) =>
        counter % 2 === 1 ? `${month}-${String(index + 1).padStart(2, '0')}` : [],
      ),
    )
    .filter(isDay)
    .sort(),
);

/** @type {(product: Product, day: Day, isUsed: boolean, now: Date) => Product} */
export function withUse(product, day, isUsed, now) {
  if (wasUsedOn(product, day) === isUsed) return product;
  const counters = Array(partsOf(day).date).fill(0);
  counters[counters.length - 1] = counterOf(product, day) + 1;
  const uses = joinCounters([product.uses ?? {}, { [day.slice(0, 7)]: counters }]);
  return revised('product', product, { uses }, now);
}

/** @type {(product: Product) => Money | null} Null with no price, or no use. */
export function costPerUse(product) {
  const [price, { length }] = [priceOf(product), daysUsed(product)];
  return price && length > 0 ? { ...price, minor: Math.round(price.minor / length) } : null;
}
