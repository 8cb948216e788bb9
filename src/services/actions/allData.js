import { attempt } from '@/services/data/failures';
import { loadCollection } from '@/services/data/loading';
import { enqueue } from '@/services/data/queue';
import * as files from '@/services/device/files';
import * as notifications from '@/services/device/notifications';
import * as storage from '@/services/device/storage';
import { showOnly } from '@/services/state/inventoryQuery';
import { useStore } from '@/services/state/store';
import { reportFailure, showToast } from '@/services/state/toasts';
import { EMPTY_COLLECTION } from '@/utils/records/collection';
import { kindOf, SETTINGS_KEY } from '@/utils/records/kinds';
import { message } from '@/utils/result';
import { exportFileOf } from '@/utils/transfer/exportFile';

const ownKeys = async () => (await storage.allKeys()).filter(kindOf);

async function shareExport() {
  const file = await enqueue(
    async () => exportFileOf(await storage.readMany(await ownKeys()), new Date()),
    'exportFailed',
  );
  // Outside the queue: the share sheet stays open for as long as she likes.
  reportFailure(file.ok ? await attempt(() => files.share(file.value), 'exportFailed') : file);
}

/** @type {Promise<void> | null} */
let exporting = null;

/** A second tap joins the first: the system refuses a share while another is open. */
export const exportData = () => (exporting ??= shareExport().finally(() => (exporting = null)));

export async function deleteAllData() {
  const result = await enqueue(async () => {
    files.deleteShared();
    await notifications.clearAll();
    // The settings go last: without them a failure would land on onboarding, with no way to retry.
    await storage.removeMany((await ownKeys()).filter((key) => key !== SETTINGS_KEY));
    await storage.removeMany([SETTINGS_KEY]);
    useStore.setState(EMPTY_COLLECTION);
    showOnly({});
  }, 'deleteAllFailed');

  if (result.ok) showToast(message('allDeleted'));
  else await loadCollection();
  reportFailure(result);
}
