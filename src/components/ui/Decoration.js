import { View } from 'react-native';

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
