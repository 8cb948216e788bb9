import { memo } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

import { TONES } from '@/styles/themes';
import { CATEGORY_ART } from './categoryArt';

const FIXED = { flexShrink: 0 };

export const CategoryIcon = memo(
  /** @param {{ category: import('@/utils/records/schema').Category, size?: number }} props */
  function CategoryIcon({ category, size = 48 }) {
    const { colors } = useTheme();
    const { outline, tone } = CATEGORY_ART[category];
    return (
      <Svg aria-hidden width={size} height={size} viewBox="-7 -7 38 38" style={FIXED}>
        <Circle cx={12} cy={12} r={19} fill={colors[TONES[tone].fill]} />
        <Path
          d={outline}
          fill={colors.surface}
          stroke={colors.text}
          strokeWidth={1.1}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    );
  },
);
