import CloudDownload from 'lucide-react-native/icons/cloud-download';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { ReminderNotice } from '@/components/reminders/ReminderNotice';
import { BackupStopped } from '@/components/sync/BackupStopped';
import { Banner } from '@/components/ui/Banner';
import { useLocale } from '@/components/ui/useLocale';
import { changeSettings, dismissUnreadable } from '@/services/app/settings';
import { dismissRestoring } from '@/services/pro/syncing';
import { useProStore, useSyncNotice } from '@/services/state/pro';
import { useStore } from '@/services/state/store';
import { exportData } from '@/services/transfer/exporting';
import { message } from '@/utils/result';

const MOST_NAMED = 5;

function UnreadableNotice() {
  const { words } = useLocale();
  const unreadable = useStore((state) => state.unreadable);
  const dismissedKeys = useStore((state) => state.settings.dismissedKeys);
  const records = unreadable.filter(({ key }) => !dismissedKeys.includes(key));
  if (records.length === 0) return null;
  const lines = records
    .slice(0, MOST_NAMED)
    .map(({ kind, name }) =>
      kind === 'settings'
        ? words.home.unreadableSettings
        : kind === 'location'
          ? words.home.unreadableLocation(name)
          : words.home.unreadableProduct(name),
    );
  if (records.length > MOST_NAMED) lines.push(words.home.andMore(records.length - MOST_NAMED));
  return (
    <Banner
      glyph={TriangleAlert}
      tone="danger"
      title={words.home.unreadableTitle(records.length)}
      message={[...lines, words.home.unreadable].join('\n')}
      actions={[
        { label: words.actions.exportData, onPress: exportData },
        { label: words.actions.dismiss, onPress: dismissUnreadable },
      ]}
    />
  );
}

function RestoringNotice() {
  const { words, format } = useLocale();
  const isRestoring = useProStore((state) => state.isRestoring);
  const progress = useProStore((state) => state.progress);
  const notice = useProStore((state) => state.notice);
  if (!isRestoring) return null;
  return (
    <Banner
      glyph={CloudDownload}
      tone="accent"
      title={notice?.code === 'cloudNoCopy' ? words.sync.noCopyTitle : words.sync.restoringTitle}
      message={
        progress ? format.progress(progress) : format.message(notice ?? message('cloudLooking'))
      }
      actions={[{ label: words.actions.dismiss, onPress: dismissRestoring }]}
    />
  );
}

/** These last until the user does something. Being offline, or one pass that fails, passes by itself. */
const LASTING = [
  'proEnded',
  'cloudSignedOut',
  'cloudFull',
  'cloudCopyGone',
  'cloudOtherCopy',
  'cloudSilent',
];

function BackupNotice() {
  const notice = useSyncNotice();
  const isRestoring = useProStore((state) => state.isRestoring);
  const dismissed = useStore((state) => state.settings.dismissedSyncStop);
  if (!notice || isRestoring || !LASTING.includes(notice.code) || notice.code === dismissed)
    return null;
  return (
    <BackupStopped
      reason={notice}
      tone="neutral"
      onDismiss={() => changeSettings({ dismissedSyncStop: notice.code })}
    />
  );
}

export function Notices() {
  return (
    <>
      <RestoringNotice />
      <BackupNotice />
      <ReminderNotice />
      <UnreadableNotice />
    </>
  );
}
