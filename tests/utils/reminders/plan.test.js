import { dayOf, timeOf } from '@/utils/calendar/days';
import { planReminders } from '@/utils/reminders/plan';
import { format } from '../../support/english';
import { collectionOf } from '../../support/products';
import { dayAt } from '../../support/property';
import { productRecord } from '../../support/records';
import { setTimeZone } from '../../support/timeZone';

const plan = (products, now = '2027-01-05T10:00', settings = {}) =>
  planReminders(
    collectionOf({ products: products.map(productRecord), settings }),
    new Date(now),
  ).map(format.reminder);
const ofKind = (kind, reminders) => reminders.filter(({ id }) => id.startsWith(kind));
const when = ({ fireAt }) => `${dayOf(new Date(fireAt))} ${timeOf(new Date(fireAt))}`;
const times = (...args) => ofKind('reminder', plan(...args)).map(when);

test('offsets in the past are skipped', () =>
  expect(times([{ openedDate: '2026-11-01', paoMonths: 3 }])).toEqual([
    '2027-01-18 09:00',
    '2027-01-25 09:00',
  ]));

test.each([
  ['08:59', '2027-01-05 09:00'],
  ['09:00', '2027-01-21 09:00'],
  ['09:01', '2027-01-21 09:00'],
])('saved at %s with 30 days left, the first is at %s', (time, first) =>
  expect(times([{ shelfLifeDate: '2027-02-04' }], `2027-01-05T${time}`)[0]).toBe(first),
);

test('the time stays local when the clocks change', () => {
  setTimeZone('Europe/Berlin');
  const last = ofKind('reminder', plan([{ shelfLifeDate: '2027-04-04' }])).at(-1);
  expect(new Date(last.fireAt).toISOString()).toBe('2027-03-28T07:00:00.000Z');
});

test('finished and undated products get none', () =>
  expect(
    times([
      { shelfLifeDate: dayAt(40), state: 'usedUp' },
      { shelfLifeDate: dayAt(40), state: 'discarded' },
      { paoMonths: 1 },
    ]),
  ).toEqual([]));

test('ten products that expire on one day share three notifications, which name them all', () => {
  const names = [...'ABCDEFGHIJ'];
  const reminders = ofKind(
    'reminder',
    plan(names.map((name) => ({ name, shelfLifeDate: dayAt(40) }))),
  );
  expect(reminders).toMatchObject(
    [30, 14, 7].map((days) => ({
      title: '10 products to use soon',
      body: `${days} days left: ${names.join(', ')}`,
      productId: null,
    })),
  );
});

test('a day with several offsets lists the soonest first', () => {
  const [first] = plan([
    { name: 'Later', shelfLifeDate: dayAt(31) },
    { name: 'Lipstick', brand: 'MAC', shade: '02', shelfLifeDate: dayAt(8) },
  ]);
  expect(first.body).toBe('7 days left: MAC Lipstick (02)\n30 days left: Later');
});

test('each of the eight summaries counts as of its own date', () =>
  expect(
    ofKind('summary', plan([{ shelfLifeDate: '2027-02-14' }])).map((summary) => [
      when(summary),
      summary.body,
    ]),
  ).toEqual([
    ['2027-01-10 20:00', 'All good'],
    ...['01-17', '01-24', '01-31', '02-07', '02-14'].map((day) => [
      `2027-${day} 20:00`,
      '1 expiring within 30 days, 0 expired',
    ]),
    ...['02-21', '02-28'].map((day) => [
      `2027-${day} 20:00`,
      '0 expiring within 30 days, 1 expired',
    ]),
  ]));

test.each([
  ['2027-01-09', '0 expiring within 30 days, 1 expired'],
  ['2027-01-10', '1 expiring within 30 days, 0 expired'],
  ['2027-02-09', '1 expiring within 30 days, 0 expired'],
  ['2027-02-10', 'All good'],
])('the summary of 10 January counts an expiry on %s as: %s', (shelfLifeDate, body) =>
  expect(ofKind('summary', plan([{ shelfLifeDate }]))[0].body).toBe(body),
);

test('the notice comes just before the ninth summary when every reminder fits', () =>
  expect(ofKind('notice', plan([{ shelfLifeDate: dayAt(400) }])).map(when)).toEqual([
    '2027-03-07 19:59',
  ]));

test.each([5, 1])(
  '150 products %i days apart: at most 60, and none missing before the notice',
  (step) => {
    const daysLeft = Array.from({ length: 150 }, (_, index) => 1 + index * step);
    const reminders = plan(daysLeft.map((days) => ({ shelfLifeDate: dayAt(days) })));
    const notice = when(ofKind('notice', reminders)[0]);
    const due = daysLeft
      .flatMap((days) => [30, 14, 7].map((before) => `${dayAt(days - before)} 09:00`))
      .filter((time) => time > '2027-01-05 10:00' && time < notice);

    expect(reminders).toHaveLength(60);
    expect(due.length).toBeGreaterThan(30);
    expect(ofKind('reminder', reminders).map(when)).toEqual(expect.arrayContaining(due));
  },
);
