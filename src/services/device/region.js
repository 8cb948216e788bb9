import { getCalendars, getLocales } from 'expo-localization';

/** @returns {string | null} */
export const deviceCurrency = () => getLocales()[0].currencyCode;

export const deviceDecimalMark = () => getLocales()[0].decimalSeparator ?? '.';

/** @returns {{ languages: (string | null)[], region: string | null }} */
export function deviceLocale() {
  const locales = getLocales();
  return {
    languages: locales.map(({ languageCode }) => languageCode),
    region: locales[0].regionCode ?? null,
  };
}

/**
 * Tells a browser what the page is in. A phone has no such thing.
 * @type {(language: string) => void}
 */
export const declareLanguage = () => {};

/** @returns {string | null} The system's zone, which Hermes does not follow while it runs. */
export const systemTimeZone = () => getCalendars()[0].timeZone;
