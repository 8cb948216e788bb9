import { useEffect, useRef, useState } from 'react';
import { Animated } from 'react-native';

import { duration } from '@/styles/tokens';
import { play } from './motion';

/**
 * Swells for a moment when `isOn` becomes true, to show what a tap has done.
 * @param {{ isOn: boolean, isNew?: boolean, by: number, children: import('react').ReactNode }} props `by` is a share of its size. A new one swells as it appears.
 */
export function Pop({ isOn, isNew, by, children }) {
  const [progress] = useState(() => new Animated.Value(1));
  const wasOn = useRef(isOn && !isNew);
  useEffect(() => {
    if (isOn && !wasOn.current) play(progress, duration.pop);
    wasOn.current = isOn;
  }, [isOn, progress]);
  const scale = progress.interpolate({ inputRange: [0, 0.4, 1], outputRange: [1, 1 + by, 1] });
  return (
    <Animated.View testID="pop" style={{ transform: [{ scale }] }}>
      {children}
    </Animated.View>
  );
}
