/** @type {import('@/utils/locale/languages').SheetWords} */
export const sheetWords = {
  headings: {
    name: 'produktname, produkt, artikel, bezeichnung',
    brand: 'hersteller, firma',
    shade: 'nuance, farbnummer, farbe',
    type: 'typ, produktart',
    shelfLifeDate: 'mhd, ablaufdatum, verfallsdatum, haltbarkeitsdatum',
    madeDate: 'herstelldatum',
    paoMonths: 'monate, haltbarkeit',
    openedDate: 'geöffnet, öffnungsdatum, angebrochen',
    state: 'zustand',
    volume: 'größe, menge',
    locationId: 'aufbewahrung, lagerort, wo',
    notes: 'notiz, bemerkung, bemerkungen, kommentar',
    price: 'kosten, bezahlt',
    purchaseDate: 'gekauft am, gekauft',
    channel: 'laden, händler, geschäft',
  },
  categories: {
    skincare: 'hautpflege, gesichtspflege',
    makeup: 'schminke',
    fragrance: 'düfte',
    tool: 'werkzeug',
  },
  states: {
    unopened: 'neu, versiegelt, zu, nein',
    inUse: 'offen, geöffnet, angebrochen, ja',
    usedUp: 'leer',
    discarded: 'weggeworfen',
  },
  nothing: 'k.a., k. a., keine',
  total: 'summe, gesamt',
};
