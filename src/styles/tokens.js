export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { sm: 8, md: 14, lg: 20, pill: 999 };

export const size = { touch: 44, control: 50, icon: 20, tabBar: 60 };

export const DISPLAY_FONT = 'DMSerifDisplay';

/** @satisfies {Record<string, import('react-native').TextStyle>} */
export const type = {
  display: { fontFamily: DISPLAY_FONT, fontSize: 34, lineHeight: 42 },
  title: { fontFamily: DISPLAY_FONT, fontSize: 26, lineHeight: 32 },
  heading: { fontFamily: DISPLAY_FONT, fontSize: 20, lineHeight: 26 },
  body: { fontSize: 16, lineHeight: 22 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  tag: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
};
