import * as storage from '@/services/device/storage';
import { useStore } from '@/services/state/store';
import { strings } from '@/utils/locale/en';
import { collect } from '@/utils/records/collection';
import { kindOf } from '@/utils/records/decoding';
import { enqueue, publish } from './write';

/**
 * The lookup cache is read one barcode at a time, when it is needed.
 * @param {string} key
 */
function isInCollection(key) {
  const kind = kindOf(key);
  return kind !== null && kind !== 'lookup' && kind !== 'setAside';
}

export async function loadCollection() {
  const loaded = await enqueue(async () => {
    const entries = await storage.readMany((await storage.allKeys()).filter(isInCollection));
    useStore.setState({ ...collect(entries), status: 'ready' });
  }, strings.app.loadFailed);
  if (!loaded.ok) useStore.setState({ status: 'failed' });
}

/**
 * Takes in what another browser tab has written.
 * @param {string | null} key Null when all storage was cleared.
 */
export async function reloadKey(key) {
  if (key === null) await loadCollection();
  else if (isInCollection(key)) {
    await enqueue(async () => publish([key, await storage.read(key)]), strings.app.loadFailed);
  }
}
