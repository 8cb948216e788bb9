// A device that runs 0.2.0, as the cloud sees it. It takes the version with the greatest rank whole,
// keeps fields that it does not know through an edit, and says nothing of which fields changed.
import CRC32 from 'crc-32';

function fileOf(subject, record) {
  const fields = Object.entries(record).filter(([, value]) => value !== null);
  const text = JSON.stringify(Object.fromEntries(fields.sort(([a], [b]) => (a < b ? -1 : 1))));
  const time = String(Date.parse(record.updatedAt)).padStart(15, '0');
  const standing = record.deletedAt ? 'x' : String(record.refilings ?? 0).padStart(3, '0');
  const hash = (CRC32.str(text) >>> 0).toString(16).padStart(8, '0');
  return [`${subject}~${time}~${standing}~${hash}.json`, Buffer.from(text)];
}

/** It takes only a file that it would give the same name. */
function read(subject, [name, bytes]) {
  try {
    const record = JSON.parse(bytes);
    return fileOf(subject, record)[0] === name ? record : [];
  } catch {
    return [];
  }
}

export function createDevice020(account) {
  const products = new Map();

  function upload(record) {
    products.set(record.id, record);
    account.files.set(...fileOf(`product~${record.id}`, record));
    return record;
  }
  const nextTime = (id) =>
    new Date(Math.max(Date.now(), Date.parse(products.get(id).updatedAt) + 1)).toISOString();

  return {
    products: () => [...products.values()].filter(({ deletedAt }) => !deletedAt),

    download() {
      for (const file of [...account.files].sort(([a], [b]) => (a < b ? -1 : 1))) {
        const [subject, id] = /^product~([\w-]+)/.exec(file[0]) ?? [];
        for (const record of subject ? [read(subject, file)].flat() : []) {
          const own = products.get(id);
          if (!own || file[0] > fileOf(subject, own)[0]) products.set(id, record);
        }
      }
    },

    edit: (id, change) => upload({ ...products.get(id), ...change, updatedAt: nextTime(id) }),

    delete: (id) => upload({ v: 1, id, updatedAt: nextTime(id), deletedAt: nextTime(id) }),
  };
}
