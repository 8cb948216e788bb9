import { styled } from 'styled-components/native';

import { color } from '@/styles/themes';
import { space } from '@/styles/tokens';
import { Stack } from './layout';
import { Text } from './Text';

export const FormFooter = styled(Stack)`
  gap: ${space.sm}px;
  padding: ${space.md}px ${space.lg}px;
  border-top-width: 1px;
  border-color: ${color('hairline')};
  background-color: ${color('background')};
`;

/** @param {{ problem: string | null }} props What stands in the way of the button below it. */
export const FooterProblem = ({ problem }) =>
  problem ? (
    <Text role="alert" preset="small" color="red" align="center">
      {problem}
    </Text>
  ) : null;
