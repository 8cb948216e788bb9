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
import { useLocale } from '@/components/ui/useLocale';
import { changeSettings } from '@/services/app/settings';
import { canDeliverReminders } from '@/services/reminders/scheduling';
import { useStore } from '@/services/state/store';
import { SettingRow, SettingsCard } from './SettingRow';

/** @param {{ setting: 'reminderTime' | 'weeklyTime' }} props */
function TimeSetting({ setting }) {
  const { words, format } = useLocale();
  const time = useStore((state) => state.settings[setting]);
  return (
    <PickerButton
      mode="time"
      label={words.settings[setting]}
      value={time}
      onPick={(picked) => changeSettings({ [setting]: picked })}
    >
      <SettingRow label={words.settings[setting]} value={format.time(time)} />
    </PickerButton>
  );
}

function WeekdaySetting() {
  const { words } = useLocale();
  const day = useStore((state) => state.settings.weeklyDay);
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Tappable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)}>
        <SettingRow label={words.settings.weeklyDay} value={words.weekdays[day]} />
      </Tappable>
      {isOpen && (
        <Chips
          label={words.settings.weeklyDay}
          options={words.weekdays.map((label, value) => ({ value, label }))}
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
  const { words } = useLocale();
  const { navigate } = useNavigation();
  return (
    <Section title={words.settings.reminders}>
      {canDeliverReminders ? (
        <ReminderNotice />
      ) : (
        <Banner glyph={Info} tone="neutral" message={words.reminders.phoneOnly} />
      )}
      <SettingsCard>
        <TimeSetting setting="reminderTime" />
        <Divider />
        <WeekdaySetting />
        <Divider />
        <TimeSetting setting="weeklyTime" />
        <Divider />
        <Tappable onPress={() => navigate('Upcoming')}>
          <SettingRow label={words.reminders.upcoming} glyph={ChevronRight} />
        </Tappable>
      </SettingsCard>
    </Section>
  );
}
