import * as fc from 'fast-check';

import { instantOf } from '@/utils/calendar/days';
import { collect } from '@/utils/inventory/collect';
import { withSettings } from '@/utils/reminders/changeOfTime';
import { planReminders } from '@/utils/reminders/plan';
import { TODAY } from '../../support/products';
import { check } from '../../support/property';
import { entriesOf } from '../../support/records';

const [SUNDAY, TUESDAY, FRIDAY] = [0, 2, 5];
const NOON = instantOf(TODAY, '12:00').getTime();

/** When the next summary comes, after these changes at noon on a Tuesday. */
function nextSummary(stored, ...changes) {
  const settings = changes.reduce(
    (before, change, index) =>
      withSettings({ products: [], settings: before }, change, new Date(NOON + index * 1000)),
    collect(entriesOf({ settings: stored })).settings,
  );
  return planReminders({ products: [], settings }, new Date(NOON + 60_000))[0].fireAt;
}

test('the summary’s day and time give the same in either order', () => {
  const day = fc.constantFrom(SUNDAY, TUESDAY, FRIDAY);
  const time = fc.constantFrom('08:00', '09:00', '19:00', '20:00');
  const choice = fc.record({ weeklyDay: day, weeklyTime: time });
  check(
    fc.property(choice, choice, (stored, { weeklyDay, weeklyTime }) => {
      expect(nextSummary(stored, { weeklyDay }, { weeklyTime })).toBe(
        nextSummary(stored, { weeklyTime }, { weeklyDay }),
      );
    }),
    300,
  );
});

test('a move to this evening brings it this evening', () =>
  expect(
    nextSummary(
      { weeklyDay: SUNDAY, weeklyTime: '09:00' },
      { weeklyDay: TUESDAY },
      { weeklyTime: '20:00' },
    ),
  ).toBe(instantOf(TODAY, '20:00').getTime()));

test('this morning’s does not come again by way of another day', () =>
  expect(
    nextSummary(
      { weeklyDay: TUESDAY, weeklyTime: '09:00' },
      { weeklyDay: FRIDAY },
      { weeklyTime: '20:00' },
      { weeklyDay: TUESDAY },
    ),
  ).toBe(instantOf('2027-01-12', '20:00').getTime()));
