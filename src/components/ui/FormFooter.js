import { styled } from 'styled-components/native';

import { color } from '@/styles/themes';
import { space } from '@/styles/tokens';
import { Stack } from './layout';

export const FormFooter = styled(Stack)`
  gap: ${space.sm}px;
  padding: ${space.md}px ${space.lg}px;
  border-top-width: 1px;
  border-color: ${color('hairline')};
  background-color: ${color('background')};
`;
