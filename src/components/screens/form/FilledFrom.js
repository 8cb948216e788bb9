import { styled } from 'styled-components/native';

import { Button } from '@/components/ui/Button';
import { Fill, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/components/ui/useLocale';
import { color } from '@/styles/themes';
import { radius, space } from '@/styles/tokens';
import { fullName } from '@/utils/locale/display';

const Line = styled(Row)`
  padding: ${space.xs}px ${space.xs}px ${space.xs}px ${space.md}px;
  border-radius: ${radius.md}px;
  background-color: ${color('sunken')};
`;

/**
 * Says what was filled in from another product, and takes it back.
 * @param {{ form: import('./useProductForm').Form }} props
 */
export function FilledFrom({ form }) {
  const { words } = useLocale();
  const labels = { ...words.fields, hasNoDate: words.form.noDate };
  return form.credits.map(({ kind, product, fields }) => (
    <Line key={kind} gap="xs" aria-live="polite">
      <Fill>
        <Text preset="small">
          {words.form.filledFrom(
            fullName(product),
            fields.map((field) => labels[field]),
          )}
        </Text>
      </Fill>
      <Button preset="plain" label={words.form.clear} onPress={() => form.clearSource(kind)} />
    </Line>
  ));
}
