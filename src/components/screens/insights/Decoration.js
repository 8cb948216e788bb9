import { View } from 'react-native';

/**
 * Hides a chart from screen readers. The same figures are listed beside it.
 * @param {{ children: import('react').ReactNode }} props
 * @returns {import('react').ReactNode}
 */
export const Decoration = ({ children }) => (
  <View aria-hidden importantForAccessibility="no-hide-descendants" pointerEvents="none">
    {children}
  </View>
);
