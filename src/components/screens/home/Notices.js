import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { exportData } from '../../../services/allData';
import { useStore } from '../../../services/store';
import { strings } from '../../../utils/strings';
import { ReminderNotice } from '../../product/ReminderNotice';
import { Banner } from '../../ui/Banner';

export function Notices() {
  const unreadable = useStore((state) => state.unreadableKeys.length);
  return (
    <>
      <ReminderNotice />
      {unreadable > 0 && (
        <Banner
          glyph={TriangleAlert}
          tone="danger"
          title={strings.home.unreadableTitle(unreadable)}
          message={strings.home.unreadable}
          actions={[{ label: strings.actions.exportData, onPress: exportData }]}
        />
      )}
    </>
  );
}
