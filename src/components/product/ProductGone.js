import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/ui/Button';
import { Message } from '@/components/ui/Message';
import { useLocale } from '@/components/ui/useLocale';

/** For an old address, or a product that another browser tab has deleted. */
export function ProductGone() {
  const { words } = useLocale();
  const { navigate } = useNavigation();
  return (
    <Message title={words.detail.goneTitle} message={words.detail.gone}>
      <Button
        label={words.actions.backToHome}
        onPress={() => navigate('Tabs', { screen: 'Home' }, { pop: true })}
      />
    </Message>
  );
}
