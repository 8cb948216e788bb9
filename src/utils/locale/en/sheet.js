/** @type {import('@/utils/locale/languages').SheetWords} */
export const sheetWords = {
  headings: {
    name: 'product name, item name, product, item, title, description',
    brand: 'brand name, company, make, maker, manufacturer, house',
    shade: 'shade name, colour name, color name, shade number, number, colour, color',
    swatch: 'swatch',
    category: 'product category, group, department',
    type: 'product type, kind, subcategory',
    shelfLifeDate:
      'expiry date, expiration date, expiry, expiration, expires, expires on, exp date, exp, best before, best by, use by, bbe, shelf life',
    madeDate:
      'made, manufactured, manufacture date, manufacturing date, production date, mfg date, mfg',
    paoMonths: 'pao, pao months, months after opening, use within, months',
    openedDate: 'date opened, opened on, opened, open date, opening date, first used, started',
    state: 'state, condition',
    texture: 'finish, formula',
    volume: 'size, net weight, weight, contents',
    volumeUnit: 'units',
    locationId: 'where, stored, stored in, storage, kept in, place',
    barcode: 'ean, upc, gtin',
    notes: 'note, comments, comment, remarks, review',
    price: 'price paid, purchase price, paid, cost, amount',
    purchaseDate:
      'date purchased, date of purchase, purchased on, purchased, date bought, bought on, bought, order date',
    channel:
      'shop, store, retailer, bought at, bought from, purchased from, purchased at, where bought, source',
    orderNumber: 'order no, order id, order',
  },
  categories: {
    skincare: 'skin, face care, body care, hair care, suncare',
    makeup: 'cosmetics, colour cosmetics, color cosmetics',
    fragrance: 'fragrances',
    tool: 'tools, accessory, accessories',
  },
  states: {
    unopened: 'sealed, new, unused, not opened, closed, backup, no, false',
    inUse: 'open, opened, using, active, current, in progress, yes, true',
    idle: 'paused, on hold, not using',
    usedUp: 'empty, empties, finished, done, panned',
    discarded: 'binned, thrown out, thrown away, tossed, trashed, decluttered',
    gaveAway: 'given away',
  },
  nothing: 'n/a, n.a., na, #n/a, none, nil, null, unknown, tbd, ?, -, --, –, —',
  total: 'total, totals, grand total, subtotal, sum, average, count',
};
