/** @type {import('@/utils/locale/languages').SheetWords} */
export const sheetWords = {
  headings: {
    name: '상품명, 제품, 이름',
    shade: '색상, 컬러',
    category: '분류',
    shelfLifeDate: '유통기한, 만료일',
    madeDate: '제조일자',
    paoMonths: '개봉 후 사용기한',
    openedDate: '개봉일자, 개봉 날짜',
    locationId: '위치, 장소',
    notes: '비고',
    price: '금액',
    purchaseDate: '구입일, 구매일자',
    channel: '구입처',
  },
  categories: { skincare: '기초', makeup: '색조', fragrance: '향', tool: '소품' },
  states: {
    unopened: '새 제품',
    inUse: '개봉',
    idle: '보관 중',
    usedUp: '다 씀, 사용 완료',
    discarded: '버림',
  },
  nothing: '없음',
  total: '합계, 총계',
};
