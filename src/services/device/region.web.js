import currencies from 'country-to-currency';
import { getLocales } from 'expo-localization';

/**
 * A browser tells only its region, and only where its language names one.
 * @type {typeof import('./region').deviceCurrency}
 */
export const deviceCurrency = () =>
  currencies[
    /** @type {keyof typeof currencies} */ (
      getLocales().find(({ regionCode }) => regionCode)?.regionCode
    )
  ] ?? null;

/** @type {typeof import('./region').deviceDecimalMark} */
export const deviceDecimalMark = () => getLocales()[0].decimalSeparator ?? '.';
