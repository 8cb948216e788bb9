import { StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';

import { TONES } from '@/styles/themes';
import { radius, space } from '@/styles/tokens';
import { Text } from './Text';

const { badge } = StyleSheet.create({
  badge: {
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.sm,
    overflow: 'hidden',
  },
});

/** @param {{ label: string, tone: import('@/styles/themes').Tone }} props */
export function Badge({ label, tone }) {
  const { colors } = useTheme();
  const { ink, fill } = TONES[tone];
  return (
    <Text preset="tag" color={ink} style={[badge, { backgroundColor: colors[fill] }]}>
      {label}
    </Text>
  );
}
