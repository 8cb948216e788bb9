/** @type {import('@/utils/locale/languages').SheetWords} */
export const sheetWords = {
  headings: {
    name: '製品名, アイテム, 名前',
    brand: 'メーカー',
    shade: '色番号, 色, カラー',
    category: 'カテゴリ',
    shelfLifeDate: '期限, 有効期限',
    paoMonths: '開封後, 開封後期限',
    state: 'ステータス',
    locationId: '場所',
    notes: '備考, 感想',
    price: '値段, 金額',
    channel: '店舗',
  },
  categories: { makeup: 'メイクアップ, コスメ', fragrance: '香り' },
  states: {
    unopened: 'ストック, 新品',
    inUse: '開封済み, 開封済',
    usedUp: '使い切った, 使用済み',
    discarded: '処分, 廃棄',
  },
  nothing: 'なし, 不明',
  total: '合計, 小計',
};
