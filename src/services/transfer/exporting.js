import { attempt } from '@/services/data/failures';
import { enqueue, oneAtATime } from '@/services/data/queue';
import { noteSharing } from '@/services/data/sharing';
import * as files from '@/services/device/files';
import * as photoFiles from '@/services/device/photoFiles';
import * as storage from '@/services/device/storage';
import { reportFailure, showToast } from '@/services/state/toasts';
import { exportFileOf } from '@/utils/backup/writing';
import { kindOf } from '@/utils/records/kinds';
import { message } from '@/utils/result';

/**
 * The JSON file alone or, once there are photos, in a ZIP with them.
 * @param {{ name: string, text: string }} file
 */
async function shareExport(file) {
  const names = await photoFiles.list();
  if (names.length === 0) return files.share(file.name, (append) => append([file.text]));
  const dismiss = showToast(message('packingPhotos', names.length));
  const { writeArchive } = await import('@/utils/backup/zip');
  return files.share(file.name.replace(/json$/, 'zip'), (append) =>
    writeArchive(file, { names, read: photoFiles.read }, append).finally(dismiss),
  );
}

export const exportData = oneAtATime(async () => {
  const file = await enqueue(async () => {
    noteSharing();
    return exportFileOf(
      await storage.readMany((await storage.allKeys()).filter(kindOf)),
      new Date(),
    );
  }, 'exportFailed');
  // Outside the queue: the share sheet stays open for as long as the user likes.
  return reportFailure(
    file.ok ? await attempt(() => shareExport(file.value), 'exportFailed') : file,
  );
});

export const exportSpreadsheet = oneAtATime(async () =>
  reportFailure(
    await attempt(async () => (await import('./formats')).shareSpreadsheet(), 'exportFailed'),
  ),
);
