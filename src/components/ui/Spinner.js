import { ActivityIndicator } from 'react-native';
import { styled, useTheme } from 'styled-components/native';

import { useLocale } from './useLocale';

const Centred = styled(ActivityIndicator)`
  flex: 1;
`;

export function Spinner() {
  const { words } = useLocale();
  return <Centred aria-label={words.app.loading} color={useTheme().colors.accent} />;
}
