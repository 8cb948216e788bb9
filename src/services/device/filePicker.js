import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** @typedef {import('@/utils/backup/zip').Readable & { name: string, release: () => void }} PickedFile */

/**
 * Any kind of file: systems disagree on the type of a CSV, and would grey some out.
 * @returns {Promise<PickedFile | null>} Null when the user cancels. `release` deletes the picker's copy.
 */
export async function pickFile() {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true, base64: false });
  if (!assets) return null;
  const file = new File(assets[0].uri);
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
