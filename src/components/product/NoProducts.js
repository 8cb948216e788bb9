import { useNavigation } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';

import { Button } from '@/components/ui/Button';
import { Message } from '@/components/ui/Message';
import { strings } from '@/utils/locale/en';
import { Shelf } from './Shelf';

/** @param {{ title?: string, message?: string }} props */
export function NoProducts({ title = strings.home.emptyTitle, message = strings.home.empty }) {
  const { navigate } = useNavigation();
  return (
    <Message picture={<Shelf />} title={title} message={message}>
      <Button glyph={ScanBarcode} label={strings.actions.scan} onPress={() => navigate('Scan')} />
      <Button
        preset="secondary"
        glyph={PenLine}
        label={strings.actions.addManually}
        onPress={() => navigate('Form')}
      />
    </Message>
  );
}
