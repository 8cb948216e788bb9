import { ScrollView } from 'react-native';
import { styled } from 'styled-components/native';

import { space } from '@/styles/tokens';
import { Row } from './layout';

// Out to the screen's edges, where what is cut off shows that there is more.
const Bleeding = styled(ScrollView)`
  flex-grow: 0;
  margin: 0 -${space.lg}px;
`;

const CONTENT = { paddingHorizontal: space.lg };

/**
 * One line of choices on a page, which scrolls sideways.
 * @param {import('./layout').LayoutProps} props
 */
export function Strip(props) {
  return (
    <Bleeding
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={CONTENT}
    >
      <Row {...props} />
    </Bleeding>
  );
}
