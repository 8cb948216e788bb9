// AsyncStorage in memory, which can be made to fail.

export const disk = {
  reset(entries = []) {
    Object.assign(disk, { items: new Map(entries), writes: 0, fails: () => false });
  },
  read: (key) => JSON.parse(disk.items.get(key)),
  all: (kind) => [...disk.items.keys()].filter((key) => key.startsWith(`${kind}:`)).map(disk.read),
};
disk.reset();

const call =
  (name, run) =>
  async (...args) => {
    if (disk.fails(name)) throw new Error('database or disk is full');
    return run(...args);
  };

export default {
  getAllKeys: call('read', () => [...disk.items.keys()]),
  getItem: call('read', (key) => disk.items.get(key) ?? null),
  multiGet: call('read', (keys) => keys.map((key) => [key, disk.items.get(key) ?? null])),
  setItem: call('write', (key, json) => {
    disk.writes += 1;
    disk.items.set(key, json);
  }),
  multiRemove: call('write', (keys) => keys.forEach((key) => disk.items.delete(key))),
};
