import { oncePerRecord } from '@/utils/oncePerRecord';
import { wordsOf } from '@/utils/text/folding';

/** @import { Words } from '@/utils/locale/en/words' */
/** @import { Category, ProductFields } from '@/utils/records/schema' */

/**
 * @typedef {object} ProductType
 * @property {Category} category
 * @property {number} [typicalMonths] After opening. docs/guide.md gives the sources.
 * @property {number} [weight] In a name with two types, the heavier one is meant: a lip mask is a
 *   lip product, and a lip brush is a brush.
 */

const TABLE = /** @type {const} @satisfies {Record<string, ProductType>} */ ({
  cleanser: { category: 'skincare', typicalMonths: 12 },
  toner: { category: 'skincare' },
  serum: { category: 'skincare', typicalMonths: 6 },
  moisturiser: { category: 'skincare' },
  eyeCream: { category: 'skincare' },
  sunscreen: { category: 'skincare', typicalMonths: 12 },
  mask: { category: 'skincare' },
  body: { category: 'skincare', weight: 1 },
  hair: { category: 'skincare', weight: 1 },
  lip: { category: 'makeup', typicalMonths: 12, weight: 1 },
  mascara: { category: 'makeup', typicalMonths: 3 },
  foundation: { category: 'makeup', typicalMonths: 12 },
  concealer: { category: 'makeup' },
  powder: { category: 'makeup', typicalMonths: 24 },
  blush: { category: 'makeup' },
  eyeshadow: { category: 'makeup' },
  eyeliner: { category: 'makeup', typicalMonths: 3 },
  brow: { category: 'makeup', weight: 1 },
  nail: { category: 'makeup', weight: 1 },
  perfume: { category: 'fragrance', typicalMonths: 36 },
  brush: { category: 'tool', weight: 2 },
  sponge: { category: 'tool', weight: 2 },
});

/** @typedef {keyof typeof TABLE} Type */
/** @typedef {{ [T in Type]: 'typicalMonths' extends keyof typeof TABLE[T] ? T : never }[Type]} TypeWithPeriod */
/** @typedef {Pick<Words, 'types' | 'typeWords' | 'typeHints'>} Vocabulary */

/** @type {Record<Type, ProductType>} */
export const TYPES = TABLE;
export const TYPE_NAMES = /** @type {Type[]} */ (Object.keys(TYPES));

/** Stored when the user takes a proposed type back, so that the name proposes none again. */
export const NO_TYPE = 'none';

/** @type {(text: string | null | undefined) => Type | null} */
export const knownType = (text) => TYPE_NAMES.find((type) => type === text) ?? null;

/** @param {Category | null} category */
export const typesIn = (category) => TYPE_NAMES.filter((type) => TYPES[type].category === category);

const HINT = -1;
const LONGEST_PHRASE = 3;

// Chinese and Japanese leave no spaces, and Korean and German run words together.
const IS_INNER = /^-|[^\0-\u036f]/;

/** @typedef {{ text: string, type: Type, weight: number }} Phrase */

/** Each word or phrase that names a type, folded, and those that also count inside a word. */
const phrasesOf = oncePerRecord((/** @type {Vocabulary} */ { typeWords, typeHints }) => {
  /** @type {Map<string, Phrase>} */
  const whole = new Map();
  /** @type {Phrase[]} */
  const inner = [];
  /** @type {(type: Type, list: string | undefined, weight: number) => void} */
  function add(type, list, weight) {
    for (const written of list ? list.split(', ') : []) {
      const phrase = { text: wordsOf(written).join(' '), type, weight };
      whole.set(phrase.text, phrase);
      if (IS_INNER.test(written)) inner.push(phrase);
    }
  }
  for (const type of TYPE_NAMES) add(type, typeHints[type], HINT);
  for (const type of TYPE_NAMES) add(type, typeWords[type], TYPES[type].weight ?? 0);
  return { whole, inner };
});

/** @type {(word: string, inner: Phrase[]) => Phrase[]} Those that end last, and the longest, come last. */
function phrasesInside(word, inner) {
  /** @param {Phrase} phrase */
  const endOf = ({ text }) => word.lastIndexOf(text) + text.length;
  return inner
    .filter(({ text }) => word.includes(text))
    .sort((a, b) => endOf(a) - endOf(b) || a.text.length - b.text.length);
}

/**
 * Of equal weights, the last one named is meant: a powder blush is a blush.
 * @param {string} name
 * @param {Vocabulary} vocabulary
 * @param {Category | null} [category] Only its types are considered.
 * @returns {Type | null}
 */
export function typeNamedIn(name, vocabulary, category) {
  const { whole, inner } = phrasesOf(vocabulary);
  const words = wordsOf(name.replace(/(\D)(\d)/g, '$1 $2'));
  let best;
  for (let end = 1; end <= words.length; end += 1) {
    /** @type {(Phrase | undefined)[]} */
    const named = phrasesInside(words[end - 1], inner);
    for (let start = end - 1; start >= Math.max(0, end - LONGEST_PHRASE); start -= 1) {
      const text = words.slice(start, end).join(' ');
      named.push(
        whole.get(text) ?? whole.get(text.replace(/s$/, '')) ?? whole.get(text.replace(/es$/, '')),
      );
    }
    for (const found of named) {
      const fits = found && (!category || TYPES[found.type].category === category);
      if (fits && (!best || found.weight >= best.weight)) best = found;
    }
  }
  return best?.type ?? null;
}

/** A product's type in this vocabulary: the stored one or, with none, that which its name gives. */
export const typesWith = oncePerRecord((/** @type {Vocabulary} */ vocabulary) =>
  oncePerRecord((/** @type {Pick<ProductFields, 'type' | 'name' | 'category'>} */ product) =>
    product.type
      ? knownType(product.type)
      : typeNamedIn(product.name, vocabulary, product.category),
  ),
);
