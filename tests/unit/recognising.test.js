import { SWATCH_COLORS } from '@/styles/swatches';
import { composeDraft, draftOf } from '@/utils/form/draft';
import { productsLike } from '@/utils/form/suggestions';
import { collect } from '@/utils/inventory/collect';
import { groupForHome } from '@/utils/inventory/homeGroups';
import { filterProducts } from '@/utils/inventory/query';
import { words as en } from '@/utils/locale/en/words';
import { nextToOpen, othersOf, similarShades } from '@/utils/matching/relatives';
import { swatchesFor } from '@/utils/product/swatches';
import { typeNamedIn, typesWith } from '@/utils/product/types';
import { entriesOf, productRecord } from '../support/records';

const TODAY = '2027-01-05';
const shelfOf = (...all) =>
  collect(
    entriesOf({ products: all.map((fields) => productRecord({ category: 'makeup', ...fields })) }),
  ).products;
const names = (products) => products.map(({ name }) => name);
const named = (products, name) => products.find((product) => product.name === name);

test.each([
  ['Sky High MASCARA', 'mascara'],
  ['Powder Kiss Lipstick', 'lip'],
  ['Lip Sleeping Mask', 'lip'],
  ['Lip Brush', 'brush'],
  ['Powder Blush', 'blush'],
  ['Serum Foundation SPF 10', 'foundation'],
  ['Tinted Moisturizer', 'foundation'],
  ['Avocado Eye Cream', 'eyeCream'],
  ['Crème de la Mer', 'moisturiser'],
  ['Anthelios SPF50+', 'sunscreen'],
  ['Sheet masks', 'mask'],
  ['Travel Brushes', 'brush'],
  ['Eclipse', null],
  ['Good Genes', null],
  ['constructor', null],
])('%s proposes the type %s', (name, type) => expect(typeNamedIn(name, en)).toBe(type));

test.each([
  [{}, { name: 'Lip Oil' }, 'makeup', 'lip'],
  [{}, { name: 'Lip Mask', category: 'skincare' }, 'skincare', 'mask'],
  [{}, { name: 'Lip Oil', category: 'makeup', type: 'none' }, 'makeup', 'none'],
  [{}, { name: 'Lip Oil', category: 'makeup', type: 'blush' }, 'makeup', 'blush'],
  [{ name: 'Oil', category: 'makeup', type: 'lip' }, { category: 'tool' }, 'tool', null],
  [{ name: 'Oil', category: 'skincare' }, { name: 'Lip Oil' }, 'skincare', null],
  [{ name: 'Lip Oil', category: 'makeup', type: 'newer' }, { name: 'Mascara' }, 'makeup', 'newer'],
])('%j with %j is %s, %s', (stored, edits, category, type) =>
  expect(composeDraft({ stored: draftOf(stored), found: {}, edits }, TODAY, en)).toMatchObject({
    category,
    type,
  }),
);

test('a product with no type has that of its name, unless the user has taken it back', () =>
  expect(
    shelfOf({ name: 'Lipstick' }, { name: 'Lipstick 2', type: 'none' }, { name: 'Serum' }).map(
      typesWith(en),
    ),
  ).toEqual(['lip', null, null]));

describe('search and filters', () => {
  const products = shelfOf(
    { name: 'Stunna Paint', type: 'lip', swatch: 'scarlet' },
    { name: 'Velvet Lipstick', swatch: 'rose' },
    { name: 'Byredo Wand', type: 'mascara', swatch: 'newer' },
    { name: 'Colour Edit' },
    { name: 'Old Gloss', swatch: 'ruby', state: 'usedUp' },
  );
  test.each([
    [{ search: 'lipstick' }, ['Velvet Lipstick', 'Stunna Paint', 'Old Gloss']],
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

test('similar shades are of the type, the same swatch first, whatever the brand', () => {
  const lip = (name, swatch, more) => ({ name, swatch, type: 'lip', brand: name, ...more });
  const products = shelfOf(
    lip('Mine', 'ruby'),
    lip('Family', 'cherry'),
    lip('Same', 'ruby'),
    lip('Pink', 'rose'),
    lip('Polish', 'ruby', { type: 'nail' }),
    lip('Finished', 'ruby', { state: 'discarded' }),
  );
  expect(names(similarShades(products, named(products, 'Mine'), en))).toEqual(['Same', 'Family']);
});

test('the next to open is the sealed one of that shade that expires first, and is still good', () => {
  const jar = (notes, more) => ({ name: 'Tint', shade: '06', notes, ...more });
  const products = shelfOf(
    jar('mine', { state: 'usedUp' }),
    jar('expired', { shelfLifeDate: '2027-01-04' }),
    jar('open', { openedDate: '2027-01-01', paoMonths: 1 }),
    jar('another shade', { shade: '07', shelfLifeDate: '2027-01-06' }),
    jar('later', { shelfLifeDate: '2029-01-01' }),
    jar('next', { shade: 'No. 6', shelfLifeDate: '2028-01-01' }),
  );
  const mine = products.at(-1);
  expect(nextToOpen(products, mine, TODAY).notes).toBe('next');
  expect(othersOf(products, mine).map(({ notes }) => notes)).toEqual([
    'expired',
    'open',
    'next',
    'later',
    'another shade',
  ]);
});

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

test('every swatch has a colour and a name, and a shade’s own family comes first', () => {
  const all = swatchesFor('', en);
  expect([Object.keys(SWATCH_COLORS), Object.keys(en.swatches)]).toEqual([all, all]);
  expect(swatchesFor('12 Deep Plum', en).slice(0, 3)).toEqual(['raspberry', 'wine', 'plum']);
});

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
