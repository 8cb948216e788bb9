import { findLocationNamed } from '@/utils/inventory/locations';
import { filterProducts } from '@/utils/inventory/query';
import { sortProducts } from '@/utils/inventory/sortOrders';
import { words as en } from '@/utils/locale/en/words';
import { findDuplicate, findOwned } from '@/utils/matching/duplicates';
import {
  findByBarcode,
  hasValidCheckDigit,
  isSameBarcode,
  readBarcode,
} from '@/utils/product/barcodes';
import { collectionOf, product, TODAY } from '../support/products';
import { productRecord } from '../support/records';

const find = (products, query) =>
  filterProducts(products, { search: '', ...query }, TODAY, en).shown;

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
    ['fridge', { name: 'Toner', notes: 'fridge' }, true],
    ...['chanel no 5', 'no5', 'chanel no', 'n°5'].map((text) => [
      text,
      { brand: 'Chanel', name: 'N°5' },
      true,
    ]),
    ...['romand 06', 'rom&nd 06', 'romnd'].map((text) => [
      text,
      { brand: 'rom&nd', name: 'Tint', shade: '6 Figfig' },
      true,
    ]),
    ...['0', '6', '06'].map((text) => [text, { name: 'Tint', shade: '06' }, true]),
    ['dior no. 999', { brand: 'Dior', shade: '999 Velvet' }, true],
    ['dolce and gabbana', { brand: 'Dolce & Gabbana' }, true],
    ['laroche', { brand: 'La Roche Posay' }, true],
    ['spf50', { name: 'Fluid SPF 50+' }, true],
    ['color edit', { name: 'Colour Edit' }, true],
    ['masacra', { name: 'Mascara' }, true],
    ['color adit', { name: 'Colour Edit' }, false],
    ['черный', { name: 'Чёрный' }, true],
    ['κρεμα', { name: 'Κρέμα' }, true],
    ['nars 5.5', { brand: 'NARS', name: 'Base', shade: '55' }, false],
    ['nars 55', { brand: 'NARS', name: 'Base', shade: '5.5' }, false],
    ['nars 5,5', { brand: 'NARS', name: 'Base', shade: '5.5' }, true],
    ['red', { name: 'Colour Edit' }, false],
  ])('%j in %j: %s', (search, fields, isFound) =>
    expect(find([product(fields)], { search })).toHaveLength(Number(isFound)),
  );

  test('a match at the start of a word comes first', () => {
    const products = [product({ brand: 'Byredo' }), product({ shade: 'Red Hot' })];
    expect(find(products, { search: 'red' })).toEqual([products[1], products[0]]);
  });

  test('a typo is forgiven only when nothing matches', () => {
    const products = [product({ name: 'Colour Edit' }), product({ name: 'Color Riche' })];
    expect(find(products, { search: 'color' })).toEqual([products[1]]);
  });

  test('Home breaks a tie by name, as a person sorts', () => {
    const products = ['No. 10', 'No. 2', 'Zinc', 'aloe', 'Éclat'].map((name) =>
      productRecord({ name, shelfLifeDate: '2028-01-01' }),
    );
    expect(collectionOf({ products }).products.map(({ name }) => name)).toEqual([
      'aloe',
      'Éclat',
      'No. 2',
      'No. 10',
      'Zinc',
    ]);
  });

  test('only the first 80 characters of a huge paste are looked for', () => {
    const products = [product({ name: 'Rose Balm' })];
    const paste = 'rose '.repeat(16) + 'nothing like it '.repeat(1e5);
    expect(find(products, { search: paste })).toEqual(products);
  });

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
    const names = [
      'apricot',
      'Éclat',
      'Fig',
      'No. 2',
      'No. 10',
      'Retinol 0.2%',
      'Retinol 0.25%',
      'Retinol 0.5%',
      'Retinol 1%',
    ];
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
    expect(findDuplicate([lipstick({ shade: owned })], lipstick({ shade: typed }))?.isSame).toBe(
      isDuplicate || undefined,
    ),
  );

  test.each([
    ['shade', 'Grey Rose', 'Gray Rose', true],
    ['shade', 'Ruby Woo', 'Ruby Wo', true],
    ['shade', 'Milk & Honey', 'Milk and Honey', true],
    ['shade', '999 Velvet', 'Velvet 999', true],
    ['shade', '999 Velvet', '999', true],
    ['name', 'Color Riche', 'Colour Riche', true],
    ['name', 'N°5', 'No. 5', true],
    ['name', 'Retro Matte Lipstick', 'Lipstick', true],
    ['brand', 'M·A·C', null, true],
    ['brand', 'M·A·C', 'MAC Cosmetics', true],
    ['brand', 'L’Oréal Paris', "L'Oreal", true],
    ['brand', 'rom&nd', 'romand', true],
    ['name', 'Retinol 1.0%', 'Retinol 10%', false],
    ['name', 'Vitamin C', 'Vitamin E', false],
    ['name', 'AHA Toner', 'BHA Toner', false],
    ['shade', 'NC20', 'NW20', false],
    ['shade', 'NC 20', 'NW 20', false],
    ['shade', '110', '120', false],
  ])('%s %j against %j warns: %s', (field, owned, added, warns) =>
    expect(
      Boolean(findDuplicate([lipstick({ [field]: owned })], lipstick({ [field]: added }))),
    ).toBe(warns),
  );

  test.each([
    [{ name: 'Riche Colour' }, true],
    [{ name: 'Riche' }, false],
    [{ brand: null }, false],
    [{ name: 'Other', barcode: '96385074' }, true],
  ])('with no shade, %j looks like it: %s', (fields, warns) => {
    const owned = lipstick({ shade: null, barcode: '96385074' });
    expect(findDuplicate([owned], lipstick({ shade: null, ...fields }))).toEqual(
      warns ? { product: owned, isSame: false } : undefined,
    );
  });

  test('brand and name compare as in search', () => {
    const owned = lipstick();
    expect(
      findDuplicate(
        [lipstick({ brand: null }), owned],
        lipstick({ brand: 'LOREAL', name: 'color-riche' }),
      ),
    ).toEqual({ product: owned, isSame: true });
    expect(findDuplicate([owned], lipstick({ brand: 'Dior' }))).toBeUndefined();
  });

  test('neither a finished product nor the one being edited counts', () => {
    const edited = lipstick({ name: 'Colour Riche' });
    expect(
      findDuplicate([edited, lipstick({ state: 'usedUp' })], lipstick(), edited),
    ).toBeUndefined();
  });
});

