import { View } from 'react-native';
import { styled } from 'styled-components/native';

import { color } from '@/styles/themes';
import { radius, space } from '@/styles/tokens';

/** @typedef {import('react-native').ViewProps & { gap?: keyof typeof space }} LayoutProps */

/** @param {LayoutProps} props */
export function Stack({ gap, style, ...props }) {
  return <View {...props} style={[gap && { gap: space[gap] }, style]} />;
}

export const Row = styled(Stack)`
  flex-direction: row;
  align-items: center;
`;

/** A row that breaks into lines on a narrow phone or with large text. */
export const Wrap = styled(Row)`
  flex-wrap: wrap;
`;

export const Spread = styled(Wrap)`
  justify-content: space-between;
`;

/** Takes the room that is left in a row or a screen. */
export const Fill = styled(Stack)`
  flex: 1;
`;

export const Card = styled(Stack)`
  padding: ${space.lg}px;
  border-radius: ${radius.lg}px;
  background-color: ${color('surface')};
`;

export const Divider = styled(View)`
  height: 1px;
  background-color: ${color('hairline')};
`;

export const Inset = styled(Stack)`
  padding: 0 ${space.lg}px;
`;
