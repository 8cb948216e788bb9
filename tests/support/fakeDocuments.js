// expo-document-picker. As in the real one, a pick is a copy in the cache.
import { files, store } from './fakeFiles';

/** `next` is the content that the user picks, or null to cancel. */
export const documents = { next: null };

let serial = 0;

export async function getDocumentAsync() {
  if (documents.next === null) return { canceled: true, assets: null };
  const uri = `file:///cache/DocumentPicker/${(serial += 1)}.tmp`;
  files.set('file:///cache/DocumentPicker', null);
  store(uri, Buffer.from(documents.next));
  return { canceled: false, assets: [{ uri, name: 'My stash' }] };
}
