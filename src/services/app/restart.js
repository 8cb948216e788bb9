import { reloadAppAsync } from 'expo';

import { enqueue } from '@/services/data/queue';
import { systemTimeZone } from '@/services/device/region';
import { useToast } from '@/services/state/toasts';

// A browser restarts at its address, which changes a moment after a form has closed.
const NEXT_SCREEN_MS = 300;

/** @type {string | null} */
let zoneAtLaunch = null;
let isOutdated = false;
let holds = 0;

export function noteTimeZone() {
  zoneAtLaunch = systemTimeZone();
}

/**
 * Only a restart brings Hermes's clock to a new zone, or a tab to a new version. It waits for a
 * moment that loses nothing.
 */
export function restartIfDue() {
  if (holds > 0 || useToast.getState().toast?.onUndo) return;
  if (!isOutdated && systemTimeZone() === zoneAtLaunch) return;
  noteTimeZone();
  enqueue(() => reloadAppAsync('A new time zone or version'), 'loadFailed');
}

export function restartInNewVersion() {
  isOutdated = true;
  restartIfDue();
}

/** For as long as there is input that a restart would lose. Returns the function that lets go. */
export function holdRestart() {
  holds += 1;
  return () => {
    holds -= 1;
    setTimeout(restartIfDue, NEXT_SCREEN_MS);
  };
}
