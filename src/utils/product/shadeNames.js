// Where a shade's name suggests looking for its colour.
import { wordsOf } from '@/utils/text/folding';
import { FAMILY_NAMES, swatchesIn, WALL } from './swatches';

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

/**
 * The swatches that it names come first, and then their families. Of two colour words the later
 * leads, as Brown does in Medium Brown.
 * @type {(shade: string, words: Names) => Swatch[]}
 */
export function swatchesNamed(shade, { swatches, families }) {
  const typed = ` ${wordsOf(shade).join(' ')} `;
  /** @param {string} name */
  const placeOf = (name) =>
    typed.lastIndexOf(/[a-z]/i.test(name) ? ` ${wordsOf(name).join(' ')} ` : name);
  /** @type {<T>(items: T[], namesOf: (item: T) => string[]) => T[]} */
  const named = (items, namesOf) =>
    items
      .map((item) => ({ item, place: Math.max(...namesOf(item).map(placeOf)) }))
      .filter(({ place }) => place >= 0)
      .sort((a, b) => b.place - a.place)
      .map(({ item }) => item);
  const hinted = named(FAMILY_NAMES, (family) => [
    families[family],
    ...swatchesIn([family]).map((swatch) => swatches[swatch]),
    ...(USUAL_WORDS[family]?.split(' ') ?? []),
  ]);
  return [...new Set([...named(WALL, (swatch) => [swatches[swatch]]), ...swatchesIn(hinted)])];
}

/** @type {(offered: Family[], shade: string, words: Names) => Swatch[]} Those of these families, after those that the name suggests. */
export const swatchesFor = (offered, shade, words) => [
  ...new Set([...swatchesNamed(shade, words), ...swatchesIn(offered)]),
];
