import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

// Android may close the app while the camera is open. This note outlasts that.
const note = () => new File(Paths.cache, 'interrupted-form.json');

export function forgetInterruption() {
  if (note().exists) note().delete();
}

/** @param {object} content */
export function noteInterruption(content) {
  if (Platform.OS !== 'android') return;
  forgetInterruption();
  note().create();
  note().write(JSON.stringify(content));
}

/** @returns {Promise<any>} Null when there is none. It is gone once read. */
export async function takeInterruption() {
  if (!note().exists) return null;
  const text = await note().text();
  forgetInterruption();
  return JSON.parse(text);
}
