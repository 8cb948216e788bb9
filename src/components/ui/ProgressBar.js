import { View } from 'react-native';
import { styled, useTheme } from 'styled-components/native';

import { color } from '@/styles/themes';
import { radius } from '@/styles/tokens';

const Track = styled(View)`
  overflow: hidden;
  height: 6px;
  border-radius: ${radius.pill}px;
  background-color: ${color('hairline')};
`;

/** @param {{ label: string, share: number, ink?: import('@/styles/themes').ColorName }} props */
export function ProgressBar({ label, share, ink = 'accent' }) {
  const { colors } = useTheme();
  const percent = Math.round(100 * share);
  return (
    <Track
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <View style={{ flex: 1, width: `${percent}%`, backgroundColor: colors[ink] }} />
    </Track>
  );
}
