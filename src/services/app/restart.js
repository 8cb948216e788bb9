import { reloadAppAsync } from 'expo';

import { enqueue } from '@/services/data/queue';
import { systemTimeZone } from '@/services/device/region';
import { useToast } from '@/services/state/toasts';

// A browser restarts at its address, which changes a moment after a form has closed.
const NEXT_SCREEN_MS = 300;

/** @type {string | null} */
let zoneAtLaunch = null;
let isRequested = false;
let holds = 0;

export function noteTimeZone() {
  zoneAtLaunch = systemTimeZone();
}

/**
 * Only a restart brings Hermes's clock to a new zone or a tab to a new version, or frees a photo
 * picker that is stuck. It waits for a moment that loses nothing.
 */
export function restartIfDue() {
  if (holds > 0 || useToast.getState().toast?.onUndo) return;
  if (!isRequested && systemTimeZone() === zoneAtLaunch) return;
  noteTimeZone();
  isRequested = false;
  enqueue(() => reloadAppAsync('A new time zone, version or picker'), 'loadFailed');
}

export function requestRestart() {
  isRequested = true;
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
