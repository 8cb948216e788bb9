import { collect } from '@/utils/inventory/collect';
import { edited } from '@/utils/product/changes';
import { tombstoneOf } from '@/utils/records/changeTimes';
import { decode } from '@/utils/records/decoding';
import format1 from '../../support/format1.json';
import { product } from '../../support/products';

const NOW = new Date('2027-01-05T10:00:00Z');
// format1.json is what released versions store. Add to it, and never change it.
const ENTRIES = Object.entries(format1).map(([key, record]) => [key, JSON.stringify(record)]);
const [settings, sparse, full, tombstone, location] = Object.values(format1);

test('format 1 opens whole', () => {
  const collection = collect(ENTRIES);
  expect(collection).toMatchObject({
    products: [sparse, full],
    locations: [location],
    settings,
    unreadable: [],
  });
  expect(collection.products[0]).toMatchObject({ brand: null, shelfLifeDate: null });
});

test('unknown fields survive an edit', () => {
  const event = { ...sparse.history[0], device: 'tablet' };
  const saved = edited(
    product({ rating: 4.5, receipt: null, history: [event] }),
    { state: 'idle' },
    'e',
    NOW,
  );
  expect(saved).toMatchObject({ rating: 4.5, receipt: null, history: [event, { id: 'e' }] });
});

test('a tombstone keeps only the version, id and times', () =>
  expect(tombstoneOf(full, NOW)).toEqual({
    v: 1,
    id: full.id,
    createdAt: full.createdAt,
    updatedAt: NOW.toISOString(),
    deletedAt: NOW.toISOString(),
  }));

test.each([
  [tombstone, tombstone.updatedAt],
  [{ ...tombstone, updatedAt: '2037-01-01T00:00:00.000Z' }, '2037-01-01T00:00:00.000Z'],
  [{ ...tombstone, updatedAt: undefined }, tombstone.deletedAt],
])('a tombstone decodes with its times', (stored, updatedAt) =>
  expect(decode([`product:${stored.id}`, JSON.stringify(stored)])).toEqual({
    kind: 'deleted',
    tombstone: { ...stored, updatedAt },
  }),
);

test.each([
  ['cut off', JSON.stringify(full).slice(0, 90)],
  ['empty', ''],
  ['null', 'null'],
  ...Object.entries({
    newer: { v: 2 },
    'a newer tombstone': { v: 2, deletedAt: NOW },
    'under another id': { id: 'other' },
    'on 31 February': { shelfLifeDate: '2027-02-31' },
    'in an unknown state': { state: 'lent' },
    'with a broken event': { history: [{}] },
    'with no time': { updatedAt: 'never' },
    'with a time that Date cannot read': { updatedAt: '2027-01-05T10:00:00+01' },
  }).map(([what, fields]) => [what, JSON.stringify({ ...full, ...fields })]),
])('a record that is %s is unreadable', (_, json) =>
  expect(decode([`product:${full.id}`, json])).toEqual({ kind: 'unreadable' }),
);

test('an unreadable record is named by its words, and not by when they changed', () => {
  const { changedAt } = edited(product(), { name: 'Toner', brand: 'Acme' }, '', NOW);
  const json = JSON.stringify({ changedAt, name: 'Toner' });
  expect(collect([['product:x', json]]).unreadable).toMatchObject([{ name: 'Toner' }]);
});
