// An invented shelf of 120 products, in the proportions of a real one. 36 have no countdown.
const { productRecord } = require('./records');

/** Each with its category, its period, and how many there are. */
const KINDS = [
  ['Sunscreen', 'skincare', 12, 10],
  ['Serum', 'skincare', 6, 12],
  ['Day Cream', 'skincare', 12, 12],
  ['Cleanser', 'skincare', 12, 8],
  ['Sheet Mask', 'skincare', 24, 8],
  ['Lipstick', 'makeup', 18, 20],
  ['Mascara', 'makeup', 6, 8],
  ['Blush', 'makeup', 24, 12],
  ['Eyeshadow Palette', 'makeup', 24, 10],
  ['Foundation', 'makeup', 12, 10],
  ['Eau de Parfum', 'fragrance', 36, 10],
];
const daysAgo = (days) => new Date(Date.UTC(2027, 0, 5 - days)).toISOString().slice(0, 10);

function realShelf() {
  let serial = 0;
  return KINDS.flatMap(([name, category, paoMonths, count]) =>
    Array.from({ length: count }, (_, index) => {
      serial += 1;
      const age = 10 + ((serial * 97) % (paoMonths * 40));
      const dates = [
        { purchaseDate: daysAgo(age % 200), paoMonths },
        { openedDate: daysAgo(age) },
        { state: 'inUse', paoMonths },
        { shelfLifeDate: daysAgo(-age), paoMonths },
      ][serial % 10] ?? { openedDate: daysAgo(age), paoMonths };
      return productRecord({ name: `${name} ${index + 1}`, brand: 'Acme', category, ...dates });
    }),
  );
}

module.exports = { realShelf };
