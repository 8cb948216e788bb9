import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { styled } from 'styled-components/native';

import { Icon } from '@/components/ui/Icon';
import { Stack } from '@/components/ui/layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/components/ui/useLocale';
import { fieldsIn } from '@/utils/product/fields';
import { FieldControl } from './FieldControl';

const Toggle = styled(Tappable)`
  flex-direction: row;
  align-items: center;
  justify-content: space-between;
`;

/**
 * An optional part of the form, folded away until the user wants it.
 * @param {{
 *   form: import('./useProductForm').Form, section: Exclude<import('@/utils/product/fields').Section, 'quick'>,
 *   isOpen: boolean, onToggle: () => void,
 * }} props
 */
export function FormSection({ form, section, isOpen, onToggle }) {
  const { words } = useLocale();
  return (
    <Stack gap="lg">
      <Toggle aria-expanded={isOpen} onPress={onToggle}>
        <Text preset="heading">{words.form.sections[section]}</Text>
        <Icon glyph={isOpen ? ChevronUp : ChevronDown} color="accent" />
      </Toggle>
      {isOpen &&
        fieldsIn(section, form.draft.category).map((field) => (
          <FieldControl key={field} form={form} field={field} />
        ))}
    </Stack>
  );
}
