import { wordsOf } from '@/utils/text/folding';

/** @import { Words } from '@/utils/locale/en/words' */

/** The swatches of each colour family, from light to dark. src/styles has their colours. */
const FAMILIES = /** @type {const} */ ({
  red: ['scarlet', 'cherry', 'ruby', 'brick'],
  pink: ['babyPink', 'rose', 'hotPink', 'fuchsia'],
  nude: ['ivory', 'beige', 'pinkNude', 'honey', 'caramel'],
  coral: ['peach', 'coral', 'orange', 'terracotta'],
  berry: ['raspberry', 'wine', 'plum'],
  mauve: ['lilac', 'dustyRose', 'mauve'],
  brown: ['taupe', 'chestnut', 'espresso'],
  black: ['grey', 'black'],
  metallic: ['gold', 'bronze'],
  cool: ['blue', 'green'],
});

/** @typedef {keyof typeof FAMILIES} Family */
/** @typedef {typeof FAMILIES[Family][number]} Swatch */

export const FAMILY_NAMES = /** @type {Family[]} */ (Object.keys(FAMILIES));

/** @param {Family} family The swatch that stands for it. */
export const sampleOf = (family) => FAMILIES[family][1];

/** @type {Map<string | null, Family>} */
const FAMILY_OF = new Map(
  FAMILY_NAMES.flatMap((family) => FAMILIES[family].map((swatch) => [swatch, family])),
);

/** @param {{ swatch: string | null }} product */
export const familyOf = ({ swatch }) => FAMILY_OF.get(swatch) ?? null;

/** @param {{ swatch: string | null }} product */
export const swatchOf = ({ swatch }) =>
  FAMILY_OF.has(swatch) ? /** @type {Swatch} */ (swatch) : null;

/**
 * Every swatch, with the families that a shade's name mentions first: the reds for Ruby Woo.
 * @type {(shade: string, words: Pick<Words, 'swatches' | 'families'>) => Swatch[]}
 */
export function swatchesFor(shade, { swatches, families }) {
  const typed = ` ${wordsOf(shade).join(' ')} `;
  const named = FAMILY_NAMES.filter((family) =>
    [families[family], ...FAMILIES[family].map((swatch) => swatches[swatch])].some((name) =>
      typed.includes(/[a-z]/i.test(name) ? ` ${wordsOf(name).join(' ')} ` : name),
    ),
  );
  return [...new Set([...named, ...FAMILY_NAMES])].flatMap((family) => FAMILIES[family]);
}
