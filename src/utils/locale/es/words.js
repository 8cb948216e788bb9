import { groupedWith } from '@/utils/locale/patterns';
import { sheetWords } from './sheet';
import { types } from './types';

// Spain groups with a point and Mexico with a comma. A space is right in both.
const grouped = groupedWith('\u00a0');

/** @type {(count: number, one: string, many?: string) => string} */
const counted = (count, one, many = `${one}s`) => `${grouped(count)} ${count === 1 ? one : many}`;

/** @param {number} count */
const products = (count) => counted(count, 'producto');
/** @param {number} count */
const photos = (count) => counted(count, 'foto');
/** @param {number} count */
const months = (count) => counted(count, 'mes', 'meses');

/** @param {number} days */
function timeLeft(days) {
  if (days === 0) return 'Caduca hoy';
  if (days < 0) return `Caducó hace ${counted(-days, 'día')}`;
  return days === 1 ? 'Queda 1 día' : `Quedan ${grouped(days)} días`;
}

/** @param {number} all */
const yearsAndMonths = (all) =>
  counted(Math.floor(all / 12), 'año') + (all % 12 ? ` y ${months(all % 12)}` : '');

/** @type {(text: string, shade: string | null) => string} */
const withShade = (text, shade) => (shade ? `${text} (tono ${shade})` : text);

const MARKED = {
  inUse: 'Has abierto',
  idle: 'Has pausado',
  usedUp: 'Has terminado',
  discarded: 'Has tirado',
  gaveAway: 'Has regalado',
};
const EACH = { D: 'al día', W: 'a la semana', M: 'al mes', Y: 'al año' };
const PERIODS = { D: 'días', W: 'semanas', M: 'meses', Y: 'años' };

