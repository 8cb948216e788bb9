import { groupedWith } from '@/utils/locale/patterns';
import { sheetWords } from './sheet';
import { types } from './types';

const grouped = groupedWith('.');

/** @type {(count: number, one: string, many: string) => string} */
const counted = (count, one, many) => `${grouped(count)} ${count === 1 ? one : many}`;

/** @param {number} count */
const products = (count) => counted(count, 'Produkt', 'Produkte');
/** @param {number} count */
const photos = (count) => counted(count, 'Foto', 'Fotos');
/** @param {number} count */
const months = (count) => counted(count, 'Monat', 'Monate');

/** @param {number} days */
function timeLeft(days) {
  if (days === 0) return 'Läuft heute ab';
  return days > 0
    ? `Noch ${counted(days, 'Tag', 'Tage')}`
    : `Seit ${counted(-days, 'Tag', 'Tagen')} abgelaufen`;
}

/** @type {(all: number, dative?: string) => string} */
const yearsAndMonths = (all, dative = '') =>
  counted(Math.floor(all / 12), 'Jahr', `Jahre${dative}`) +
  (all % 12 ? ` ${counted(all % 12, 'Monat', `Monate${dative}`)}` : '');

/** @type {(text: string, shade: string | null) => string} */
const withShade = (text, shade) => (shade ? `${text} (Farbton ${shade})` : text);

const MARKED = {
  inUse: 'Geöffnet',
  idle: 'Pausiert',
  usedUp: 'Aufgebraucht',
  discarded: 'Entsorgt',
  gaveAway: 'Verschenkt',
};
const EACH = { D: 'pro Tag', W: 'pro Woche', M: 'pro Monat', Y: 'pro Jahr' };
const PERIODS = { D: 'Tage', W: 'Wochen', M: 'Monate', Y: 'Jahre' };

