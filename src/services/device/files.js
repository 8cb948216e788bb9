import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const JSON_FILE = { mimeType: 'application/json', UTI: 'public.json' };
const ZIP = { mimeType: 'application/zip', UTI: 'public.zip-archive' };

const sharedFolder = () => new Directory(Paths.cache, 'export');

export function deleteShared() {
  const folder = sharedFolder();
  if (folder.exists) folder.delete();
}

/**
 * The file stays until the next export: on Android the receiving app reads it after the share
 * sheet has closed.
 * @param {string} name Of a JSON or a ZIP file.
 * @param {(append: (pieces: (string | Uint8Array)[]) => void) => unknown} produce
 */
export async function share(name, produce) {
  deleteShared();
  const folder = sharedFolder();
  folder.create();
  const file = new File(folder, name);
  file.create();
  try {
    await produce((pieces) => pieces.forEach((piece) => file.write(piece, { append: true })));
  } catch (cause) {
    // Half an archive would keep a full disk full.
    deleteShared();
    throw cause;
  }
  await shareAsync(file.uri, name.endsWith('.zip') ? ZIP : JSON_FILE);
}
