import { formatEntry } from '../../../utils/formats';
import { Chip } from '../../ui/Chips';
import { Wrap } from '../../ui/layout';

/**
 * A button for each day that the typed text may mean.
 * @param {{
 *   form: import('./useProductForm').Form, field: import('../../../utils/productDraft').DateField,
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
