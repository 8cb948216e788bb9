import * as fc from 'fast-check';

import { composeDraft, draftOf } from '@/utils/form/draft';
import { readDraft } from '@/utils/form/reading';
import { words as en } from '@/utils/locale/en/words';
import { monthsOfMaking } from '@/utils/product/batchCodes';
import { TODAY } from '../../support/products';
import { anyDay, check } from '../../support/property';

test.each([
  ['Dark and Lovely', '87UD00', '2021-12'],
  ['Garnier', 'JFT30W', '2020-03'],
  ['La Roche-Posay', 'MYX46W', '2023-04'],
  ['理肤泉', 'myx o1w', '2023-10'],
  ['Maybelline New York', 'LOT MYX01W', '2023-10'],
  ['Dove', '09301KK59', '2021-09 2011-09'],
  ['M·A·C', 'BB2', '2022-11 2012-11'],
  ['Dior', '9J26', '2019-09'],
  ['Dior', '2T03', '2012-06'],
  ['Shiseido', '9134MK', '2019-05'],
  ['SK-II', '9253211801', '2019-09 2009-09'],
  ['Nivea', '12640440-BN', '2021-06 2011-06'],
  ['Clinique', 'A37', '2017-03 2007-03'],
  ['Clinique', 'A37X', ''],
  ['Lancôme', '40A100', ''],
  ['Shiseido', '9400MK', ''],
  ['Chanel', '9J26', ''],
  ['The Ordinary', '3C2', ''],
  [null, 'BB2', ''],
])('%s %s offers "%s"', (brand, code, months) =>
  expect(
    monthsOfMaking(brand, code, TODAY)
      .map((day) => day.slice(0, 7))
      .join(' '),
  ).toBe(months),
);

test('no code gives a month in the future, or a date that the user has not confirmed', () => {
  const anyCode = fc.oneof(
    ...[
      ['MAC', /^[A-Z][1-9ABC]\d$/],
      ['Dior', /^\d[A-Z]\d\d$/],
      ['Vichy', /^\d\d[E-Z][\dOND]\d\d$/],
      ['Dove', /^[01]\d[0-3]\d\dKK\d\d$/],
      ['Anessa', /^\d[0-3]\d\dMK$/],
      ['SK-II', /^\d[0-3]\d{8}$/],
      ['Nivea', /^(\d[0-5]\d{6}|2028031\d)$/],
    ].map(([brand, shape]) => fc.tuple(fc.constant(brand), fc.stringMatching(shape))),
  );
  let offered = 0;
  check(
    fc.property(anyCode, anyDay(-1500, 1500), ([brand, code], today) => {
      const months = monthsOfMaking(brand, code, today);
      expect(months.filter((day) => day > today)).toEqual([]);
      if (months.length === 0) return;
      offered += 1;
      for (const field of ['shelfLifeDate', 'batchCode']) {
        const draft = composeDraft(draftOf({}), { name: 'Serum', brand, [field]: code }, today, en);
        const { fields } = readDraft(draft, {}, today);
        if (fields)
          expect(fields).toMatchObject({ batchCode: code, madeDate: null, shelfLifeDate: null });
      }
    }),
    500,
  );
  expect(offered).toBeGreaterThan(200);
});
