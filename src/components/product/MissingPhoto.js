import ImageOff from 'lucide-react-native/icons/image-off';
import { styled } from 'styled-components/native';

import { Icon } from '@/components/ui/Icon';
import { Stack } from '@/components/ui/layout';
import { color } from '@/styles/themes';
import { radius } from '@/styles/tokens';

const Tile = styled(Stack)`
  align-items: center;
  justify-content: center;
  border-radius: ${radius.lg}px;
  background-color: ${color('sunken')};
`;

/** @param {{ size: number }} props */
export const MissingPhoto = ({ size }) => (
  <Tile testID="missing-photo" style={{ width: size, height: size }}>
    <Icon glyph={ImageOff} color="muted" size={24} />
  </Tile>
);
