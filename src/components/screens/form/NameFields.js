import { styled } from 'styled-components/native';

import { Fill, Row, Stack } from '@/components/ui/layout';
import { TextField } from '@/components/ui/TextField';
import { EarlierValues, NameSuggestions } from './Suggestions';
import { SwatchChoice } from './SwatchChoice';

const Pair = styled(Row)`
  align-items: flex-start;
`;

/** @param {{ form: import('./useProductForm').Form }} props */
export function NameFields({ form }) {
  /** @param {string} field */
  const thenTo = (field) =>
    /** @type {const} */ ({
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.focus(field),
    });

  return (
    <Stack gap="sm">
      <TextField
        {...form.textProps('name')}
        {...thenTo('brand')}
        autoFocus={!form.isEditing && !form.repurchased}
      />
      {form.suggestsFor === 'name' && <NameSuggestions form={form} />}
      <Pair gap="sm">
        <Fill>
          <TextField {...form.textProps('brand')} {...thenTo('shade')} />
        </Fill>
        <Fill>
          <TextField {...form.textProps('shade')} />
        </Fill>
      </Pair>
      {form.suggestsFor === 'brand' && <EarlierValues form={form} field="brand" />}
      <SwatchChoice form={form} />
    </Stack>
  );
}
