import { oncePerRecord } from '@/utils/oncePerRecord';
import { decimalsOf, isCurrency } from './currencies';

/** @import { Product } from '@/utils/records/schema' */

/** @typedef {{ minor: number, currency: string }} Money In whole cents, or the like, so that sums are exact. */

const DECIMAL = /^(\d{1,9})(?:\.(\d+))?$/;

/** Null where there is none, which is not zero. One that this release cannot read is none too. */
export const priceOf = oncePerRecord(
  /** @type {(product: Pick<Product, 'price' | 'currency'>) => Money | null} */
  ({ price, currency }) => {
    const [, whole, fraction = ''] = DECIMAL.exec(price ?? '') ?? [];
    if (!whole || !isCurrency(currency) || fraction.length > decimalsOf(currency)) return null;
    return { minor: Number(whole + fraction.padEnd(decimalsOf(currency), '0')), currency };
  },
);

/** @param {Money} money */
export const majorOf = ({ minor, currency }) => minor / 10 ** decimalsOf(currency);
