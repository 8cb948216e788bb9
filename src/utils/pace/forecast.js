// When an open product will be finished, from the user's own record alone.
import { daysBetween, plusDays, plusMonths } from '@/utils/calendar/days';
import { identityKey } from '@/utils/matching/identity';
import { expiryOf } from '@/utils/product/expiry';
import { daysLasted, emptiesOf, pacedTypeOf } from './empties';

/** @import { Day } from '@/utils/calendar/days' */
/** @import { Product } from '@/utils/records/schema' */
/** @import { Shelf } from './empties' */

/** @typedef {{ days: number, basis: 'amount' | 'same' | 'type', count: number }} Life From opening to the end. `count` is how many empties say so. */

/**
 * @typedef {Life & { finishDay: Day, hasPassed: boolean, leftAtExpiry: number }} Forecast One that has passed is
 *   not shown. `leftAtExpiry` is a share, and 0 where it is in time or has expired already.
 */

const LEAST_DAYS_OPEN = 14;
const MONTHS_REMEMBERED = 24;
const LEAST_OF_A_TYPE = 2;
/** From this share on, a row says what will be left. */
export const WORTH_SAYING = 0.25;

/** @type {(empties: Product[], basis: Life['basis']) => Life} */
function medianLife(empties, basis) {
  const days = empties.map((empty) => Number(daysLasted(empty))).sort((a, b) => a - b);
  const middle = (days.length - 1) / 2;
  return {
    days: (days[Math.floor(middle)] + days[Math.ceil(middle)]) / 2,
    basis,
    count: days.length,
  };
}

/** @type {(product: Product, opened: Day, shelf: Shelf) => Life | null} */
function lifeOf(product, opened, shelf) {
  const { amountLeft, amountDate } = product;
  const daysOpen = amountDate ? daysBetween(opened, amountDate) : 0;
  if (amountLeft && amountLeft < 1 && daysOpen >= LEAST_DAYS_OPEN)
    return { days: daysOpen / (1 - amountLeft), basis: 'amount', count: 0 };

  const type = pacedTypeOf(product, shelf.vocabulary);
  // One opened and finished on one day was more likely marked late than used that fast.
  const empties = emptiesOf(shelf, type, plusMonths(shelf.today, -MONTHS_REMEMBERED)).filter(
    daysLasted,
  );
  const same = empties.filter(
    (empty) =>
      (empty.volume ?? product.volume) === (product.volume ?? empty.volume) &&
      identityKey(empty) === identityKey(product),
  );
  if (same.length > 0) return medianLife(same, 'same');
  return type && empties.length >= LEAST_OF_A_TYPE ? medianLife(empties, 'type') : null;
}

/** @type {(product: Product, shelf: Shelf) => Forecast | null} Null with no evidence. */
export function forecastOf(product, shelf) {
  const opened = product.state === 'inUse' && product.openedDate;
  const life = opened && lifeOf(product, opened, shelf);
  if (!life) return null;
  const finishDay = plusDays(opened, Math.round(life.days));
  const expiry = expiryOf(product);
  const isLate = expiry && expiry >= shelf.today && expiry < finishDay;
  const left = isLate ? 1 - daysBetween(opened, expiry) / life.days : 0;
  return {
    ...life,
    finishDay,
    hasPassed: finishDay < shelf.today,
    // Never more than the user has seen.
    leftAtExpiry: Math.min(left, product.amountLeft ?? 1),
  };
}

/** @type {(product: Product, shelf: Shelf) => number} */
export const leftAtExpiry = (product, shelf) => forecastOf(product, shelf)?.leftAtExpiry ?? 0;
