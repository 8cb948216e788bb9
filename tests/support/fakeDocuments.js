// expo-document-picker. On iOS the system hands over a copy in the app's tmp folder, and on Android
// the address of the original. `copyToCacheDirectory` makes one more, on Android on the UI thread.
import { Platform } from 'react-native';

import { files, store } from './fakeFiles';

/** `next` is the content that the user picks, or null to cancel. */
export const documents = { next: null, copiedOnUiThread: false };

let serial = 0;

export async function getDocumentAsync({ copyToCacheDirectory = true }) {
  if (documents.next === null) return { canceled: true, assets: null };
  const name = `${(serial += 1)}.tmp`;
  let uri = Platform.OS === 'ios' ? `file:///tmp/Inbox/${name}` : `content://documents/${name}`;
  files.set(uri, Buffer.from(documents.next));
  documents.copiedOnUiThread = copyToCacheDirectory && Platform.OS === 'android';
  if (copyToCacheDirectory) {
    uri = `file:///cache/DocumentPicker/${name}`;
    files.set('file:///cache/DocumentPicker', null);
    store(uri, Buffer.from(documents.next));
  }
  return { canceled: false, assets: [{ uri, name: 'My stash' }] };
}
