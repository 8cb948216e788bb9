import { en } from './en';

/** @import { Type } from '@/utils/product/types' */
/** @import { Words } from './en' */

/** Each is named in its own script, and loaded when it is needed. English is always there. */
export const LANGUAGES = {
  en: { name: 'English', load: async () => en },
  zh: { name: '简体中文', load: async () => (await import('./zh')).zh },
  ja: { name: '日本語', load: async () => (await import('./ja')).ja },
  ko: { name: '한국어', load: async () => (await import('./ko')).ko },
  es: { name: 'Español', load: async () => (await import('./es')).es },
  de: { name: 'Deutsch', load: async () => (await import('./de')).de },
};

/** @typedef {keyof typeof LANGUAGES} Language */

export const LANGUAGE_CODES = /** @type {Language[]} */ (Object.keys(LANGUAGES));

/** @type {(code: string | null) => Language | undefined} */
export const knownLanguage = (code) => LANGUAGE_CODES.find((language) => language === code);

/**
 * The user's choice, or else the first of the device's that the app has.
 * @type {(chosen: string | null, ofDevice: (string | null)[]) => Language}
 */
export const languageFor = (chosen, ofDevice) =>
  [chosen, ...ofDevice].map(knownLanguage).find(Boolean) ?? 'en';

/**
 * The same words, knowing these other languages' names for types too: packs come in any language.
 * @type {(words: Words, others: Words[]) => Words}
 */
export function withTypesOf(words, others) {
  const types = /** @type {Type[]} */ (Object.keys(words.types));
  /** @type {(list: 'typeWords' | 'typeHints') => any} */
  const joined = (list) =>
    Object.fromEntries(
      types.map((type) => [
        type,
        [words, ...others].flatMap((one) => one[list][type] ?? []).join(', '),
      ]),
    );
  return { ...words, typeWords: joined('typeWords'), typeHints: joined('typeHints') };
}

/** @param {Language} language */
export const loadWords = async (language) =>
  language === 'en' ? en : withTypesOf(await LANGUAGES[language].load(), [en]);
