import { themes, TONES } from '@/styles/themes';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const share = parseInt(pair, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors) {
  const [darker, lighter] = colors.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const TEXT_PAIRS = [
  ...Object.values(TONES).flatMap(({ ink, fill }) => [
    [ink, fill],
    [ink, 'surface'],
    [ink, 'background'],
    ['text', fill],
  ]),
  ['onAccent', 'accent'],
  ['onInverse', 'inverse'],
  ['accentOnInverse', 'inverse'],
];

test.each(Object.entries(themes))('the %s theme meets WCAG AA', (_, { colors }) => {
  expect(TEXT_PAIRS.filter(([ink, fill]) => contrast(colors[ink], colors[fill]) < 4.5)).toEqual([]);
  expect(contrast(colors.outline, colors.surface)).toBeGreaterThanOrEqual(3);
});
