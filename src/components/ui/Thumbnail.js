import { Image } from 'react-native';

/**
 * A decorative picture that fills its box.
 * @param {{
 *   uri: string | undefined, onError: () => void,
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
