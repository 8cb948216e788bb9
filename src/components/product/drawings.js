/** @import { Type } from '@/utils/product/types' */
/** @import { Category } from '@/utils/records/schema' */

/**
 * A line drawing on a 24-point grid, standing on y = 22.
 * @typedef {object} Art
 * @property {string} pack
 * @property {string} tint The product itself, which takes the user's swatch.
 * @property {string} [lines] Drawn over both.
 */

/** @type {(x: number, y: number, width: number, height: number, r?: number) => string} */
function box(x, y, width, height, r = 0.6) {
  const [across, down, turn] = [width - 2 * r, height - 2 * r, `a${r} ${r} 0 0 1`];
  return `M${x + r} ${y}h${across}${turn} ${r} ${r}v${down}${turn} ${-r} ${r}h${-across}${turn} ${-r} ${-r}v${-down}${turn} ${r} ${-r}z`;
}

/** @type {(x: number, y: number, rx: number, ry?: number) => string} */
const oval = (x, y, rx, ry = rx) =>
  `M${x - rx} ${y}a${rx} ${ry} 0 1 1 ${2 * rx} 0a${rx} ${ry} 0 1 1 ${-2 * rx} 0z`;

/** @type {Record<Type, Art>} */
export const TYPE_ART = {
  cleanser: {
    pack:
      box(7, 10, 10, 12, 2.5) +
      box(10, 7.5, 4, 2.5) +
      box(11.2, 4.5, 1.6, 3, 0) +
      box(8, 2.5, 7, 2, 1),
    tint: oval(11, 17, 2) + oval(14.2, 14, 1),
  },
  toner: {
    pack: box(8, 7, 8, 15, 2) + box(9.5, 2, 5, 5),
    tint: 'M8 13q2-1.4 4 0t4 0v7a2 2 0 0 1-2 2h-4a2 2 0 0 1-2-2z',
  },
  serum: {
    pack: `M10.5 7V3.5a1.5 1.5 0 0 1 3 0V7z${box(9.5, 7, 5, 3)}${box(7, 10, 10, 12, 2.4)}`,
    tint: 'M12 13c1.4 1.7 2 2.8 2 3.8a2 2 0 0 1-4 0c0-1 .6-2.1 2-3.8z',
  },
  moisturiser: {
    pack: `M7 11c1-2.5 5-2.2 6.5-5.5C15 7 17 8.5 17 11z${box(3.5, 13.5, 17, 8.5, 3)}`,
    tint: box(4.5, 11, 15, 2.5),
  },
  eyeCream: {
    pack: box(6, 15, 12, 7, 2.5),
    tint: box(6.5, 12, 11, 3),
    lines: 'M6.5 4q5.5 5 11 0M8.2 5.4 7 7.2M12 6.6v2.2M15.8 5.4 17 7.2',
  },
  sunscreen: {
    pack: `M5.5 2.5h13L15.5 18h-7z${box(8.5, 18, 7, 4, 1)}`,
    tint: oval(12, 9, 1.8),
    lines:
      'M12 5.2v.4M12 12.4v.4M8.2 9h.4M15.4 9h.4M9.3 6.3l.3.3M14.4 11.4l.3.3M9.3 11.7l.3-.3M14.4 6.6l.3-.3',
  },
  mask: {
    pack: 'M12 2.5c5 0 7.5 3.3 7.5 8C19.5 16.5 16 22 12 22s-7.5-5.5-7.5-11.5c0-4.7 2.5-8 7.5-8z',
    tint: oval(8.7, 10, 1.9, 1.1) + oval(15.3, 10, 1.9, 1.1) + oval(12, 17.3, 2.2, 1.1),
    lines: 'M11 13.8q1 .8 2 0',
  },
  body: {
    pack: `${box(9.5, 2, 5, 3.5)}M9.5 5.5h5C17 7 18 9 18 12c0 3-1 5-1 8a2 2 0 0 1-2 2H9a2 2 0 0 1-2-2c0-3-1-5-1-8 0-3 1-5 3.5-6.5z`,
    tint: oval(12, 13.5, 2.8, 3.8),
  },
  hair: {
    pack: box(3.5, 7, 9, 15, 2.5),
    tint: box(5.5, 3, 5, 4) + box(18, 3, 2.6, 19, 1.3),
    lines: 'M15 5h3M15 7.5h3M15 10h3M15 12.5h3M6.5 11.5q2 1.5 0 3t0 3M9.5 11.5q2 1.5 0 3t0 3',
  },
  lipstick: {
    pack: box(9, 11, 6, 3.5, 0) + box(8, 14.5, 8, 7.5, 1),
    tint: 'M9.7 11V5.6a1.5 1.5 0 0 1 .6-1.2l3.2-2.3a.5.5 0 0 1 .8.4V11z',
  },
  lipGloss: {
    pack: box(9.4, 2, 5.2, 7.5, 1),
    tint: box(9, 9.5, 6, 12.5, 2.2),
    lines: 'M11 12.5v5M19 4v4M17 6h4',
  },
  lipBalm: {
    pack: `M4.5 15v3.5c0 2 3.4 3.5 7.5 3.5s7.5-1.5 7.5-3.5V15z${oval(12, 15, 7.5, 3)}`,
    tint: 'M6.5 14.6a5.5 6.2 0 0 1 11 0c0 1-2.5 1.8-5.5 1.8s-5.5-.8-5.5-1.8z',
    lines: 'M9.5 12.3q.5-1.3 1.7-1.7',
  },
  lipLiner: {
    pack: 'M5 9 7 2.5 9 9z',
    tint: `${box(5, 9, 4, 13)}M6.3 4.8 7 2l.7 2.8z`,
    lines: 'M12 15q3-3.5 4.5-1.8Q18 11.5 21 15q-4.5 5-9 0h9',
  },
  lip: {
    pack: '',
    tint: 'M2.5 13C6 8 9 6.5 12 9c3-2.5 6-1 9.5 4-3 4.5-6 6-9.5 6s-6.5-1.5-9.5-6z',
    lines: 'M2.5 13q5-1 9.5.5 4.5-1.5 9.5-.5',
  },
  mascara: {
    pack: box(5.5, 7, 3, 2) + box(14, 15, 4.4, 7, 1.2),
    tint: box(4.5, 9, 5, 13, 1.4),
    lines: 'M16.2 15V2M15.2 3.3h2M14.5 5.2h3.4M14.2 7.1h4M14.6 9h3.2',
  },
  foundation: {
    pack: box(9, 2.5, 6, 5) + box(10, 7.5, 4, 1.5, 0) + box(6, 9, 12, 13, 1.5),
    tint: box(7.8, 11, 8.4, 9),
  },
  concealer: {
    pack: box(14, 2.5, 4.4, 7.5, 1) + box(5.7, 8, 3.2, 2),
    tint: `${box(4.5, 10, 5.6, 12, 1.6)}M15 17.5h2.4v1.7L15.8 22a.5.5 0 0 1-.8-.4z`,
    lines: 'M16.2 10v7.5',
  },
  primer: {
    pack: `M7.5 2.5h9L14.5 16h-5z${box(9.5, 16, 5, 6, 1)}`,
    tint: 'M8.2 7h7.6l-.7 4.5H8.9z',
  },
  powder: {
    pack: `${oval(12, 8.5, 7, 6.5)}M3.5 17v1.5c0 2 3.8 3.5 8.5 3.5s8.5-1.5 8.5-3.5V17z${oval(12, 17, 8.5, 3.2)}`,
    tint: oval(12, 17, 5.8, 1.7),
    lines: 'M9 8l3-3M11.5 9.5 15 6',
  },
  blush: {
    pack: oval(12, 12.5, 9.5),
    tint: oval(12, 12.5, 7),
    lines: 'M8.5 11q3.5-3 7 0M9 14.5q3-2.5 6 0',
  },
  bronzer: {
    pack: box(3, 4, 18, 18, 3.5),
    tint: oval(12, 13, 6.5),
    lines: 'M12 13V6.5M12 13l5.6 3.3M12 13l-5.6 3.3',
  },
  highlighter: {
    pack: 'M7.5 4.2h9L21 13l-4.5 9h-9L3 13z',
    tint: 'M12 6.5q1 5.5 6 6.5-5 1-6 6.5-1-5.5-6-6.5 5-1 6-6.5z',
  },
  eyeshadow: {
    pack: box(2.5, 6, 19, 14, 2),
    tint: [6.7, 12, 17.3].map((x) => oval(x, 10.3, 1.8) + oval(x, 15.7, 1.8)).join(''),
  },
  eyeliner: {
    pack: 'M6 9 8 2l2 7z',
    tint: `${box(6, 9, 4, 13)}M12.5 15.5c2.5-3 5-1 9-5-1 4.5-5.5 4-9 5z`,
  },
  brow: {
    pack: `${box(3, 16, 13.5, 3.5)}M16.5 16l5 1.75-5 1.75z`,
    tint: 'M3.5 10C7 6.5 11 5 14.5 5c2.5.5 5 3 6.5 6-2.5-2-4.5-3-6.7-3-3 0-6.3 1.5-10 4.2z',
  },
  nail: {
    pack: `M10.3 2.5h3.4l.8 9h-5z${box(10, 11.5, 4, 1.5, 0)}`,
    tint: 'M9 13h6a3 3 0 0 1 3 3l-.5 4a2.2 2.2 0 0 1-2.2 2H8.7a2.2 2.2 0 0 1-2.2-2L6 16a3 3 0 0 1 3-3z',
  },
  perfume: {
    pack: box(9.5, 3, 5, 3.5) + box(10.5, 6.5, 3, 2.5, 0) + box(5, 9, 14, 13, 3),
    tint: box(8.5, 13, 7, 5),
  },
  brush: {
    pack: 'M10 10h4v3h-4zM10 13h4l-.6 7.7a1.4 1.4 0 0 1-2.8 0z',
    tint: 'M10 10C8.5 8.5 7.5 6.5 7.5 4.8 7.5 3 9.7 2 12 2s4.5 1 4.5 2.8c0 1.7-1 3.7-2.5 5.2z',
  },
  sponge: {
    pack: '',
    tint: 'M12 3c2.5 0 7 7 7 12a7 7 0 0 1-14 0c0-5 4.5-12 7-12z',
    lines: 'M9 14h.01M13 11h.01M15 16h.01M11 18h.01',
  },
};

