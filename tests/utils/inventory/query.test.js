import { collect } from '@/utils/inventory/collect';
import { filterProducts } from '@/utils/inventory/query';
import { words as en } from '@/utils/locale/en/words';
import { entriesOf, productRecord } from '../../support/records';

const TODAY = '2027-01-05';
const shelfOf = (...all) =>
  collect(
    entriesOf({ products: all.map((fields) => productRecord({ category: 'makeup', ...fields })) }),
  ).products;
const names = (products) => products.map(({ name }) => name);

describe('search and filters', () => {
  const products = shelfOf(
    { name: 'Stunna Paint', type: 'lip', swatch: 'scarlet' },
    { name: 'Velvet Lipstick', swatch: 'rose' },
    { name: 'Byredo Wand', type: 'mascara', swatch: 'newer' },
    { name: 'Colour Edit' },
    { name: 'Old Gloss', swatch: 'ruby', state: 'usedUp' },
  );
  test.each([
    [{ search: 'lipstick' }, ['Velvet Lipstick', 'Stunna Paint']],
    [{ search: 'red' }, ['Stunna Paint', 'Old Gloss', 'Byredo Wand']],
    [{ search: 'pink lip' }, ['Velvet Lipstick']],
    [{ search: 'maskara' }, ['Byredo Wand']],
    [{ search: 'scara' }, []],
    [{ type: 'lip' }, ['Stunna Paint', 'Velvet Lipstick']],
    [{ family: 'red' }, ['Stunna Paint']],
    [{ isFinished: true }, ['Old Gloss']],
    [{ state: 'usedUp' }, ['Old Gloss']],
  ])('%j shows %j', (query, shown) =>
    expect(
      names(filterProducts(products, { search: '', state: null, ...query }, TODAY, en).shown),
    ).toEqual(shown),
  );
});
