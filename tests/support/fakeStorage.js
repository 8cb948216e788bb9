// AsyncStorage in memory, which can be made to fail.

export const disk = {
  reset(entries = []) {
    Object.assign(disk, { items: new Map(entries), writes: 0, overwrites: [], fails: () => false });
  },
  read: (key) => JSON.parse(disk.items.get(key)),
  all: (kind) => [...disk.items.keys()].filter((key) => key.startsWith(`${kind}:`)).map(disk.read),
};
disk.reset();

function attempt(name, key) {
  if (disk.fails(name, key))
    throw new Error(
      name === 'write' ? 'database or disk is full' : 'Row too big to fit into CursorWindow',
    );
}

function read(key) {
  attempt('read', key);
  return disk.items.get(key) ?? null;
}

function write([key, json]) {
  attempt('write', key);
  disk.writes += 1;
  if (disk.items.has(key)) disk.overwrites.push({ key, before: disk.items.get(key), after: json });
  disk.items.set(key, json);
}

function remove(key) {
  attempt('write', key);
  disk.items.delete(key);
}

// As on iOS and in a browser, a call for many keys is no transaction, and can stop halfway.
export default {
  async getAllKeys() {
    attempt('list');
    return [...disk.items.keys()];
  },
  getItem: async (key) => read(key),
  multiGet: async (keys) => keys.map((key) => [key, read(key)]),
  async multiSet(entries) {
    const outcomes = await Promise.allSettled(entries.map(async (entry) => write(entry)));
    const failure = outcomes.find(({ reason }) => reason);
    if (failure) throw failure.reason;
  },
  multiRemove: async (keys) => keys.forEach(remove),
};
