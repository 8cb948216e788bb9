import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { guardUnload } from './platform';

/** @typedef {import('@react-navigation/native').NavigationAction} Action */

/**
 * Holds back every way out of the screen while there is unsaved text.
 * @param {boolean} hasUnsavedText
 */
export function useLeaveGuard(hasUnsavedText) {
  const navigation = useNavigation();
  const [held, setHeld] = useState(/** @type {Action | null} */ (null));
  const isReleased = useRef(false);

  usePreventRemove(hasUnsavedText, ({ data: { action } }) => {
    if (isReleased.current) navigation.dispatch(action);
    else setHeld(action);
  });

  useEffect(() => (hasUnsavedText ? guardUnload() : undefined), [hasUnsavedText]);

  return {
    isAsking: held !== null,
    stay: () => setHeld(null),
    leave() {
      setHeld(null);
      if (held) navigation.dispatch(held);
    },
    /** After a save there is nothing to ask. */
    release() {
      isReleased.current = true;
    },
  };
}
