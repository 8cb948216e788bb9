import { productsLike } from '@/utils/form/suggestions';
import { collect } from '@/utils/inventory/collect';
import { entriesOf, productRecord } from '../../support/records';

const shelfOf = (...all) =>
  collect(
    entriesOf({ products: all.map((fields) => productRecord({ category: 'makeup', ...fields })) }),
  ).products;
const names = (products) => products.map(({ name }) => name);

test('a name is suggested once, from the start of its words or its brand’s', () => {
  const products = shelfOf(
    { name: 'Rétro Matte', brand: 'M·A·C' },
    { name: 'Rétro Matte', brand: 'M·A·C' },
    { name: 'Metro', brand: 'NYX' },
  );
  const suggested = (name, brand = '') => names(productsLike(products, { name, brand }));
  expect([suggested('mac ret'), suggested('etro'), suggested('ma', 'NYX'), suggested('m')]).toEqual(
    [['Rétro Matte'], [], [], []],
  );
});
