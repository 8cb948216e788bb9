import { loadCollection } from '../../services/loading';
import { strings } from '../../utils/strings';
import { Button } from '../ui/Button';
import { Message } from '../ui/Message';
import { Page } from '../ui/Page';

export function LoadFailedScreen() {
  return (
    <Page>
      <Message title={strings.app.loadFailedTitle} message={strings.app.loadFailed}>
        <Button label={strings.actions.retry} onPress={loadCollection} />
      </Message>
    </Page>
  );
}
