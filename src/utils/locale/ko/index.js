import { DOLLARS } from '@/utils/locale/patterns';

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
    numbers: ['한 두 세 네 다섯 여섯 일곱 여덟 아홉 열 열한 열두', '일 이 삼 사 오 육'],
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
    dayBeforeYesterday: '그저께|그제',
    lastWeek: '(?:지난|저번) ?주',
    lastMonth: '(?:지난|저번) ?달',
    lastYear: '작년|지난해',
    halfYear: '반 ?년',
    monthEnd: '말',
    filler: ['말일?|초|쯤'],
    currencies: { 원: 'KRW', 달러: DOLLARS, 엔: 'JPY' },
    multipliers: { 만: 10_000, 천: 1000, 백: 100 },
  },
};
