/** @type {import('@/utils/locale/languages').SheetWords} */
export const sheetWords = {
  headings: {
    name: '产品名称, 产品, 商品名称, 品名',
    shade: '颜色',
    category: '类别',
    type: '类型',
    shelfLifeDate: '到期日, 到期日期, 有效期至, 有效期, 过期日期, 保质期至',
    paoMonths: '开盖保质期',
    openedDate: '开封时间, 开封日',
    volume: '容量, 规格',
    locationId: '位置',
    price: '单价, 金额',
    purchaseDate: '购买时间',
    channel: '渠道, 店铺',
  },
  categories: { skincare: '护肤品', makeup: '化妆品' },
  states: {
    unopened: '全新, 囤货, 否',
    inUse: '已开封, 在用, 是',
    usedUp: '空瓶, 用完, 已用完',
    discarded: '丢弃',
  },
  nothing: '无',
  total: '合计, 总计',
};
