// Estimates of a shelf-life date. Each is only ever offered, and is labelled wherever it shows.
import { plusMonths } from '@/utils/calendar/days';
import { MONTHS_FROM_PURCHASE, USUAL_SHELF_MONTHS } from './expiry';

/** @import { Day } from '@/utils/calendar/days' */

/** @param {Day} madeDate */
export const fromMaking = (madeDate) => ({
  madeDate,
  shelfLifeDate: plusMonths(madeDate, USUAL_SHELF_MONTHS),
  estimatedFrom: null,
});

/** @param {Day} bought */
export const fromPurchase = (bought) => ({
  estimatedFrom: bought,
  shelfLifeDate: plusMonths(bought, MONTHS_FROM_PURCHASE),
});
