import BellOff from 'lucide-react-native/icons/bell-off';

import { openSystemSettings } from '@/components/navigation/systemSettings';
import { Banner } from '@/components/ui/Banner';
import { askForReminders, refreshReminders } from '@/services/actions/reminders';
import { useStore } from '@/services/state/store';
import { strings } from '@/utils/locale/en';

/** Says so whenever the planned reminders would not arrive. */
export function ReminderNotice() {
  const permission = useStore((state) => state.reminderPermission);
  const hasFailed = useStore((state) => state.remindersFailed);
  const words = strings.reminders;

  if (permission && permission !== 'granted') {
    const actions = [
      permission === 'askable' && { label: words.turnOn, onPress: askForReminders },
      openSystemSettings && { label: strings.actions.openSettings, onPress: openSystemSettings },
    ];
    return (
      <Banner
        glyph={BellOff}
        tone="caution"
        title={words.offTitle}
        message={words.off}
        actions={actions}
      />
    );
  }
  if (!hasFailed) return null;
  const retry = {
    label: strings.actions.retry,
    onPress: () => refreshReminders({ reissue: true }),
  };
  return (
    <Banner
      glyph={BellOff}
      tone="caution"
      title={words.failedTitle}
      message={words.failed}
      actions={[retry]}
    />
  );
}
