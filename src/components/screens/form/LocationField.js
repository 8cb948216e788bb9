import { Chips } from '@/components/ui/Chips';
import { Field } from '@/components/ui/Field';
import { Strip } from '@/components/ui/Strip';
import { useLocale } from '@/components/ui/useLocale';
import { useStore } from '@/services/state/store';

/**
 * The locations, once there are any. A new one is named under More details.
 * @param {{ form: import('./useProductForm').Form }} props
 */
export function LocationField({ form }) {
  const { words } = useLocale();
  const locations = useStore((state) => state.locations);
  if (locations.length === 0) return null;
  const isKept = (/** @type {{ id: string }} */ { id }) => Number(id === form.start.locationId);
  return (
    <Field label={words.fields.locationId}>
      <Chips
        layout={Strip}
        label={words.fields.locationId}
        // The one that it starts with leads, so that the user sees it.
        options={[...locations]
          .sort((a, b) => isKept(b) - isKept(a))
          .map(({ id, name }) => ({ value: id, label: name }))}
        value={form.draft.locationId}
        onChange={(locationId) => form.change({ locationId })}
        onClear={() => form.change({ locationId: null })}
      />
    </Field>
  );
}
