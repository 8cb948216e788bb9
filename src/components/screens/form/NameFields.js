import { styled } from 'styled-components/native';

import { Row, Stack } from '@/components/ui/layout';
import { TextField } from '@/components/ui/TextField';
import { EarlierValues, NameSuggestions } from './Suggestions';
import { SwatchChoice } from './SwatchChoice';

const Pair = styled(Row)`
  align-items: flex-start;
`;

/** @param {{ form: import('./useProductForm').Form }} props */
export function NameFields({ form }) {
  const isMakeup = form.draft.category === 'makeup';

  /** @param {string} field */
  const thenTo = (field) =>
    /** @type {const} */ ({
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.focus(field),
    });

  return (
    <Stack gap="sm">
      <Pair gap="sm">
        <Stack style={{ flex: 3 }}>
          <TextField
            {...form.textProps('name')}
            {...thenTo('brand')}
            autoFocus={!form.isEditing && !form.repurchased}
          />
        </Stack>
        <Stack style={{ flex: 2 }}>
          <TextField {...form.textProps('brand')} {...(isMakeup && thenTo('shade'))} />
        </Stack>
      </Pair>
      {form.suggestsFor === 'name' && <NameSuggestions form={form} />}
      {form.suggestsFor === 'brand' && <EarlierValues form={form} field="brand" />}
      {isMakeup && <TextField {...form.textProps('shade')} />}
      {(isMakeup || form.draft.swatch) && <SwatchChoice form={form} />}
    </Stack>
  );
}
