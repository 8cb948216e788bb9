import { SETTINGS_KEY } from '../utils/records';
import { DEFAULT_SETTINGS } from '../utils/schema';
import { askForReminders } from './reminders';
import { reportFailure } from './toasts';
import { write } from './writeQueue';

/** @import { Settings } from '../utils/schema' */

/** @param {Partial<Settings>} change */
export const changeSettings = (change) =>
  write({
    key: SETTINGS_KEY,
    rule: (current) => ({
      ...(current ?? DEFAULT_SETTINGS),
      ...change,
    }),
  }).then(reportFailure);

export async function finishOnboarding() {
  await askForReminders();
  await changeSettings({ onboarded: true });
}
