import AsyncStorage from '@react-native-async-storage/async-storage';

/** @import { Entry } from '../../utils/records' */

// On phones multiGet compares each key with all those before it, which for 5,000 keys is 12 million
// comparisons. It also merges calls made in one tick, so the batches must be awaited in turn.
const KEYS_PER_BATCH = 250;

export const allKeys = () => AsyncStorage.getAllKeys();

/** @param {string} key */
export const read = (key) => AsyncStorage.getItem(key);

/** @param {readonly string[]} keys */
export async function readMany(keys) {
  /** @type {Entry[]} */
  const entries = [];
  for (let start = 0; start < keys.length; start += KEYS_PER_BATCH) {
    entries.push(...(await AsyncStorage.multiGet(keys.slice(start, start + KEYS_PER_BATCH))));
  }
  return entries;
}

/** @type {(key: string, json: string) => Promise<void>} */
export const write = (key, json) => AsyncStorage.setItem(key, json);

/** @param {readonly string[]} keys */
export const removeMany = (keys) => AsyncStorage.multiRemove(keys);
