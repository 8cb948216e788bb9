import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const sharedFolder = () => new Directory(Paths.cache, 'export');

export function deleteShared() {
  const folder = sharedFolder();
  if (folder.exists) folder.delete();
}

/**
 * The file stays until the next export: on Android the receiving app reads it after the share
 * sheet has closed.
 * @param {{ name: string, text: string }} content
 */
export async function share({ name, text }) {
  deleteShared();
  const folder = sharedFolder();
  folder.create();
  const file = new File(folder, name);
  file.create();
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}
