import { collect } from '../utils/collection';
import { kindOf } from '../utils/records';
import { strings } from '../utils/strings';
import * as storage from './device/storage';
import { syncReminders } from './reminders';
import { useStore } from './store';
import { enqueue, publish } from './writeQueue';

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
  if (loaded.ok) await syncReminders({ reissue: true });
  else useStore.setState({ status: 'failed' });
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
