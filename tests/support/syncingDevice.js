/**
 * One more copy of the app's services, with storage, files and an iCloud folder of its own. The real
 * cloud adapter and the library's JavaScript run in it.
 */
export function loadDevice() {
  jest.resetModules();
  const { disk } = require('./fakeStorage');
  const { files } = require('./fakeFiles');
  const { iCloud } = require('./fakeCloudKit');
  const { useStore } = require('@/services/state/store');
  const { loadCollection } = require('@/services/data/loading');
  const { attempt } = require('@/services/data/failures');
  const { runPass } = require('@/services/sync/pass');
  const cloud = require('@/services/device/cloud');

  return {
    disk,
    iCloud,
    photoFiles: require('@/services/device/photoFiles'),
    ...require('@/services/actions/products'),
    ...require('@/services/actions/marking'),
    ...require('@/services/actions/locations'),
    ...require('@/services/state/toasts'),
    state: () => useStore.getState(),

    restart() {
      iCloud.device.unblock();
      return loadCollection();
    },

    async reset(account, entries) {
      disk.reset(entries);
      files.clear();
      iCloud.reset(account);
      await loadCollection();
    },

    /** One pass. Gives the code of what it left undone, or null. */
    async sync(options) {
      const pass = () => runPass(cloud, { isStopped: () => false, ...options });
      const result = await finished(attempt(pass, 'syncFailed'));
      return result.ok ? null : result.message.code;
    },
  };
}

/** Moves the fake clock on until the promise has settled. */
async function finished(promise) {
  let isDone = false;
  promise.then(() => (isDone = true));
  while (!isDone) await jest.advanceTimersToNextTimerAsync();
  return promise;
}
