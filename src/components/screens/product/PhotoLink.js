import { useNavigation } from '@react-navigation/native';

import { Tappable } from '@/components/ui/Tappable';
import { useLocale } from '@/components/ui/useLocale';

/**
 * Makes its children open a photo at full size.
 * @param {{ id: string, field: import('@/utils/product/photos').PhotoField, children: import('react').ReactNode }} props
 */
export function PhotoLink({ id, field, children }) {
  const { words } = useLocale();
  const { navigate } = useNavigation();
  return (
    <Tappable
      aria-label={words.photos[field].view}
      onPress={() => navigate('Photo', { id, field })}
    >
      {children}
    </Tappable>
  );
}
