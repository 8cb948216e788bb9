import { getLocales } from 'expo-localization';

/** @returns {string | null} */
export const deviceCurrency = () => getLocales()[0].currencyCode;

export const deviceDecimalMark = () => getLocales()[0].decimalSeparator ?? '.';
