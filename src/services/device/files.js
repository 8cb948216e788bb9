import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

/** @type {Record<string, import('expo-sharing').SharingOptions>} */
const BY_EXTENSION = {
  json: { mimeType: 'application/json', UTI: 'public.json' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
  png: { mimeType: 'image/png', UTI: 'public.png' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
};

const sharedFolder = () => new Directory(Paths.cache, 'export');

export function deleteShared() {
  const folder = sharedFolder();
  if (folder.exists) folder.delete();
}

/**
 * The file stays until the next export: on Android the receiving app reads it after the share
 * sheet has closed.
 * @param {string} name Of a JSON, ZIP, PNG or CSV file.
 * @param {(append: (pieces: (string | Uint8Array)[]) => void) => unknown} produce
 */
export async function share(name, produce) {
  deleteShared();
  const folder = sharedFolder();
  folder.create();
  const file = new File(folder, name);
  file.create();
  // Not `write` with `append`, which on a full iPhone raises an exception that nothing can catch.
  const handle = file.open();
  try {
    await produce((pieces) =>
      pieces.forEach((piece) =>
        handle.writeBytes(typeof piece === 'string' ? new TextEncoder().encode(piece) : piece),
      ),
    );
  } catch (cause) {
    // Half an archive would keep a full disk full.
    deleteShared();
    throw cause;
  } finally {
    handle.close();
  }
  await shareAsync(file.uri, BY_EXTENSION[name.slice(name.lastIndexOf('.') + 1)]);
}

/** @type {(message: string) => Promise<'offered' | 'copied'>} */
export async function shareText(message) {
  await Share.share({ message });
  return 'offered';
}
