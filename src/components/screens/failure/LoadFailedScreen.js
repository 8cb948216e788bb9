import { Button } from '@/components/ui/Button';
import { Message } from '@/components/ui/Message';
import { Page } from '@/components/ui/Page';
import { useLocale } from '@/components/ui/useLocale';
import { loadCollection } from '@/services/data/loading';

export function LoadFailedScreen() {
  const { words } = useLocale();
  return (
    <Page>
      <Message title={words.app.loadFailedTitle} message={words.messages.loadFailed}>
        <Button label={words.actions.retry} onPress={loadCollection} />
      </Message>
    </Page>
  );
}
