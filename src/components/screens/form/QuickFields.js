import Clock from 'lucide-react-native/icons/clock';

import { Banner } from '@/components/ui/Banner';
import { Chips, optionsOf } from '@/components/ui/Chips';
import { Field } from '@/components/ui/Field';
import { Stack } from '@/components/ui/layout';
import { TextField } from '@/components/ui/TextField';
import { useLocale } from '@/components/ui/useLocale';
import { expiryOf } from '@/utils/product/expiry';
import { CATEGORIES, STATES } from '@/utils/records/schema';
import { DateField } from './DateField';
import { MadeOnChoices } from './MadeOnChoices';

const USUAL_PERIODS = [3, 6, 12, 18, 24, 36];

/** @param {{ form: import('./useProductForm').Form, isEditing: boolean }} props */
export function QuickFields({ form, isEditing }) {
  const { words, format } = useLocale();
  const { draft, reading, today, change } = form;
  const { fields } = words;
  const { paoMonths } = reading.values;
  const expiry = expiryOf(reading.values);
  return (
    <Stack gap="lg">
      <TextField {...form.textProps('name')} autoFocus={!isEditing} returnKeyType="done" />
      <Field label={fields.category} error={form.errorOf('category')}>
        <Chips
          label={fields.category}
          options={optionsOf(CATEGORIES, words.categories)}
          value={draft.category}
          onChange={(category) => change({ category })}
        />
      </Field>
      <DateField form={form} field="shelfLifeDate" hint={words.form.shelfLifeHint}>
        <MadeOnChoices form={form} />
      </DateField>
      <TextField
        {...form.textProps('paoMonths')}
        hint={paoMonths ? words.form.months(paoMonths) : words.form.paoHint}
        placeholder={words.form.paoOther}
        above={
          <Chips
            options={USUAL_PERIODS.map((months) => ({
              value: months,
              label: words.form.paoChip(months),
              spokenLabel: words.form.months(months),
            }))}
            value={paoMonths}
            onChange={(months) => change({ paoMonths: String(months) })}
            onClear={() => change({ paoMonths: '' })}
          />
        }
      />
      <DateField form={form} field="openedDate" hint={words.form.openedHint} />
      {isEditing && (
        <Field label={fields.state}>
          <Chips
            label={fields.state}
            options={optionsOf(STATES, words.states)}
            value={draft.state}
            onChange={(state) => change({ state })}
          />
        </Field>
      )}
      {expiry && (
        <Banner
          glyph={Clock}
          tone={expiry < today ? 'danger' : 'neutral'}
          title={format.expiry(reading.values, today)}
          message={format.timeLeft(reading.values, today)}
        />
      )}
    </Stack>
  );
}