/** @type {import('@/utils/locale/en/words').Words} */
export const words = {
  language: 'es',
  appName: 'Caducidad de cosméticos',
  months:
    'Enero Febrero Marzo Abril Mayo Junio Julio Agosto Septiembre Octubre Noviembre Diciembre'.split(
      ' ',
    ),
  shortMonths: 'ene feb mar abr may jun jul ago sep oct nov dic'.split(' '),
  monthInitials: [...'EFMAMJJASOND'],
  weekdays: 'Domingo Lunes Martes Miércoles Jueves Viernes Sábado'.split(' '),
  moment: (weekday, day, time) => `${weekday}, ${day}, ${time}`,
  products,
  timeLeft,
  span: {
    daysAgo: (days) => `hace ${counted(days, 'día')}`,
    monthsLeft: (all) => (all === 12 ? 'Queda 1 año' : `Quedan ${yearsAndMonths(all)}`),
    monthsAgo: (all) => `hace ${yearsAndMonths(all)}`,
  },
  estimated: (text) => `${text} (estimación)`,

  tabs: {
    Home: 'Inicio',
    Inventory: 'Neceser',
    Add: 'Añadir',
    Insights: 'Análisis',
    Settings: 'Ajustes',
  },
  categories: { skincare: 'Cuidado', makeup: 'Maquillaje', fragrance: 'Aroma', tool: 'Útiles' },
  ...types,
  sheetWords,
  families: {
    red: 'Rojo',
    pink: 'Rosa',
    nude: 'Nude',
    coral: 'Coral',
    berry: 'Frutos rojos',
    mauve: 'Malva',
    brown: 'Marrón',
    black: 'Negro y gris',
    metallic: 'Metalizado',
    cool: 'Azul y verde',
  },
  swatches: {
    scarlet: 'Escarlata',
    cherry: 'Cereza',
    ruby: 'Rubí',
    brick: 'Teja',
    babyPink: 'Rosa pastel',
    rose: 'Rosa',
    hotPink: 'Rosa intenso',
    fuchsia: 'Fucsia',
    ivory: 'Marfil',
    beige: 'Beis',
    pinkNude: 'Nude rosado',
    honey: 'Miel',
    caramel: 'Caramelo',
    peach: 'Melocotón',
    coral: 'Coral',
    orange: 'Naranja',
    terracotta: 'Terracota',
    raspberry: 'Frambuesa',
    wine: 'Vino',
    plum: 'Ciruela',
    lilac: 'Lila',
    dustyRose: 'Rosa palo',
    mauve: 'Malva',
    taupe: 'Topo',
    chestnut: 'Castaño',
    espresso: 'Café',
    grey: 'Gris',
    black: 'Negro',
    gold: 'Dorado',
    bronze: 'Bronce',
    blue: 'Azul',
    green: 'Verde',
  },
  states: {
    unopened: 'Sin abrir',
    inUse: 'En uso',
    idle: 'En pausa',
    usedUp: 'Terminado',
    discarded: 'Tirado',
    gaveAway: 'Regalado',
  },
  marks: {
    inUse: 'Abrir',
    idle: 'Pausar',
    usedUp: 'Terminado',
    discarded: 'Tirar',
    gaveAway: 'Regalar',
  },
  tiers: {
    expired: 'Caducado',
    nearExpiry: 'Al límite',
    urgent: 'Urgente',
    watch: 'Vigilar',
    safe: 'Bien',
    openUndated: 'Sin fecha de apertura',
    undated: 'Cuenta al abrir',
    noDate: 'Sin fecha',
  },
  units: { ml: 'ml', g: 'g', pcs: 'uds.' },
  fields: {
    name: 'Nombre',
    category: 'Categoría',
    type: 'Tipo',
    swatch: 'Color',
    shelfLifeDate: 'Fecha de caducidad',
    madeDate: 'Fecha de fabricación',
    paoMonths: 'Duración una vez abierto',
    openedDate: 'Fecha de apertura',
    state: 'Estado',
    gaveAway: 'Regalado',
    finishedDate: 'Fecha de fin',
    brand: 'Marca',
    shade: 'Tono',
    texture: 'Textura',
    volume: 'Contenido',
    volumeUnit: 'Unidad',
    locationId: 'Lugar',
    newLocation: 'Nuevo lugar',
    barcode: 'Código de barras',
    notes: 'Notas',
    price: 'Precio',
    currency: 'Moneda',
    count: 'Cantidad',
    purchaseDate: 'Fecha de compra',
    channel: 'Tienda',
    orderNumber: 'Número de pedido',
    photoPath: 'Foto',
    receiptPhotoPath: 'Foto del recibo',
  },
  actions: {
    scan: 'Escanear',
    addManually: 'Añadir a mano',
    enterManually: 'Escribir a mano',
    openSettings: 'Abrir ajustes',
    save: 'Guardar',
    saveAndAdd: 'Guardar y añadir otro',
    buyAgain: 'Volver a comprar',
    openNext: 'Abrir el siguiente',
    saveAnyway: 'Guardar de todos modos',
    undo: 'Deshacer',
    edit: 'Editar',
    delete: 'Eliminar',
    cancel: 'Cancelar',
    done: 'Listo',
    retry: 'Reintentar',
    dismiss: 'Cerrar',
    back: 'Atrás',
    backToHome: 'Volver al inicio',
    exportData: 'Exportar datos',
    exportSpreadsheet: 'Exportar hoja de cálculo',
    import: 'Importar',
    deleteAll: 'Eliminar todos los datos',
  },
  app: {
    loading: 'Cargando',
    loadFailedTitle: 'No se han podido cargar tus productos',
    crashTitle: 'Esta pantalla ha tenido un problema',
    crash: 'Todo lo que has guardado está a salvo.',
  },
  onboarding: {
    title: 'Úsalo mientras está bien',
    intro: 'Descubre cuándo caduca de verdad cada producto y cuál usar primero.',
    remindersTitle: 'Tres avisos',
    reminders: '30, 14 y 7 días antes de que caduque.',
    summaryTitle: 'Un resumen semanal',
    summary: 'Lo que caduca pronto y lo que ya ha caducado.',
    privateTitle: 'Solo tuyo',
    private: 'Sin cuenta. Tu colección se queda en este dispositivo.',
    permission: 'Ahora tu teléfono te preguntará si permites los avisos.',
    continue: 'Continuar',
    restore: '¿Teléfono nuevo? Restaurar de iCloud',
  },
  home: {
    title: 'Usa antes',
    groups: {
      soon: 'En 30 días',
      expired: 'Caducados',
      later: 'Más adelante',
      openUndated: 'Sin fecha de apertura',
      undated: 'Cuentan al abrir',
      noDate: 'Sin fecha',
    },
    tierCount: (tier, count) => `${tier}: ${count}`,
    emptyTitle: 'Aún no hay productos',
    empty: 'Empieza por el que tengas más a mano. Son unos 15 segundos.',
    finishedTitle: 'No queda nada por terminar',
    finished: 'Tus productos terminados están en Neceser.',
    unreadableTitle: (count) =>
      count === 1
        ? 'No se ha podido leer 1 registro'
        : `No se han podido leer ${grouped(count)} registros`,
    unreadableProduct: (name) => (name ? `Producto: ${name}` : 'Un producto sin nombre legible'),
    unreadableLocation: (name) => (name ? `Lugar: ${name}` : 'Un lugar sin nombre legible'),
    unreadableSettings: 'Tus ajustes. Se usan las horas predeterminadas hasta que las cambies.',
    unreadable:
      'Dañado o guardado por una versión más reciente. El texto se conserva y se incluye al exportar.',
  },
  reminders: {
    offTitle: 'Avisos desactivados',
    off: 'Permite las notificaciones para enterarte antes de que algo caduque.',
    turnOn: 'Activar',
    failedTitle: 'No se han podido programar algunos avisos',
    failed: 'Tus productos están guardados.',
    phoneOnly:
      'Los avisos llegan desde la app del teléfono. Un navegador cerrado no puede avisarte.',
    upcoming: 'Próximos avisos',
  },
  notifications: {
    title: (count) => (count === 1 ? 'Úsalo pronto' : `${products(count)} para usar pronto`),
    line: (days, names, more) =>
      `${timeLeft(days)}: ${names.join(', ')}${more > 0 ? ` y ${more} más` : ''}`,
    summaryTitle: 'Resumen semanal',
    summary: (expiring, expired) =>
      expiring + expired === 0
        ? 'Todo en orden'
        : `${counted(expiring, 'caduca', 'caducan')} en 30 días, ${counted(expired, 'caducado')}`,
    notice: {
      title: 'Sigue recibiendo tus avisos',
      body: 'Abre la app para que programe los siguientes.',
    },
    channel: 'Avisos de caducidad',
  },
  inventory: {
    search: 'Buscar',
    searchHint: 'Nombre, marca, tono o tipo',
    clearSearch: 'Borrar la búsqueda',
    filters: {
      category: 'Categoría',
      type: 'Tipo',
      family: 'Color',
      state: 'Estado',
      tier: 'Plazo',
      locationId: 'Lugar',
    },
    clear: 'Quitar filtros',
    sorts: { expiry: 'Caducidad', name: 'Nombre', purchaseDate: 'Compra' },
    sortedBy: (sort) => `Orden: ${sort}`,
    count: (shown, all) => (shown === all ? products(all) : `${grouped(shown)} de ${grouped(all)}`),
    countFinished: (shown, all) =>
      shown === all
        ? counted(all, 'terminado')
        : `${grouped(shown)} de ${counted(all, 'terminado')}`,
    owned: 'Los que tengo',
    finished: 'Terminados',
    allFinishedTitle: 'Tu neceser está vacío',
    allFinished: 'Lo has terminado o tirado todo. Toca Terminados para verlo.',
    select: 'Elegir',
    selectAll: 'Todos',
    selectNone: 'Ninguno',
    selected: (count) => counted(count, 'elegido'),
    move: 'Mover',
    moveThere: 'Mover ahí',
    moveTitle: (count) => `Mover ${products(count)}`,
    noMatchesTitle: 'Sin resultados',
    noMatches: 'Nada de lo que tienes coincide.',
    showAll: 'Ver todos los productos',
    closeMatches: (count) => `Nada exacto. Con escritura parecida: ${grouped(count)}`,
    hiddenTitle: 'Ocultos por tus filtros',
    hidden: (count) => `Sin estos filtros, la búsqueda encuentra ${products(count)}.`,
    showHidden: (count) => `Ver ${counted(count, 'producto oculto', 'productos ocultos')}`,
  },
  add: {
    title: 'Añadir producto',
    scan: 'Comprueba si ya lo tienes y ahórrate escribir.',
    manual: 'Basta con un nombre, una categoría y una fecha.',
    paoTitle: 'Busca el tarro abierto',
    pao: 'El tarrito del envase indica cuántos meses dura el producto una vez abierto: 12M son 12 meses.',
  },
  scan: {
    guide: 'Coloca el código dentro del marco. Si se ve borroso, aléjate un poco.',
    deniedTitle: 'Para escanear hace falta la cámara',
    denied:
      'La cámara está desactivada para esta app, o no hay ninguna. Al escanear solo se lee el código y no se guarda ninguna imagen.',
    missingTitle: 'No hay cámara disponible',
    missing: 'Para leer el código hace falta una cámara. Puedes escribir el producto a mano.',
    status: {
      searching: 'Buscando…',
      found: 'Encontrado en Open Beauty Facts',
      notFound: 'No está en Open Beauty Facts',
      failed: 'No se ha podido consultar este código',
    },
    mayOwn: 'Puede que ya lo tengas',
    onShelf: (count) => `Tienes ${grouped(count)}`,
    owned: (shade) => withShade('Ya lo tienes', shade),
    ownedBefore: (shade) => withShade('Ya lo tuviste', shade),
  },
  form: {
    addTitle: 'Nuevo producto',
    editTitle: 'Editar producto',
    sections: { details: 'Más detalles', purchase: 'Compra' },
    shelfLifeHint: 'P. ej. 03/2028',
    openedHint: 'Aún sin abrir',
    notKnown: 'No se sabe',
    paoOther: 'Otra',
    typical: (type, count) => `Lo habitual en ${type}: ${count}M`,
    typicalOf: {
      cleanser: 'limpiadores',
      serum: 'sérums',
      sunscreen: 'protectores solares',
      lip: 'labiales',
      mascara: 'máscaras de pestañas',
      foundation: 'bases',
      powder: 'polvos',
      eyeliner: 'delineadores líquidos',
      perfume: 'perfumes',
    },
    monthsAgo: (count) => (count === 12 ? 'Hace 1 año' : `Hace ${months(count)}`),
    noDate: 'Sin fecha',
    neverExpires: 'No caduca y no tiene avisos.',
    suggestions: 'De tu colección',
    filledFrom: (product, fields) => `De ${product}: ${fields.join(', ').toLowerCase()}`,
    clear: 'Quitar',
    paoChip: (count) => `${count}M`,
    months,
    monthsSealed: (count) => `${months(count)} sin abrir`,
    today: 'Hoy',
    boughtToday: 'Comprado hoy',
    finishedToday: 'Terminado hoy',
    priceHint: 'Por ejemplo, 12,50. Si fue un regalo, 0.',
    eachApart: 'Cada unidad se guarda como un producto, a este precio.',
    oneOpen:
      'Cada unidad se guarda como un producto, a este precio. Una queda abierta y el resto, sin abrir.',
    purchaseHint: 'Si la dejas vacía, el gasto cuenta el día en que lo añades.',
    purchaseInNoMonth: 'Si lo dejas vacío, el precio no cuenta en ningún mes.',
    channelExample: 'La tienda o la web',
    madeOn: (day) => `Fabricado el ${day}`,
    isMadeOn: 'Es la fecha de fabricación',
    keepsFor: 'Sin abrir, dura',
    locationExample: 'Por ejemplo, Baño',
    calendar: {
      shelfLifeDate: 'Calendario de caducidad',
      openedDate: 'Calendario de apertura',
      purchaseDate: 'Calendario de compra',
      finishedDate: 'Calendario de finalización',
    },
    startsWhenOpened: 'La cuenta atrás empieza cuando lo abras.',
    needsOpenedDate: 'Está abierto, pero sin la fecha no se puede contar su plazo.',
    check: (fields) => `Aún no se ha guardado. Revisa: ${fields.join(', ')}.`,
    whichDay: (field, cause) => `Aún no se ha guardado. ${field}: ${cause}`,
    duplicateTitle: 'Tono repetido',
    duplicate: 'Ya tienes este producto.',
    lookalikeTitle: 'Puede estar repetido',
    lookalike: 'Se parece a un producto que ya tienes.',
    keptIn: (location) => `Lugar: ${location}`,
    leaveTitle: '¿Salir sin guardar?',
    leave: 'Se perderá lo que has escrito.',
    leaveAction: 'Salir',
    keepEditing: 'Seguir editando',
  },
  currencies: {
    chosen: (code) => `Moneda: ${code}`,
    search: 'Otra moneda',
    searchHint: 'Escribe su código, como MXN.',
    none: 'Ninguna moneda tiene ese código.',
    defaultNote: 'Para los precios nuevos. Los ya guardados no cambian.',
  },
  insights: {
    units: { month: 'Mes', year: 'Año' },
    previous: { month: 'Mes anterior', year: 'Año anterior' },
    next: { month: 'Mes siguiente', year: 'Año siguiente' },
    month: (month, year) => `${month} de ${year}`,
    measures: {
      spent: 'Gasto',
      spentUndated: 'Sin fecha de compra',
      bought: 'Comprados',
      finished: 'Terminados',
      waste: 'Desperdicio',
      discarded: 'Tirados',
      expired: 'Caducados que aún tienes',
      wastedEarlier: 'Caducados antes',
      recorded: 'Por estado',
      owned: 'Lo que tienes',
      duplicates: 'Tonos repetidos',
    },
    spoken: (label, values) => `${label}: ${values.join(', ')}`,
    undated: (count) =>
      count === 1
        ? '1 no tiene fecha de compra y cuenta el día en que se añadió'
        : `${grouped(count)} no tienen fecha de compra y cuentan el día en que se añadieron`,
    noMonth: 'Sin mes',
    noDay: 'fecha desconocida',
    giveDay: 'Añade la fecha desde Editar y pasará a ese mes.',
    unknownDay: {
      bought: (count) => `${products(count)} sin fecha de compra`,
      waste: (count) => `${products(count)} sin fecha de desecho`,
      finished: (count) => `${products(count)} sin fecha de fin`,
    },
    causes: {
      bought: 'Comprado',
      added: 'Añadido',
      expired: 'Caducado',
      usedUp: 'Terminado',
      discarded: 'Desechado',
    },
    withUnpriced: (count, unpriced) =>
      unpriced > 0 ? `${products(count)}, ${grouped(unpriced)} sin precio` : products(count),
    noPricesTitle: 'Añade precios para ver tu gasto',
    noPrices: 'El precio va en Compra, al añadir o editar un producto.',
    chartCurrency: 'Moneda de los gráficos',
    byCategory: 'En qué se fue',
    share: (share, count) => `${Math.round(share * 100)} % · ${products(count)}`,
    noWaste: 'Nada desperdiciado',
    noNewWaste: 'Sin desperdicio nuevo',
    wastedEarlier: (count) =>
      `Has desechado ${products(count)} cuya caducidad fue anterior; el desperdicio se contó entonces`,
    flow: 'Entradas y salidas',
    times: (count) => `× ${grouped(count)}`,
    noDuplicates: 'No tienes ningún tono repetido.',
    allDuplicates: (count) => `Ver los ${grouped(count)}`,
    nothingTitle: 'Sin productos',
    nothing: 'Nada cuenta para esta cifra.',
  },
  photos: {
    sources: { camera: 'Cámara', library: 'Galería' },
    photoPath: {
      camera: 'Hacer una foto',
      library: 'Elegir una foto',
      remove: 'Quitar la foto',
      view: 'Ver la foto',
    },
    receiptPhotoPath: {
      camera: 'Fotografiar el recibo',
      library: 'Elegir la foto del recibo',
      remove: 'Quitar la foto del recibo',
      view: 'Ver la foto del recibo',
    },
    preparing: 'Preparando la foto…',
    share: 'Compartir',
    sharePage: (page) => `Compartir página ${page}`,
    page: (page, count) => `Página ${page} de ${count}`,
    zoomIn: 'Acercar',
    zoomOut: 'Alejar',
    missingTitle: 'Esta foto no está en el dispositivo',
    missing:
      'La copia de seguridad de un teléfono puede omitir las fotos. Puedes volver a añadirla en Editar.',
  },
  detail: {
    title: 'Producto',
    expiry: (day, isPast) => (isPast ? `Caducó el ${day}` : `Caduca el ${day}`),
    now: (state) => state,
    dates: 'Fechas',
    decides: 'Marca la caducidad',
    paoUntil: (period, day) => `${period}, hasta el ${day}`,
    details: 'Detalles',
    purchase: 'Compra',
    history: 'Historial',
    added: 'Añadido',
    opened: 'Abierto',
    dayNotKnown: 'Fecha desconocida',
    whenOpened: '¿Cuándo lo abriste?',
    event: (from, to) => `${from} → ${to}`,
    passed: (percent) => `Ha pasado el ${percent} % de su tiempo`,
    others: 'También tienes',
    similar: 'Tonos parecidos',
    showMore: (count) => `Ver ${count} más`,
    usedUpTitle: '¡Terminado!',
    usedUp: 'Sin desperdiciar nada.',
    hasBackup: 'Sin desperdiciar nada, y te espera otro sin abrir.',
    finished: '¿Lo marcaste por error? Corrige su estado en Editar.',
    deleteTitle: '¿Eliminar este producto?',
    deleteMessage: (name) =>
      `Se eliminará ${name} con su historial, fotos y avisos, y dejará de contar en Análisis. No se puede deshacer.`,
    goneTitle: 'Este producto ya no está',
    gone: 'Se ha eliminado.',
  },
  settings: {
    reminders: 'Avisos',
    reminderTime: 'Hora de los avisos',
    weeklyDay: 'Día del resumen',
    weeklyTime: 'Hora del resumen',
    data: 'Tus datos',
    language: 'Idioma',
    deviceLanguage: 'El del dispositivo',
    deleteAllTitle: '¿Eliminar todos los datos?',
    deleteAll: (count) =>
      `Esto elimina ${products(count)} y todo el historial, las fotos, los lugares, los ajustes y los avisos. No se puede deshacer.`,
    deleteAllAction: 'Eliminarlo todo',
    deleteCopyTitle: '¿Eliminar también la copia de iCloud?',
    deleteCopy:
      'En ambos casos se elimina todo de este teléfono, y tus otros dispositivos conservan sus productos. La copia solo puede restaurar lo que llegó a iCloud. Para asegurarte, exporta antes los datos.',
    unsent: (count) =>
      `Cambios que no constan en iCloud y pueden perderse para siempre: ${grouped(count)}.`,
    unconfirmed: (count) =>
      `Cambios en productos, ubicaciones o ajustes entregados a iCloud: ${grouped(count)}. La app no puede ver qué se subió, y un iCloud lleno no sube nada.`,
    deleteCopyAction: 'Eliminar también la copia',
    keepCopyAction: 'Conservar la copia',
    about: 'Acerca de',
    privacy:
      'Lo único que envía la app son los códigos de barras que escaneas o escribes, a Open Beauty Facts. En Android los lee ML Kit, de Google. Tus productos y fotos se quedan en este dispositivo y en la copia de seguridad de tu teléfono; la copia en la nube de Android omite las fotos. Las fotos se guardan sin datos de ubicación.',
    privacyWithPro:
      'Los códigos de barras que escaneas o escribes se envían a Open Beauty Facts. RevenueCat, que comprueba las suscripciones, recibe un identificador aleatorio, tus compras, tu dirección IP y el tipo de dispositivo, y nada de tu colección. Al sincronizar, tus productos, historial, lugares y fotos se copian a tu propio iCloud, que no podemos leer. Si no, se quedan en este dispositivo y en la copia de seguridad de tu teléfono. Las fotos se guardan sin datos de ubicación.',
    terms:
      'Las fechas y los avisos se calculan con lo que introduces. Son orientativos y no indican que un producto sea seguro: mandan el envase y tu propio criterio.',
    credit:
      'Los nombres de los productos proceden de Open Beauty Facts, con la licencia Open Database License (ODbL).',
    creditLink: 'Open Beauty Facts',
    version: (version) => `Versión ${version}`,
  },
  sheet: {
    headings: { swatch: 'Muestra de color', skip: 'Usar antes de (calculado)', id: 'ID de la app' },
    note: (heading, text) => `${heading}: ${text}`,
  },
  importing: {
    noFileTitle: 'Trae tu colección',
    noFile: 'Elige una hoja de cálculo (CSV, TSV o XLSX) o un archivo de Exportar datos.',
    choose: 'Elegir un archivo',
    chooseAnother: 'Elegir otro archivo',
    refusedTitle: 'No se ha importado nada',
    added: (count) => counted(count, 'producto nuevo', 'productos nuevos'),
    nothingNew: 'Nada nuevo',
    changesOnly: 'Cambios en tu colección',
    revived: (count) =>
      count === 1
        ? 'Volverá 1 producto que eliminaste.'
        : `Volverán ${products(count)} que eliminaste.`,
    updated: (count) =>
      `El archivo tiene datos más recientes de ${products(count)}, que se aplicarán.`,
    removed: (count) =>
      `De una hoja de cálculo, se quita lo que la copia da por eliminado: ${products(count)}.`,
    known: (count) => `Ya los tienes: ${products(count)}.`,
    photos: (count) => `Con ${photos(count)}.`,
    others: (count) => `Con otros registros, como ubicaciones: ${grouped(count)}.`,
    settings: 'También se restauran las horas de los avisos, la moneda y el idioma.',
    action: (count) => `Importar ${products(count)}`,
    photosAction: (count) => `Importar ${photos(count)}`,
    storing: 'Importando…',
    sheet: 'Hoja',
    whichDay: (heading, text) => `En «${heading}», ¿qué día es ${text}?`,
    whichCurrency: (heading, text) => `En «${heading}», ¿qué moneda es ${text}?`,
    whichCategory: (count, name) =>
      count === 1
        ? `¿De qué categoría es ${name}?`
        : `¿De qué categoría son ${name} y ${grouped(count - 1)} más?`,
    whatIsFirstRow: (text) => `¿Qué es la primera fila? ${text}`,
    firstRow: { yes: 'Encabezados', no: 'Un producto' },
    unanswered: 'Responde antes a la pregunta de arriba.',
    needsName: 'En Columnas, elige la que tiene los nombres.',
    first: 'Así se verán',
    columns: 'Columnas',
    column: (letter) => `Columna ${letter}`,
    match: (heading, field) => `${heading}: ${field}`,
    skip: 'Omitir',
    problems: (count) => `${grouped(count)} por revisar`,
    keptInNotes: 'Una celda que no se puede leer se guarda en las notas de su producto.',
    row: (row) => `Fila ${row}`,
  },
  pro: {
    title: 'Pro',
    headline: 'Pon tu colección a salvo',
    intro:
      'Pro es la copia de seguridad y la sincronización de la app. No añade espacio en iCloud, y todo lo demás sigue siendo gratis.',
    backupTitle: 'Copia automática',
    backup: 'Productos, historial y fotos, listos para tu próximo teléfono.',
    syncTitle: 'Igual en dos dispositivos',
    sync: 'Añádelo en uno y lo verás en el otro.',
    plans: 'Planes',
    every: (count, unit) => (count === 1 ? EACH[unit] : `cada ${count} ${PERIODS[unit]}`),
    once: 'pago único',
    noPlans: 'Ahora no hay ningún plan a la venta. Inténtalo más tarde.',
    subscribe: 'Suscribirme',
    restore: 'Restaurar compras',
    waiting: 'Esperando al App Store…',
    renewal:
      'El cobro se hace a tu cuenta de Apple al confirmar. La suscripción se renueva sola al mismo precio, salvo que la canceles en los ajustes de tu cuenta de Apple al menos 24 horas antes de que termine. Si termina, tu colección se queda en este dispositivo.',
    terms: 'Condiciones de uso',
    privacy: 'Política de privacidad',
    unavailableTitle: 'Para sincronizar, usa la app de iPhone',
    unavailable:
      'Esta versión no sincroniza con iCloud. Para guardar una copia de tu colección, expórtala.',
  },
  sync: {
    toggle: 'Copia en iCloud',
    now: 'Sincronizar ahora',
    running: 'En curso…',
    last: 'Última sincronización',
    never: 'Todavía no',
    handedOver:
      'Es la última vez que el iCloud de este teléfono lo recibió todo. La app no puede ver si la subida ha terminado, y un iCloud lleno no sube nada.',
    pausedTitle: 'Sincronización en pausa',
    uploadAnew: 'Subir esta colección',
    joinCopy: 'Unirlas',
    turnOff: 'Dejar de sincronizar',
    restoringTitle: 'Restaurando tu colección',
    noCopyTitle: 'Nada que restaurar',
    phases: {
      sending: 'Copiando',
      sendingPhotos: 'Copiando fotos',
      receiving: 'Descargando',
      receivingPhotos: 'Descargando fotos',
    },
    progress: (phase, done, total) => `${phase}: ${grouped(done)} de ${grouped(total)}`,
  },
  locations: {
    title: 'Lugares',
    emptyTitle: 'Aún no hay lugares',
    empty: 'Pon nombre a los sitios donde guardas tus cosas, como Baño, Bolso o Nevera.',
    add: 'Añadir lugar',
    name: 'Nombre del lugar',
    rename: (name) => `Cambiar el nombre de ${name}`,
    delete: (name) => `Eliminar ${name}`,
    deleteTitle: (name) => `¿Eliminar ${name}?`,
    deleteMessage: (count) =>
      count === 0
        ? 'Ahí no hay ningún producto.'
        : `${counted(count, 'producto perderá este lugar y seguirá', 'productos perderán este lugar y seguirán')} en tu neceser.`,
  },
  messages: {
    marked: (state, name) => `${MARKED[state]}: ${name}`,
    markedMany: (state, count) => `${MARKED[state]} ${products(count)}`,
    relocated: (count, location) => `Has movido ${products(count)} a ${location}`,
    nothingChanged: 'Nada que cambiar: ya están así o están terminados.',
    partlyUndone: (count) =>
      `Deshecho, salvo ${counted(count, 'producto que ha', 'productos que han')} vuelto a cambiar.`,
    saved: (name) => `Guardado: ${name}`,
    productDeleted: 'Producto eliminado',
    packingPhotos: (count) => `Empaquetando ${photos(count)}…`,
    allDeleted: 'Todos los datos eliminados',
    notFound: 'No encontrado, escribe los datos',
    nameMissing: 'Escribe un nombre.',
    categoryMissing: 'Elige una categoría.',
    expiryMissing:
      'Escribe la fecha de caducidad o elige cuánto dura una vez abierto. Si no tiene ninguna, toca Sin fecha.',
    tooLong: (limit) => `Demasiado largo: el límite es de ${grouped(limit)} caracteres.`,
    notADate: 'Eso no es una fecha; quizá sea un lote. Una fecha es como 03/2028.',
    notADay: 'Eso no es una fecha. Prueba con 15 dic, diciembre o hace 3 meses.',
    noSuchDay: 'Ese día no existe. Revisa el día y el mes.',
    periodAsDate: 'Eso es la duración una vez abierto. Elígela en su campo.',
    packDate: 'Esa fecha es del envase. Va en Fecha de caducidad.',
    monthMissing: 'Añade el mes, como en 03/2028.',
    yearMissing: 'Añade el año completo, como en 15 de marzo de 2028.',
    dateAmbiguous: 'Se puede leer de varias formas. ¿Cuál es?',
    dateUnsure: '¿Es este día? Tócalo o escribe el año completo.',
    dateOrBatchCode: 'Cuatro cifras pueden ser un lote. Si es la fecha, tócala.',
    dateFarOff: 'Está a más de 10 años de hoy. Si es correcta, tócala.',
    dateInFuture: 'Ese día aún no ha llegado.',
    pao: (most) => `Escribe de 1 a ${most} meses enteros.`,
    count: (most) => `Escribe un número entero del 1 al ${most}.`,
    volume: (most) => `Escribe un número mayor que 0 y hasta ${grouped(most)}, como 50 o 3,5.`,
    volumeAmbiguous: (typed) =>
      `${typed} puede ser miles o un decimal. Quita el separador o usa dos decimales como máximo.`,
    volumeUnit: 'Usa ml, g o uds.',
    notAPrice: 'Eso no es un precio. Un precio es como 12,50 o 1299.',
    priceNegative: 'Un precio no puede ser menor que 0.',
    priceTooHigh: (most) => `El precio máximo es ${grouped(most)}.`,
    priceDecimals: (currency, decimals) =>
      decimals
        ? `Un precio en ${currency} tiene como máximo ${decimals} decimales.`
        : `Un precio en ${currency} no tiene decimales.`,
    priceAmbiguous: (typed) =>
      `${typed} puede ser miles o un decimal. Quita el separador o añade un 0 al final.`,
    unknownCurrency: 'No conocemos esa moneda. Escribe solo el número y elige la moneda al lado.',
    whichCurrency: 'Varias monedas usan este símbolo. ¿Cuál es?',
    barcode: 'Un código de barras tiene de 8 a 14 cifras.',
    locationNameMissing: 'Escribe un nombre para el lugar.',
    locationTaken: (name) => `Ya tienes un lugar llamado ${name}.`,
    openedAfterShelfLife: 'Se abrió después de su fecha de caducidad. Puedes guardarlo igualmente.',
    openedBeforeMade: 'Se abrió antes de fabricarse. Puedes guardarlo igualmente.',
    openedBeforePurchase: 'Se abrió antes de comprarse. Puedes guardarlo igualmente.',
    openedAfterFinish: 'Se abrió después de terminarse. Puedes guardarlo igualmente.',
    checkDigit:
      'El dígito de control no coincide; quizá haya una cifra mal. Puedes guardarlo igualmente.',
    storageFull:
      'No se ha podido guardar. Puede que no quede espacio: libera un poco y vuelve a intentarlo.',
    writeFailed: 'No se ha podido guardar. Vuelve a intentarlo.',
    loadFailed: 'No se ha cambiado ni perdido nada. Vuelve a intentarlo.',
    exportFailed: 'No se ha podido exportar. Vuelve a intentarlo.',
    noRoomToExport: 'No se ha podido exportar. Libera espacio y vuelve a intentarlo.',
    cameraDenied:
      'La cámara está desactivada para esta app. Permítela en los ajustes o elige de la galería.',
    cameraFailed: 'La cámara no ha dado ninguna imagen. Vuelve a intentarlo o elige de la galería.',
    notAPicture: 'Ese archivo no se puede leer como imagen. Prueba con un JPEG o un PNG.',
    pickerStuck: 'Ahora no se pueden añadir fotos. Guarda y añádela desde Editar.',
    photoLost: 'Una foto se ha borrado antes de guardarse. Añádela de nuevo o guarda sin ella.',
    photoTooLarge: (megabytes) => `La imagen es demasiado grande: el límite es de ${megabytes} MB.`,
    photoTooLong: (pages) =>
      `La imagen es demasiado larga: el límite es de ${pages} páginas. Recorta la parte que necesites.`,
    noRoomForPhoto: 'No queda espacio para la foto. Libera un poco y vuelve a intentarlo.',
    shareFailed: 'No se ha podido compartir la foto. Vuelve a intentarlo.',
    languageFailed: 'No se ha podido cargar el idioma. Vuelve a intentarlo.',
    imported: (count) => `Has importado ${products(count)}`,
    importedPhotos: (count) => `Has importado ${photos(count)}`,
    importDone: 'Importación terminada',
    importPartlyUndone: (count) =>
      `Deshecho, salvo lo que también está en tu iCloud o ha cambiado después: ${products(count)}.`,
    importFailed: 'La importación se ha cortado. Vuelve a intentarlo: nada se añadirá dos veces.',
    noRoomToImport:
      'No queda espacio para terminar. Libera un poco y vuelve a intentarlo: nada se añadirá dos veces.',
    fileUnopened:
      'No se ha podido abrir el archivo. Vuelve a intentarlo o guárdalo antes en este dispositivo.',
    fileEmpty: 'Este archivo está vacío.',
    noRows: 'Este archivo tiene encabezados, pero ningún producto debajo.',
    fileCutOff: 'Este archivo está incompleto o dañado. Expórtalo o descárgalo otra vez.',
    fileDamaged: 'Este archivo está dañado o protegido con contraseña. Guárdalo otra vez.',
    fileFromNewerVersion: 'Este archivo es de una versión más reciente. Actualiza antes la app.',
    notImportable:
      'No es una hoja de cálculo ni una exportación de esta app. Si es de Numbers o de un Excel antiguo, guárdalo como XLSX o CSV.',
    fileTooLarge: (megabytes) =>
      `Este archivo es demasiado grande: el límite para su tipo es de ${megabytes} MB.`,
    sheetTooLargeUnpacked: (megabytes) =>
      `Este libro es demasiado grande: el límite es de ${megabytes} MB sin comprimir.`,
    sheetTooWide: (rows, columns) =>
      `Esta hoja es demasiado grande: el límite es de ${grouped(rows)} filas y ${columns} columnas.`,
    tooManyToImport: (count, limit) =>
      `Serían ${products(count)}, y el límite es de ${grouped(limit)}.`,
    unclosedQuote: (row) =>
      `La fila ${row} tiene unas comillas sin cerrar. Corrígelas y vuelve a intentarlo.`,
    rowCutOff: (row) => `Este archivo parece incompleto: termina en mitad de la fila ${row}.`,
    rowAboveHeadings: 'Está sobre los encabezados, así que no es un producto.',
    rowOfHeadings: 'Son los encabezados otra vez, no un producto.',
    rowOfTotals: 'Es un total, no un producto.',
    rowWithoutName: 'No tiene nombre, así que no se importa.',
    rowTooLong: 'Tiene más celdas que encabezados; sus valores pueden estar desplazados.',
    notesCut: (limit) => `Sus notas se recortan a ${grouped(limit)} caracteres.`,
    cellNoDate: 'No es una fecha con año.',
    cellDateUnclear: 'Esta fecha es improbable o se puede leer de varias formas.',
    cellUnknownWord: 'La app no conoce esta palabra aquí.',
    cellSealedButOpened: 'Tiene fecha de apertura, así que cuenta como en uso.',
    cellBarcodeRounded: 'La hoja de cálculo ha redondeado este código y se han perdido sus cifras.',
    recordUnreadable: 'Dañado o de una versión más reciente, así que no se importa.',
    storeUnreachable:
      'No se ha podido conectar con el App Store. Revisa tu conexión y vuelve a intentarlo.',
    storeRefused:
      'El App Store no lo ha completado. Vuelve a intentarlo o revisa tu cuenta de Apple.',
    paymentPending: 'Tu pago está pendiente de aprobación. Pro empezará cuando se complete.',
    purchaseNotActive:
      'La compra se ha hecho, pero Pro aún no está activo. Prueba Restaurar compras.',
    proRestored: 'Pro restaurado',
    nothingToRestore: 'Esta cuenta de Apple no tiene una suscripción Pro activa.',
    proEnded: 'Pro ha terminado y ya no se sincroniza. Tu colección se queda en este dispositivo.',
    cloudSignedOut:
      'iCloud está desactivado. Inicia sesión y permite iCloud Drive en los ajustes del teléfono.',
    cloudOffline: 'No tienes conexión. Se sincronizará cuando vuelvas a tenerla.',
    cloudFull:
      'iCloud no admite más archivos. Puede que tu iCloud o este dispositivo estén llenos.',
    cloudSilent: 'iCloud no responde. Si sigue así, cierra la app y ábrela de nuevo.',
    cloudCopyGone:
      'En este iCloud no hay copia de tu colección: se eliminó o es otra cuenta de Apple. No se subirá nada hasta que elijas.',
    cloudOtherCopy:
      'En este iCloud hay una copia distinta de la que sincronizaba este dispositivo. Al unirlas se conservan los productos de ambas. No se subirá nada hasta que elijas.',
    cloudLooking:
      'Buscando tu colección en iCloud. En un teléfono nuevo puede tardar unos minutos.',
    cloudNoCopy:
      'No se ha encontrado ninguna copia de tu colección en este iCloud. Comprueba que es la misma cuenta de Apple o importa un archivo exportado. Si aparece una copia, se restaurará.',
    cloudWaiting: (count) =>
      `Esperando a iCloud: ${counted(count, 'elemento pendiente', 'elementos pendientes')}.`,
    cloudUnreadable: (count) =>
      `En iCloud hay ${counted(count, 'archivo incompleto', 'archivos incompletos')} o de una versión más reciente. Lo demás está sincronizado.`,
    cloudDeleteFailed:
      'No se ha podido eliminar la copia de iCloud, así que este dispositivo conserva sus datos. Comprueba la conexión y tu sesión.',
    syncFailed: 'No se ha podido sincronizar. No se ha perdido nada y la app volverá a intentarlo.',
    syncStopped: 'La sincronización está desactivada.',
    deleteAllFailed: 'No se ha podido eliminar todo. Vuelve a intentarlo.',
    deleteAllFailedSyncOff:
      'No se ha podido eliminar todo. Vuelve a intentarlo. La sincronización queda desactivada hasta que la actives.',
    unreadable: 'El registro guardado no se puede leer, así que se deja como está.',
    gone: 'No se ha guardado: se ha eliminado.',
    finished: 'Este producto está terminado. Corrige su estado en Editar.',
    movedSince: 'Se ha vuelto a mover desde entonces.',
    staleUndo: 'Ha vuelto a cambiar. Corrige su estado en Editar.',
    tooManyProducts: (limit) =>
      `El límite es de ${products(limit)}. Elimina algunos para añadir más.`,
    tooManyLocations: (limit) => `El límite es de ${limit} lugares. Elimina uno para añadir otro.`,
  },
};
