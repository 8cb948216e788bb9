import { SETTINGS_KEY } from '../utils/records';
import { DEFAULT_SETTINGS } from '../utils/schema';
import { askForReminders } from './reminders';
import { reportFailure } from './toasts';
import { writeRecord } from './writeQueue';

/** @import { Settings } from '../utils/schema' */

/** @param {Partial<Settings>} change */
export const changeSettings = (change) =>
  writeRecord('settings', SETTINGS_KEY, (current) => ({
    ...(current ?? DEFAULT_SETTINGS),
    ...change,
  })).then(reportFailure);

export async function finishOnboarding() {
  await askForReminders();
  await changeSettings({ onboarded: true });
}
