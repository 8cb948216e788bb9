import { useWindowDimensions } from 'react-native';

import { Text } from '@/components/ui/Text';
import { space, type } from '@/styles/tokens';

// The page's and the card's padding, on both sides.
const MARGINS = 4 * space.lg;
// Of the font's size, with room for wide signs and large text.
const CHARACTER_WIDTH = 0.66;

/**
 * A large amount on one line, in smaller type where it is long. A browser has no `adjustsFontSizeToFit`.
 * @param {{ preset: 'display' | 'title', color?: import('@/styles/themes').ColorName, children: string }} props
 */
export function Total({ preset, color, children }) {
  const { width } = useWindowDimensions();
  const fitting = (width - MARGINS) / (children.length * CHARACTER_WIDTH);
  return (
    <Text
      preset={preset}
      color={color}
      style={{ fontSize: Math.min(type[preset].fontSize, fitting) }}
    >
      {children}
    </Text>
  );
}