/** @type {import('@/utils/locale/en/words').Words} */
export const words = {
  language: 'de',
  appName: 'Kosmetik-Haltbarkeit',
  months:
    'Januar Februar März April Mai Juni Juli August September Oktober November Dezember'.split(' '),
  shortMonths: 'Jan Feb Mär Apr Mai Jun Jul Aug Sep Okt Nov Dez'.split(' '),
  monthInitials: [...'JFMAMJJASOND'],
  weekdays: 'Sonntag Montag Dienstag Mittwoch Donnerstag Freitag Samstag'.split(' '),
  moment: (weekday, day, time) => `${weekday}, ${day}, ${time}`,
  products,
  timeLeft,
  span: {
    daysAgo: (days) => `seit ${counted(days, 'Tag', 'Tagen')}`,
    monthsLeft: (all) => `Noch ${yearsAndMonths(all)}`,
    monthsAgo: (all) => `seit ${yearsAndMonths(all, 'n')}`,
  },
  estimated: (text) => `${text} (geschätzt)`,

  tabs: {
    Home: 'Start',
    Inventory: 'Bestand',
    Add: 'Neu',
    Insights: 'Statistik',
    Settings: 'Optionen',
  },
  categories: { skincare: 'Pflege', makeup: 'Make-up', fragrance: 'Duft', tool: 'Zubehör' },
  ...types,
  sheetWords,
  families: {
    red: 'Rot',
    pink: 'Pink',
    nude: 'Nude',
    coral: 'Koralle',
    berry: 'Beere',
    mauve: 'Mauve',
    brown: 'Braun',
    black: 'Schwarz und Grau',
    metallic: 'Metallic',
    cool: 'Blau und Grün',
  },
  swatches: {
    scarlet: 'Scharlach',
    cherry: 'Kirsche',
    ruby: 'Rubin',
    brick: 'Ziegelrot',
    babyPink: 'Zartrosa',
    rose: 'Rosé',
    hotPink: 'Knallpink',
    fuchsia: 'Fuchsia',
    ivory: 'Elfenbein',
    beige: 'Beige',
    pinkNude: 'Rosenholz',
    honey: 'Honig',
    caramel: 'Karamell',
    peach: 'Pfirsich',
    coral: 'Koralle',
    orange: 'Orange',
    terracotta: 'Terrakotta',
    raspberry: 'Himbeere',
    wine: 'Weinrot',
    plum: 'Pflaume',
    lilac: 'Flieder',
    dustyRose: 'Altrosa',
    mauve: 'Mauve',
    taupe: 'Taupe',
    chestnut: 'Kastanie',
    espresso: 'Espresso',
    grey: 'Grau',
    black: 'Schwarz',
    gold: 'Gold',
    bronze: 'Bronze',
    blue: 'Blau',
    green: 'Grün',
  },
  states: {
    unopened: 'Ungeöffnet',
    inUse: 'In Gebrauch',
    idle: 'Pausiert',
    usedUp: 'Aufgebraucht',
    discarded: 'Entsorgt',
    gaveAway: 'Verschenkt',
  },
  marks: {
    inUse: 'Öffnen',
    idle: 'Pause',
    usedUp: 'Leer',
    discarded: 'Entsorgen',
    gaveAway: 'Verschenkt',
  },
  tiers: {
    expired: 'Abgelaufen',
    nearExpiry: 'Läuft ab',
    urgent: 'Dringend',
    watch: 'Im Blick',
    safe: 'Gut',
    openUndated: 'Öffnungsdatum fehlt',
    undated: 'Frist ab Öffnen',
    noDate: 'Kein Datum',
  },
  units: { ml: 'ml', g: 'g', pcs: 'Stk.' },
  fields: {
    name: 'Name',
    category: 'Kategorie',
    type: 'Art',
    swatch: 'Farbe',
    shelfLifeDate: 'Haltbar bis',
    madeDate: 'Hergestellt am',
    paoMonths: 'Haltbarkeit nach dem Öffnen',
    openedDate: 'Geöffnet am',
    state: 'Status',
    gaveAway: 'Verschenkt',
    finishedDate: 'Beendet am',
    brand: 'Marke',
    shade: 'Farbton',
    texture: 'Textur',
    volume: 'Inhalt',
    volumeUnit: 'Einheit',
    locationId: 'Ort',
    newLocation: 'Neuer Ort',
    barcode: 'Barcode',
    notes: 'Notizen',
    price: 'Preis',
    currency: 'Währung',
    count: 'Anzahl',
    purchaseDate: 'Kaufdatum',
    channel: 'Gekauft bei',
    orderNumber: 'Bestellnummer',
    photoPath: 'Foto',
    receiptPhotoPath: 'Kassenbon',
  },
  actions: {
    scan: 'Scannen',
    addManually: 'Von Hand eintragen',
    enterManually: 'Von Hand eingeben',
    openSettings: 'Einstellungen öffnen',
    save: 'Speichern',
    saveAndAdd: 'Speichern und nächstes',
    buyAgain: 'Nachkaufen',
    openNext: 'Nächstes öffnen',
    saveAnyway: 'Trotzdem speichern',
    undo: 'Rückgängig',
    edit: 'Ändern',
    delete: 'Löschen',
    cancel: 'Abbrechen',
    done: 'Fertig',
    retry: 'Erneut versuchen',
    dismiss: 'Schließen',
    back: 'Zurück',
    backToHome: 'Zum Start',
    exportData: 'Daten exportieren',
    exportSpreadsheet: 'Tabelle exportieren',
    import: 'Importieren',
    deleteAll: 'Alle Daten löschen',
  },
  app: {
    loading: 'Lädt',
    loadFailedTitle: 'Deine Produkte ließen sich nicht laden',
    crashTitle: 'Hier ist etwas schiefgegangen',
    crash: 'Alles Gespeicherte ist sicher.',
  },
  onboarding: {
    title: 'Nutze es, solange es gut ist',
    intro: 'Sieh, wann jedes Produkt wirklich abläuft und was zuerst dran ist.',
    remindersTitle: 'Drei Erinnerungen',
    reminders: '30, 14 und 7 Tage vor dem Ablauf.',
    summaryTitle: 'Ein Wochenüberblick',
    summary: 'Was bald abläuft und was schon abgelaufen ist.',
    privateTitle: 'Nur für dich',
    private: 'Kein Konto. Deine Sammlung bleibt auf diesem Gerät.',
    permission: 'Gleich fragt dein Handy, ob es dich erinnern darf.',
    continue: 'Weiter',
    restore: 'Neues Handy? Aus iCloud laden',
  },
  home: {
    title: 'Jetzt dran',
    groups: {
      soon: 'In 30 Tagen',
      expired: 'Abgelaufen',
      later: 'Später',
      openUndated: 'Öffnungsdatum fehlt',
      undated: 'Frist ab Öffnen',
      noDate: 'Kein Datum',
    },
    tierCount: (tier, count) => `${tier}: ${count}`,
    emptyTitle: 'Noch keine Produkte',
    empty: 'Fang mit dem an, was gerade dasteht. Das dauert etwa 15 Sekunden.',
    finishedTitle: 'Alles aufgebraucht',
    finished: 'Deine leeren Produkte findest du im Bestand.',
    unreadableTitle: (count) => `${counted(count, 'Eintrag ist', 'Einträge sind')} nicht lesbar`,
    unreadableProduct: (name) => (name ? `Produkt: ${name}` : 'Ein Produkt ohne lesbaren Namen'),
    unreadableLocation: (name) => (name ? `Ort: ${name}` : 'Ein Ort ohne lesbaren Namen'),
    unreadableSettings: 'Deine Einstellungen. Bis du sie neu setzt, gelten die Standardzeiten.',
    unreadable:
      'Beschädigt oder von einer neueren Version gespeichert. Der Text bleibt erhalten und ist im Export.',
  },
  reminders: {
    offTitle: 'Erinnerungen aus',
    off: 'Erlaube Mitteilungen, damit du vor dem Ablauf Bescheid weißt.',
    turnOn: 'Einschalten',
    failedTitle: 'Einige Erinnerungen ließen sich nicht planen',
    failed: 'Deine Produkte sind gespeichert.',
    phoneOnly:
      'Erinnerungen kommen von der Handy-App. Ein geschlossener Browser kann dich nicht erinnern.',
    upcoming: 'Erinnerungsplan',
  },
  notifications: {
    title: (count) => (count === 1 ? 'Bald aufbrauchen' : `${products(count)} bald aufbrauchen`),
    line: (days, names, more) =>
      `${timeLeft(days)}: ${names.join(', ')}${more > 0 ? ` und ${counted(more, 'weiteres', 'weitere')}` : ''}`,
    summaryTitle: 'Wochenüberblick',
    summary: (expiring, expired) =>
      expiring + expired === 0
        ? 'Alles in Ordnung'
        : `${counted(expiring, 'läuft', 'laufen')} in 30 Tagen ab, ${expired} abgelaufen`,
    notice: {
      title: 'Damit die Erinnerungen weitergehen',
      body: 'Öffne die App, damit sie die nächsten planen kann.',
    },
    channel: 'Ablauf-Erinnerungen',
  },
  inventory: {
    search: 'Suchen',
    searchHint: 'Name, Marke, Farbton, Art',
    clearSearch: 'Suche leeren',
    filters: {
      category: 'Kategorie',
      type: 'Art',
      family: 'Farbe',
      state: 'Status',
      tier: 'Frist',
      locationId: 'Ort',
    },
    clear: 'Filter entfernen',
    sorts: { expiry: 'Ablauf', name: 'Name', purchaseDate: 'Kaufdatum' },
    sortedBy: (sort) => `Sortierung: ${sort}`,
    count: (shown, all) =>
      shown === all ? products(all) : `${grouped(shown)} von ${grouped(all)}`,
    countFinished: (shown, all) =>
      shown === all
        ? `${grouped(all)} im Archiv`
        : `${grouped(shown)} von ${grouped(all)} im Archiv`,
    owned: 'Im Regal',
    finished: 'Archiv',
    allFinishedTitle: 'Dein Regal ist leer',
    allFinished: 'Alles ist aufgebraucht oder entsorgt. Du findest es im Archiv.',
    select: 'Auswahl',
    selectAll: 'Alle',
    selectNone: 'Keine',
    selected: (count) => `${grouped(count)} gewählt`,
    move: 'Umräumen',
    moveThere: 'Dorthin räumen',
    moveTitle: (count) => `${products(count)} umräumen`,
    noMatchesTitle: 'Keine Treffer',
    noMatches: 'Nichts aus deinem Bestand passt dazu.',
    showAll: 'Alle Produkte zeigen',
    closeMatches: (count) => `Kein genauer Treffer. Ähnlich geschrieben: ${grouped(count)}`,
    hiddenTitle: 'Von Filtern verborgen',
    hidden: (count) => `Ohne diese Filter findet die Suche ${products(count)}.`,
    showHidden: (count) => `${counted(count, 'verborgenes Produkt', 'verborgene Produkte')} zeigen`,
  },
  add: {
    title: 'Neues Produkt',
    scan: 'Prüfe, ob du es schon hast, und spar dir das Tippen.',
    manual: 'Name, Kategorie und ein Datum genügen.',
    paoTitle: 'Achte auf den offenen Tiegel',
    pao: 'Das Tiegelsymbol auf der Packung zeigt, wie lange ein Produkt nach dem Öffnen hält: 12M sind 12 Monate.',
  },
  scan: {
    guide: 'Halte den Barcode in den Rahmen. Wird er unscharf, geh etwas weiter weg.',
    deniedTitle: 'Zum Scannen braucht es die Kamera',
    denied:
      'Die Kamera ist für diese App gesperrt oder fehlt. Beim Scannen wird nur der Barcode gelesen und kein Bild gespeichert.',
    missingTitle: 'Keine Kamera verfügbar',
    missing: 'Zum Scannen braucht es eine Kamera. Du kannst das Produkt auch eintippen.',
    status: {
      searching: 'Wird gesucht …',
      found: 'In Open Beauty Facts gefunden',
      notFound: 'Nicht in Open Beauty Facts',
      failed: 'Der Barcode ließ sich online nicht prüfen',
    },
    mayOwn: 'Das hast du vielleicht schon',
    onShelf: (count) => `${grouped(count)} in deinem Regal`,
    owned: (shade) => withShade('Das hast du schon', shade),
    ownedBefore: (shade) => withShade('Das hattest du schon einmal', shade),
  },
  form: {
    addTitle: 'Neues Produkt',
    editTitle: 'Produkt ändern',
    sections: { details: 'Weitere Angaben', purchase: 'Kauf' },
    shelfLifeHint: 'z. B. 03/2028',
    openedHint: 'Noch zu',
    notKnown: 'Unbekannt',
    paoOther: 'Andere',
    typical: (type, count) => `Üblich für ${type}: ${count}M`,
    typicalOf: {
      cleanser: 'Reinigung',
      serum: 'Serum',
      sunscreen: 'Sonnenschutz',
      lip: 'Lippenstift',
      mascara: 'Mascara',
      foundation: 'Foundation',
      powder: 'Puder',
      eyeliner: 'flüssigen Eyeliner',
      perfume: 'Parfum',
    },
    monthsAgo: (count) =>
      count === 12 ? 'vor 1 Jahr' : `vor ${counted(count, 'Monat', 'Monaten')}`,
    noDate: 'Kein Datum',
    neverExpires: 'Es läuft nicht ab und bekommt keine Erinnerungen.',
    suggestions: 'Aus deinem Regal',
    filledFrom: (product, fields) => `Von ${product}: ${fields.join(', ')}`,
    clear: 'Entfernen',
    paoChip: (count) => `${count}M`,
    months,
    monthsSealed: (count) => `${months(count)} ungeöffnet`,
    today: 'Heute',
    boughtToday: 'Heute gekauft',
    finishedToday: 'Heute beendet',
    priceHint: 'Zum Beispiel 12,50. Für ein Geschenk 0.',
    eachApart: 'Jedes Stück wird einzeln gespeichert, zu diesem Preis.',
    oneOpen:
      'Jedes Stück wird einzeln gespeichert, zu diesem Preis. Eins ist offen, der Rest ungeöffnet.',
    purchaseHint: 'Ohne Datum zählt die Ausgabe am Tag des Eintragens.',
    purchaseInNoMonth: 'Ohne Datum zählt der Preis in keinem Monat.',
    channelExample: 'Laden oder Onlineshop',
    madeOn: (day) => `Hergestellt ${day}`,
    isMadeOn: 'Das ist das Herstelldatum',
    keepsFor: 'Ungeöffnet hält es',
    locationExample: 'z. B. Bad',
    calendar: {
      shelfLifeDate: 'Kalender: Haltbar bis',
      openedDate: 'Kalender: Geöffnet am',
      purchaseDate: 'Kalender: Kaufdatum',
      finishedDate: 'Kalender für das Ende',
    },
    startsWhenOpened: 'Die Frist beginnt, wenn du es öffnest.',
    needsOpenedDate: 'Es ist offen, aber ohne das Datum lässt sich die Frist nicht zählen.',
    check: (fields) => `Noch nicht gespeichert. Bitte prüfen: ${fields.join(', ')}.`,
    whichDay: (field, cause) => `Noch nicht gespeichert. ${field}: ${cause}`,
    duplicateTitle: 'Doppelter Farbton',
    duplicate: 'Dieses Produkt hast du schon.',
    lookalikeTitle: 'Vielleicht doppelt',
    lookalike: 'Das sieht aus wie ein Produkt, das du schon hast.',
    keptIn: (location) => `Ort: ${location}`,
    leaveTitle: 'Ohne Speichern verlassen?',
    leave: 'Deine Eingaben gehen verloren.',
    leaveAction: 'Verlassen',
    keepEditing: 'Weiter bearbeiten',
  },
  currencies: {
    chosen: (code) => `Währung: ${code}`,
    search: 'Andere Währung',
    searchHint: 'Gib ihren Code ein, z. B. SEK.',
    none: 'Keine Währung hat diesen Code.',
    defaultNote: 'Gilt für neue Preise. Gespeicherte bleiben, wie sie sind.',
  },
  insights: {
    units: { month: 'Monat', year: 'Jahr' },
    previous: { month: 'Voriger Monat', year: 'Voriges Jahr' },
    next: { month: 'Nächster Monat', year: 'Nächstes Jahr' },
    month: (month, year) => `${month} ${year}`,
    measures: {
      spent: 'Ausgegeben',
      spentUndated: 'Ohne Kaufdatum',
      bought: 'Gekauft',
      finished: 'Aufgebraucht',
      waste: 'Verschwendet',
      discarded: 'Entsorgt',
      expired: 'Abgelaufen, noch da',
      wastedEarlier: 'Früher abgelaufen',
      recorded: 'Nach Status',
      owned: 'In deinem Regal',
      duplicates: 'Doppelte Farbtöne',
    },
    spoken: (label, values) => `${label}: ${values.join(', ')}`,
    undated: (count) =>
      `${counted(count, 'hat kein Kaufdatum und zählt', 'haben kein Kaufdatum und zählen')} am Tag des Eintragens`,
    noMonth: 'In keinem Monat',
    noDay: 'Tag unbekannt',
    giveDay: 'Trag unter „Ändern“ das Datum ein, dann zählt es in diesem Monat.',
    unknownDay: {
      bought: (count) => `${products(count)} ohne Kaufdatum`,
      waste: (count) => `${products(count)} an unbekanntem Tag entsorgt`,
      finished: (count) => `${products(count)} an unbekanntem Tag aufgebraucht`,
    },
    causes: {
      bought: 'Gekauft',
      added: 'Hinzugefügt',
      expired: 'Abgelaufen',
      usedUp: 'Aufgebraucht',
      discarded: 'Entsorgt',
    },
    withUnpriced: (count, unpriced) =>
      unpriced > 0 ? `${products(count)}, ${grouped(unpriced)} ohne Preis` : products(count),
    noPricesTitle: 'Mit Preisen siehst du deine Ausgaben',
    noPrices: 'Den Preis trägst du beim Produkt unter „Kauf“ ein.',
    chartCurrency: 'Währung der Diagramme',
    byCategory: 'Wofür',
    share: (share, count) => `${Math.round(share * 100)} % · ${products(count)}`,
    noWaste: 'Nichts verschwendet',
    noNewWaste: 'Nichts Neues verschwendet',
    wastedEarlier: (count) =>
      `Entsorgt, aber schon früher abgelaufen und damals gezählt: ${products(count)}`,
    flow: 'Rein und raus',
    times: (count) => `× ${grouped(count)}`,
    noDuplicates: 'Du hast keinen Farbton doppelt.',
    allDuplicates: (count) => `Alle ${grouped(count)} zeigen`,
    nothingTitle: 'Keine Produkte',
    nothing: 'Zu dieser Zahl gehört nichts.',
  },
  photos: {
    sources: { camera: 'Kamera', library: 'Galerie' },
    photoPath: {
      camera: 'Foto aufnehmen',
      library: 'Foto auswählen',
      remove: 'Foto entfernen',
      view: 'Foto ansehen',
    },
    receiptPhotoPath: {
      camera: 'Kassenbon fotografieren',
      library: 'Kassenbon auswählen',
      remove: 'Kassenbon entfernen',
      view: 'Kassenbon ansehen',
    },
    preparing: 'Foto lädt …',
    share: 'Teilen',
    sharePage: (page) => `Seite ${page} teilen`,
    page: (page, count) => `Seite ${page} von ${count}`,
    zoomIn: 'Vergrößern',
    zoomOut: 'Verkleinern',
    missingTitle: 'Dieses Foto ist nicht auf dem Gerät',
    missing:
      'Im Backup eines Handys können Fotos fehlen. Unter „Ändern“ kannst du es neu hinzufügen.',
  },
  detail: {
    title: 'Produkt',
    expiry: (day, isPast) => (isPast ? `Abgelaufen am ${day}` : `Läuft am ${day} ab`),
    now: (state) => state,
    dates: 'Fristen',
    decides: 'Bestimmt den Ablauf',
    paoUntil: (period, day) => `${period}, bis ${day}`,
    details: 'Angaben',
    purchase: 'Kauf',
    history: 'Verlauf',
    added: 'Eingetragen',
    opened: 'Geöffnet',
    dayNotKnown: 'Tag unbekannt',
    whenOpened: 'Wann hast du es geöffnet?',
    event: (from, to) => `${from} → ${to}`,
    passed: (percent) => `${percent} % der Zeit sind vorbei`,
    others: 'Auch in deinem Regal',
    similar: 'Ähnliche Farbtöne',
    showMore: (count) => `${count} mehr zeigen`,
    usedUpTitle: 'Aufgebraucht!',
    usedUp: 'Nichts verschwendet.',
    hasBackup: 'Nichts verschwendet, und ein ungeöffnetes wartet schon.',
    finished: 'Aus Versehen markiert? Korrigiere den Status unter „Ändern“.',
    deleteTitle: 'Dieses Produkt löschen?',
    deleteMessage: (name) =>
      `${name} wird samt Verlauf, Fotos und Erinnerungen gelöscht und zählt nicht mehr in der Statistik. Das lässt sich nicht rückgängig machen.`,
    goneTitle: 'Dieses Produkt gibt es nicht mehr',
    gone: 'Es wurde gelöscht.',
  },
  settings: {
    reminders: 'Erinnerungen',
    reminderTime: 'Uhrzeit',
    weeklyDay: 'Wochenüberblick am',
    weeklyTime: 'Wochenüberblick um',
    data: 'Deine Daten',
    language: 'Sprache',
    deviceLanguage: 'Wie das Gerät',
    deleteAllTitle: 'Alle Daten löschen?',
    deleteAll: (count) =>
      `Das löscht ${products(count)} sowie Verlauf, Fotos, Orte, Einstellungen und Erinnerungen. Es lässt sich nicht rückgängig machen.`,
    deleteAllAction: 'Alles löschen',
    deleteCopyTitle: 'Auch die Kopie in iCloud löschen?',
    deleteCopy:
      'In beiden Fällen wird alles auf diesem Handy gelöscht, und deine anderen Geräte behalten ihre Produkte. Die Kopie stellt nur wieder her, was iCloud erreicht hat. Exportiere zur Sicherheit vorher.',
    unsent: (count) =>
      `Änderungen, die nicht nachweislich in iCloud sind und verloren gehen können: ${grouped(count)}.`,
    unconfirmed: (count) =>
      `An iCloud übergebene Änderungen an Produkten, Orten oder Einstellungen: ${grouped(count)}. Die App sieht nicht, was hochgeladen wurde, und eine volle iCloud lädt nichts hoch.`,
    deleteCopyAction: 'Kopie auch löschen',
    keepCopyAction: 'Kopie behalten',
    about: 'Über die App',
    privacy:
      'Die App sendet nur Barcodes, die du scannst oder eintippst, und zwar an Open Beauty Facts. Unter Android liest Googles ML Kit den Barcode. Deine Produkte und Fotos bleiben auf diesem Gerät und im Backup deines Handys; das Cloud-Backup von Android lässt Fotos aus. Fotos werden ohne Standortdaten gespeichert.',
    privacyWithPro:
      'Barcodes, die du scannst oder eintippst, gehen an Open Beauty Facts. RevenueCat prüft Abos und erhält dafür eine zufällige Kennung, deine Käufe, deine IP-Adresse und den Gerätetyp, aber nichts aus deiner Sammlung. Mit Sync werden Produkte, Verlauf, Orte und Fotos in deine eigene iCloud kopiert, die wir nicht lesen können. Sonst bleiben sie auf diesem Gerät und im Backup deines Handys. Fotos werden ohne Standortdaten gespeichert.',
    terms:
      'Daten und Erinnerungen werden aus deinen Angaben berechnet. Sie sind ein Anhaltspunkt und sagen nicht, dass ein Produkt sicher ist: Die Packung und dein eigenes Urteil gehen vor.',
    credit: 'Produktnamen stammen von Open Beauty Facts, unter der Open Database License (ODbL).',
    creditLink: 'Open Beauty Facts',
    version: (version) => `Version ${version}`,
  },
  sheet: {
    headings: { swatch: 'Farbmuster', skip: 'Ablauf (berechnet)', id: 'App-ID' },
    note: (heading, text) => `${heading}: ${text}`,
  },
  importing: {
    noFileTitle: 'Hol deine Sammlung dazu',
    noFile: 'Wähle eine Tabelle (CSV, TSV oder XLSX) oder eine Datei aus „Daten exportieren“.',
    choose: 'Datei wählen',
    chooseAnother: 'Andere Datei wählen',
    refusedTitle: 'Nichts wurde importiert',
    added: (count) => counted(count, 'neues Produkt', 'neue Produkte'),
    nothingNew: 'Nichts Neues',
    changesOnly: 'Änderungen an deiner Sammlung',
    revived: (count) =>
      `${counted(count, 'inzwischen gelöschtes Produkt kommt', 'inzwischen gelöschte Produkte kommen')} zurück.`,
    updated: (count) =>
      `${counted(count, 'Produkt wird', 'Produkte werden')} aktualisiert, weil die Datei Neueres enthält.`,
    removed: (count) =>
      `Aus einer Tabelle wird entfernt, was im Backup gelöscht ist: ${products(count)}.`,
    known: (count) => `Schon in deinem Regal: ${products(count)}.`,
    photos: (count) => `Mit ${photos(count)}.`,
    others: (count) => `Dazu weitere Einträge, etwa Orte: ${grouped(count)}.`,
    settings: 'Auch Erinnerungszeiten, Währung und Sprache werden übernommen.',
    action: (count) => `${products(count)} importieren`,
    photosAction: (count) => `${photos(count)} importieren`,
    storing: 'Import läuft …',
    sheet: 'Tabellenblatt',
    whichDay: (heading, text) => `Welcher Tag ist ${text} in „${heading}“?`,
    whichCurrency: (heading, text) => `Welche Währung ist ${text} in „${heading}“?`,
    whichCategory: (count, name) =>
      count === 1
        ? `Zu welcher Kategorie gehört ${name}?`
        : `Zu welcher Kategorie gehören ${name} und ${counted(count - 1, 'weiteres', 'weitere')}?`,
    whatIsFirstRow: (text) => `Was steht in der ersten Zeile? ${text}`,
    firstRow: { yes: 'Überschriften', no: 'Ein Produkt' },
    unanswered: 'Beantworte zuerst die Frage oben.',
    needsName: 'Wähle unter „Spalten“ die mit den Namen.',
    first: 'So sehen sie aus',
    columns: 'Spalten',
    column: (letter) => `Spalte ${letter}`,
    match: (heading, field) => `${heading}: ${field}`,
    skip: 'Auslassen',
    problems: (count) => `${grouped(count)} zu prüfen`,
    keptInNotes: 'Eine unlesbare Zelle bleibt in den Notizen ihres Produkts erhalten.',
    row: (row) => `Zeile ${row}`,
  },
  pro: {
    title: 'Pro',
    headline: 'Sichere deine Sammlung',
    intro:
      'Pro ist Backup und Sync dieser App. Es bringt keinen iCloud-Speicher, und alles andere bleibt kostenlos.',
    backupTitle: 'Automatisches Backup',
    backup: 'Produkte, Verlauf und Fotos, bereit fürs nächste Handy.',
    syncTitle: 'Auf zwei Geräten gleich',
    sync: 'Auf dem einen eintragen, auf dem anderen sehen.',
    plans: 'Abos',
    every: (count, unit) => (count === 1 ? EACH[unit] : `alle ${count} ${PERIODS[unit]}`),
    once: 'einmalig',
    noPlans: 'Zurzeit ist kein Abo erhältlich. Versuch es später noch einmal.',
    subscribe: 'Abonnieren',
    restore: 'Käufe wiederherstellen',
    waiting: 'Warten auf den App Store …',
    renewal:
      'Dein Apple Account wird bei der Bestätigung belastet. Ein Abo verlängert sich automatisch zum selben Preis, wenn du es nicht spätestens 24 Stunden vor Ablauf in den Einstellungen deines Apple Accounts kündigst. Endet es, bleibt deine Sammlung auf diesem Gerät.',
    terms: 'Nutzungsbedingungen',
    privacy: 'Datenschutz',
    unavailableTitle: 'Sync gibt es in der iPhone-App',
    unavailable:
      'Diese Version hat keinen iCloud-Sync. Exportiere deine Sammlung, um eine Kopie zu behalten.',
  },
  sync: {
    toggle: 'iCloud-Sync',
    now: 'Jetzt abgleichen',
    running: 'Läuft …',
    last: 'Zuletzt abgeglichen',
    never: 'Noch nie',
    handedOver:
      'Da hat iCloud auf diesem Handy zuletzt alles übernommen. Die App sieht nicht, ob der Upload fertig ist, und eine volle iCloud lädt nichts hoch.',
    pausedTitle: 'Sync pausiert',
    uploadAnew: 'Diese Sammlung hochladen',
    joinCopy: 'Zusammenführen',
    turnOff: 'Sync ausschalten',
    restoringTitle: 'Deine Sammlung wird geladen',
    noCopyTitle: 'Nichts zum Wiederherstellen',
    phases: {
      sending: 'Sichern',
      sendingPhotos: 'Fotos sichern',
      receiving: 'Laden',
      receivingPhotos: 'Fotos laden',
    },
    progress: (phase, done, total) => `${phase}: ${grouped(done)} von ${grouped(total)}`,
  },
  locations: {
    title: 'Orte',
    emptyTitle: 'Noch keine Orte',
    empty: 'Benenne, wo du deine Sachen aufbewahrst, etwa Bad, Handtasche oder Kühlschrank.',
    add: 'Ort hinzufügen',
    name: 'Name des Orts',
    rename: (name) => `${name} umbenennen`,
    delete: (name) => `${name} löschen`,
    deleteTitle: (name) => `${name} löschen?`,
    deleteMessage: (count) =>
      count === 0
        ? 'Dort liegt kein Produkt.'
        : `${counted(count, 'Produkt verliert diesen Ort und bleibt', 'Produkte verlieren diesen Ort und bleiben')} im Bestand.`,
  },
  messages: {
    marked: (state, name) => `${MARKED[state]}: ${name}`,
    markedMany: (state, count) => `${MARKED[state]}: ${products(count)}`,
    relocated: (count, location) => `Neuer Ort für ${products(count)}: ${location}`,
    nothingChanged: 'Nichts zu ändern: Sie sind schon so oder im Archiv.',
    partlyUndone: (count) =>
      `Rückgängig gemacht, bis auf ${counted(count, 'inzwischen geändertes Produkt', 'inzwischen geänderte Produkte')}.`,
    saved: (name) => `Gespeichert: ${name}`,
    productDeleted: 'Produkt gelöscht',
    packingPhotos: (count) => `${counted(count, 'Foto wird', 'Fotos werden')} gepackt …`,
    allDeleted: 'Alle Daten gelöscht',
    notFound: 'Nicht gefunden, bitte selbst eintragen',
    nameMissing: 'Gib einen Namen ein.',
    categoryMissing: 'Wähle eine Kategorie.',
    expiryMissing:
      'Gib ein Datum ein oder wähle die Haltbarkeit nach dem Öffnen. Gibt es beides nicht, tippe auf „Kein Datum“.',
    tooLong: (limit) => `Zu lang: höchstens ${grouped(limit)} Zeichen.`,
    notADate: 'Das ist kein Datum, vielleicht eine Chargennummer. Ein Datum sieht aus wie 03/2028.',
    notADay: 'Das ist kein Datum. Versuch es mit 15. Dez, Dezember oder vor 3 Monaten.',
    noSuchDay: 'Diesen Tag gibt es nicht. Prüfe Tag und Monat.',
    periodAsDate: 'Das ist die Haltbarkeit nach dem Öffnen. Wähle sie im Feld dafür.',
    packDate: 'Das ist ein Datum von der Packung. Es gehört zu „Haltbar bis“.',
    monthMissing: 'Ergänze den Monat, etwa 03/2028.',
    yearMissing: 'Ergänze das ganze Jahr, etwa 15. März 2028.',
    dateAmbiguous: 'Das lässt sich verschieden lesen. Welcher Tag ist gemeint?',
    dateUnsure: 'Ist es dieser Tag? Tippe ihn an oder schreib das Jahr aus.',
    dateOrBatchCode: 'Vier Ziffern können eine Chargennummer sein. Ist es das Datum, tippe es an.',
    dateFarOff: 'Das liegt über 10 Jahre entfernt. Wenn es stimmt, tippe es an.',
    dateInFuture: 'Dieser Tag liegt in der Zukunft.',
    pao: (most) => `Gib 1 bis ${most} ganze Monate ein.`,
    count: (most) => `Gib eine ganze Zahl von 1 bis ${most} ein.`,
    volume: (most) => `Gib eine Zahl über 0 und bis ${grouped(most)} ein, etwa 50 oder 3,5.`,
    volumeAmbiguous: (typed) =>
      `${typed} kann Tausender oder Nachkommastellen meinen. Lass das Zeichen weg oder nimm höchstens zwei Nachkommastellen.`,
    volumeUnit: 'Nimm ml, g oder Stk.',
    notAPrice: 'Das ist kein Preis. Ein Preis sieht aus wie 12,50 oder 1.299.',
    priceNegative: 'Ein Preis kann nicht unter 0 liegen.',
    priceTooHigh: (most) => `Der höchste Preis ist ${grouped(most)}.`,
    priceDecimals: (currency, decimals) =>
      decimals
        ? `Ein Preis in ${currency} hat höchstens ${decimals} Nachkommastellen.`
        : `Ein Preis in ${currency} hat keine Nachkommastellen.`,
    priceAmbiguous: (typed) =>
      `${typed} kann Tausender oder Nachkommastellen meinen. Lass das Zeichen weg oder häng eine 0 an.`,
    unknownCurrency:
      'Diese Währung ist unbekannt. Gib nur die Zahl ein und wähle daneben die Währung.',
    whichCurrency: 'Mehrere Währungen haben dieses Zeichen. Welche ist gemeint?',
    barcode: 'Ein Barcode hat 8 bis 14 Ziffern.',
    locationNameMissing: 'Gib dem Ort einen Namen.',
    locationTaken: (name) => `Du hast schon einen Ort namens ${name}.`,
    openedAfterShelfLife: 'Nach dem Haltbarkeitsdatum geöffnet. Du kannst trotzdem speichern.',
    openedBeforeMade: 'Vor der Herstellung geöffnet. Du kannst trotzdem speichern.',
    openedBeforePurchase: 'Vor dem Kauf geöffnet. Du kannst trotzdem speichern.',
    openedAfterFinish:
      'Geöffnet, als es schon aufgebraucht oder entsorgt war. Du kannst trotzdem speichern.',
    checkDigit:
      'Die Prüfziffer passt nicht, vielleicht ist eine Ziffer falsch. Du kannst trotzdem speichern.',
    storageFull:
      'Nicht gespeichert. Der Speicher ist vielleicht voll: Schaff Platz und versuch es erneut.',
    writeFailed: 'Nicht gespeichert. Versuch es erneut.',
    loadFailed: 'Nichts wurde geändert oder ging verloren. Versuch es erneut.',
    exportFailed: 'Der Export hat nicht geklappt. Versuch es erneut.',
    noRoomToExport: 'Der Export hat nicht geklappt. Schaff Platz und versuch es erneut.',
    cameraDenied:
      'Die Kamera ist für diese App gesperrt. Erlaube sie in den Einstellungen oder wähle aus der Galerie.',
    cameraFailed:
      'Die Kamera hat kein Bild geliefert. Versuch es erneut oder wähle aus der Galerie.',
    notAPicture: 'Die Datei ließ sich nicht als Bild lesen. Nimm ein JPEG oder PNG.',
    pickerStuck:
      'Fotos lassen sich gerade nicht hinzufügen. Speichere und ergänze das Foto über „Ändern“.',
    photoLost:
      'Ein Foto wurde vor dem Speichern gelöscht. Füg es erneut hinzu oder speichere ohne.',
    photoTooLarge: (megabytes) => `Das Bild ist zu groß: höchstens ${megabytes} MB.`,
    photoTooLong: (pages) =>
      `Das Bild ist zu lang: höchstens ${pages} Seiten. Schneide es auf den nötigen Teil zu.`,
    noRoomForPhoto: 'Der Speicher ist zu voll für das Foto. Schaff Platz und versuch es erneut.',
    shareFailed: 'Das Foto ließ sich nicht teilen. Versuch es erneut.',
    languageFailed: 'Die Sprache ließ sich nicht laden. Versuch es erneut.',
    imported: (count) => `${products(count)} importiert`,
    importedPhotos: (count) => `${photos(count)} importiert`,
    importDone: 'Import abgeschlossen',
    importPartlyUndone: (count) =>
      `Rückgängig gemacht, bis auf das, was auch in deiner iCloud liegt oder inzwischen geändert wurde: ${products(count)}.`,
    importFailed: 'Der Import wurde unterbrochen. Versuch es erneut: Nichts wird doppelt angelegt.',
    noRoomToImport:
      'Der Speicher ist zu voll. Schaff Platz und versuch es erneut: Nichts wird doppelt angelegt.',
    fileUnopened:
      'Die Datei ließ sich nicht öffnen. Versuch es erneut oder speichere sie erst auf diesem Gerät.',
    fileEmpty: 'Diese Datei ist leer.',
    noRows: 'Diese Datei hat Überschriften, aber keine Produkte darunter.',
    fileCutOff: 'Diese Datei ist unvollständig oder beschädigt. Exportiere oder lade sie neu.',
    fileDamaged: 'Diese Datei ist beschädigt oder mit einem Passwort geschützt. Speichere sie neu.',
    fileFromNewerVersion:
      'Diese Datei stammt aus einer neueren Version. Aktualisiere zuerst die App.',
    notImportable:
      'Das ist weder eine Tabelle noch ein Export dieser App. Speichere Numbers- und alte Excel-Dateien erst als XLSX oder CSV.',
    fileTooLarge: (megabytes) =>
      `Diese Datei ist zu groß: Für ihre Art sind es höchstens ${megabytes} MB.`,
    sheetTooLargeUnpacked: (megabytes) =>
      `Diese Arbeitsmappe ist zu groß: höchstens ${megabytes} MB entpackt.`,
    sheetTooWide: (rows, columns) =>
      `Diese Tabelle ist zu groß: höchstens ${grouped(rows)} Zeilen und ${columns} Spalten.`,
    tooManyToImport: (count, limit) =>
      `Das wären ${products(count)}, möglich sind ${grouped(limit)}.`,
    unclosedQuote: (row) =>
      `In Zeile ${row} wird ein Anführungszeichen nicht geschlossen. Korrigiere es und versuch es erneut.`,
    rowCutOff: (row) => `Diese Datei scheint unvollständig: Sie endet mitten in Zeile ${row}.`,
    rowAboveHeadings: 'Steht über den Überschriften, also kein Produkt.',
    rowOfHeadings: 'Noch einmal die Überschriften, also kein Produkt.',
    rowOfTotals: 'Eine Summe, also kein Produkt.',
    rowWithoutName: 'Hat keinen Namen und wird nicht importiert.',
    rowTooLong: 'Hat mehr Zellen als Überschriften, die Werte könnten verrutscht sein.',
    notesCut: (limit) => `Die Notizen werden auf ${grouped(limit)} Zeichen gekürzt.`,
    cellNoDate: 'Das ist kein Datum mit Jahr.',
    cellDateUnclear: 'Dieses Datum ist unwahrscheinlich oder mehrdeutig.',
    cellUnknownWord: 'Dieses Wort kennt die App hier nicht.',
    cellSealedButOpened: 'Es hat ein Öffnungsdatum und gilt daher als in Gebrauch.',
    cellBarcodeRounded: 'Die Tabelle hat diesen Barcode gerundet, seine Ziffern sind verloren.',
    recordUnreadable: 'Beschädigt oder aus einer neueren Version, daher nicht importiert.',
    storeUnreachable:
      'Der App Store ist nicht erreichbar. Prüfe deine Verbindung und versuch es erneut.',
    storeRefused:
      'Der App Store hat das nicht abgeschlossen. Versuch es erneut oder prüfe deinen Apple Account.',
    paymentPending: 'Deine Zahlung wartet auf Freigabe. Pro beginnt, sobald sie durch ist.',
    purchaseNotActive:
      'Der Kauf ist durch, aber Pro ist noch nicht aktiv. Versuch „Käufe wiederherstellen“.',
    proRestored: 'Pro wiederhergestellt',
    nothingToRestore: 'Dieser Apple Account hat kein aktives Pro-Abo.',
    proEnded: 'Pro ist abgelaufen, daher ruht der Sync. Deine Sammlung bleibt auf diesem Gerät.',
    cloudSignedOut:
      'iCloud ist aus. Melde dich in den Einstellungen deines Handys an und erlaube iCloud Drive.',
    cloudOffline: 'Du bist offline. Der Sync geht weiter, sobald du online bist.',
    cloudFull:
      'iCloud nimmt keine Dateien mehr an. Deine iCloud oder dieses Gerät ist vielleicht voll.',
    cloudSilent: 'iCloud antwortet nicht. Bleibt das so, starte die App neu.',
    cloudCopyGone:
      'In dieser iCloud gibt es keine Kopie deiner Sammlung: Sie wurde gelöscht, oder es ist ein anderer Apple Account. Bis du entscheidest, wird nichts hochgeladen.',
    cloudOtherCopy:
      'In dieser iCloud liegt eine andere Kopie als die, mit der dieses Gerät abgeglichen hat. Beim Zusammenführen bleiben die Produkte beider erhalten. Bis du entscheidest, wird nichts hochgeladen.',
    cloudLooking:
      'Deine Sammlung wird in iCloud gesucht. Auf einem neuen Handy kann das einige Minuten dauern.',
    cloudNoCopy:
      'In dieser iCloud wurde keine Kopie deiner Sammlung gefunden. Prüfe, ob es derselbe Apple Account ist, oder importiere eine exportierte Datei. Taucht noch eine Kopie auf, wird sie geholt.',
    cloudWaiting: (count) => `Warten auf iCloud: noch ${counted(count, 'Eintrag', 'Einträge')}.`,
    cloudUnreadable: (count) =>
      `${counted(count, 'Datei in iCloud ist', 'Dateien in iCloud sind')} unvollständig oder aus einer neueren Version. Der Rest ist abgeglichen.`,
    cloudDeleteFailed:
      'Die Kopie in iCloud ließ sich nicht löschen, daher behält dieses Gerät seine Daten. Prüfe, ob du online und angemeldet bist.',
    syncFailed: 'Der Sync hat nicht geklappt. Nichts ging verloren, die App versucht es erneut.',
    syncStopped: 'Der Sync ist aus.',
    deleteAllFailed: 'Nicht alles ließ sich löschen. Versuch es erneut.',
    deleteAllFailedSyncOff:
      'Nicht alles ließ sich löschen. Versuch es erneut. Der Sync ist aus, bis du ihn einschaltest.',
    unreadable: 'Der gespeicherte Eintrag ist nicht lesbar und bleibt, wie er ist.',
    gone: 'Nicht gespeichert: Es wurde gelöscht.',
    finished: 'Dieses Produkt ist im Archiv. Korrigiere den Status unter „Ändern“.',
    movedSince: 'Es wurde inzwischen erneut umgeräumt.',
    staleUndo: 'Es hat sich inzwischen geändert. Korrigiere den Status unter „Ändern“.',
    tooManyProducts: (limit) =>
      `Möglich sind ${products(limit)}. Lösche einige, um weitere einzutragen.`,
    tooManyLocations: (limit) =>
      `Möglich sind ${limit} Orte. Lösche einen, um einen neuen anzulegen.`,
  },
};
