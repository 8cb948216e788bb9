// Where a shade's name suggests looking for its colour.
import { wordsOf } from '@/utils/text/folding';
import { FAMILY_NAMES, swatchesIn } from './swatches';

/** @import { Words } from '@/utils/locale/en/words' */
/** @import { Family, Swatch } from './swatches' */

/** @typedef {Pick<Words, 'swatches' | 'families'>} Names */

/**
 * Packs name their shades in English, whatever the country.
 * @type {Partial<Record<Family, string>>}
 */
const USUAL_WORDS = {
  red: 'red rouge crimson chili apple tomato poppy',
  pink: 'pink rose rosy rosebud petal peony blush strawberry',
  nude: 'nude bare natural naked sand vanilla almond fair light porcelain cream buff tan medium',
  coral: 'coral peach apricot papaya melon rust cinnamon',
  berry: 'berry grape raisin fig cranberry burgundy bordeaux currant',
  mauve: 'mauve rosewood violet lavender pansy orchid purple',
  brown: 'brown latte mocha cocoa chocolate coffee toast toffee hazel',
  black: 'black noir charcoal gray',
  metallic: 'gold champagne copper amber',
  cool: 'blue green navy olive teal mint',
};

/** @type {(shade: string, words: Names) => Family[]} */
export function familiesNamed(shade, { swatches, families }) {
  const typed = ` ${wordsOf(shade).join(' ')} `;
  return FAMILY_NAMES.filter((family) =>
    [
      families[family],
      ...swatchesIn([family]).map((swatch) => swatches[swatch]),
      ...(USUAL_WORDS[family]?.split(' ') ?? []),
    ].some((name) => typed.includes(/[a-z]/i.test(name) ? ` ${wordsOf(name).join(' ')} ` : name)),
  );
}

/**
 * The swatches of these families, after those that a shade's name mentions: the reds for Ruby Woo.
 * @type {(offered: Family[], shade: string, words: Names) => Swatch[]}
 */
export const swatchesFor = (offered, shade, words) =>
  swatchesIn([...familiesNamed(shade, words), ...offered]);
