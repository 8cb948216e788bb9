import { Button } from '@/components/ui/Button';
import { Message } from '@/components/ui/Message';
import { Page } from '@/components/ui/Page';
import { loadCollection } from '@/services/data/loading';
import { strings } from '@/utils/locale/en';

export function LoadFailedScreen() {
  return (
    <Page>
      <Message title={strings.app.loadFailedTitle} message={strings.app.loadFailed}>
        <Button label={strings.actions.retry} onPress={loadCollection} />
      </Message>
    </Page>
  );
}
