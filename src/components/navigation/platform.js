import * as Linking from 'expo-linking';

/**
 * On a phone a covered screen keeps its size, and shows through during a swipe back.
 * @param {{ children: import('react').ReactNode }} props
 * @returns {import('react').ReactNode}
 */
export const PausedWhenHidden = ({ children }) => children;

/** @type {(() => Promise<void>) | null} Null where an app cannot open the system's settings. */
export const openSystemSettings = () => Linking.openSettings();

/**
 * A phone app has no page to close or reload.
 * @type {() => () => void}
 */
export const guardUnload = () => () => {};
