import { getCalendars } from 'expo-localization';

/** @returns {string | null} The system's zone, which Hermes does not follow while it runs. */
export const systemTimeZone = () => getCalendars()[0].timeZone;
