import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/ui/Button';
import { Message } from '@/components/ui/Message';
import { Page } from '@/components/ui/Page';
import { exportData } from '@/services/actions/allData';
import { strings } from '@/utils/locale/en';

/** Offers the export too, in case the screen that fails is Home itself. */
export function CrashScreen() {
  const { reset } = useNavigation();
  return (
    <Page>
      <Message title={strings.app.crashTitle} message={strings.app.crash}>
        <Button
          label={strings.actions.backToHome}
          onPress={() => reset({ index: 0, routes: [{ name: 'Tabs' }] })}
        />
        <Button preset="plain" label={strings.actions.exportData} onPress={exportData} />
      </Message>
    </Page>
  );
}
