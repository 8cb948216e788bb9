import { Chip } from '@/components/ui/Chips';
import { Wrap } from '@/components/ui/layout';
import { formatEntry } from '@/utils/locale/display';

/**
 * A button for each day that the typed text may mean.
 * @param {{
 *   form: import('./useProductForm').Form, field: import('@/utils/form/draft').DateField,
 * }} props
 */
export function DateChoices({ form, field }) {
  return (
    <Wrap gap="sm">
      {form.reading.choices[field]?.map((choice) => (
        <Chip
          key={choice.day}
          label={formatEntry(choice)}
          onPress={() => form.change({ [field]: choice })}
        />
      ))}
    </Wrap>
  );
}
