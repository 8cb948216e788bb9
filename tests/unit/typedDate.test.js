import * as fc from 'fast-check';

import { isDay } from '../../src/utils/days';
import { formatDay } from '../../src/utils/formats';
import { readDate } from '../../src/utils/typedDate';
import { TODAY } from '../support/products';
import { anyDay, check } from '../support/property';
import { setTimeZone, ZONES } from '../support/timeZone';

const shelfLife = (text) => readDate(text, 'shelfLifeDate', TODAY);
const opened = (text) => readDate(text, 'openedDate', TODAY);
const rows = (table) =>
  Object.entries(table).flatMap(([answer, texts]) => texts.map((text) => [text, answer]));

describe('a shelf-life date', () => {
  test.each(
    rows({
      '2028-03-15': [
        ...[
          '2028-03-15',
          '20280315',
          '15.03.28',
          '15 Mar 2028',
          '2028年3月15日',
          '2028년 3월 15일',
        ],
        ...['15032028', '150328', '3/15/2028', 'March 15th, 2028', '15MAR28', '2028 MAR 15'],
        ...[
          '２０２８．０３．１５',
          ' 2028 03 15\n',
          '2028–03–15',
          '\u200e2028-03-15\u00a0',
          '2028. 3. 15.',
        ],
        ...[
          'Use by: 15-03-2028',
          'EXP.DATE 2028/03/15',
          'EXP20280315',
          '限期使用日期 20280315',
          '有效期至2028.03.15',
        ],
      ],
      '2028-03-31': [
        '03/2028',
        '2028.03',
        'MAR 2028',
        '202803',
        '3/28',
        '0328',
        "Mar '28",
        'Best before end 03 2028',
        'BBE 03/28',
        '使用期限 2028.03',
      ],
      '2028-02-29': ['EXP 02/28'],
      '2028-03-27': ['280327까지', '사용기한 28.03.27'],
      '2028-09-30': ['Sept 2028', 'september 2028'],
      '2028-04-04': ['04/04/2028'],
      '2019-03-31': ['03/2019'],
    }),
  )('%j is %s', (text, value) => expect(shelfLife(text)).toEqual({ ok: true, value }));

  test.each([
    ['03/04/2028', ['2028-04-03', '2028-03-04']],
    ['28.03.27', ['2027-03-28', '2028-03-27']],
    ['032028', ['2028-03-20', '2028-03-31']],
  ])('%j offers %j and picks none', (text, choices) =>
    expect(shelfLife(text)).toMatchObject({ ok: false, choices }),
  );

  test.each(
    rows({
      'no such day': ['2028-02-30', '20270229', '31 April 2028', '13/2028', '00/2028'],
      'made-on date': [
        '2026.03.15 제조',
        'MFG 03/2026',
        'mfd 2026-03',
        '生产日期 20260315',
        '製造 2026.03',
      ],
      'not a date, perhaps a batch code': [
        'A83',
        '38U60',
        'soon',
        'EXP',
        '12345',
        '7',
        '2208-03-15',
        '<b>',
        '🙂',
      ],
      'Add the month': ['2028', 'EXP 2028'],
      'Add the year': ['15 Mar', '3月28日'],
    }),
  )('%j is refused: %s', (text, cause) =>
    expect(shelfLife(text)).toEqual({ ok: false, message: expect.stringContaining(cause) }),
  );
});

describe('an opened date', () => {
  test.each(
    rows({
      '2026-11-01': ['11/2026', 'November 2026'],
      '2027-01-05': ['today', 'Today ', '5 Jan 2027', '5/1/2027'],
      '2027-01-04': ['yesterday', '4 Jan'],
      '2026-12-15': ['15 Dec', '15/12', '12月15日'],
      '2026-12-26': ['12月26日'],
    }),
  )('%j is %s', (text, value) => expect(opened(text)).toEqual({ ok: true, value }));

  test.each(['Dec 25', '12/25', '25/12'])('%j may be a month or a day', (text) =>
    expect(opened(text).choices).toEqual(['2025-12-01', '2026-12-25']),
  );

  test.each(['2027-01-06', '02/2027', '15.03.28'])('%j is in the future', (text) =>
    expect(opened(text).message).toMatch(/future/),
  );
});

describe.each(ZONES)('in %s', (zone) => {
  beforeEach(() => setTimeZone(zone));

  test('a day in any usual order is read as itself, or offered', () =>
    check(
      fc.property(
        anyDay(-1800, 3600),
        fc.constantFrom('ymd', 'dmy', 'mdy'),
        fc.constantFrom('-', '/', '.', ' ', ''),
        fc.boolean(),
        (day, order, separator, isShort) => {
          const [year, m, d] = day.split('-');
          const parts = { y: isShort ? year.slice(2) : year, m, d };
          const reading = shelfLife([...order].map((role) => parts[role]).join(separator));
          expect(reading.choices ?? [reading.value]).toContain(day);
          expect(shelfLife(formatDay(day)).value).toBe(day);
        },
      ),
    ));
});

test('any text gives real days or a message, and never a future opened date', () =>
  check(
    fc.property(
      fc.oneof(
        fc.string({ unit: 'binary' }),
        fc.stringMatching(/^[0-3]?\d[-/. ]?[01]?\d[-/. ]?\d{0,4}$/),
      ),
      (text) => {
        for (const reading of [shelfLife(text), opened(text)]) {
          const days = reading.choices ?? (reading.value ? [reading.value] : []);
          expect(days.every(isDay)).toBe(true);
          expect(reading.ok || reading.message.length > 0).toBe(true);
        }
        expect((opened(text).value ?? TODAY) <= TODAY).toBe(true);
      },
    ),
    1000,
  ));
