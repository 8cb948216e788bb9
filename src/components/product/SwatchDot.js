import { View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { SWATCH_COLORS } from '@/styles/swatches';

/**
 * Ringed, so that ivory shows on white and black in the dark.
 * @param {import('react-native').ViewProps & { swatch: import('@/utils/product/swatches').Swatch, size: number }} props
 */
export function SwatchDot({ swatch, size, style, ...props }) {
  const { colors } = useTheme();
  const paint = {
    backgroundColor: SWATCH_COLORS[swatch],
    borderColor: colors.outline,
    borderWidth: 1,
  };
  return (
    <View
      {...props}
      style={[{ width: size, height: size, borderRadius: size / 2 }, paint, style]}
    />
  );
}
