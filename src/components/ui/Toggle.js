import { Switch } from 'react-native';
import { styled, useTheme } from 'styled-components/native';

import { space } from '@/styles/tokens';
import { Fill } from './layout';
import { Decoration } from './pictures';
import { Tappable } from './Tappable';
import { Text } from './Text';

const Line = styled(Tappable)`
  flex-direction: row;
  align-items: center;
  gap: ${space.sm}px;
`;

/**
 * The whole row is the control: the system's switch alone is too small for a thumb.
 * @param {{ label: string, isOn: boolean, onChange: (isOn: boolean) => void }} props
 */
export function Toggle({ label, isOn, onChange }) {
  const { colors } = useTheme();
  // React Native for Web takes a second colour for when it is on.
  const thumb = { thumbColor: colors.thumb, activeThumbColor: colors.thumb };
  return (
    <Line role="switch" aria-label={label} aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <Fill>
        <Text>{label}</Text>
      </Fill>
      <Decoration>
        <Switch
          value={isOn}
          trackColor={{ false: colors.outline, true: colors.accent }}
          {...thumb}
        />
      </Decoration>
    </Line>
  );
}
