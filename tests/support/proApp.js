import { screen } from '@testing-library/react-native';

import { launch, launchWith, tap, wait } from './app';
import { forgetMemory } from './device';
import { iCloud } from './fakeCloudKit';
import { files } from './fakeFiles';
import { phone } from './fakeNotifications';
import { appStore } from './fakePurchases';
import { disk } from './fakeStorage';

export const isSyncShownOn = () =>
  screen.queryByRole('switch', { name: 'iCloud sync', checked: true }) !== null;

export const flipSync = () => tap('iCloud sync', 'switch');

/** Starts the app for a subscriber with sync on, and lets the first pass run. */
export async function launchAsPro(stored = {}) {
  Object.assign(appStore, { owned: 'pro.P1Y', isLinked: true });
  await launchWith({ ...stored, settings: { syncEnabled: true } });
  await wait(1000);
}

/** Leaves only the Apple Account, and starts the app for the first time. */
export async function changePhone() {
  screen.unmount();
  forgetMemory();
  disk.reset();
  files.clear();
  phone.reset();
  iCloud.reset(iCloud.device.account);
  appStore.isLinked = false;
  await launch();
}
