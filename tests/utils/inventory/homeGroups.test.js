import { collect } from '@/utils/inventory/collect';
import { groupForHome } from '@/utils/inventory/homeGroups';
import { words as en } from '@/utils/locale/en/words';
import { collectionOf, TODAY } from '../../support/products';
import { dayAt } from '../../support/property';
import { entriesOf, productRecord } from '../../support/records';

test('Home groups active products only, soonest first', () => {
  const { products } = collectionOf({
    products: [
      { name: 'Sealed', paoMonths: 6 },
      { name: 'Safe', shelfLifeDate: '2030-01-01' },
      { name: 'Watch', shelfLifeDate: dayAt(31) },
      { name: 'Urgent', shelfLifeDate: dayAt(30) },
      { name: 'Near', shelfLifeDate: dayAt(0) },
      { name: 'Old', shelfLifeDate: dayAt(-1) },
      { name: 'Empty', shelfLifeDate: dayAt(1), state: 'usedUp' },
      { name: 'Binned', shelfLifeDate: dayAt(-9), state: 'discarded' },
    ].map(productRecord),
  });
  const { groups } = groupForHome(products, TODAY, en);
  expect(groups.map(({ key, data }) => [key, ...data.map(({ name }) => name)])).toEqual([
    ['soon', 'Near', 'Urgent'],
    ['expired', 'Old'],
    ['later', 'Watch', 'Safe'],
    ['undated', 'Sealed'],
  ]);
});

const shelfOf = (...all) =>
  collect(
    entriesOf({ products: all.map((fields) => productRecord({ category: 'makeup', ...fields })) }),
  ).products;
const names = (products) => products.map(({ name }) => name);

test('products with no date are Home’s last group', () => {
  const { groups } = groupForHome(
    shelfOf({ name: 'A brush' }, { name: 'Sealed', paoMonths: 6 }),
    TODAY,
  );
  expect(groups.map(({ key, data }) => [key, names(data)])).toEqual([
    ['undated', ['Sealed']],
    ['noDate', ['A brush']],
  ]);
});
