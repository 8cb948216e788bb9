import BellOff from 'lucide-react-native/icons/bell-off';

import { openSystemSettings } from '@/components/navigation/platform';
import { Banner } from '@/components/ui/Banner';
import { useLocale } from '@/components/ui/useLocale';
import { askForReminders, refreshReminders } from '@/services/reminders/scheduling';
import { useStore } from '@/services/state/store';

/** Says so whenever the planned reminders would not arrive. */
export function ReminderNotice() {
  const { words } = useLocale();
  const permission = useStore((state) => state.reminderPermission);
  const hasFailed = useStore((state) => state.remindersFailed);

  if (permission && permission !== 'granted') {
    const actions = [
      permission === 'askable' && { label: words.reminders.turnOn, onPress: askForReminders },
      openSystemSettings && { label: words.actions.openSettings, onPress: openSystemSettings },
    ];
    return (
      <Banner
        glyph={BellOff}
        tone="caution"
        title={words.reminders.offTitle}
        message={words.reminders.off}
        actions={actions}
      />
    );
  }
  if (!hasFailed) return null;
  const retry = {
    label: words.actions.retry,
    onPress: () => refreshReminders({ reissue: true }),
  };
  return (
    <Banner
      glyph={BellOff}
      tone="caution"
      title={words.reminders.failedTitle}
      message={words.reminders.failed}
      actions={[retry]}
    />
  );
}
