import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { exportData } from '../../../services/allData';
import { dismissUnreadable } from '../../../services/settings';
import { useStore } from '../../../services/store';
import { strings } from '../../../utils/strings';
import { ReminderNotice } from '../../product/ReminderNotice';
import { Banner } from '../../ui/Banner';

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
