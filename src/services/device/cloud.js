import { File, Paths } from 'expo-file-system';
import { getNetworkStateAsync } from 'expo-network';
import pTimeout from 'p-timeout';
import { CloudStorage, CloudStorageProvider, CloudStorageScope } from 'react-native-cloud-storage';

import { fail, Refusal } from '@/utils/result';
import { randomId } from './ids';
import { logFailure } from './log';

const FOLDER = '/shelf';
const PLACEHOLDER = /^\.(.+)\.icloud$/;
const PATIENCE_MS = 30_000;
// The library words a download that fails as a write.
const NOT_HERE = ['ERR_FILE_NOT_FOUND', 'ERR_READ_ERROR', 'ERR_WRITE_ERROR'];

// Named, because the library's default elsewhere is Google Drive.
const iCloud = new CloudStorage(CloudStorageProvider.ICloud, { scope: CloudStorageScope.AppData });

/** @param {string} name */
const pathOf = (name) => `${FOLDER}/${name}`;

/**
 * After a sign-out and in, a call may never answer. Calls are serial, so make one at a time: the
 * time-out would otherwise count the wait for the others.
 * @type {<T>(call: Promise<T>) => Promise<T>}
 */
const inTime = (call) =>
  pTimeout(call, { milliseconds: PATIENCE_MS, message: new Refusal(fail('cloudSilent')) });

/** @type {<T>(call: Promise<T>, codes: string[]) => Promise<T | null>} */
const orNullOn = (call, codes) =>
  inTime(call).catch((cause) => (codes.includes(cause.code) ? null : Promise.reject(cause)));

/**
 * The library does not pass on why a write failed.
 * @param {Promise<void>} call
 */
const writing = (call) =>
  inTime(call).catch((cause) => {
    if (cause.code !== 'ERR_WRITE_ERROR') throw cause;
    logFailure('writing to iCloud', cause);
    throw new Refusal(fail('cloudFull'));
  });

/**
 * The library moves bytes only between files, which it names by bare paths.
 * @type {<T>(task: (file: File, path: string) => Promise<T>) => Promise<T>}
 */
async function withTemporaryFile(task) {
  const file = new File(Paths.cache, `icloud-${randomId()}`);
  try {
    return await task(file, decodeURIComponent(file.uri.replace('file://', '')));
  } finally {
    if (file.exists) file.delete();
  }
}

/** Offline, every call would succeed on the phone's own copy, and nothing would be backed up. */
export async function ensureReachable() {
  if (!(await inTime(iCloud.isCloudAvailable()))) throw new Refusal(fail('cloudSignedOut'));
  const { isConnected } = await inTime(getNetworkStateAsync());
  if (isConnected === false) throw new Refusal(fail('cloudOffline'));
}

/** @returns {Promise<import('@/utils/sync/names').Listing>} */
export async function list() {
  const names = (await inTime(iCloud.exists(FOLDER))) ? await inTime(iCloud.readdir(FOLDER)) : [];
  return new Map(
    names.map((name) => {
      const awaited = PLACEHOLDER.exec(name)?.[1];
      return [awaited ?? name, !awaited];
    }),
  );
}

export const createFolder = () => writing(iCloud.mkdir(FOLDER));

export const removeFolder = async () => {
  if (await inTime(iCloud.exists(FOLDER))) await inTime(iCloud.rmdir(FOLDER, { recursive: true }));
};

/**
 * Only starts a download, and may refuse to for a while after a reinstall.
 * @param {string} name
 */
export const request = (name) =>
  orNullOn(iCloud.triggerSync(pathOf(name)), ['ERR_FILE_NOT_DOWNLOADABLE']);

/**
 * From iOS 17 a read blocks until the file is downloaded.
 * @param {string} name
 */
export const readText = (name) => orNullOn(iCloud.readFile(pathOf(name)), NOT_HERE);

/** @type {(name: string, text: string) => Promise<void>} */
export const writeText = (name, text) => writing(iCloud.writeFile(pathOf(name), text));

/** @type {(name: string) => Promise<Uint8Array | null>} */
export const readBytes = (name) =>
  withTemporaryFile((file, path) =>
    orNullOn(
      iCloud.downloadFile(pathOf(name), path).then(() => file.bytes()),
      NOT_HERE,
    ),
  );

/** @type {(name: string, bytes: Uint8Array, mimeType: string) => Promise<void>} */
export const writeBytes = (name, bytes, mimeType) =>
  withTemporaryFile((file, path) => {
    file.create();
    file.write(bytes);
    return writing(iCloud.uploadFile(pathOf(name), path, { mimeType }));
  });

/**
 * Another device may have removed it first.
 * @type {(name: string, isPlaceholder: boolean) => Promise<unknown>}
 */
export const remove = (name, isPlaceholder) =>
  orNullOn(iCloud.unlink(pathOf(isPlaceholder ? `.${name}.icloud` : name)), ['ERR_DELETE_ERROR']);
