import { Chip } from '@/components/ui/Chips';
import { Wrap } from '@/components/ui/layout';
import { useLocale } from '@/components/ui/useLocale';

/**
 * A button for each day or currency that a field's text may mean.
 * @param {{ form: import('./useProductForm').Form, field: import('@/utils/form/draft').TypedField }} props
 */
export function Choices({ form, field }) {
  const { format } = useLocale();
  const choices = form.reading.choices[field];
  if (!choices) return null;
  return (
    <Wrap gap="sm">
      {choices.map(({ field: answered, entry }) => (
        <Chip
          key={format.entry(entry)}
          label={format.entry(entry)}
          onPress={() => form.change({ [answered]: entry })}
        />
      ))}
    </Wrap>
  );
}
