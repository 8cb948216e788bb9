import { write } from '@/services/data/write';
import { useStore } from '@/services/state/store';
import { reportFailure } from '@/services/state/toasts';
import { SETTINGS_KEY } from '@/utils/records/kinds';
import { withSettings } from '@/utils/reminders/changeOfTime';
import { askForReminders } from './reminders';

/** @import { Settings } from '@/utils/records/schema' */

/** @param {Partial<Settings>} change */
export const changeSettings = (change) =>
  write([
    {
      key: SETTINGS_KEY,
      replacesUnreadable: true,
      rule(current, now) {
        const { products, settings } = useStore.getState();
        return withSettings({ products, settings: current ?? settings }, change, now);
      },
    },
  ]).then(reportFailure);

/** The records stay as they are, and in the export. */
export function dismissUnreadable() {
  const keys = useStore.getState().unreadable.map(({ key }) => key);
  return changeSettings({ dismissedKeys: keys.filter((key) => key !== SETTINGS_KEY) });
}

export async function finishOnboarding() {
  await askForReminders();
  await changeSettings({ onboarded: true });
}
