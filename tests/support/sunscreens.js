const { productRecord } = require('./records');

const sunscreen = (name, fields) => productRecord({ name, type: 'sunscreen', ...fields });

/** Four used up since 10 January 2026, one half full and three sealed. */
const SUNSCREENS = [
  ...[
    ['2026-01-10', '2026-04-01'],
    ['2026-04-01', '2026-07-01'],
    ['2026-07-01', '2026-09-15'],
    ['2026-09-15', '2026-12-01'],
  ].map(([openedDate, finishedDate]) =>
    sunscreen('Daily Shield', { state: 'usedUp', openedDate, finishedDate }),
  ),
  sunscreen('Open Shield', {
    openedDate: '2026-12-01',
    paoMonths: 12,
    amountLeft: 0.5,
    amountDate: '2027-01-05',
  }),
  sunscreen('June Shield', { shelfLifeDate: '2027-06-30' }),
  sunscreen('July Shield', { shelfLifeDate: '2027-07-31', barcode: '4005900136664' }),
  sunscreen('Later Shield', { shelfLifeDate: '2029-01-31' }),
];
const SENTENCE =
  'Sunscreen: you finish one about every 3 months, and have enough for about 10 months, but 1 may expire first.';

module.exports = { SENTENCE, SUNSCREENS };
