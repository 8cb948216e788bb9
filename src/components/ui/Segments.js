import { styled } from 'styled-components/native';

import { color } from '@/styles/themes';
import { radius, space } from '@/styles/tokens';
import { Row } from './layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

const Track = styled(Row)`
  border-radius: ${radius.pill}px;
  background-color: ${color('sunken')};
`;

const Segment = styled(Tappable)`
  justify-content: center;
  padding: 0 ${space.md + 2}px;
  border-radius: ${radius.pill}px;
  background-color: ${(props) => (props['aria-checked'] ? props.theme.colors.accent : 'transparent')};
`;

/**
 * A switch between two or three views.
 * @template {string} T
 * @param {{ options: import('./Chips').Option<T>[], value: T, onChange: (value: T) => void }} props
 */
export function Segments({ options, value, onChange }) {
  return (
    <Track role="radiogroup">
      {options.map((option) => (
        <Segment
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
        >
          <Text preset="label" color={option.value === value ? 'onAccent' : 'text'}>
            {option.label}
          </Text>
        </Segment>
      ))}
    </Track>
  );
}
