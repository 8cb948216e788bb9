import { enqueue } from '@/services/data/queue';
import { restartApp, systemTimeZone } from '@/services/device/timeZone';
import { useToast } from '@/services/state/toasts';

/** @type {string | null} */
let zoneAtLaunch = null;
let holds = 0;

export function noteTimeZone() {
  zoneAtLaunch = systemTimeZone();
}

/** Only a restart brings Hermes's clock to a new zone. It waits for a moment that loses nothing. */
export function restartIfTravelled() {
  if (holds > 0 || useToast.getState().toast?.onUndo || systemTimeZone() === zoneAtLaunch) return;
  noteTimeZone();
  enqueue(restartApp, 'loadFailed');
}

/** For as long as there is input that a restart would lose. Returns the function that lets go. */
export function holdRestart() {
  holds += 1;
  return () => {
    holds -= 1;
    restartIfTravelled();
  };
}
