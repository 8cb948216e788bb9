import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { styled, useTheme } from 'styled-components/native';

import { space } from '@/styles/tokens';
import { dayOf, instantOf, makeDay, timeOf } from '@/utils/calendar/days';
import { Dialog } from './Dialog';
import { Stack } from './layout';
import { Tappable } from './Tappable';
import { useLocale } from './useLocale';

// A time needs some day to stand on. No country changes its clocks on this one. It is of this year
// because Hermes gives every date today's offset, while the picker knows each zone's history.
const plainDay = () => makeDay(new Date().getFullYear(), 1, 10);

const Target = styled(Tappable)`
  justify-content: center;
`;

// iOS's calendar needs the dialog's whole width.
const Centred = styled(Stack)`
  align-items: center;
  margin: 0 -${space.xl}px;
`;

/**
 * Makes its children open the system's calendar or clock.
 * @param {{
 *   mode: 'date' | 'time', label: string, value: string, latest?: string,
 *   onPick: (value: string) => void, children: import('react').ReactNode,
 * }} props `value` is a Day or a Time, and `latest` a Day.
 */
export function PickerButton({ mode, label, value, latest, onPick, children }) {
  const { words, tag } = useLocale();
  const { colors, isDark } = useTheme();
  const [pending, setPending] = useState(/** @type {Date | null} */ (null));
  const maximumDate = latest ? instantOf(latest, '23:59') : undefined;

  /** @param {Date} picked */
  function finish(picked) {
    setPending(null);
    onPick(mode === 'date' ? dayOf(picked) : timeOf(picked));
  }

  function open() {
    Keyboard.dismiss();
    const start = mode === 'date' ? instantOf(value) : instantOf(plainDay(), value);
    // Android's picker is a dialog of its own. iOS's is a view, and needs one around it.
    if (Platform.OS !== 'android') return setPending(start);
    DateTimePickerAndroid.open({
      mode,
      value: start,
      maximumDate,
      onValueChange: (_, picked) => finish(picked),
    });
  }

  return (
    <>
      <Target
        aria-label={label}
        aria-valuetext={mode === 'time' ? value : undefined}
        onPress={open}
      >
        {children}
      </Target>
      {pending && (
        <Dialog
          title={label}
          confirm={{ label: words.actions.done, onPress: () => finish(pending) }}
          onCancel={() => setPending(null)}
        >
          <Centred>
            <DateTimePicker
              mode={mode}
              display={mode === 'date' ? 'inline' : 'spinner'}
              value={pending}
              locale={tag}
              maximumDate={maximumDate}
              accentColor={colors.accent}
              themeVariant={isDark ? 'dark' : 'light'}
              onValueChange={(_, picked) => setPending(picked)}
            />
          </Centred>
        </Dialog>
      )}
    </>
  );
}
