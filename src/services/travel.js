import { strings } from '../utils/strings';
import { restartApp, systemTimeZone } from './device/timeZone';
import { useToast } from './toasts';
import { enqueue } from './writeQueue';

/** @type {string | null} */
let zoneAtLaunch = null;
let holds = 0;

export function noteTimeZone() {
  zoneAtLaunch = systemTimeZone();
}

/** Only a restart brings Hermes's clock to a new zone. It waits for a moment that loses nothing. */
export function restartIfTravelled() {
  if (holds > 0 || useToast.getState().toast?.action || systemTimeZone() === zoneAtLaunch) return;
  noteTimeZone();
  enqueue(restartApp, strings.app.loadFailed);
}

/** For as long as there is input that a restart would lose. Returns the function that lets go. */
export function holdRestart() {
  holds += 1;
  return () => {
    holds -= 1;
    restartIfTravelled();
  };
}
