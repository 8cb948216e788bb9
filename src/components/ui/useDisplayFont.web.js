import font from '@expo-google-fonts/dm-serif-display/400Regular/DMSerifDisplay_400Regular.ttf';

import { DISPLAY_FONT } from '@/styles/tokens';

document.fonts.add(new FontFace(DISPLAY_FONT, `url("${font}")`, { display: 'swap' }));

/**
 * A browser swaps the font in when it arrives, so nothing waits for it.
 * @type {typeof import('./useDisplayFont').useDisplayFont}
 */
export const useDisplayFont = () => true;
