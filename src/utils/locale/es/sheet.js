/** @type {import('@/utils/locale/languages').SheetWords} */
export const sheetWords = {
  headings: {
    name: 'nombre del producto, producto, artículo',
    shade: 'número',
    shelfLifeDate: 'caducidad, vencimiento, fecha de vencimiento, caduca',
    paoMonths: 'meses',
    openedDate: 'abierto, apertura',
    volume: 'tamaño',
    locationId: 'ubicación, dónde',
    notes: 'comentarios, observaciones',
    price: 'coste, costo',
    purchaseDate: 'comprado, compra',
  },
  categories: {
    skincare: 'cuidado facial, cuidado, piel',
    fragrance: 'fragancias, aroma',
    tool: 'herramientas, útiles',
  },
  states: {
    unopened: 'cerrado, nuevo, precintado',
    inUse: 'abierto, sí',
    usedUp: 'acabado, vacío',
    discarded: 'tirado',
  },
  nothing: 'n/d, ninguno',
  total: 'suma',
};
