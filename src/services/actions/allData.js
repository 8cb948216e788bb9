import { attempt } from '@/services/data/failures';
import { loadCollection } from '@/services/data/loading';
import { enqueue } from '@/services/data/queue';
import { noteSharing } from '@/services/data/sharing';
import * as files from '@/services/device/files';
import * as notifications from '@/services/device/notifications';
import * as photoFiles from '@/services/device/photoFiles';
import { deviceDecimalMark } from '@/services/device/region';
import * as storage from '@/services/device/storage';
import { showOnly } from '@/services/state/inventoryQuery';
import { useLocaleStore } from '@/services/state/locale';
import { useStore } from '@/services/state/store';
import { reportFailure, showToast } from '@/services/state/toasts';
import { EMPTY_COLLECTION } from '@/utils/records/collection';
import { kindOf, SETTINGS_KEY } from '@/utils/records/kinds';
import { message } from '@/utils/result';
import { exportFileOf } from '@/utils/transfer/exportFile';
import { oneAtATime } from './oneAtATime';
import { endingSync } from './sync';

const ownKeys = async () => (await storage.allKeys()).filter(kindOf);

/**
 * The JSON file alone or, once there are photos, in a ZIP with them.
 * @param {{ name: string, text: string }} file
 */
async function shareExport(file) {
  const names = await photoFiles.list();
  if (names.length === 0) return files.share(file.name, (append) => append([file.text]));
  showToast(message('packingPhotos', names.length));
  const { writeArchive } = await import('@/utils/transfer/zips');
  return files.share(file.name.replace(/json$/, 'zip'), (append) =>
    writeArchive(file, { names, read: photoFiles.read }, append),
  );
}

export const exportData = oneAtATime(async () => {
  const file = await enqueue(async () => {
    noteSharing();
    return exportFileOf(await storage.readMany(await ownKeys()), new Date());
  }, 'exportFailed');
  // Outside the queue: the share sheet stays open for as long as she likes.
  return reportFailure(
    file.ok ? await attempt(() => shareExport(file.value), 'exportFailed') : file,
  );
});

export const exportSpreadsheet = oneAtATime(async () => {
  const shared = await attempt(async () => {
    const { spreadsheetOf } = await import('@/utils/transfer/source');
    const { words } = useLocaleStore.getState();
    const { name, text } = spreadsheetOf(useStore.getState(), {
      words,
      decimalMark: deviceDecimalMark(),
      now: new Date(),
    });
    await files.share(name, (append) => append([text]));
  }, 'exportFailed');
  reportFailure(shared);
});

const deleteFromDevice = () =>
  enqueue(async () => {
    files.deleteShared();
    await notifications.clearAll();
    await storage.removeMany((await ownKeys()).filter((key) => key !== SETTINGS_KEY));
    await photoFiles.removeAll();
    // The settings go last: without them a failure would land on onboarding, with no way to retry.
    await storage.removeMany([SETTINGS_KEY]);
    useStore.setState(EMPTY_COLLECTION);
    showOnly({});
  }, 'deleteAllFailed');

/** @param {{ deletesCopy: boolean }} options Whether the iCloud copy goes too. */
export async function deleteAllData(options) {
  const result = await endingSync(options, deleteFromDevice);
  if (result.ok) showToast(message('allDeleted'));
  else await loadCollection();
  reportFailure(result);
}
