import { loadCollection } from '@/services/data/loading';
import { write } from '@/services/data/write';
import { useStore } from '@/services/state/store';
import { changeOf } from '@/utils/records/batch';
import { tombstoneOf } from '@/utils/records/changeTimes';
import { disk } from '../../support/fakeStorage';
import { locationRecord, productRecord } from '../../support/records';

jest.mock('@react-native-async-storage/async-storage', () => require('../../support/fakeStorage'));

const adding = (record) => changeOf('product', record.id, (current) => current ?? record);
const batchOf = (length) => Array.from({ length }, () => adding(productRecord()));
const shown = () => useStore.getState().products;

beforeEach(async () => {
  disk.reset();
  await loadCollection();
});

test('a batch is published once', async () => {
  const listener = jest.fn();
  const stop = useStore.subscribe(listener);
  await write(batchOf(5000));
  stop();
  expect(listener).toHaveBeenCalledTimes(1);
  expect(shown()).toHaveLength(5000);
});

test('a batch that fails for one record is taken back whole', async () => {
  const [first, second] = [productRecord({ name: 'First' }), productRecord({ name: 'Second' })];
  await write([adding(first)]);
  const before = new Map(disk.items);
  disk.fails = (call, key) => call === 'write' && key === `product:${second.id}`;
  const result = await write([
    changeOf('location', 'bag', () => locationRecord('bag', 'Bag')),
    changeOf('product', first.id, (current) => ({ ...current, locationId: 'bag' })),
    adding(second),
    ...batchOf(3),
  ]);
  expect([result.ok, disk.items]).toEqual([false, before]);
  expect(shown()).toMatchObject([{ name: 'First', locationId: null }]);
});

test('a batch is taken back in reverse, so that no product is left naming a location that is gone', async () => {
  const [first, second] = [productRecord({ locationId: 'bag' }), productRecord()];
  // The second cannot be stored, and then the first cannot be removed.
  disk.fails = (call, key) =>
    call === 'write' &&
    (key === `product:${second.id}` || (key === `product:${first.id}` && disk.items.has(key)));
  await write([
    changeOf('location', 'bag', () => locationRecord('bag', 'Bag')),
    adding(first),
    adding(second),
  ]);
  expect([...disk.items.keys()]).toEqual(['location:bag', `product:${first.id}`]);
});

test('a batch that cannot even be taken back shows what was stored, and can be run again', async () => {
  const batch = batchOf(10);
  disk.fails = (call) => call === 'write' && disk.writes >= 4;
  expect((await write(batch)).ok).toBe(false);
  expect(shown()).toHaveLength(4);
  disk.fails = () => false;
  expect((await write(batch)).ok).toBe(true);
  expect([shown().length, disk.writes]).toEqual([10, 10]);
});

test('a product is not stored when its new location cannot be', async () => {
  disk.fails = (call, key) => call === 'write' && key === 'location:bag';
  await write([changeOf('location', 'bag', () => locationRecord('bag', 'Bag')), ...batchOf(1)]);
  expect(disk.items.size).toBe(0);
});

test.each([
  ['an invalid record', [...batchOf(2), adding(productRecord({ shelfLifeDate: '2027-02-31' }))]],
  ['one product too many', batchOf(5001)],
])('a batch with %s writes nothing', async (_, batch) => {
  expect((await write(batch)).ok).toBe(false);
  expect([disk.items.size, shown()]).toEqual([0, []]);
});

test('what the user has on another device is not refused for the limit', async () => {
  await write(batchOf(5001).map((change) => ({ ...change, passesLimit: true })));
  expect(shown()).toHaveLength(5001);
});

test('a rule sees the changes before it, and a tombstone', async () => {
  const record = productRecord();
  const rule = jest.fn((current) => current);
  await write([adding(record), changeOf('product', record.id, tombstoneOf)]);
  await write([changeOf('product', record.id, rule)]);
  const [{ updatedAt, deletedAt }] = disk.all('product');
  expect(rule).toHaveBeenCalledWith(
    null,
    expect.any(Date),
    expect.objectContaining({ updatedAt, deletedAt }),
  );
});
