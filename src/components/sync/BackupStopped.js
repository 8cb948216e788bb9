import CloudAlert from 'lucide-react-native/icons/cloud-alert';

import { Banner } from '@/components/ui/Banner';
import { useLocale } from '@/components/ui/useLocale';
import { switchSync, syncNow } from '@/services/pro/syncing';

/**
 * @param {{
 *   reason: import('@/utils/result').Message, tone: 'caution' | 'neutral', onDismiss?: () => void,
 * }} props
 */
export function BackupStopped({ reason, tone, onDismiss }) {
  const { words, format } = useLocale();
  const upload = () => syncNow({ isAsked: true, startsAnew: true });
  return (
    <Banner
      glyph={CloudAlert}
      tone={tone}
      title={words.sync.pausedTitle}
      message={format.message(reason)}
      actions={[
        reason.code === 'cloudCopyGone' && { label: words.sync.uploadAnew, onPress: upload },
        reason.code === 'cloudOtherCopy' && { label: words.sync.joinCopy, onPress: upload },
        { label: words.sync.turnOff, onPress: () => switchSync(false) },
        onDismiss ? { label: words.actions.dismiss, onPress: onDismiss } : null,
      ]}
    />
  );
}
