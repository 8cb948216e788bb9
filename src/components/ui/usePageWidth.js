import { useWindowDimensions } from 'react-native';

import { size } from '@/styles/tokens';

/** In a wide browser window, the app keeps to a column. */
export const usePageWidth = () => Math.min(useWindowDimensions().width, size.page);
