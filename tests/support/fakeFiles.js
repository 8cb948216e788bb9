// The part of expo-file-system that the app uses. Like the real one, it throws when asked to create
// what exists, to delete what does not, or to create a file in a missing folder.

/** Contents by address. A folder's is null. */
export const files = new Map();

export const Paths = { cache: { uri: 'file:///cache' } };

class Item {
  constructor(parent, name) {
    this.parent = parent;
    this.uri = `${parent.uri}/${name}`;
  }
  get exists() {
    return files.has(this.uri);
  }
  create() {
    if (this.exists || this.parent.exists === false) throw new Error(`Cannot create ${this.uri}`);
    files.set(this.uri, null);
  }
  delete() {
    if (!this.exists) throw new Error(`Cannot delete ${this.uri}`);
    [...files.keys()].filter((uri) => uri.startsWith(this.uri)).forEach((uri) => files.delete(uri));
  }
}

export class Directory extends Item {}

export class File extends Item {
  write(text) {
    files.set(this.uri, text);
  }
}
