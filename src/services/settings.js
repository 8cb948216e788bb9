import { SETTINGS_KEY } from '../utils/records';
import { withSettings } from '../utils/reminderTimes';
import { askForReminders } from './reminders';
import { useStore } from './store';
import { reportFailure } from './toasts';
import { write } from './writeQueue';

/** @import { Settings } from '../utils/schema' */

/** @param {Partial<Settings>} change */
export const changeSettings = (change) =>
  write({
    key: SETTINGS_KEY,
    rule(current, now) {
      const { products, settings } = useStore.getState();
      return withSettings({ products, settings: current ?? settings }, change, now);
    },
  }).then(reportFailure);

export async function finishOnboarding() {
  await askForReminders();
  await changeSettings({ onboarded: true });
}
