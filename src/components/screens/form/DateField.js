import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { styled } from 'styled-components/native';

import { formatDay } from '../../../utils/formats';
import { strings } from '../../../utils/strings';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chips';
import { Icon } from '../../ui/Icon';
import { Stack, Wrap } from '../../ui/layout';
import { PickerButton } from '../../ui/PickerButton';
import { TextField } from '../../ui/TextField';

const Centred = styled(Stack)`
  align-items: center;
`;

/**
 * Takes a date as the pack prints it, and says in words how it was read.
 * @param {{
 *   form: import('./useProductForm').Form, field: import('../../../utils/typedDate').DateField,
 *   hint: string,
 * }} props
 */
export function DateField({ form, field, hint }) {
  const { draft, reading, today } = form;
  const day = reading.dates[field];
  const inWords = day && formatDay(day);
  const echo = inWords === draft[field] ? null : inWords;
  const choices = reading.choices[field];
  const isOpened = field === 'openedDate';

  /** @param {string} picked */
  const pick = (picked) => form.change({ [field]: formatDay(picked) });

  const buttons = (
    <>
      {isOpened && !draft[field] && (
        <Button preset="plain" label={strings.form.today} onPress={() => pick(today)} />
      )}
      <PickerButton
        mode="date"
        label={strings.form.calendar[field]}
        value={day ?? today}
        latest={isOpened ? today : undefined}
        onPick={pick}
      >
        <Centred>
          <Icon glyph={CalendarDays} color="accent" />
        </Centred>
      </PickerButton>
    </>
  );

  return (
    <Stack gap="sm">
      <TextField
        {...form.textProps(field)}
        hint={choices ? strings.errors.dateAmbiguous : (echo ?? hint)}
        autoCapitalize="none"
        keyboardType="numbers-and-punctuation"
        after={buttons}
      />
      {choices && (
        <Wrap gap="sm">
          {choices.map((choice) => (
            <Chip key={choice} label={formatDay(choice)} onPress={() => pick(choice)} />
          ))}
        </Wrap>
      )}
    </Stack>
  );
}
