import { useNavigation } from '@react-navigation/native';

import { strings } from '../../utils/strings';
import { Button } from '../ui/Button';
import { Message } from '../ui/Message';

/** For an old address, or a product that another browser tab has deleted. */
export function ProductGone() {
  const { navigate } = useNavigation();
  return (
    <Message title={strings.detail.goneTitle} message={strings.detail.gone}>
      <Button
        label={strings.actions.backToHome}
        onPress={() => navigate('Tabs', { screen: 'Home' }, { pop: true })}
      />
    </Message>
  );
}
