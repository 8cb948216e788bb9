import { collect } from '@/utils/inventory/collect';
import { edited } from '@/utils/product/changes';
import { applyBatch } from '@/utils/records/batch';
import { tombstoneOf } from '@/utils/records/changeTimes';
import { decode } from '@/utils/records/decoding';
import { kindOf } from '@/utils/records/kinds';
import { mergeVersions } from '@/utils/records/merging';
import { ProductSchema } from '@/utils/records/schema';
import { versionIn } from '@/utils/records/versions';
import { repairsOf } from '@/utils/sync/repairs';
import { entriesOf, locationRecord, productRecord } from '../../support/records';

const day = (number) => new Date(Date.UTC(2027, 0, number, 12));
const product = (fields) =>
  ProductSchema.parse(productRecord({ id: 'p', name: 'Serum', ...fields }));

const merge = (own, ...others) => mergeVersions('product', own, others);

describe('two locations of one name', () => {
  /** Applies the joining to these entries, and gives the new ones. */
  function joined(entries) {
    const collection = collect(entries);
    const records = new Map(
      entries.map((entry) => [
        entry[0],
        { kind: kindOf(entry[0]), version: versionIn(decode(entry)) },
      ]),
    );
    const { writes } = applyBatch(
      repairsOf({ records }, collection.products),
      entries,
      collection,
      day(5),
    );
    return [...new Map([...entries, ...writes])];
  }
  const inB = product({ locationId: 'b' });
  const entries = joined(
    entriesOf({
      locations: [
        locationRecord('b', 'Bathroom'),
        locationRecord('a', 'bathroom'),
        locationRecord('c', 'Bag'),
      ],
      products: [inB, product({ id: 'q', locationId: 'c' })],
    }),
  );

  test('end as one with all their products, also those that arrive later', () => {
    const late = entriesOf({ products: [product({ id: 'r', locationId: 'b' })] });
    const { locations, products } = collect(joined([...new Map([...entries, ...late])]));
    expect(locations.map(({ id }) => id)).toEqual(['a', 'c']);
    expect(products.map(({ locationId }) => locationId)).toEqual(['a', 'c', 'a']);
    expect(joined(entries)).toEqual(entries);
  });

  test('never outrank what the user has done on another device, however slow its clock', () => {
    const [refiled] = collect(entries).products;
    const edit = (change) => edited(inB, change, 'e', new Date(0));
    expect(merge(inB, refiled)).toEqual(refiled);
    expect(merge(refiled, edit({ name: 'New' }))).toMatchObject({ name: 'New', locationId: 'a' });
    expect(merge(refiled, edit({ locationId: 'c' })).locationId).toBe('c');
    expect(merge(refiled, tombstoneOf(inB, new Date(0)))).toHaveProperty('deletedAt');
  });
});
