import { words as en } from '@/utils/locale/en/words';
import { LANGUAGE_CODES, loadWords } from '@/utils/locale/languages';
import { matchesOf } from '@/utils/matching/likeness';
import { product } from '../../support/products';

/** From "brand | name | shade", or the name alone. */
function named(text) {
  const [brand, name, shade] = (text.includes('|') ? text : `Acme|${text}`).split('|');
  return product({ brand: brand.trim() || null, name: name.trim(), shade: shade?.trim() || null });
}

test.each([
  ['CeraVe | Moisturising Cream', 'CeraVe | CeraVe Moisturising Cream', 'likely'],
  ['CeraVe | Moisturising Cream', ' | CeraVe Moisturizing Cream', 'likely'],
  ['Cicaplast Baume B5', 'Cicaplast Baume B5 40 ml', 'likely'],
  ['Advanced Night Repair', 'Advanced Night Repair Serum', 'likely'],
  [
    'M | Fit Me Foundation | 120 Classic Ivory',
    'M | Fit Me Matte + Poreless 120 Classic Ivory',
    'likely',
  ],
  ['MAC | Lipstick | 707 Ruby Woo', 'MAC | Lipstick | RubyWoo', 'likely'],
  ['MAC | Lipstick | 707 Ruby Woo', 'MAC | Lipstick | Rubi Woo', 'likely'],
  ['CT | Lipstick | Pillow Talk', 'CT | Lipstick | Pilowtalk', 'likely'],
  ['M | Fit Me | 120 Classic Ivory', 'M | Fit Me | Clasic Ivory', 'likely'],
  ['Maybelline New York | Sky High', 'Maybeline | Sky High', 'likely'],
  ['e.l.f. | Putty Primer', 'elf | Putty Primer', 'same'],
  ['MAC | Matte Lipstick | Velvet Teddy', 'MAC | Matte Lipstick Velvet Teddy', 'likely'],
  ['MAC | Studio Fix Fluid Foundation | NC20', 'MAC | Studio Fix Fluid SPF 15 | NC20', 'likely'],
  ['Translucent Setting Powder', ' | Translucent Setting Powder', 'likely'],
  ['迪奥 | 烈艳蓝金口红 | 999', '迪奥 | 迪奥烈艳蓝金口红999', 'likely'],
  ['독도 토너', '독도토너 200ml', 'likely'],
  ['MAC | Studio Fix Fluid Foundation | NC20', 'MAC | Studio Fix Fluid Foundation', 'line'],
  ['MAC | Studio Fix | NC20', 'MAC | Studio Fix | NW20', 'line'],
  ['M | Fit Me Foundation | 120 Classic Ivory', 'M | Fit Me Foundation 112 Natural Ivory', 'line'],
  ['M | Rose Tint | Rose', 'M | Rose Tint | Nude', 'line'],
  ['Sauvage EDT', 'Sauvage Eau de Toilette 100ml', 'likely'],
  ['No 5', 'N°5 Eau de Parfum', 'likely'],
  ['Sensibio H2O', 'Sensibio H2O Micellar Water 500ml', 'likely'],
  [
    'EL | Double Wear | 2N1',
    'EL | Double Wear Stay-in-Place Makeup SPF 10 2N1 Desert Beige',
    'likely',
  ],
  ['YSL | Touche Eclat | 2', 'Yves Saint Laurent | Touche Éclat 2', 'likely'],
  ['キャンメイク | クリームチーク | 16', 'CANMAKE | クリームチーク 16', 'likely'],
  ['M | Great Lash | Black', 'M | Great Lash | Brownish Black', 'line'],
  ['CT | Matte Revolution | Pillow Talk', 'CT | Matte Revolution Pillow Talk Medium', 'line'],
  ['Chance EDT', 'Chance Eau de Parfum', undefined],
  ['红宝石面霜', '红宝石眼霜', undefined],
  ['수분 크림', '수분 선크림', undefined],
  ['Day Cream', 'Night Cream', undefined],
  ['Retinol 1%', 'Retinol 10%', undefined],
  ['Hydra Serum', 'Hydra Cream', undefined],
  ['Hydra Cream', 'Hydra Eye Cream', undefined],
  ['Mascara', 'Lipstick', undefined],
  ['Dior | Lipstick', 'MAC | Lipstick', undefined],
  [' | Dior Lipstick', 'MAC | Lipstick', undefined],
])('%s against %s is %s, either way round and in any language', async (one, other, grade) => {
  const [a, b] = [named(one), named(other)];
  for (const words of await Promise.all(LANGUAGE_CODES.map(loadWords))) {
    expect([matchesOf([a], b, words)[0]?.grade, matchesOf([b], a, words)[0]?.grade]).toEqual([
      grade,
      grade,
    ]);
  }
});

test('the closest comes first', () => {
  const products = ['Walk of Shame', 'Pillow Talk Medium', 'Pilow Talk', 'Pillow Talk'].map(
    (shade) => named(`CT | Lipstick | ${shade}`),
  );
  const matches = matchesOf(products, named('CT | Lipstick | Pillow Talk'), en);
  expect(matches.map((match) => match.product)).toEqual(products.reverse());
});
