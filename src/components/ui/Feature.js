import { styled } from 'styled-components/native';

import { color } from '@/styles/themes';
import { radius, size } from '@/styles/tokens';
import { Icon } from './Icon';
import { Fill, Row, Stack } from './layout';
import { Text } from './Text';

const Disc = styled(Stack)`
  align-items: center;
  justify-content: center;
  width: ${size.touch}px;
  height: ${size.touch}px;
  border-radius: ${radius.pill}px;
  background-color: ${color('accentSoft')};
`;

/**
 * An icon beside a title and a line about it.
 * @param {{ glyph: import('./Icon').Glyph, title: string, message: string }} props
 */
export function Feature({ glyph, title, message }) {
  return (
    <Row gap="lg">
      <Disc>
        <Icon glyph={glyph} color="accent" size={22} />
      </Disc>
      <Fill>
        <Text preset="strong">{title}</Text>
        <Text preset="small" color="muted">
          {message}
        </Text>
      </Fill>
    </Row>
  );
}
