import { composeDraft, draftOf } from '@/utils/form/draft';
import { collect } from '@/utils/inventory/collect';
import { words as en } from '@/utils/locale/en/words';
import { typeNamedIn, typesWith } from '@/utils/product/types';
import { entriesOf, productRecord } from '../../support/records';

const TODAY = '2027-01-05';
const shelfOf = (...all) =>
  collect(
    entriesOf({ products: all.map((fields) => productRecord({ category: 'makeup', ...fields })) }),
  ).products;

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
  expect(composeDraft(draftOf(stored), edits, TODAY, en)).toMatchObject({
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
