import { oneAtATime } from '@/services/data/queue';
import { write } from '@/services/data/write';
import { deviceCurrency } from '@/services/device/region';
import { askForReminders } from '@/services/reminders/scheduling';
import { useStore } from '@/services/state/store';
import { reportFailure } from '@/services/state/toasts';
import { isCurrency, USUAL_CURRENCIES } from '@/utils/money/currencies';
import { SETTINGS_KEY } from '@/utils/records/kinds';
import { withSettings } from '@/utils/reminders/changeOfTime';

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

export const finishOnboarding = oneAtATime(async () => {
  await askForReminders();
  await changeSettings({ onboarded: true });
});

/**
 * The currency of a new price: the one chosen in Settings, or else the device's.
 * @type {(chosen: string | null) => string}
 */
export const defaultCurrency = (chosen) =>
  isCurrency(chosen) ? chosen : ([deviceCurrency()].find(isCurrency) ?? USUAL_CURRENCIES[0]);
