import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { styled } from 'styled-components/native';

import { useStore } from '../../../services/store';
import { VOLUME_UNITS } from '../../../utils/schema';
import { strings } from '../../../utils/strings';
import { Chips, optionsOf } from '../../ui/Chips';
import { Field } from '../../ui/Field';
import { Icon } from '../../ui/Icon';
import { Stack } from '../../ui/layout';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';

const UNIT_OPTIONS = optionsOf(VOLUME_UNITS, strings.units);

const Toggle = styled(Tappable)`
  flex-direction: row;
  align-items: center;
  justify-content: space-between;
`;

/**
 * @param {{
 *   form: import('./useProductForm').Form, isOpen: boolean, onToggle: () => void,
 *   belowBarcode: import('react').ReactNode,
 * }} props
 */
export function DetailFields({ form, isOpen, onToggle, belowBarcode }) {
  const { draft, change } = form;
  const { fields } = strings;
  const locations = useStore((state) => state.locations);
  return (
    <Stack gap="lg">
      <Toggle aria-expanded={isOpen} onPress={onToggle}>
        <Text preset="heading">{strings.form.moreDetails}</Text>
        <Icon glyph={isOpen ? ChevronUp : ChevronDown} color="accent" />
      </Toggle>
      {isOpen && (
        <>
          <TextField {...form.textProps('brand')} autoCapitalize="words" />
          <TextField {...form.textProps('shade')} autoCapitalize="words" />
          <TextField {...form.textProps('texture')} />
          <Stack gap="sm">
            <TextField {...form.textProps('volume')} inputMode="decimal" />
            <Chips
              label={fields.volumeUnit}
              options={UNIT_OPTIONS}
              value={draft.volumeUnit}
              onChange={(volumeUnit) => change({ volumeUnit })}
            />
          </Stack>
          {locations.length > 0 && (
            <Field label={fields.locationId}>
              <Chips
                label={fields.locationId}
                options={locations.map(({ id, name }) => ({ value: id, label: name }))}
                value={draft.locationId}
                onChange={(locationId) => change({ locationId })}
                onClear={() => change({ locationId: null })}
              />
            </Field>
          )}
          <TextField
            {...form.textProps('newLocation')}
            placeholder={strings.form.locationExample}
          />
          <TextField {...form.textProps('barcode')} inputMode="numeric" />
          {belowBarcode}
          <TextField {...form.textProps('notes')} multiline autoCorrect />
        </>
      )}
    </Stack>
  );
}
