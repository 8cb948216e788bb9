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
    replacesUnreadable: true,
    rule(current, now) {
      const { products, settings } = useStore.getState();
      return withSettings({ products, settings: current ?? settings }, change, now);
    },
  }).then(reportFailure);

/** The records stay as they are, and in the export. */
export function dismissUnreadable() {
  const keys = useStore.getState().unreadable.map(({ key }) => key);
  return changeSettings({ dismissedKeys: keys.filter((key) => key !== SETTINGS_KEY) });
}

export async function finishOnboarding() {
  await askForReminders();
  await changeSettings({ onboarded: true });
}
