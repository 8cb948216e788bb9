const DOUBLE_TAP_MS = 300;
const SAME_SPOT = 24;

let last = { timestamp: -Infinity, pageX: 0, pageY: 0 };

/**
 * The second half of a double tap would hit whatever has come to lie under the finger, such as the
 * button that confirms a deletion.
 * @param {import('react-native').GestureResponderEvent} event
 */
export function isSecondTap({ nativeEvent: { timestamp, pageX, pageY } }) {
  const previous = last;
  last = { timestamp, pageX, pageY };
  return (
    Math.abs(timestamp - previous.timestamp) < DOUBLE_TAP_MS &&
    Math.hypot(pageX - previous.pageX, pageY - previous.pageY) < SAME_SPOT
  );
}
