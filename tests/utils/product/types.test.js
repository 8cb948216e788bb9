import { composeDraft, draftOf } from '@/utils/form/draft';
import { collect } from '@/utils/inventory/collect';
import { words as en } from '@/utils/locale/en/words';
import { LANGUAGE_CODES, loadWords } from '@/utils/locale/languages';
import { proposalFor, typesWith } from '@/utils/product/naming';
import { entriesOf, productRecord } from '../../support/records';

const TODAY = '2027-01-05';
const shelfOf = (...all) =>
  collect(
    entriesOf({ products: all.map((fields) => productRecord({ category: 'makeup', ...fields })) }),
  ).products;

test.each([
  ['Sky High MASCARA', 'mascara'],
  ['Powder Kiss Lipstick', 'lipstick'],
  ['Lip Sleeping Mask', 'lipBalm'],
  ['Lip Brush', 'brush'],
  ['Powder Blush', 'blush'],
  ['Serum Foundation SPF 10', 'foundation'],
  ['Tinted Moisturizer', 'foundation'],
  ['Avocado Eye Cream', 'eyeCream'],
  ['Crème de la Mer', 'moisturiser'],
  ['Anthelios SPF50+', 'sunscreen'],
  ['Sheet masks', 'mask'],
  ['Travel Brushes', 'brush'],
  ['Gloss Bomb', 'lipGloss'],
  ['Foundation Primer', 'primer'],
  ['Hoola Powder Bronzer', 'bronzer'],
  ['Body Sunscreen', 'sunscreen'],
  ['Hair Mask', 'hair'],
  ['Eye Contour Cream', 'eyeCream'],
  ['Studio Fix Fluid SPF 15', null],
  ['Perfume-free Day Cream', 'moisturiser'],
  ['After Sun Lotion', 'body'],
  ['Mascara Remover', 'cleanser'],
  ['Eclipse', null],
  ['Good Genes', null],
  ['constructor', null],
])('%s proposes the type %s', (name, type) => expect(proposalFor(name, en).type).toBe(type));

test.each([
  [{}, { name: 'Lip Oil' }, 'makeup', 'lipGloss'],
  [{}, { name: 'Lip Clay Mask', category: 'skincare' }, 'skincare', 'mask'],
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
  ).toEqual(['lipstick', null, null]));

test('the lip type of 0.2.0 is narrowed by the name, and never contradicted', () =>
  expect(
    ['Lip Balm', 'Stunna', 'Powder Kiss'].map((name) =>
      typesWith(en)({ name, type: 'lip', category: 'makeup' }),
    ),
  ).toEqual(['lipBalm', 'lip', 'lip']));

test.each([
  ['Face and Body Foundation', null, ['body', 'foundation']],
  ['BB Cream SPF 30', null, ['foundation', 'sunscreen']],
  ['Deep Cleansing Mask', 'skincare', ['cleanser', 'mask']],
])('%s points two ways', (name, category, candidates) =>
  expect(proposalFor(name, en)).toEqual({ type: null, category, candidates }),
);

test.each(
  [
    ['en', 'De-Puff Eye Gel', 'eyeCream'],
    ['en', 'Double Wear Stay-in-Place Makeup SPF 10', 'foundation'],
    ['en', 'Face and Body Foundation', 'foundation'],
    ['es', 'Base con protector solar', 'foundation'],
    ['ko', 'BB크림', 'foundation'],
    ['en', 'Dark Spot Corrector', 'serum', 'unclear'],
    ['es', 'Sérum iluminador', 'serum'],
    ['zh', '水杨酸刷酸精华', 'serum'],
    ['en', 'Hand & Nail Cream', 'body'],
    ['en', 'Eye & Lip Makeup Remover', 'cleanser'],
    ['en', 'Face Polish', 'cleanser'],
    ['es', 'Desmaquillante de ojos y labios', 'cleanser'],
    ['zh', '眼唇卸妆液', 'cleanser'],
    ['ja', '酵素洗顔パウダー', 'cleanser'],
    ['ko', '클렌징 파우더', 'cleanser'],
    ['en', 'Brush Tip Eyeliner', 'eyeliner'],
    ['ja', 'マスカラ下地', 'mascara'],
    ['en', 'Baccarat Rouge 540', 'perfume', 'unclear'],
    ['es', 'Crema hidratante sin perfume', 'moisturiser'],
    ['de', 'Tagescreme ohne Parfum', 'moisturiser'],
    ['es', 'Colorete en polvo', 'blush'],
    ['es', 'Brocha para colorete', 'brush'],
    ['es', 'Mascarilla capilar', 'hair'],
    ['de', 'Flüssiges Rouge', 'blush'],
    ['es', 'Máscara facial', 'mask'],
    ['ja', '日焼け止め乳液', 'sunscreen'],
    ['ko', '스네일 에센스', 'serum'],
  ].map(([own, name, type, unclear = '']) => [own, name, type, unclear]),
)(
  'in %s, %s offers %s, and no language gives it another type',
  async (own, name, type, unclear) => {
    if (!unclear) expect(proposalFor(name, await loadWords(own)).candidates).toContain(type);
    for (const language of LANGUAGE_CODES)
      expect([type, null]).toContain(proposalFor(name, await loadWords(language)).type);
  },
);
