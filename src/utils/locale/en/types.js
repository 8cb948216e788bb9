/** @import { Type } from '@/utils/product/types' */

export const types = {
  types: {
    cleanser: 'Cleanser',
    toner: 'Toner',
    serum: 'Serum',
    moisturiser: 'Moisturiser',
    eyeCream: 'Eye cream',
    sunscreen: 'Sunscreen',
    mask: 'Mask',
    body: 'Body',
    hair: 'Hair',
    lip: 'Lip',
    mascara: 'Mascara',
    foundation: 'Foundation',
    concealer: 'Concealer',
    powder: 'Powder',
    blush: 'Blush',
    eyeshadow: 'Eyeshadow',
    eyeliner: 'Eyeliner',
    brow: 'Brow',
    nail: 'Nail',
    perfume: 'Perfume',
    brush: 'Brush',
    sponge: 'Sponge',
  },
  /**
   * What people call each type. A name that has one proposes it, and a search for one finds it. One
   * that starts with a hyphen, or is in a script without spaces, is also found inside a word.
   */
  typeWords: {
    cleanser: 'cleanser, cleansing, face wash, facial wash, micellar, makeup remover',
    toner: 'toner, tonic, essence, face mist, exfoliant',
    serum: 'serum, ampoule, face oil, facial oil',
    moisturiser: 'moisturiser, moisturizer, face cream, day cream, night cream, emulsion',
    eyeCream: 'eye cream, eye gel, eye serum, eye balm',
    sunscreen:
      'sunscreen, sunblock, suncream, sun cream, sun stick, sun milk, sun lotion, sun serum',
    mask: 'mask, masque, face pack',
    body: 'body, hand cream, foot cream, shower gel, deodorant',
    hair: 'hair, shampoo, conditioner, hairspray',
    lip: 'lip, lipstick, lipgloss, lip gloss, lip balm, lip tint, lip liner, lipliner, lippie',
    mascara: 'mascara',
    foundation:
      'foundation, bb cream, cc cream, skin tint, tinted moisturiser, tinted moisturizer, cushion, primer',
    concealer: 'concealer, corrector',
    powder: 'powder, bronzer, highlighter, contour',
    blush: 'blush, blusher, cheek',
    eyeshadow: 'eyeshadow, eye shadow, eye palette',
    eyeliner: 'eyeliner, eye liner, eye pencil, kohl, kajal',
    brow: 'brow, eyebrow',
    nail: 'nail, nail polish, nail varnish, top coat, base coat',
    perfume: 'perfume, parfum, eau de toilette, edp, edt, cologne, scent',
    brush: 'brush, kabuki',
    sponge: 'sponge, blender, beautyblender, puff',
  },
  /**
   * Words that propose a type only in a name that has none of the above.
   * @type {Partial<Record<Type, string>>}
   */
  typeHints: {
    cleanser: 'wash, foam, scrub',
    serum: 'retinol, niacinamide, hyaluronic acid',
    moisturiser: 'cream, crème, lotion',
    sunscreen: 'spf, sun, uv',
    lip: 'gloss, rouge, tint',
    mascara: 'lash',
    eyeshadow: 'shadow, palette',
    eyeliner: 'liner',
    nail: 'polish, lacquer',
  },
};
