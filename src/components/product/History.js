import { View } from 'react-native';
import { styled } from 'styled-components/native';

import { color } from '../../styles/themes';
import { radius, space } from '../../styles/tokens';
import { formatDayOfInstant } from '../../utils/formats';
import { liveEvents } from '../../utils/productChanges';
import { strings } from '../../utils/strings';
import { Card, Fill, Row } from '../ui/layout';
import { Text } from '../ui/Text';

const Step = styled(Row)`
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
 * @param {{ product: import('../../utils/schema').Product }} props
 */
export function History({ product }) {
  const steps = [
    { id: product.id, label: strings.detail.added, at: product.createdAt },
    ...liveEvents(product).map(({ id, fromState, toState, at }) => ({
      id,
      label: strings.detail.event(strings.states[fromState], strings.states[toState]),
      at,
    })),
  ].reverse();
  return (
    <Card role="list" gap="md">
      {steps.map(({ id, label, at }, index) => (
        <Step key={id} role="listitem" gap="md">
          <Rail>
            <Dot />
            {index < steps.length - 1 && <Line />}
          </Rail>
          <Fill>
            <Text>{label}</Text>
            <Text preset="small" color="muted">
              {formatDayOfInstant(at)}
            </Text>
          </Fill>
        </Step>
      ))}
    </Card>
  );
}
