import * as fc from 'fast-check';
import Papa from 'papaparse';

import { collect } from '@/utils/inventory/collect';
import { words as en } from '@/utils/locale/en/words';
import { typesWith } from '@/utils/product/naming';
import { spreadsheetOf } from '@/utils/spreadsheet/writing';
import { readNotes, readShortText } from '@/utils/text/cleaning';
import { placed, planOf } from '../../support/importer';
import { anyDay, check } from '../../support/property';
import { entriesOf, locationRecord, productRecord } from '../../support/records';

const read = (text, options) => planOf(Buffer.from(text), options);

describe('Export spreadsheet', () => {
  const exportOf = (stored, decimalMark = '.') => {
    const collection = collect(entriesOf(stored));
    return {
      ...collection,
      text: spreadsheetOf(collection, { words: en, decimalMark, now: new Date() }).text,
    };
  };
  const uuid = (index) => `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;

  test('keeps a formula and a barcode as text', async () => {
    const { text } = exportOf({
      products: [productRecord({ notes: '=1+1', barcode: '0042100005264', shade: '01' })],
    });
    expect(text).toMatch(/^\ufeffName,.*\r\n.*,\u206001,.*,\u20600042100005264,(.*,)?'=1\+1,/);
    expect((await read(text)).products).toMatchObject([
      { notes: '=1+1', barcode: '0042100005264', shade: '01' },
    ]);
  });

  test('has no cell that could run, and imports back to the same values', () => {
    const awkward = fc.oneof(
      fc.constantFrom(
        '=A1',
        '+1',
        '-',
        "'=x",
        '@a',
        'n/a',
        'Total',
        'Name',
        'a;b',
        '"',
        '1-2',
        'Lipstick',
        'sep=;',
      ),
      fc.string({ unit: 'grapheme', maxLength: 12 }),
    );
    const text = awkward.map((typed) => readShortText(typed).value ?? null);
    const anyProduct = fc.record({
      name: text.filter(Boolean),
      brand: text,
      shade: text,
      channel: text,
      orderNumber: text,
      notes: fc.array(awkward, { maxLength: 3 }).map((lines) => readNotes(lines.join('\n')).value),
      category: fc.constant('makeup'),
      type: fc.constantFrom(null, 'none', 'nail'),
      swatch: fc.constantFrom(null, 'pinkNude'),
      life: fc.constantFrom(
        ...['inUse', 'idle', 'usedUp', 'discarded'].map((state) => ({ state })),
        { state: 'discarded', gaveAway: true, finishedDate: '2026-04-02' },
      ),
      shelfLifeDate: fc.option(anyDay(-9000, 9000)),
      madeDate: fc.constant(null),
      openedDate: fc.option(anyDay(-9000, 1)),
      paoMonths: fc.option(fc.integer({ min: 1, max: 60 })),
      volume: fc.constantFrom(1.125, 50, 3.5),
      volumeUnit: fc.constantFrom('g', 'pcs'),
      paid: fc.constantFrom(['1250.00', 'EUR'], ['12.500', 'KWD'], ['1980', 'JPY'], [null, null]),
      locationId: fc.constantFrom(null, 'bag'),
    });
    return check(
      fc.asyncProperty(
        fc.array(anyProduct, { minLength: 1, maxLength: 4 }),
        fc.constantFrom('.', ','),
        async (all, mark) => {
          const products = all.map(({ paid: [price, currency], life, ...fields }, index) =>
            productRecord({ ...fields, ...life, price, currency, id: uuid(index) }),
          );
          const before = exportOf({ products, locations: [locationRecord('bag', '=Bag')] }, mark);
          const cells = Papa.parse(before.text, {
            delimiter: mark === ',' ? ';' : ',',
          }).data.flat();
          expect(cells.filter((cell) => /^[=+\-@\t\r]/.test(cell))).toEqual([]);

          const plan = await read(before.text);
          const valuesOf = (collection) =>
            placed(collection).map(
              ({ isImported, createdAt, updatedAt, locationId, ...fields }) => ({
                ...fields,
                type: typesWith(en)(fields),
              }),
            );
          expect([plan.problems, plan.questions]).toEqual([[], []]);
          expect(plan.products.every(({ isImported }) => isImported)).toBe(true);
          expect(valuesOf(plan)).toEqual(valuesOf(before));
        },
      ),
    );
  });
});
