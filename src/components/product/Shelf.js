import { useWindowDimensions } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

import { TONES } from '@/styles/themes';
import { CATEGORY_ART } from './categoryArt';

const ARCH = 'M14 44V30a26 26 0 0 1 52 0v14z';
const BOARD = 'M2 44h76';
const PLACES = /** @type {const} */ ([
  { category: 'tool', x: 2.5, scale: 1.05 },
  { category: 'skincare', x: 14, scale: 1.35 },
  { category: 'makeup', x: 33.5, scale: 0.9 },
  { category: 'fragrance', x: 48, scale: 1.1 },
]);
const SHORT_SCREEN = 640;

/** The four categories on a shelf before a mirror, for empty screens. */
export function Shelf() {
  const { colors } = useTheme();
  const height = useWindowDimensions().height < SHORT_SCREEN ? 84 : 150;
  const line = /** @type {const} */ ({
    stroke: colors.text,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  });
  return (
    <Svg aria-hidden width="100%" height={height} viewBox="0 3 80 42">
      <Path d={ARCH} fill={colors.sunken} />
      {PLACES.map(({ category, x, scale }) => (
        <Path
          key={category}
          d={CATEGORY_ART[category].outline}
          transform={`translate(${x} ${44 - 22 * scale}) scale(${scale})`}
          fill={colors[TONES[CATEGORY_ART[category].tone].fill]}
          strokeWidth={0.5 / scale}
          {...line}
        />
      ))}
      <Path d={BOARD} strokeWidth={0.5} {...line} />
    </Svg>
  );
}
