import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { randomId } from './ids';

/** @typedef {import('@/utils/backup/zip').Readable & { name: string, release: () => void }} PickedFile */

/**
 * Into the folder that Delete all data empties. iOS hands over a copy, and Android the original.
 * @param {File} picked
 */
async function takeIntoCache(picked) {
  const folder = new Directory(Paths.cache, 'DocumentPicker');
  if (!folder.exists) folder.create();
  const file = new File(folder, randomId());
  try {
    await (Platform.OS === 'ios' ? picked.move(file) : picked.copy(file));
  } catch (cause) {
    if (file.exists) file.delete();
    throw cause;
  }
  return file;
}

/**
 * Any kind of file: systems disagree on the type of a CSV, and would grey some out.
 * @returns {Promise<PickedFile | null>} Null when the user cancels. `release` deletes the app's copy.
 */
export async function pickFile() {
  // The picker's own copying blocks Android's UI thread, and on iOS leaves a second copy behind.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: false, base64: false });
  if (!assets) return null;
  const file = await takeIntoCache(new File(assets[0].uri));
  const { size } = file;
  return {
    name: assets[0].name,
    size,
    async read(offset, length) {
      if (offset >= size) return new Uint8Array();
      const handle = file.open();
      try {
        handle.offset = offset;
        return handle.readBytes(Math.min(length, size - offset));
      } finally {
        handle.close();
      }
    },
    release() {
      if (file.exists) file.delete();
    },
  };
}
