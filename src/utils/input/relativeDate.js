import { plusDays, plusMonths } from '@/utils/calendar/days';

/** @import { Day } from '@/utils/calendar/days' */

// In all the app's languages, whichever is in use.

const TODAY = /^(today|heute|hoy|今天|今日|きょう|오늘)$/;
const YESTERDAY = /^(yesterday|gestern|ayer|昨天|昨日|きのう|어제)$/;

const NUMBERS = [
  'one two three four five six seven eight nine ten eleven twelve',
  'einem zwei drei vier funf sechs sieben acht neun zehn elf zwolf',
  'un dos tres cuatro cinco seis siete ocho nueve diez once doce',
  '一 二 三 四 五 六 七 八 九 十 十一 十二',
  '한 두 세 네 다섯 여섯 일곱 여덟 아홉 열 열한 열두',
  'a 两',
  'einer',
  'una',
].map((words) => words.split(' '));

const UNITS = {
  day: 'days?|tag(?:en)?|dias?|天|日|일',
  week: 'weeks?|wochen?|semanas?|周|个?星期|週間|주일?',
  month: 'months?|monat(?:en)?|mes(?:es)?|[个個ヶケかカ]月|개월|달',
  year: 'years?|jahr(?:en)?|anos?|年|년',
};

const SPAN = `(\\d{1,3}|${NUMBERS.flat().join('|')}) ?(?:${Object.values(UNITS)
  .map((unit) => `(${unit})`)
  .join('|')})`;
const AGO = [
  new RegExp(`^(?:about |~ ?|大?约|約|약 ?)?${SPAN}(?: ago| ?前| ?전)$`),
  new RegExp(`^(?:vor|hace) (?:etwa |unos |unas )?${SPAN}$`),
];

/**
 * @param {string} text Such as "yesterday" or "3 months ago", in lower case and without accents.
 * @param {Day} today
 * @returns {Day | null}
 */
export function readRelativeDate(text, today) {
  if (TODAY.test(text)) return today;
  if (YESTERDAY.test(text)) return plusDays(today, -1);
  const [, amount, days, weeks, months] =
    AGO.map((pattern) => pattern.exec(text)).find(Boolean) ?? [];
  if (!amount) return null;
  const count = Math.max(...NUMBERS.map((words) => words.indexOf(amount))) + 1 || Number(amount);
  if (days || weeks) return plusDays(today, -count * (days ? 1 : 7));
  return plusMonths(today, -count * (months ? 1 : 12));
}