/**
 * Each category's colours, and its drawing for a product of no type.
 * @type {Record<Category, Art & { tone: import('@/styles/themes').Tone, chart: import('@/styles/themes').ColorName }>}
 */
export const CATEGORY_ART = {
  skincare: {
    tone: 'good',
    chart: 'chartSage',
    pack: box(3.5, 7, 8, 15, 2) + box(5.5, 3, 4, 4) + box(12.5, 16, 9, 6, 2),
    tint: box(3.5, 12, 8, 5, 0) + box(13, 13.5, 8, 2.5),
  },
  makeup: {
    tone: 'accent',
    chart: 'chartRose',
    pack: 'M7.5 10V5.2l3-1.7V10zM13.5 10l2-6.5 2.3.7L16 10z',
    tint: 'M5.5 10h13c1.2 0 2.5 6 2.5 9a3 3 0 0 1-3 3H6a3 3 0 0 1-3-3c0-3 1.3-9 2.5-9z',
    lines: 'M4.5 12.5h15M16 12.5v2.5',
  },
  fragrance: { tone: 'notice', chart: 'chartLilac', ...TYPE_ART.perfume },
  tool: {
    tone: 'caution',
    chart: 'chartHoney',
    pack: oval(12, 8.5, 6.5) + box(10.7, 15, 2.6, 7, 1.2),
    tint: oval(12, 8.5, 4.4),
    lines: 'M10.3 8.8l2.5-2.5',
  },
};
