import * as Linking from 'expo-linking';

/** @type {(() => Promise<void>) | null} Null where an app cannot open the system's settings. */
export const openSystemSettings = () => Linking.openSettings();
