/** @type {import('@/utils/locale/languages').Language} */
export const ja = {
  name: '日本語',
  load: async () => (await import('./words')).words,
  input: {
    expiry: ['(?:使用|消費|有効)の?期限|まで'],
    made: ['製造(?:年月日|日(?!期))?'],
    lot: ['製造番号|ロット'],
    today: '今日|きょう',
    yesterday: '昨日|きのう',
    numbers: ['一 二 三 四 五 六 七 八 九 十 十一 十二'],
    day: '日',
    week: '週間',
    month: '[ヶケかカ]月',
    year: '年',
    about: '約',
    agoAfter: ' ?前',
    periodMonths: '[ヶケかカ]月',
    periodYears: '年',
    pcs: '個|枚',
    free: 'フリー|不使用',
  },
};
