import font from '@expo-google-fonts/dm-serif-display/400Regular/DMSerifDisplay_400Regular.ttf';
import { useFonts } from 'expo-font';

import { DISPLAY_FONT } from '@/styles/tokens';

/** @returns {boolean} Whether text may be drawn. A phone does not redraw it when a font arrives. */
export function useDisplayFont() {
  const [isLoaded, error] = useFonts({ [DISPLAY_FONT]: font });
  return isLoaded || error !== null;
}
