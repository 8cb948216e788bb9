import { Chip, Chips } from '@/components/ui/Chips';
import { Field } from '@/components/ui/Field';
import { Wrap } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/components/ui/useLocale';
import { SHELF_MONTHS } from '@/utils/product/expiry';

/**
 * Offers to take a past date as the made-on date, and then how long to count from it.
 * @param {{ form: import('./useProductForm').Form }} props
 */
export function MadeOnChoices({ form: { draft, reading, change } }) {
  const { words, format } = useLocale();
  const { ifMadeOn, isMadeOn } = reading.known.shelfLifeDate ?? {};
  if (ifMadeOn) {
    return (
      <Wrap>
        <Chip
          label={words.form.isMadeOn}
          onPress={() => change({ shelfLifeDate: { day: ifMadeOn, isMadeOn: true } })}
        />
      </Wrap>
    );
  }
  const { madeDate } = reading.values;
  if (!madeDate) return null;
  if (!isMadeOn) {
    return (
      <Text preset="small" color="muted">
        {words.form.madeOn(format.day(madeDate))}
      </Text>
    );
  }
  return (
    <Field label={words.form.keepsFor} hint={format.shelfLife(reading.values) ?? undefined}>
      <Chips
        label={words.form.keepsFor}
        options={SHELF_MONTHS.map((value) => ({
          value,
          label: words.form.months(value),
          spokenLabel: words.form.monthsSealed(value),
        }))}
        value={draft.shelfMonths}
        onChange={(shelfMonths) => change({ shelfMonths })}
      />
    </Field>
  );
}
