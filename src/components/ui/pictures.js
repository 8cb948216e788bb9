import { Image, View } from 'react-native';

export { Circle, G, Path, Svg, Text as SvgText } from 'react-native-svg';

/**
 * Hides from screen readers and from touch a picture of something that is also given in words.
 * @param {{ children: import('react').ReactNode }} props
 * @returns {import('react').ReactNode}
 */
export const Decoration = ({ children }) => (
  <View aria-hidden importantForAccessibility="no-hide-descendants" pointerEvents="none">
    {children}
  </View>
);

/**
 * A decorative picture in a box of a given size.
 * @param {{
 *   uri: string | undefined, onError: () => void, resizeMode: 'contain' | 'cover',
 *   style: { width: number, height: number, borderRadius: number, backgroundColor: string },
 * }} props
 * @returns {import('react').ReactNode}
 */
export const Thumbnail = ({ uri, ...props }) => (
  // With "resize", Android decodes it at the size shown.
  <Image
    aria-hidden
    testID="photo"
    source={uri ? { uri } : undefined}
    resizeMethod="resize"
    {...props}
  />
);
