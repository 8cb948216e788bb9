import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Linking } from 'react-native';

import { Dialog } from '@/components/ui/Dialog';
import { Card, Divider } from '@/components/ui/layout';
import { Page, PageTitle, Section } from '@/components/ui/Page';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { deleteAllData, exportData } from '@/services/actions/allData';
import { useStore } from '@/services/state/store';
import { strings } from '@/utils/locale/en';
import { LOOKUP_HOME_PAGE } from '@/utils/product/lookupService';
import { version } from '@package';
import { ReminderSettings } from './ReminderSettings';
import { SettingRow, SettingsCard } from './SettingRow';

const words = strings.settings;

/** @param {{ onClose: () => void }} props */
function DeleteAllDialog({ onClose }) {
  const count = useStore((state) => state.products.length);
  function confirm() {
    onClose();
    deleteAllData();
  }
  return (
    <Dialog
      title={words.deleteAllTitle}
      message={words.deleteAll(count)}
      confirm={{ label: words.deleteAllAction, isDestructive: true, onPress: confirm }}
      onCancel={onClose}
    />
  );
}

/** @param {import('@/components/navigation/routes').TabProps<'Settings'>} props */
export function SettingsScreen({ navigation }) {
  const [isConfirming, setConfirming] = useState(false);
  return (
    <Page>
      <PageTitle title={strings.tabs.Settings} />
      <ReminderSettings />
      <Section title={words.data}>
        <SettingsCard>
          <Tappable onPress={() => navigation.navigate('Locations')}>
            <SettingRow label={strings.locations.title} glyph={ChevronRight} />
          </Tappable>
          <Divider />
          <Tappable onPress={exportData}>
            <SettingRow label={strings.actions.exportData} glyph={Share} />
          </Tappable>
          <Divider />
          <Tappable onPress={() => setConfirming(true)}>
            <SettingRow label={strings.actions.deleteAll} glyph={Trash} isDestructive />
          </Tappable>
        </SettingsCard>
      </Section>
      <Section title={words.about}>
        <Card gap="md">
          <Text preset="small">{words.privacy}</Text>
          <Text preset="small">{words.credit}</Text>
          <Tappable role="link" onPress={() => Linking.openURL(LOOKUP_HOME_PAGE)}>
            <SettingRow label={words.creditLink} glyph={ExternalLink} />
          </Tappable>
          <Text preset="small" color="muted">
            {words.version(version)}
          </Text>
        </Card>
      </Section>
      {isConfirming && <DeleteAllDialog onClose={() => setConfirming(false)} />}
    </Page>
  );
}
