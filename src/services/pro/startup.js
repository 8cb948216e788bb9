import { pro } from '@/services/device/pro';
import { useStore } from '@/services/state/store';
import { checkEntitlement, loadEntitlement } from './subscription';
import { stopSync, syncNow } from './syncing';

const AFTER_HOME_MS = 500;

/** For launch and for a return to the foreground. */
export function refreshPro() {
  if (!pro) return;
  checkEntitlement();
  if (useStore.getState().settings.syncEnabled) syncNow();
}

/** Returns the function that stops it again. */
export function startPro() {
  if (!pro) return () => {};
  /** @type {ReturnType<typeof setTimeout> | undefined} */
  let timer;
  loadEntitlement();
  const unsubscribe = useStore.subscribe(({ status }) => {
    if (status === 'ready') timer ??= setTimeout(refreshPro, AFTER_HOME_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
    stopSync();
  };
}
