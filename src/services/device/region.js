import { getLocales } from 'expo-localization';

/** @returns {string | null} */
export const deviceCurrency = () => getLocales()[0].currencyCode;
