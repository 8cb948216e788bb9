import { ActivityIndicator } from 'react-native';
import { styled, useTheme } from 'styled-components/native';

import { strings } from '@/utils/locale/en';

const Centred = styled(ActivityIndicator)`
  flex: 1;
`;

export function Spinner() {
  return <Centred aria-label={strings.app.loading} color={useTheme().colors.accent} />;
}
