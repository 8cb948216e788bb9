import CircleCheck from 'lucide-react-native/icons/circle-check';
import Gift from 'lucide-react-native/icons/gift';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Pause from 'lucide-react-native/icons/pause';
import Trash from 'lucide-react-native/icons/trash';
import { useWindowDimensions, View } from 'react-native';
import { styled, useTheme } from 'styled-components/native';

import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/components/ui/useLocale';
import { TONES } from '@/styles/themes';
import { radius, space } from '@/styles/tokens';

const LOOKS = /** @type {const} */ ({
  inUse: { glyph: PackageOpen, tone: 'accent' },
  idle: { glyph: Pause, tone: 'notice' },
  usedUp: { glyph: CircleCheck, tone: 'good' },
  discarded: { glyph: Trash, tone: 'danger' },
  gaveAway: { glyph: Gift, tone: 'accent' },
});

const NARROWEST = 56;
// Three tiles must fit behind a swiped row, whatever the text size.
const MOST_SCALE = 1.4;
// Such as Entsorgen, which fits a tile only in smaller type.
const LONG_WORD = /\S{8}/;

const Box = styled(Tappable)`
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: ${space.xs}px;
  padding: ${space.sm}px 0;
  border-radius: ${radius.lg}px;
`;

/**
 * An icon above a word. Without `onPress` it is no button, and has no colour.
 * @param {{ glyph: import('@/components/ui/Icon').Glyph, tone: import('@/styles/themes').Tone, label: string, onPress?: () => void }} props
 */
export function Tile({ glyph, tone, label, onPress }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { ink, fill } = onPress
    ? TONES[tone]
    : /** @type {const} */ ({ ink: 'muted', fill: 'background' });
  return (
    <Box
      as={onPress ? undefined : View}
      onPress={onPress}
      style={{
        backgroundColor: colors[fill],
        minWidth: NARROWEST * Math.min(fontScale, MOST_SCALE),
      }}
    >
      <Icon glyph={glyph} color={ink} size={22} />
      <Text
        preset={LONG_WORD.test(label) ? 'tag' : 'label'}
        color={ink}
        align="center"
        maxFontSizeMultiplier={MOST_SCALE}
      >
        {label}
      </Text>
    </Box>
  );
}

/**
 * The button that marks a product. Without `onPress` it names the state that the product is in already.
 * @param {{ mark: import('@/utils/product/states').Mark, onPress?: () => void }} props
 */
export function MarkTile({ mark, onPress }) {
  const { words } = useLocale();
  return (
    <Tile
      {...LOOKS[mark]}
      label={onPress ? words.marks[mark] : words.detail.now(words.states[mark])}
      onPress={onPress}
    />
  );
}
