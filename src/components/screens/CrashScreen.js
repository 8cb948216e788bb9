import { useNavigation } from '@react-navigation/native';

import { exportData } from '../../services/allData';
import { strings } from '../../utils/strings';
import { Button } from '../ui/Button';
import { Message } from '../ui/Message';
import { Page } from '../ui/Page';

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
