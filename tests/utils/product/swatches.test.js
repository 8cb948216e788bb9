import { SWATCH_COLORS } from '@/styles/swatches';
import { words as en } from '@/utils/locale/en/words';
import { FAMILY_NAMES, swatchesFor } from '@/utils/product/swatches';

test('every swatch has a colour and a name, and a shade’s own family comes first', () => {
  const all = swatchesFor(FAMILY_NAMES, '', en);
  expect([Object.keys(SWATCH_COLORS), Object.keys(en.swatches)]).toEqual([all, all]);
  expect(swatchesFor(FAMILY_NAMES, '12 Deep Plum', en).slice(0, 3)).toEqual([
    'raspberry',
    'wine',
    'plum',
  ]);
});
