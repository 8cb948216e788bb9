/** @type {import('@/utils/locale/languages').Language} */
export const ko = {
  name: '한국어',
  load: async () => (await import('./words')).words,
  input: {
    expiry: ['까지|(?:사용|유통|소비) ?기한|유효 ?기간'],
    made: ['제조(?:년월일|일자?)?'],
    lot: ['제조 ?번호'],
    today: '오늘',
    yesterday: '어제',
    numbers: ['한 두 세 네 다섯 여섯 일곱 여덟 아홉 열 열한 열두'],
    day: '일',
    week: '주일?',
    month: '개월|달',
    year: '년',
    about: '약 ?',
    agoAfter: ' ?전',
    periodMonths: '개월',
    periodYears: '년',
    pcs: '매|개',
    free: '프리',
  },
};
