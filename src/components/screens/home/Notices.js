import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { ReminderNotice } from '@/components/reminders/ReminderNotice';
import { Banner } from '@/components/ui/Banner';
import { exportData } from '@/services/actions/allData';
import { dismissUnreadable } from '@/services/actions/settings';
import { useStore } from '@/services/state/store';
import { strings } from '@/utils/locale/en';

const MOST_NAMED = 5;

function UnreadableNotice() {
  const unreadable = useStore((state) => state.unreadable);
  const dismissedKeys = useStore((state) => state.settings.dismissedKeys);
  const records = unreadable.filter(({ key }) => !dismissedKeys.includes(key));
  if (records.length === 0) return null;
  const words = strings.home;
  const lines = records
    .slice(0, MOST_NAMED)
    .map(({ kind, name }) =>
      kind === 'settings'
        ? words.unreadableSettings
        : kind === 'location'
          ? words.unreadableLocation(name)
          : words.unreadableProduct(name),
    );
  return (
    <Banner
      glyph={TriangleAlert}
      tone="danger"
      title={words.unreadableTitle(records.length)}
      message={[...lines, words.unreadable].join('\n')}
      actions={[
        { label: strings.actions.exportData, onPress: exportData },
        { label: strings.actions.dismiss, onPress: dismissUnreadable },
      ]}
    />
  );
}

export function Notices() {
  return (
    <>
      <ReminderNotice />
      <UnreadableNotice />
    </>
  );
}
