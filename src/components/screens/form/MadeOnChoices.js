import { Chip, Chips } from '@/components/ui/Chips';
import { Field } from '@/components/ui/Field';
import { Wrap } from '@/components/ui/layout';
import { formatShelfLife } from '@/utils/locale/display';
import { strings } from '@/utils/locale/en';
import { SHELF_MONTHS } from '@/utils/product/expiry';

/**
 * Offers to take a past date as the made-on date, and then how long to count from it.
 * @param {{ form: import('./useProductForm').Form }} props
 */
export function MadeOnChoices({ form: { draft, reading, change } }) {
  const { ifMadeOn, isMadeOn } = reading.known.shelfLifeDate ?? {};
  if (ifMadeOn) {
    return (
      <Wrap>
        <Chip
          label={strings.form.isMadeOn}
          onPress={() => change({ shelfLifeDate: { day: ifMadeOn, isMadeOn: true } })}
        />
      </Wrap>
    );
  }
  if (!isMadeOn) return null;
  return (
    <Field label={strings.form.keepsFor} hint={formatShelfLife(reading.dates) ?? undefined}>
      <Chips
        label={strings.form.keepsFor}
        options={SHELF_MONTHS.map((value) => ({
          value,
          label: strings.form.months(value),
          spokenLabel: strings.form.monthsSealed(value),
        }))}
        value={draft.shelfMonths}
        onChange={(shelfMonths) => change({ shelfMonths })}
      />
    </Field>
  );
}
