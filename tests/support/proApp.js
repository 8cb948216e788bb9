import { screen } from '@testing-library/react-native';

import { launchWith, tap, wait } from './app';
import { appStore } from './fakePurchases';

export const isSyncShownOn = () =>
  screen.queryByRole('switch', { name: 'iCloud sync', checked: true }) !== null;

export const flipSync = () => tap('iCloud sync', 'switch');

/** Starts the app for a subscriber with sync on, and lets the first pass run. */
export async function launchAsPro(stored = {}) {
  Object.assign(appStore, { owned: 'pro.P1Y', isLinked: true });
  await launchWith({ ...stored, settings: { syncEnabled: true } });
  await wait(1000);
}
