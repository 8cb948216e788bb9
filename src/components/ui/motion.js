import { AccessibilityInfo, Animated, Platform } from 'react-native';

/** Until the system has answered, nothing moves. */
let isReduced = true;
/** @param {boolean} is */
const note = (is) => (isReduced = is);
AccessibilityInfo.isReduceMotionEnabled().then(note, () => {});
AccessibilityInfo.addEventListener('reduceMotionChanged', note);

export const mayMove = () => !isReduced;

/**
 * Runs a value from 0 to 1, unless the user has asked for less motion.
 * @type {(value: Animated.Value, duration: number, onEnd?: () => void) => void}
 */
export function play(value, duration, onEnd) {
  if (isReduced) return onEnd?.();
  value.setValue(0);
  Animated.timing(value, { toValue: 1, duration, useNativeDriver: Platform.OS !== 'web' }).start(
    ({ finished }) => finished && onEnd?.(),
  );
}
