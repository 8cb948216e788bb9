// iCloud Drive as react-native-cloud-storage's native module sees it: each device works on a folder
// of its own, and the system moves files between that and the account when it pleases.

const failure = (code) => Object.assign(new Error(code), { code });
const FOLDER = '/shelf';
const LONGEST_NAME = 255;
const half = (bytes) => bytes.subarray(0, bytes.length >> 1);
const sleep = (ms) => ms > 0 && new Promise((resolve) => setTimeout(resolve, ms));

function nameIn(path) {
  if (!path.startsWith(`${FOLDER}/`)) throw failure('ERR_WRITE_ERROR');
  return path.slice(FOLDER.length + 1);
}

/** What Apple holds for one account: contents by name, and the largest file that still fits. */
const createAccount = () => ({ files: new Map(), roomFor: Infinity });

/**
 * @param account The one that it is signed in to.
 * @param {{ read, write, exists }} disk The device's other files, by bare path.
 */
function createDevice(account, disk) {
  /** Contents by name. Null stands for a file that is not downloaded. */
  const local = new Map();
  /** What the account has yet to get. Null stands for a deletion. */
  const outbox = new Map();
  /** When each download was started. */
  const requested = new Map();
  let hasFolder = false;
  let queue = Promise.resolve();

  const fits = (bytes) => !bytes || bytes.length <= device.account.roomFor;

  const device = {
    account,
    calls: [],
    isOnline: true,
    /** False: nothing moves but through `chores` and `settle`, or a read that waits for its file. */
    isPrompt: true,
    /** Up to iOS 16. Later ones list a file that is not downloaded under its own name. */
    hasPlaceholders: false,
    /** The largest file that the device itself can still write. A full account refuses no write. */
    roomFor: Infinity,
    /** How long each call takes, and each download. Downloads run side by side. */
    callMs: 0,
    downloadMs: 0,
    canDownload: () => true,
    /** May answer 'fails' or 'hangs' for a call, or 'is cut off' for one that fails halfway. */
    fault: () => undefined,

    /** React Native runs this module's calls, and its own networking, one after another. */
    inTurn(task) {
      const result = queue.then(task);
      queue = result.catch(() => {});
      return result;
    },

    /** A call that hangs holds up all later ones, until the app is opened again. */
    unblock() {
      queue = Promise.resolve();
    },

    /** The pieces of work that the system has yet to do, in no promised order. */
    chores() {
      const { account: remote, isOnline } = device;
      if (!remote || !isOnline) return [];
      const send =
        ([name, bytes]) =>
        (isHalf) => {
          if (!bytes) remote.files.delete(name);
          else remote.files.set(name, isHalf ? half(bytes) : bytes);
          if (!isHalf || !bytes) outbox.delete(name);
        };
      const learn = (name) => () => {
        hasFolder = true;
        if (remote.files.has(name)) local.set(name, null);
        else local.delete(name);
      };
      const differing = [...new Set([...remote.files.keys(), ...local.keys()])].filter(
        (name) => !outbox.has(name) && remote.files.has(name) !== local.has(name),
      );
      return [
        ...[...outbox].filter(([, bytes]) => fits(bytes)).map(send),
        ...differing.map(learn),
        ...[...requested.keys()]
          .filter((name) => msToDownload(name) <= 0)
          .map((name) => () => download(name)),
      ];
    },

    isSending: (part) => [...outbox.keys()].some((name) => name.includes(part)),

    settle: () => device.chores().forEach((chore) => chore()),

    /** Signing out takes the folder off the device, with whatever was not yet uploaded. */
    signIn(next) {
      device.account = next;
      [local, outbox, requested].forEach((held) => held.clear());
      hasFolder = false;
    },
  };

  const msToDownload = (name) =>
    device.downloadMs && device.downloadMs - (Date.now() - (requested.get(name) ?? Date.now()));

  function download(name) {
    requested.delete(name);
    const bytes = device.isOnline && device.canDownload(name) && device.account?.files.get(name);
    if (bytes && !outbox.has(name)) local.set(name, bytes);
  }

  function put(name, bytes) {
    if (!hasFolder || bytes.length > device.roomFor || Buffer.byteLength(name) > LONGEST_NAME)
      throw failure('ERR_WRITE_ERROR');
    local.set(name, bytes);
    if (device.isPrompt && device.isOnline && fits(bytes)) device.account.files.set(name, bytes);
    else outbox.set(name, bytes);
  }

  function drop(name) {
    local.delete(name);
    outbox.delete(name);
    if (device.isPrompt && device.isOnline) device.account.files.delete(name);
    else outbox.set(name, null);
  }

  const listedAs = (name) =>
    local.get(name) || !device.hasPlaceholders ? name : `.${name}.icloud`;
  const exists = (name) => local.has(name) && listedAs(name) === name;

  /** Blocks until the file is downloaded. */
  async function contentOf(path, codeOfFailure) {
    const name = nameIn(path);
    if (!exists(name)) throw failure('ERR_FILE_NOT_FOUND');
    if (!local.get(name)) {
      await sleep(msToDownload(name));
      download(name);
    }
    if (!local.get(name)) throw failure(codeOfFailure);
    return local.get(name);
  }

  const methods = {
    fileExists(path) {
      if (device.isPrompt) device.settle();
      return path === FOLDER ? hasFolder : exists(nameIn(path));
    },
    createDirectory() {
      hasFolder = true;
    },
    listFiles() {
      if (!hasFolder) throw failure('ERR_READ_ERROR');
      return [...local.keys()].map(listedAs);
    },
    createFile: (path, text) => put(nameIn(path), Buffer.from(text)),
    readFile: async (path) => String(await contentOf(path, 'ERR_READ_ERROR')),
    triggerSync(path) {
      const name = nameIn(path);
      if (!local.has(name)) throw failure('ERR_FILE_NOT_DOWNLOADABLE');
      if (!requested.has(name)) requested.set(name, Date.now());
    },
    uploadFile(path, source) {
      if (!disk.exists(source)) throw failure('ERR_FILE_NOT_FOUND');
      hasFolder = true;
      put(nameIn(path), disk.read(source));
    },
    async downloadFile(path, target) {
      // It is a copy, and the library words any copy that fails as a write.
      const bytes = await contentOf(path, 'ERR_WRITE_ERROR');
      if (disk.exists(target)) throw failure('ERR_FILE_EXISTS');
      disk.write(target, bytes);
    },
    deleteFile(path) {
      const name = nameIn(path).replace(/^\.(.+)\.icloud$/, '$1');
      if (!local.has(name) || listedAs(name) !== nameIn(path)) throw failure('ERR_DELETE_ERROR');
      drop(name);
    },
    deleteDirectory() {
      if (!hasFolder) throw failure('ERR_DELETE_ERROR');
      new Set([...local.keys(), ...device.account.files.keys()]).forEach(drop);
      hasFolder = false;
    },
  };

  async function call(method, args) {
    device.calls.push([method, args[0]]);
    const fault = device.fault(method, args[0]);
    if (fault === 'hangs') return new Promise(() => {});
    if (device.callMs) await sleep(device.callMs);
    if (method === 'isCloudAvailable') return Boolean(device.account);
    if (!device.account) throw failure('ERR_DIRECTORY_NOT_FOUND');
    if (!args.includes('app_data')) throw failure('ERR_INVALID_SCOPE');
    if (fault === 'fails') throw failure('ERR_UNKNOWN');
    const result = await methods[method](...args);
    if (fault !== 'is cut off') return result;
    // Only an upload is not atomic. Any other call has done its work, and the app never hears of it.
    if (method === 'uploadFile') put(nameIn(args[0]), half(disk.read(args[1])));
    throw failure('ERR_UNKNOWN');
  }

  device.native = Object.fromEntries(
    [...Object.keys(methods), 'isCloudAvailable'].map((method) => [
      method,
      (...args) => device.inTurn(() => call(method, args)),
    ]),
  );
  return device;
}

module.exports = { createAccount, createDevice };
