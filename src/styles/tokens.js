export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { sm: 8, md: 14, lg: 20, pill: 999 };

export const size = {
  touch: 44,
  control: 50,
  icon: 20,
  tabBar: 60,
  hero: 216,
  row: 72,
  thumb: 48,
  tile: 96,
  chart: 104,
  narrow: 360,
  page: 560,
};

/** How strongly a colour shows where it is only a hint. */
export const opacity = { ground: 0.2, tint: 0.4 };

/** In milliseconds. */
export const duration = { pop: 320, leave: 260 };

export const DISPLAY_FONT = 'DMSerifDisplay';

/** For a picture that is shared: a browser draws that without the app's own font. */
export const PICTURE_FONT = `${DISPLAY_FONT}, Georgia, serif`;

/** @satisfies {Record<string, import('react-native').TextStyle>} */
export const type = {
  display: { fontFamily: DISPLAY_FONT, fontSize: 34, lineHeight: 42 },
  title: { fontFamily: DISPLAY_FONT, fontSize: 26, lineHeight: 32 },
  heading: { fontFamily: DISPLAY_FONT, fontSize: 20, lineHeight: 26 },
  body: { fontSize: 16, lineHeight: 22 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  name: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  note: { fontSize: 13, lineHeight: 18 },
  figure: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
  tag: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
};

// Greek, Cyrillic and everything from there to the Korean syllables, but for punctuation and signs.
const BEYOND_DISPLAY_FONT = /[\u0370-\u1dff\u2e80-\ud7ff]/;

/** The system's bold, a little smaller: Chinese, Japanese and Korean letters fill their whole square. */
const PLAIN_TITLES = /** @type {const} */ ({
  display: { fontFamily: 'System', fontWeight: '700', fontSize: 30 },
  title: { fontFamily: 'System', fontWeight: '700', fontSize: 23 },
  heading: { fontFamily: 'System', fontWeight: '700', fontSize: 18 },
});

/**
 * What a title needs on top of its preset where the display font has no glyphs for it. That goes by
 * its letters and not by the language, since the user's own names can be in any script.
 * @type {(preset: keyof typeof type, text: unknown) => import('react-native').TextStyle | undefined}
 */
export const faceFor = (preset, text) =>
  preset in PLAIN_TITLES && typeof text === 'string' && BEYOND_DISPLAY_FONT.test(text)
    ? PLAIN_TITLES[/** @type {keyof typeof PLAIN_TITLES} */ (preset)]
    : undefined;
