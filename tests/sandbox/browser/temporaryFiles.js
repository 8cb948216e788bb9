// The part of expo-file-system that the cloud adapter uses, which has no web side.

/** Bytes by bare path. */
export const contents = new Map();

export const Paths = { cache: '/cache' };

export class File {
  constructor(folder, name) {
    this.path = `${folder}/${name}`;
    this.uri = `file://${this.path}`;
  }
  get exists() {
    return contents.has(this.path);
  }
  create() {
    this.write(new Uint8Array());
  }
  write(bytes) {
    contents.set(this.path, bytes);
  }
  async bytes() {
    return contents.get(this.path);
  }
  delete() {
    contents.delete(this.path);
  }
}
