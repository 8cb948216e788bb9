import { styled } from 'styled-components/native';

import { Icon } from '@/components/ui/Icon';
import { Card, Fill, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { size, space } from '@/styles/tokens';

const Line = styled(Row)`
  min-height: ${size.touch}px;
`;

/**
 * @param {{
 *   label: string, value?: string, glyph?: import('@/components/ui/Icon').Glyph, isDestructive?: boolean,
 * }} props
 */
export function SettingRow({ label, value, glyph, isDestructive = false }) {
  return (
    <Line gap="sm">
      <Fill>
        <Text color={isDestructive ? 'red' : 'text'}>{label}</Text>
      </Fill>
      {value ? (
        <Text preset="strong" color="accent">
          {value}
        </Text>
      ) : null}
      {glyph && <Icon glyph={glyph} color={isDestructive ? 'red' : 'muted'} />}
    </Line>
  );
}

export const SettingsCard = styled(Card)`
  gap: ${space.xs}px;
  padding: ${space.xs}px ${space.lg}px;
`;
