const TRADEMARKS = /[™®©℠]/g;
const LATIN_ACCENTS = /([a-z])[\u0300-\u036f]+/g;
const PUNCTUATION =
  /[\s!-/:-@[-`{-~\u00a1-\u00bf\u02bb\u02bc\u0300-\u036f\u060c\u061f\u200b-\u2064\u2212\u2219\u3001-\u3003\u3008-\u3011\u301c\u30fb\ufe0f]/g;
const NON_ASCII = /[^\0-\x7f]/;

/**
 * Letters whose accent Unicode does not split off.
 * @type {Record<string, string>}
 */
const FUSED_LETTERS = { ø: 'o', ł: 'l', đ: 'd', ı: 'i', æ: 'ae', œ: 'oe', ß: 'ss', ς: 'σ' };
const FUSED_LETTER = new RegExp(`[${Object.keys(FUSED_LETTERS).join('')}]`, 'g');

/**
 * Drops case, width and the accents of Latin letters. Other scripts keep their marks, which
 * there make another letter: バ is not パ.
 * @param {string} text
 */
export function foldLetters(text) {
  if (!NON_ASCII.test(text)) return text.toLowerCase();
  return text
    .replace(TRADEMARKS, '')
    .replace(/´/g, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(FUSED_LETTER, (letter) => FUSED_LETTERS[letter] ?? letter)
    .replace(LATIN_ACCENTS, '$1')
    .normalize('NFC');
}

/**
 * The form in which names are compared: also without spaces and punctuation.
 * @param {string} text
 */
export const fold = (text) => foldLetters(text).replace(PUNCTUATION, '');

/**
 * Names that are all punctuation would fold to nothing, and so are compared with it.
 * @type {(text: string | null) => string}
 */
export const nameKey = (text) => (text ? fold(text) || foldLetters(text) : '');
