// iCloud Drive as react-native-cloud-storage's native module sees it: each device works on a folder
// of its own, and the system moves files between that and the account when it pleases.

const failure = (code) => Object.assign(new Error(code), { code });
const FOLDER = '/shelf';
const half = (bytes) => bytes.subarray(0, bytes.length >> 1);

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
  /** Contents by name. Null stands for a placeholder. */
  const local = new Map();
  /** What the account has yet to get. Null stands for a deletion. */
  const outbox = new Map();
  const requested = new Set();
  let hasFolder = false;

  const device = {
    account,
    calls: [],
    isOnline: true,
    /** False: nothing moves but through `chores` and `settle`. */
    isPrompt: true,
    /** May answer 'fails' or 'hangs' for a call, or 'is cut off' for one that fails halfway. */
    fault: () => undefined,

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
      const download = (name) => () => {
        requested.delete(name);
        if (remote.files.has(name) && !outbox.has(name)) local.set(name, remote.files.get(name));
      };
      const differing = [...new Set([...remote.files.keys(), ...local.keys()])].filter(
        (name) => !outbox.has(name) && remote.files.has(name) !== local.has(name),
      );
      return [...[...outbox].map(send), ...differing.map(learn), ...[...requested].map(download)];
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

  function put(name, bytes) {
    if (!hasFolder || bytes.length > device.account.roomFor) throw failure('ERR_WRITE_ERROR');
    local.set(name, bytes);
    if (device.isPrompt && device.isOnline) device.account.files.set(name, bytes);
    else outbox.set(name, bytes);
  }

  function drop(name) {
    local.delete(name);
    if (device.isPrompt && device.isOnline) device.account.files.delete(name);
    else outbox.set(name, null);
  }

  function contentOf(path) {
    const bytes = local.get(nameIn(path));
    if (!bytes) throw failure('ERR_FILE_NOT_FOUND');
    return bytes;
  }

  const methods = {
    fileExists(path) {
      if (device.isPrompt) device.settle();
      return path === FOLDER ? hasFolder : Boolean(local.get(nameIn(path)));
    },
    createDirectory() {
      hasFolder = true;
    },
    listFiles() {
      if (!hasFolder) throw failure('ERR_READ_ERROR');
      return [...local].map(([name, bytes]) => (bytes ? name : `.${name}.icloud`));
    },
    createFile: (path, text) => put(nameIn(path), Buffer.from(text)),
    readFile: (path) => contentOf(path).toString(),
    triggerSync(path) {
      if (!local.has(nameIn(path))) throw failure('ERR_FILE_NOT_DOWNLOADABLE');
      requested.add(nameIn(path));
    },
    uploadFile(path, source) {
      if (!disk.exists(source)) throw failure('ERR_FILE_NOT_FOUND');
      hasFolder = true;
      put(nameIn(path), disk.read(source));
    },
    downloadFile(path, target) {
      const bytes = contentOf(path);
      if (disk.exists(target)) throw failure('ERR_FILE_EXISTS');
      disk.write(target, bytes);
    },
    deleteFile(path) {
      const awaited = /^\.(.+)\.icloud$/.exec(nameIn(path))?.[1];
      if (awaited ? local.get(awaited) !== null : !local.get(nameIn(path)))
        throw failure('ERR_DELETE_ERROR');
      drop(awaited ?? nameIn(path));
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
    if (method === 'isCloudAvailable') return Boolean(device.account);
    if (!device.account) throw failure('ERR_DIRECTORY_NOT_FOUND');
    if (!args.includes('app_data')) throw failure('ERR_INVALID_SCOPE');
    if (fault === 'fails') throw failure('ERR_UNKNOWN');
    const result = methods[method](...args);
    if (fault !== 'is cut off') return result;
    // Only an upload is not atomic. Any other call has done its work, and the app never hears of it.
    if (method === 'uploadFile') put(nameIn(args[0]), half(disk.read(args[1])));
    throw failure('ERR_UNKNOWN');
  }

  device.native = Object.fromEntries(
    [...Object.keys(methods), 'isCloudAvailable'].map((method) => [
      method,
      (...args) => call(method, args),
    ]),
  );
  return device;
}

module.exports = { createAccount, createDevice };
