// Reading and writing ZIP files and spreadsheets. Their libraries are large, so load this with import().
import * as files from '@/services/device/files';
import * as photoFiles from '@/services/device/photoFiles';
import { deviceDecimalMark } from '@/services/device/region';
import { useLocaleStore } from '@/services/state/locale';
import { useStore } from '@/services/state/store';
import { writeArchive } from '@/utils/backup/archive';
import { readSource } from '@/utils/importing/source';
import { spreadsheetOf } from '@/utils/spreadsheet/writing';

/** @param {import('@/utils/importing/zipEntries').Readable} file */
export const readFile = (file) => readSource(file, useLocaleStore.getState().words);

/** @type {(file: { name: string, text: string }, photos: string[]) => Promise<void>} */
export const shareArchive = (file, photos) =>
  files.share(file.name.replace(/json$/, 'zip'), (append) =>
    writeArchive(file, { names: photos, read: photoFiles.read }, append),
  );

export function shareSpreadsheet() {
  const { name, text } = spreadsheetOf(useStore.getState(), {
    words: useLocaleStore.getState().words,
    decimalMark: deviceDecimalMark(),
    now: new Date(),
  });
  return files.share(name, (append) => append([text]));
}
