import Clock from 'lucide-react-native/icons/clock';

import { Banner } from '@/components/ui/Banner';
import { Chips, optionsOf } from '@/components/ui/Chips';
import { Field } from '@/components/ui/Field';
import { Stack } from '@/components/ui/layout';
import { TextField } from '@/components/ui/TextField';
import { formatExpiry, formatTimeLeft } from '@/utils/locale/display';
import { strings } from '@/utils/locale/en';
import { expiryOf } from '@/utils/product/expiry';
import { CATEGORIES, STATES } from '@/utils/records/schema';
import { DateField } from './DateField';
import { MadeOnChoices } from './MadeOnChoices';

const CATEGORY_OPTIONS = optionsOf(CATEGORIES, strings.categories);
const STATE_OPTIONS = optionsOf(STATES, strings.states);
const PAO_OPTIONS = [3, 6, 12, 18, 24, 36].map((months) => ({
  value: months,
  label: strings.form.paoChip(months),
  spokenLabel: strings.form.months(months),
}));

/** @param {{ form: import('./useProductForm').Form, isEditing: boolean }} props */
export function QuickFields({ form, isEditing }) {
  const { draft, reading, today, change } = form;
  const { fields } = strings;
  const { paoMonths } = reading.dates;
  const expiry = expiryOf(reading.dates);
  return (
    <Stack gap="lg">
      <TextField
        {...form.textProps('name')}
        autoFocus={!isEditing}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <Field label={fields.category} error={form.errorOf('category')}>
        <Chips
          label={fields.category}
          options={CATEGORY_OPTIONS}
          value={draft.category}
          onChange={(category) => change({ category })}
        />
      </Field>
      <DateField form={form} field="shelfLifeDate" hint={strings.form.shelfLifeHint}>
        <MadeOnChoices form={form} />
      </DateField>
      <TextField
        {...form.textProps('paoMonths')}
        hint={paoMonths ? strings.form.months(paoMonths) : strings.form.paoHint}
        placeholder={strings.form.paoOther}
        inputMode="numeric"
        above={
          <Chips
            options={PAO_OPTIONS}
            value={paoMonths}
            onChange={(months) => change({ paoMonths: String(months) })}
            onClear={() => change({ paoMonths: '' })}
          />
        }
      />
      <DateField form={form} field="openedDate" hint={strings.form.openedHint} />
      {isEditing && (
        <Field label={fields.state}>
          <Chips
            label={fields.state}
            options={STATE_OPTIONS}
            value={draft.state}
            onChange={(state) => change({ state })}
          />
        </Field>
      )}
      {expiry && (
        <Banner
          glyph={Clock}
          tone={expiry < today ? 'danger' : 'neutral'}
          title={formatExpiry(reading.dates, today)}
          message={formatTimeLeft(reading.dates, today)}
        />
      )}
    </Stack>
  );
}
