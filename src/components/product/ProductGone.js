import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/ui/Button';
import { Message } from '@/components/ui/Message';
import { strings } from '@/utils/locale/en';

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
