import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

import { TONES } from '../../styles/themes';
import { CATEGORY_ART } from './categoryArt';

export const CategoryIcon = memo(
  /** @param {{ category: import('../../utils/schema').Category, size?: number }} props */
  function CategoryIcon({ category, size = 48 }) {
    const { colors } = useTheme();
    const { outline, tone } = CATEGORY_ART[category];
    const tile = {
      flexShrink: 0,
      borderRadius: size / 2,
      backgroundColor: colors[TONES[tone].fill],
    };
    return (
      <Svg aria-hidden width={size} height={size} viewBox="-7 -7 38 38" style={tile}>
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
