/** @typedef {'dmy' | 'mdy' | 'ymd'} DateOrder */

const MONTH_FIRST = 'AS FM GU MH MP PR UM US VI';
const YEAR_FIRST = 'CN HU IR JP KP KR LT MN TW';
const MIXED = 'BZ CA GH HK KE PA PH SE ZA';

/**
 * The order in which people of a region write a date in numbers.
 * @type {(region?: string | null) => DateOrder | null} Null where there is no one order.
 */
export function dateOrderIn(region) {
  if (!region || MIXED.includes(region)) return null;
  if (MONTH_FIRST.includes(region)) return 'mdy';
  return YEAR_FIRST.includes(region) ? 'ymd' : 'dmy';
}
