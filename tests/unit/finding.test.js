import { findByBarcode, readBarcode } from '../../src/utils/barcodes';
import { findDuplicate } from '../../src/utils/duplicates';
import { filterProducts, sortProducts } from '../../src/utils/inventoryQuery';
import { product, TODAY } from '../support/products';

const find = (products, query) => filterProducts(products, { search: '', ...query }, TODAY);

describe('search', () => {
  test.each([
    ['loreal', { brand: "L'Oréal" }, true],
    ['L’OREAL', { brand: "L'Oréal" }, true],
    ['l´oreal', { brand: "L'Oréal" }, true],
    ['mac ruby', { brand: 'M·A·C', shade: 'Ruby Woo' }, true],
    ['ruby\u3000ＭＡＣ ', { brand: 'M·A·C', shade: 'Ruby Woo' }, true],
    ['mac velvet', { brand: 'M·A·C', shade: 'Ruby Woo' }, false],
    ['roche-posay', { brand: 'La Roche Posay' }, true],
    ['tromborg oil', { brand: 'Trømborg®', name: 'Oil' }, true],
    ['설화', { brand: '설화수' }, true],
    ['バック', { name: 'パック' }, false],
    ['ﾊﾟｯｸ', { name: 'パック' }, true],
    ['маи', { name: 'Май' }, false],
    ['💖', { name: 'Blush 💖' }, true],
    ['(', { name: 'Toner (travel)' }, true],
    ['(', { name: 'Toner' }, false],
    ['.*', { name: 'Toner' }, false],
    ['dior & me', { name: 'Dior and me' }, true],
    ['fridge', { name: 'Toner', notes: 'fridge' }, false],
  ])('%j in %j: %s', (search, fields, isFound) =>
    expect(find([product(fields)], { search })).toHaveLength(Number(isFound)),
  );

  test('filters combine with each other and with the search', () => {
    const wanted = {
      name: 'Rose Blush',
      category: 'makeup',
      state: 'idle',
      shelfLifeDate: '2027-01-20',
      locationId: 'bag',
    };
    const misses = [
      { name: 'Blush' },
      { category: 'tool' },
      { state: 'unopened' },
      { shelfLifeDate: '2030-01-01' },
      { locationId: null },
    ];
    const products = [{}, ...misses].map((miss) => product({ ...wanted, ...miss }));
    expect(
      find(products, {
        search: 'rose',
        category: 'makeup',
        state: 'idle',
        tier: 'urgent',
        locationId: 'bag',
      }),
    ).toEqual([products[0]]);
  });

  test('names sort without regard to case or accents, and numbers by value', () => {
    const names = ['apricot', 'Éclat', 'Fig', 'No. 2', 'No. 10'];
    const products = [...names].reverse().map((name) => product({ name }));
    expect(sortProducts(products, 'name').map(({ name }) => name)).toEqual(names);
  });
});

describe('duplicates', () => {
  const lipstick = (fields) =>
    product({ brand: "L'Oréal", name: 'Color Riche', shade: '02', ...fields });

  test.each([
    ...['#02', '2', 'No. 2', 'no2', 'N° 02', '№2', '2号', '02호', '０２'].map((typed) => [
      typed,
      '02',
      true,
    ]),
    ['20', '02', false],
    ['1.5', '15', false],
    ['1.05', '1.5', false],
    ['1,5', '1.5', true],
    ['1 5', '15', false],
    ['02 rosé', '2 - Rose', true],
    ['Noir', 'ir', false],
    ['호박', '박', false],
    [null, '02', false],
    [null, null, true],
  ])('shade %j against %j: %s', (typed, owned, isDuplicate) =>
    expect(
      Boolean(findDuplicate([lipstick({ shade: owned })], lipstick({ shade: typed }), 'new')),
    ).toBe(isDuplicate),
  );

  test('brand and name compare as in search', () => {
    const owned = lipstick();
    expect(findDuplicate([owned], lipstick({ brand: 'LOREAL', name: 'color-riche' }), 'new')).toBe(
      owned,
    );
    expect(findDuplicate([owned], lipstick({ brand: 'Dior' }), 'new')).toBeUndefined();
  });

  test('neither a finished product nor the one being edited counts', () => {
    const edited = lipstick();
    expect(
      findDuplicate([edited, lipstick({ state: 'usedUp' })], edited, edited.id),
    ).toBeUndefined();
  });
});

test('a scanned UPC-A finds the owned EAN-13: active first, then newest', () => {
  const owned = (state, createdAt) => product({ barcode: '0711719814153', state, createdAt });
  const products = [
    owned('usedUp', '2027-01-01T00:00:00Z'),
    owned('idle', '2026-01-01T00:00:00Z'),
    owned('unopened', '2026-06-01T00:00:00Z'),
  ];
  expect(findByBarcode(products, readBarcode('711719814153').value, 'new')).toBe(products[2]);
});
