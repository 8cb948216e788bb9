/** @import * as Phone from './browser' */

const OPEN_TAB = 'cosmetics-open-tab';

// Only the release build names a worker, and only https and localhost allow one.
const workerUrl = () =>
  'serviceWorker' in navigator &&
  document.querySelector('meta[name=service-worker]')?.getAttribute('content');

/** @type {typeof Phone.storeApp} */
export async function storeApp() {
  const url = workerUrl();
  if (!url || !navigator.onLine) return;
  const registration = await navigator.serviceWorker.getRegistration();
  await (registration?.update() ?? navigator.serviceWorker.register(url));
}

/**
 * The browser alone would keep the old version through every reload, until the last tab closes.
 * @type {typeof Phone.takeWaitingVersion}
 */
export async function takeWaitingVersion(onTaken) {
  if (!workerUrl()) return;
  const { serviceWorker, locks } = navigator;
  // Held for as long as this tab lives, so that the tabs can be counted.
  await new Promise((held) =>
    locks.request(OPEN_TAB, { mode: 'shared' }, () => new Promise(() => held(null))),
  );
  const waiting = (await serviceWorker.getRegistration())?.waiting;
  if (!waiting) return;
  const { held = [] } = await locks.query();
  if (held.filter(({ name }) => name === OPEN_TAB).length > 1) return;
  serviceWorker.addEventListener('controllerchange', onTaken);
  waiting.postMessage({ type: 'SKIP_WAITING' });
}

/** @type {typeof Phone.askToKeepStorage} */
export async function askToKeepStorage() {
  await navigator.storage?.persist();
}

/** @type {typeof import('./browser').onChangedElsewhere} */
export const onChangedElsewhere = (listener) => {
  /** @param {StorageEvent} event */
  const forward = (event) => listener(event.key);
  window.addEventListener('storage', forward);
  return () => window.removeEventListener('storage', forward);
};