test.each([
  ['Drawer 12', 'Drawer 1.2'],
  ['Shelf 11', 'Shelf 1-1'],
])('%s and %s are two locations', (name, other) =>
  expect(findLocationNamed([{ name }], other)).toBeUndefined(),
);

test.each([
  ['04252614', '0042100005264'],
  ['01234531', '0012300000451'],
  ['01234543', '0012340000053'],
  ['01234565', '0012345000065'],
])('the UPC-E %s is valid, and is %s', (short, long) => {
  expect(hasValidCheckDigit(short)).toBe(true);
  expect([long, short, '0042100005271'].map((other) => isSameBarcode(short, other))).toEqual([
    true,
    true,
    false,
  ]);
});

test('a scan is sure only of the user’s products that have its barcode or none', () => {
  const water = (fields) => product({ brand: 'Garnier', name: 'Micellar Water', ...fields });
  const products = [
    water(),
    water({ barcode: '96385074' }),
    water({ brand: null }),
    water({ brand: 'Bioderma' }),
  ];
  expect(
    findOwned(products, { barcode: '3600523307586', brand: 'GARNIER', name: 'Micellar water' }),
  ).toEqual([
    { product: products[0], isSame: true },
    { product: products[1], isSame: false },
    { product: products[2], isSame: false },
  ]);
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
