import { getDocumentAsync } from 'expo-document-picker';

/** @type {typeof import('./filePicker').pickFile} */
export async function pickFile() {
  const [{ file, uri } = {}] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!file || !uri) return null;
  return {
    name: file.name,
    size: file.size,
    read: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    release: () => URL.revokeObjectURL(uri),
  };
}
