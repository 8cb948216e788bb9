import { StyleSheet, Text as NativeText } from 'react-native';
import { useTheme } from 'styled-components/native';

import { type } from '../../styles/tokens';

/** @import { ColorName } from '../../styles/themes' */

const presets = StyleSheet.create(type);
// Left, not automatic: a right-to-left name would otherwise leave the column that its row keeps.
const aligns = StyleSheet.create({ left: { textAlign: 'left' }, center: { textAlign: 'center' } });

/**
 * @param {import('react-native').TextProps & {
 *   preset?: keyof typeof type, color?: ColorName, align?: keyof typeof aligns,
 * }} props
 */
export function Text({ preset = 'body', color = 'text', align = 'left', style, ...props }) {
  const { colors } = useTheme();
  return (
    <NativeText
      {...props}
      style={[presets[preset], aligns[align], { color: colors[color] }, style]}
    />
  );
}
