import { LIMITS } from '@/utils/limits';
import { oncePerRecord } from '@/utils/oncePerRecord';
import { typesWith } from '@/utils/product/naming';
import { familyOf, swatchOf } from '@/utils/product/swatches';
import { foldLetters, tellingWordsOf, wordsOf } from '@/utils/text/folding';
import { isOneTypoApart } from '@/utils/text/typos';

/** @import { Words } from '@/utils/locale/en/words' */
/** @import { Product } from '@/utils/records/schema' */

// Any shorter word is one typo away from too many others.
const SHORTEST_MISTYPED_WORD = 4;
const SHORTEST_MISTYPED_START = 6;

const LETTERS_OR_NUMBER = /[\d.]+|[^\d.\s]+/g;
// "laroche" finds La Roche, and "romnd" finds rom&nd.
const GAP = '(?: (?:and )?)?';

/** @param {Product} product */
const searchedFields = ({ name, brand, shade, notes }) =>
  [name, brand, shade, notes].filter((field) => field !== null);

/** @param {string} field */
const spaced = (field) =>
  wordsOf(field.replace(/&/g, ' and ')).join(' ').match(LETTERS_OR_NUMBER)?.join(' ') ?? '';

/** A space before each word and number, and a bar between fields, which no match may cross. */
const textOf = oncePerRecord(
  (/** @type {Product} */ product) => ` ${searchedFields(product).map(spaced).join(' | ')}`,
);

/** The words for a product's type and colour, laid out as its own text is. */
const tagsWith = oncePerRecord((/** @type {Words} */ words) => {
  const typeOf = typesWith(words);
  /** @type {Map<string, string>} */
  const shared = new Map();
  return oncePerRecord((/** @type {Product} */ product) => {
    const [type, family, swatch] = [typeOf(product), familyOf(product), swatchOf(product)];
    const key = `${type} ${swatch}`;
    const tags =
      shared.get(key) ??
      [
        ...(type
          ? [
              words.types[type],
              ...words.typeWords.flatMap(({ names, searched }) =>
                [names[type], searched?.[type]].flatMap((list) => list?.split(/,\s+/) ?? []),
              ),
            ]
          : []),
        ...(family && swatch ? [words.families[family], words.swatches[swatch]] : []),
      ]
        .map((tag) => ` | ${spaced(tag)}`)
        .join('');
    shared.set(key, tags);
    return tags;
  });
});

/**
 * Does a first search's heavy part ahead of it.
 * @type {(products: Product[], words: Words) => void}
 */
export function prepareSearch(products, words) {
  products.forEach(textOf);
  products.forEach(tagsWith(words));
}

/** @param {string} word */
function termOf(word) {
  const pieces = word.match(LETTERS_OR_NUMBER) ?? [];
  /** @type {(gap: string) => string} */
  const pattern = (gap) =>
    pieces
      .map((piece) =>
        /\d/.test(piece) ? `0*${piece.replace(/\./g, '\\.')}` : [...piece].join(gap),
      )
      .join(' ');
  const atStart = new RegExp(` ${pattern(GAP)}`);
  // A number is never found inside another: 5 is not 2.5.
  const anywhere = /^\d/.test(word) ? atStart : new RegExp(`${atStart.source}|${pattern('')}`);
  return { word, atStart, anywhere };
}

/** @type {(typed: string, word: string) => boolean} */
const isTypoOf = (typed, word) =>
  isOneTypoApart(typed, word) ||
  (typed.length >= SHORTEST_MISTYPED_START &&
    [0, 1].some((more) => isOneTypoApart(typed, word.slice(0, typed.length + more))));

/**
 * @param {Product[]} products
 * @param {ReturnType<typeof termOf>[]} terms
 * @param {(product: Product) => string} tagsOf
 */
const withOneTypo = (products, terms, tagsOf) =>
  products.filter((product) => {
    const text = textOf(product) + tagsOf(product);
    const [missed, other] = terms.filter(({ anywhere }) => !anywhere.test(text));
    if (!missed || other) return false;
    const { word } = missed;
    if (word.length < SHORTEST_MISTYPED_WORD || /\d/.test(word)) return false;
    return text.split(' ').some((known) => isTypoOf(word, known));
  });

/**
 * The products that hold every word typed: first those where each starts a word of the product's own text, then
 * those found by type or colour, and then those where one is inside a word.
 * @param {Product[]} products
 * @param {string} search
 * @param {Words} words
 * @returns {{ matches: Product[], isExact: boolean }} Not exact: a typo was forgiven.
 */
export function searchProducts(products, search, words) {
  const typed = search.slice(0, LIMITS.shortText).trim();
  if (!typed) return { matches: products, isExact: true };

  const terms = tellingWordsOf(typed).map(termOf);
  if (terms.length === 0) {
    // Punctuation alone, or "and" on the way to "andalou", is looked for as it stands.
    const marks = foldLetters(typed).split(/\s+/);
    const matches = products.filter((product) =>
      marks.every((mark) => foldLetters(searchedFields(product).join(' ')).includes(mark)),
    );
    return { matches, isExact: true };
  }

  const tagsOf = tagsWith(words);
  /** @type {[Product[], Product[], Product[]]} */
  const [atStarts, tagged, inside] = [[], [], []];
  for (const product of products) {
    const [text, tags] = [textOf(product), tagsOf(product)];
    if (!terms.every(({ atStart, anywhere }) => anywhere.test(text) || atStart.test(tags)))
      continue;
    if (terms.every(({ atStart }) => atStart.test(text))) atStarts.push(product);
    else (terms.every(({ atStart }) => atStart.test(text + tags)) ? tagged : inside).push(product);
  }
  const matches = atStarts.concat(tagged, inside);
  return matches.length > 0
    ? { matches, isExact: true }
    : { matches: withOneTypo(products, terms, tagsOf), isExact: false };
}
