const lightColors = {
  background: '#FBF6F1',
  surface: '#FFFFFF',
  sunken: '#F4EAE4',
  hairline: '#EBDFDA',
  outline: '#9A8390',
  text: '#3A1730',
  muted: '#72566A',
  accent: '#B0365F',
  onAccent: '#FFFFFF',
  accentSoft: '#FAE6EB',
  inverse: '#3A1730',
  onInverse: '#FBF6F1',
  accentOnInverse: '#F9B4C9',
  greenOnInverse: '#97D6B0',
  scrim: '#1C1219A6',
  onCamera: '#FFFFFF',
  thumb: '#FFFFFF',
  // Behind a picture that may be transparent, whose text is likely to be black.
  paper: '#FFFFFF',

  red: '#B0231C',
  redSoft: '#FCE6E3',
  orange: '#A13F0A',
  orangeSoft: '#FDE9DA',
  amber: '#7A5400',
  amberSoft: '#FAF0D2',
  violet: '#564E9C',
  violetSoft: '#ECEAF8',
  green: '#2C6749',
  greenSoft: '#E1F0E6',

  chartRose: '#C9557C',
  chartSage: '#5E9C7D',
  chartLilac: '#8C82CF',
  chartHoney: '#BF8A26',
  chartQuiet: '#EBC3D0',
};

/** @type {typeof lightColors} */
const darkColors = {
  background: '#1C1219',
  surface: '#2A1C26',
  sunken: '#372631',
  hairline: '#3F2D39',
  outline: '#8C7382',
  text: '#F8ECF0',
  muted: '#C6ADBB',
  accent: '#F29AB5',
  onAccent: '#3A1025',
  accentSoft: '#472333',
  inverse: '#F8ECF0',
  onInverse: '#3A1730',
  accentOnInverse: '#A52F57',
  greenOnInverse: '#2C6749',
  scrim: '#000000B3',
  paper: '#FFFFFF',
  onCamera: '#FFFFFF',
  thumb: '#FFFFFF',

  red: '#FFA39A',
  redSoft: '#4D1F20',
  orange: '#FFB583',
  orangeSoft: '#4A2918',
  amber: '#EDCB72',
  amberSoft: '#40331A',
  violet: '#BFB8F7',
  violetSoft: '#322C52',
  green: '#97D6B0',
  greenSoft: '#1F3A2E',

  chartRose: '#F29AB5',
  chartSage: '#86C4A2',
  chartLilac: '#ADA5EE',
  chartHoney: '#E3BF6A',
  chartQuiet: '#6E4156',
};

export const themes = {
  light: { isDark: false, colors: lightColors },
  dark: { isDark: true, colors: darkColors },
};

/** @typedef {typeof themes.light} Theme */
/** @typedef {keyof typeof lightColors} ColorName */

/** Pairs of a text colour and the fill that it is legible on. */
export const TONES =
  /** @type {const} @satisfies {Record<string, { ink: ColorName, fill: ColorName }>} */ ({
    danger: { ink: 'red', fill: 'redSoft' },
    alert: { ink: 'orange', fill: 'orangeSoft' },
    caution: { ink: 'amber', fill: 'amberSoft' },
    notice: { ink: 'violet', fill: 'violetSoft' },
    good: { ink: 'green', fill: 'greenSoft' },
    accent: { ink: 'accent', fill: 'accentSoft' },
    neutral: { ink: 'muted', fill: 'sunken' },
  });

/** @typedef {keyof typeof TONES} Tone */

/**
 * A theme colour for a styled component's template.
 * @type {(name: ColorName) => (props: { theme: Theme }) => string}
 */
export const color = (name) => (props) => props.theme.colors[name];
