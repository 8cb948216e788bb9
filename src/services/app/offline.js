import { askToKeepStorage, storeApp, takeWaitingVersion } from '@/services/device/browser';
import { logFailure } from '@/services/device/log';
import { useStore } from '@/services/state/store';
import { requestRestart } from './restart';

// Storing fetches every file, which should not compete with the first screens.
const STORE_AFTER_MS = 1500;

/** @param {() => Promise<void>} task The app works without it, so the user is not told. */
const quietly = (task) => task().catch((cause) => logFailure('preparing for offline use', cause));

export const refreshStoredApp = () => quietly(storeApp);

/** Keeps the app and the user's data in a browser. Returns the function that stops it. */
export function stayAvailable() {
  quietly(() => takeWaitingVersion(requestRestart));
  const timer = setTimeout(refreshStoredApp, STORE_AFTER_MS);
  // Firefox puts the question to the user, which makes sense only once there is something to lose.
  const unsubscribe = useStore.subscribe(({ products }) => {
    if (products.length === 0) return;
    unsubscribe();
    quietly(askToKeepStorage);
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
