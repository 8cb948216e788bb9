import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';

import { ReminderNotice } from '@/components/reminders/ReminderNotice';
import { Banner } from '@/components/ui/Banner';
import { Chips } from '@/components/ui/Chips';
import { Divider } from '@/components/ui/layout';
import { Section } from '@/components/ui/Page';
import { PickerButton } from '@/components/ui/PickerButton';
import { Tappable } from '@/components/ui/Tappable';
import { canDeliverReminders } from '@/services/actions/reminders';
import { changeSettings } from '@/services/actions/settings';
import { useStore } from '@/services/state/store';
import { strings } from '@/utils/locale/en';
import { SettingRow, SettingsCard } from './SettingRow';

const words = strings.settings;
const DAY_OPTIONS = strings.weekdays.map((label, value) => ({ value, label }));

/** @param {{ setting: 'reminderTime' | 'weeklyTime' }} props */
function TimeSetting({ setting }) {
  const time = useStore((state) => state.settings[setting]);
  return (
    <PickerButton
      mode="time"
      label={words[setting]}
      value={time}
      onPick={(picked) => changeSettings({ [setting]: picked })}
    >
      <SettingRow label={words[setting]} value={time} />
    </PickerButton>
  );
}

function WeekdaySetting() {
  const day = useStore((state) => state.settings.weeklyDay);
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Tappable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)}>
        <SettingRow label={words.weeklyDay} value={strings.weekdays[day]} />
      </Tappable>
      {isOpen && (
        <Chips
          label={words.weeklyDay}
          options={DAY_OPTIONS}
          value={day}
          onChange={(weeklyDay) => {
            setOpen(false);
            changeSettings({ weeklyDay });
          }}
        />
      )}
    </>
  );
}

export function ReminderSettings() {
  const { navigate } = useNavigation();
  return (
    <Section title={words.reminders}>
      {canDeliverReminders ? (
        <ReminderNotice />
      ) : (
        <Banner glyph={Info} tone="neutral" message={strings.reminders.phoneOnly} />
      )}
      <SettingsCard>
        <TimeSetting setting="reminderTime" />
        <Divider />
        <WeekdaySetting />
        <Divider />
        <TimeSetting setting="weeklyTime" />
        <Divider />
        <Tappable onPress={() => navigate('Upcoming')}>
          <SettingRow label={strings.reminders.upcoming} glyph={ChevronRight} />
        </Tappable>
      </SettingsCard>
    </Section>
  );
}
