// All that needs the gesture and animation libraries. They are large, so load this with import().
import { memo } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { ResumableZoom } from 'react-native-zoom-toolkit';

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

/** @param {import('react').ComponentProps<typeof ResumableZoom>} props */
export const Zoomable = (props) => (
  <GestureHandlerRootView>
    <ResumableZoom {...props} />
  </GestureHandlerRootView>
);
