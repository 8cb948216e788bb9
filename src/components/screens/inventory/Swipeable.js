import { memo } from 'react';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

/** @typedef {import('react-native-gesture-handler/ReanimatedSwipeable').SwipeableMethods} SwipeableMethods */

export const Swipeable = memo(
  /**
   * @param {{
   *   ref: import('react').Ref<SwipeableMethods | null>, isEnabled: boolean, onReveal: (isRevealed: boolean) => void,
   *   Front: import('react').ComponentType, Actions: import('react').ComponentType,
   * }} props
   */
  function Swipeable({ ref, isEnabled, onReveal, Front, Actions }) {
    return (
      <ReanimatedSwipeable
        ref={ref}
        testID="swipeable"
        enabled={isEnabled}
        overshootRight={false}
        renderRightActions={() => <Actions />}
        onSwipeableOpenStartDrag={() => onReveal(true)}
        onSwipeableClose={() => onReveal(false)}
      >
        <Front />
      </ReanimatedSwipeable>
    );
  },
);
