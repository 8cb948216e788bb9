import { styled } from 'styled-components/native';

import { space } from '@/styles/tokens';
import { Stack } from './layout';
import { Text } from './Text';

const Centred = styled(Stack)`
  flex-grow: 1;
  justify-content: center;
  padding: ${space.lg}px ${space.xl}px;
`;

/**
 * An empty or error state: what has happened, and buttons for what to do next.
 * @param {{
 *   picture?: import('react').ReactNode, title: string, message: string,
 *   children?: import('react').ReactNode,
 * }} props
 */
export function Message({ picture, title, message, children }) {
  return (
    <Centred gap="lg">
      {picture}
      <Stack gap="xs">
        <Text role="heading" preset="title" align="center">
          {title}
        </Text>
        <Text color="muted" align="center">
          {message}
        </Text>
      </Stack>
      <Stack gap="sm">{children}</Stack>
    </Centred>
  );
}
