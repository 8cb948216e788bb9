import { SHELF_MONTHS } from '../../../utils/expiry';
import { formatShelfLife } from '../../../utils/formats';
import { strings } from '../../../utils/strings';
import { Chip, Chips } from '../../ui/Chips';
import { Field } from '../../ui/Field';
import { Wrap } from '../../ui/layout';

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
