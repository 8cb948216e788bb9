import currencies from 'country-to-currency';
import { getLocales } from 'expo-localization';

/**
 * A browser tells only its region. Where no language names one, the first language's likeliest stands in.
 * @type {typeof import('./region').deviceCurrency}
 */
export const deviceCurrency = () =>
  currencies[
    /** @type {keyof typeof currencies} */ (
      getLocales().find(({ regionCode }) => regionCode)?.regionCode ??
        new Intl.Locale(navigator.language).maximize().region
    )
  ] ?? null;

/** @type {typeof import('./region').deviceDecimalMark} */
export const deviceDecimalMark = () => getLocales()[0].decimalSeparator ?? '.';

/**
 * Not through getLocales, which takes 60 ms of the launch to work out separators.
 * @type {typeof import('./region').deviceLocale}
 */
export const deviceLocale = () => ({
  languages: navigator.languages.map((tag) => tag.split('-')[0]),
  region: /-([A-Z]{2})\b/.exec(navigator.language)?.[1] ?? null,
});

/** @type {typeof import('./region').declareLanguage} */
export function declareLanguage(language) {
  document.documentElement.lang = language;
}

// A browser's clock follows the system's zone by itself.

/** @type {typeof import('./region').systemTimeZone} */
export const systemTimeZone = () => null;
