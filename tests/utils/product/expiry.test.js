import * as fc from 'fast-check';

import { dayOf, daysBetween, instantOf, isDay, plusDays, plusMonths } from '@/utils/calendar/days';
import { decidingField, expiryOf, sharePassed, tiersOn } from '@/utils/product/expiry';
import { format } from '../../support/english';
import { product, TODAY } from '../../support/products';
import { anyDay, check, dayAt } from '../../support/property';
import { setTimeZone, ZONES } from '../../support/timeZone';

test.each([
  [
    { shelfLifeDate: '2027-03-01', paoMonths: 12, openedDate: TODAY },
    '2027-03-01',
    'shelfLifeDate',
  ],
  [{ shelfLifeDate: '2030-01-01', paoMonths: 12, openedDate: TODAY }, '2028-01-05', 'paoMonths'],
  [{ paoMonths: 6, openedDate: '2026-08-31' }, '2027-02-28', 'paoMonths'],
  [{ paoMonths: 6, openedDate: '2027-08-31' }, '2028-02-29', 'paoMonths'],
  [{ paoMonths: 6, openedDate: '2026-12-01', state: 'idle' }, '2027-06-01', 'paoMonths'],
  [{ shelfLifeDate: '2030-01-01', paoMonths: 6 }, '2030-01-01', 'shelfLifeDate'],
  [{ paoMonths: 6, state: 'idle' }, null, null],
])('%j expires on %s', (fields, expiry, decidedBy) => {
  expect(expiryOf(product(fields))).toBe(expiry);
  expect(decidingField(product(fields))).toBe(decidedBy);
});

test.each([
  ['2027-01-02', 'expired', 'Expired 3 days ago'],
  ['2027-01-04', 'expired', 'Expired 1 day ago'],
  ['2027-01-05', 'nearExpiry', 'Expires today'],
  ['2027-01-06', 'nearExpiry', '1 day left'],
  ['2027-01-12', 'nearExpiry', '7 days left'],
  ['2027-01-13', 'urgent', '8 days left'],
  ['2027-02-04', 'urgent', '30 days left'],
  ['2027-02-05', 'watch', '31 days left'],
  ['2027-04-05', 'watch', '90 days left'],
  ['2027-04-06', 'safe', '91 days left'],
  [null, 'undated', 'Set when opened'],
])('an expiry of %s is %s: %s', (shelfLifeDate, tier, words) => {
  expect(tiersOn(TODAY)(product({ shelfLifeDate, paoMonths: 6 }))).toBe(tier);
  expect(format.timeLeft({ shelfLifeDate, paoMonths: 6 }, TODAY)).toBe(words);
});

test.each([
  [{ openedDate: '2026-12-05', paoMonths: 2 }, 0.5],
  [{ shelfLifeDate: '2027-01-08', purchaseDate: '2026-11-09' }, 0.95],
  [{ shelfLifeDate: '2027-01-15', createdAt: '2027-01-09T12:00:00Z' }, 0],
  [{ shelfLifeDate: '2020-01-01' }, 1],
  [{ paoMonths: 6 }, null],
])('of the time of %j, %s has passed', (fields, share) =>
  expect(sharePassed(product(fields), TODAY)).toBe(share),
);

test.each(['2027-02-29', '2027-04-31', '2027-13-01', '2027-1-05', '0027-01-05', ''])(
  '%j is not a day',
  (text) => expect(isDay(text)).toBe(false),
);

describe.each(ZONES)('in %s', (zone) => {
  beforeEach(() => setTimeZone(zone));
  const offset = fc.integer({ min: -2000, max: 4000 });

  test('days add and subtract as on a calendar', () =>
    check(
      fc.property(offset, offset, (from, to) => {
        expect(daysBetween(dayAt(from), dayAt(to))).toBe(to - from);
        expect(plusDays(dayAt(from), to - from)).toBe(dayAt(to));
        expect(dayOf(instantOf(dayAt(from), '00:00'))).toBe(dayAt(from));
      }),
    ));

  test('months clamp to the end of the month', () =>
    check(
      fc.property(anyDay(-2000, 2000), fc.integer({ min: 1, max: 60 }), (day, months) => {
        const [year, month, date] = day.split('-').map(Number);
        const same = Date.UTC(year, month - 1 + months, date);
        const last = Date.UTC(year, month + months, 0);
        expect(plusMonths(day, months)).toBe(
          new Date(Math.min(same, last)).toISOString().slice(0, 10),
        );
      }),
    ));

  test('the expiry is the earlier of the two dates', () =>
    check(
      fc.property(
        anyDay(-500, 2000),
        anyDay(-900, 0),
        fc.integer({ min: 1, max: 60 }),
        (shelfLifeDate, openedDate, paoMonths) => {
          const [earlier] = [shelfLifeDate, plusMonths(openedDate, paoMonths)].sort();
          expect(expiryOf({ shelfLifeDate, openedDate, paoMonths })).toBe(earlier);
        },
      ),
    ));
});
