import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { styled } from 'styled-components/native';

import { Chips, optionsOf } from '@/components/ui/Chips';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Stack } from '@/components/ui/layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useStore } from '@/services/state/store';
import { strings } from '@/utils/locale/en';
import { VOLUME_UNITS } from '@/utils/records/schema';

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
