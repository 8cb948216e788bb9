import { View } from 'react-native';
import { styled } from 'styled-components/native';

import { Card, Fill, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/components/ui/useLocale';
import { color } from '@/styles/themes';
import { radius, space } from '@/styles/tokens';
import { timelineOf } from '@/utils/product/timeline';

const Entry = styled(Row)`
  align-items: stretch;
`;

const Rail = styled(View)`
  align-items: center;
  padding-top: 6px;
`;

const Dot = styled(View)`
  width: 10px;
  height: 10px;
  border-radius: ${radius.pill}px;
  background-color: ${color('accent')};
`;

const Line = styled(View)`
  flex: 1;
  width: 2px;
  margin: ${space.xs}px 0 -${space.md}px;
  background-color: ${color('hairline')};
`;

/**
 * The timeline, newest first.
 * @param {{ product: import('@/utils/records/schema').Product }} props
 */
export function History({ product }) {
  const { words, format } = useLocale();
  const entries = timelineOf(product).reverse();
  return (
    <Card role="list" gap="md">
      {entries.map(({ id, day, event }, index) => (
        <Entry key={id} role="listitem" gap="md">
          <Rail>
            <Dot />
            {index < entries.length - 1 && <Line />}
          </Rail>
          <Fill>
            <Text>
              {event
                ? words.detail.event(words.states[event.fromState], words.states[event.toState])
                : words.detail.added}
            </Text>
            <Text preset="small" color="muted">
              {format.day(day)}
            </Text>
          </Fill>
        </Entry>
      ))}
    </Card>
  );
}
