// This phone's iCloud and network. The library's own JavaScript runs on top of `native`.
import { files, store } from './fakeFiles';
import { createAccount, createDevice } from './fakeICloud';

const disk = {
  exists: (path) => files.has(`file://${path}`),
  read: (path) => files.get(`file://${path}`),
  write: (path, bytes) => store(`file://${path}`, bytes),
};

export const iCloud = {
  /** A new phone, on this account or on a new one. */
  reset: (account = createAccount()) =>
    Object.assign(iCloud, { device: createDevice(account, disk) }),
  names: (start = '') =>
    [...iCloud.device.account.files.keys()].filter((name) => name.startsWith(start)),
};
iCloud.reset();

export const native = Object.fromEntries(
  Object.keys(iCloud.device.native).map((method) => [
    method,
    (...args) => iCloud.device.native[method](...args),
  ]),
);

export const network = {
  getNetworkStateAsync: async () => ({ isConnected: iCloud.device.isOnline }),
};
