import { useCallback, useEffect, useRef, useState } from 'react';

import { reportCrash } from '@/services/app/lifecycle';

/** @typedef {typeof import('@/components/ui/gestures').Swipeable} Swipeable */

// A row that gets its swipeable is drawn anew, which would lose a tap that has begun on it.
const LONGEST_TAP_MS = 600;

const nextFrame = () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

/**
 * Lets the rows show first, and gives them their swipeable when it has loaded and no tap is under way.
 * @returns {{ Swipeable?: Swipeable, noteTouch: () => false }} `noteTouch` is a responder's capture handler.
 */
export function useLateSwipeable() {
  const [{ Swipeable }, setLoaded] = useState(/** @type {{ Swipeable?: Swipeable }} */ ({}));
  const tapEndsBy = useRef(0);

  useEffect(() => {
    async function load() {
      await nextFrame();
      const loaded = await import('@/components/ui/gestures');
      while (performance.now() < tapEndsBy.current) await nextFrame();
      setLoaded(loaded);
    }
    // Without it the rows still open, and a product's page has the same buttons.
    load().catch(reportCrash);
  }, []);

  const noteTouch = useCallback(() => {
    tapEndsBy.current = performance.now() + LONGEST_TAP_MS;
    return /** @type {const} */ (false);
  }, []);
  return { Swipeable, noteTouch };
}
