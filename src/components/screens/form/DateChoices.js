import { Chip } from '@/components/ui/Chips';
import { Wrap } from '@/components/ui/layout';
import { useLocale } from '@/components/ui/useLocale';

/**
 * A button for each day that the typed text may mean.
 * @param {{
 *   form: import('./useProductForm').Form, field: import('@/utils/form/draft').DateField,
 * }} props
 */
export function DateChoices({ form, field }) {
  const { format } = useLocale();
  return (
    <Wrap gap="sm">
      {form.reading.choices[field]?.map((choice) => (
        <Chip
          key={choice.day}
          label={format.entry(choice)}
          onPress={() => form.change({ [field]: choice })}
        />
      ))}
    </Wrap>
  );
}
