import { Pressable, StyleSheet } from 'react-native';

import { size } from '../../styles/tokens';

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
 * A browser changes screens at once, so the second click of a double click would hit whatever has
 * come to lie under the pointer. It counts clicks in `detail`.
 * @param {{ nativeEvent: object }} event
 */
const isRepeatClick = ({ nativeEvent }) =>
  'detail' in nativeEvent && Number(nativeEvent.detail) > 1;

/**
 * The base of everything that can be tapped: big enough for a thumb, and dimmed while pressed.
 * @param {TappableProps} props
 */
export function Tappable({ style, onPress, ...props }) {
  return (
    <Pressable
      role="button"
      {...props}
      onPress={(event) => isRepeatClick(event) || onPress?.(event)}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}
