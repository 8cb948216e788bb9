import { Pressable, StyleSheet } from 'react-native';

import { size } from '@/styles/tokens';
import { isSecondTap } from './doubleTap';

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch },
  pressed: { opacity: 0.6 },
});

/**
 * @typedef {Omit<import('react-native').PressableProps, 'style'> & {
 *   style?: import('react-native').StyleProp<import('react-native').ViewStyle>,
 * }} TappableProps
 */

/**
 * The base of everything that can be tapped: big enough for a thumb, and dimmed while pressed.
 * @param {TappableProps} props
 */
export function Tappable({ style, onPress, ...props }) {
  return (
    <Pressable
      role="button"
      {...props}
      onPress={(event) => isSecondTap(event) || onPress?.(event)}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}
