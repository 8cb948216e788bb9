import * as fc from 'fast-check';

import { edited } from '@/utils/product/changes';
import { ProductSchema } from '@/utils/records/schema';
import { filesOf, readRecordFile, recordFileNamed, textOfFile } from '@/utils/sync/recordFiles';
import { check } from '../../support/property';
import { locationRecord, productRecord } from '../../support/records';

const day = (number) => new Date(Date.UTC(2027, 0, number, 12));
const product = (fields) =>
  ProductSchema.parse(productRecord({ id: 'p', name: 'Serum', ...fields }));
const base = product();

test('any record comes back from its files, whose names are safe and change with the content', () =>
  check(
    fc.property(
      fc.string({ minLength: 1, maxLength: 64, size: 'max', unit: 'binary' }),
      fc.string({ minLength: 1, unit: 'binary' }),
      (id, notes) => {
        const record = edited(
          product({ id, notes, rating: { stars: 4 } }),
          { state: 'idle' },
          id,
          new Date(0),
        );
        const files = filesOf('product', record);
        const read = files.map((file) =>
          readRecordFile(recordFileNamed(file.name), textOfFile(file)),
        );
        expect({ ...read[0].version, history: [read[1].event] }).toEqual(record);
        expect(files.filter(({ name }) => !/^[a-z\d_~.-]{1,241}$/.test(name))).toEqual([]);
        expect(filesOf('product', { ...record, notes: `${notes}!` })[0].name).not.toBe(
          files[0].name,
        );
      },
    ),
  ));

test('the cloud format is as docs/pro.md gives it', () => {
  const [file] = filesOf('location', locationRecord('bag', 'Bag'));
  expect([file.name, textOfFile(file)]).toEqual([
    'location~bag~001795165200000~000~58a0a254.json',
    '{"id":"bag","name":"Bag","sortOrder":0,"updatedAt":"2026-11-20T09:00:00.000Z","v":1}',
  ]);
});

test.each([
  ['cut short', (text) => text.slice(0, -1), 'cutShort'],
  ['empty', () => '', 'cutShort'],
  ['null', () => 'null', 'unknown'],
  ['newer', (text) => text.replace('"v":1', '"v":2'), 'unknown'],
  ['altered', (text) => text.replace('idle', 'usedUp'), 'unknown'],
])('a file that is %s is not taken', (_, spoil, problem) => {
  for (const file of filesOf('product', edited(base, { state: 'idle' }, 'e', day(1))))
    expect(readRecordFile(file, spoil(textOfFile(file)))).toEqual({ problem });
});
