import { Chips, optionsOf } from '@/components/ui/Chips';
import { Field } from '@/components/ui/Field';
import { Stack } from '@/components/ui/layout';
import { TextField } from '@/components/ui/TextField';
import { useLocale } from '@/components/ui/useLocale';
import { useStore } from '@/services/state/store';
import { fieldsWith } from '@/utils/form/fields';
import { VOLUME_UNITS } from '@/utils/records/schema';
import { LookupBanner } from './LookupBanner';

/** @import { FieldName } from '@/utils/form/fields' */

/** @typedef {{ form: import('./useProductForm').Form }} ControlProps */

/** @param {ControlProps} props */
function VolumeControl({ form }) {
  const { words } = useLocale();
  return (
    <Stack gap="sm">
      <TextField {...form.textProps('volume')} />
      <Chips
        label={words.fields.volumeUnit}
        options={optionsOf(VOLUME_UNITS, words.units)}
        value={form.draft.volumeUnit}
        onChange={(volumeUnit) => form.change({ volumeUnit })}
      />
    </Stack>
  );
}

/** @param {ControlProps} props */
function LocationControl({ form }) {
  const { words } = useLocale();
  const locations = useStore((state) => state.locations);
  return (
    <>
      {locations.length > 0 && (
        <Field label={words.fields.locationId}>
          <Chips
            label={words.fields.locationId}
            options={locations.map(({ id, name }) => ({ value: id, label: name }))}
            value={form.draft.locationId}
            onChange={(locationId) => form.change({ locationId })}
            onClear={() => form.change({ locationId: null })}
          />
        </Field>
      )}
      <TextField {...form.textProps('newLocation')} placeholder={words.form.locationExample} />
    </>
  );
}

/** @param {ControlProps} props */
function BarcodeControl({ form }) {
  return (
    <>
      <TextField {...form.textProps('barcode')} />
      {!form.isScanned && <LookupBanner form={form} />}
    </>
  );
}

/**
 * The fields that need more than a text box.
 * @type {Partial<Record<FieldName, import('react').ComponentType<ControlProps>>>}
 */
const CONTROLS = { volume: VolumeControl, locationId: LocationControl, barcode: BarcodeControl };

/**
 * Nothing for a picked field that is part of another's control.
 * @param {ControlProps & { field: FieldName }} props
 */
export function FieldControl({ form, field }) {
  const Control = CONTROLS[field];
  if (Control) return <Control form={form} />;
  const typed = fieldsWith('read').find((name) => name === field);
  return typed && <TextField {...form.textProps(typed)} />;
}
