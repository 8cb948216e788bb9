// An invented shelf for the docs' pictures, as of 5 January 2027.
const { locationRecord, productRecord } = require('../tests/support/records');

const day = (offset) => new Date(Date.UTC(2027, 0, 5 + offset)).toISOString().slice(0, 10);

/** Brand, name, type, months after opening, days since opening, price, and how many were used up before. */
const CARE = [
  ['CeraVe', 'Hydrating Cleanser', 'cleanser', 12, 70, '12.50', 3],
  ['Timeless', 'Vitamin C Serum', 'serum', 3, 86, '24.00', 2],
  ['Kiehl’s', 'Ultra Facial Cream', 'moisturiser', 12, 90, '32.00', 2],
  ['Beauty of Joseon', 'Relief Sun', 'sunscreen', 12, 40, '14.00', 4],
  ['COSRX', 'Snail Essence', 'toner', 6, 165, '18.00', 1],
  ['Laneige', 'Water Sleeping Mask', 'mask', 12, 120, '27.00', 0],
];

/** Brand, name, type, shade, swatch, and days left. */
const COLOUR = [
  ['MAC', 'Matte Lipstick', 'lipstick', 'Velvet Teddy', 'pinkNude', 210],
  ['Charlotte Tilbury', 'Matte Revolution', 'lipstick', 'Pillow Talk', 'dustyRose', 320],
  ['Dior', 'Lip Glow Oil', 'lipGloss', '012 Rosewood', 'dustyRose', 140],
  ['Rare Beauty', 'Soft Pinch', 'blush', 'Happy', 'rose', 260],
  ['NARS', 'Blush', 'blush', 'Orgasm', 'peach', 500],
  ['OPI', 'Nail Lacquer', 'nail', 'Strawberry Margarita', 'hotPink', 610],
  ['rom&nd', 'Juicy Lasting Tint', 'lipGloss', '12 Cherry Bomb', 'raspberry', 95],
  ['MAC', 'Retro Matte', 'lipstick', 'Ruby Woo', 'ruby', 330],
  ['Dior', 'Rouge Dior', 'lipstick', '999 Velvet', 'cherry', 410],
  ['Essie', 'Nail Polish', 'nail', 'Geranium', 'scarlet', 380],
  ['Glossier', 'Cloud Paint', 'blush', 'Beam', 'coral', 75],
  ['Clinique', 'Almost Lipstick', 'lipstick', 'Black Honey', 'wine', 27],
  ['Benefit', 'Hoola', 'bronzer', 'Original', 'caramel', 440],
  ['Maybelline', 'Sky High', 'mascara', 'Very Black', 'black', 19],
];

const bought = (price, offset) => ({ price, currency: 'GBP', purchaseDate: day(offset) });

const care = CARE.flatMap(([brand, name, type, paoMonths, age, price, empties], index) => {
  const jar = { brand, name, type, paoMonths, locationId: 'bathroom' };
  const life = Math.floor((350 - age) / (empties + 0.2));
  const inRotation = index < 4 && {
    inRotation: true,
    uses: { '2026-12': Array(29).fill(1), '2027-01': [1, 1, 1, 1, Number(index < 2)] },
  };
  return [
    {
      ...jar,
      ...bought(price, -age - 3),
      openedDate: day(-age),
      amountLeft: 0.5,
      amountDate: day(0),
      ...inRotation,
    },
    ...Array.from({ length: empties }, (_, turn) => {
      const end = -age - turn * life;
      return {
        ...jar,
        ...bought(price, end - life),
        state: 'usedUp',
        openedDate: day(end - life),
        finishedDate: day(end),
      };
    }),
  ];
});

const colour = COLOUR.flatMap(([brand, name, type, shade, swatch, left], index) => {
  const jar = {
    brand,
    name,
    type,
    shade,
    swatch,
    category: 'makeup',
    locationId: 'vanity',
    ...bought(`${12 + 2 * index}.00`, -20 - 23 * index),
  };
  const current = { ...jar, openedDate: jar.purchaseDate, shelfLifeDate: day(left) };
  return index % 3 === 1
    ? [
        current,
        { ...jar, purchaseDate: day(-600), state: 'usedUp', finishedDate: jar.purchaseDate },
      ]
    : current;
});

const SHOWCASE = {
  locations: [locationRecord('bathroom', 'Bathroom'), locationRecord('vanity', 'Vanity', 1)],
  products: [...care, ...colour].map((fields) => productRecord(fields)),
  settings: { inventoryView: 'grid' },
};

module.exports = { SHOWCASE };
