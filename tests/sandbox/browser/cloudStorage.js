// react-native-cloud-storage, with each native call made on the sandbox's server.
import { v4 as randomId } from 'uuid';

import { contents } from './temporaryFiles';

export const CloudStorageProvider = { ICloud: 'icloud' };
export const CloudStorageScope = { AppData: 'app_data' };

const device = (localStorage.sandboxDevice ??= randomId());

export class CloudStorage {
  constructor(_, { scope }) {
    async function call(method, path = '', body) {
      const query = new URLSearchParams({ device, path, scope });
      const response = await fetch(`/icloud/${method}?${query}`, { method: 'POST', body });
      if (response.ok) return response;
      const code = await response.text();
      throw Object.assign(new Error(code), { code });
    }
    const answering = (method) => async (path, body) => (await call(method, path, body)).json();

    Object.assign(this, {
      isCloudAvailable: answering('isCloudAvailable'),
      exists: answering('fileExists'),
      mkdir: answering('createDirectory'),
      readdir: answering('listFiles'),
      readFile: answering('readFile'),
      writeFile: answering('createFile'),
      triggerSync: answering('triggerSync'),
      unlink: answering('deleteFile'),
      rmdir: (path) => answering('deleteDirectory')(path),
      uploadFile: (path, source) => answering('uploadFile')(path, contents.get(source)),
      async downloadFile(path, target) {
        const response = await call('downloadFile', path);
        contents.set(target, new Uint8Array(await response.arrayBuffer()));
      },
    });
  }
}
