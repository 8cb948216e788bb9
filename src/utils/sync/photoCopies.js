import { groupBy } from '@/utils/groupBy';

/** @import { Listing } from './comparison' */

/**
 * One upload of a photo. An upload can stop halfway, so each has a name of its own, and a seal
 * that is written after it and bears its hash.
 * @typedef {{ file: string, hash: string }} Copy
 */

const PHOTO_FILE = /^(photo|seal)~([^~]+)~([\w-]+)(?:~(\w{8}))?$/;

/** @type {(photo: string, upload: string, hash: string) => { file: string, seal: string }} */
export const namesOfCopy = (photo, upload, hash) => ({
  file: `photo~${photo}~${upload}`,
  seal: `seal~${photo}~${upload}~${hash}`,
});

/**
 * For each photo that the cloud has any file of: its sealed copies, and the files that are half of one.
 * @param {Listing} listing
 * @returns {Map<string, { copies: Copy[], halves: string[], names: string[] }>}
 */
export function photosIn(listing) {
  const files = [...listing.keys()].flatMap((name) => {
    const [, kind, photo, upload, hash] = PHOTO_FILE.exec(name) ?? [];
    return kind ? { name, kind, photo, upload, hash } : [];
  });
  return new Map(
    [...groupBy(files, ({ photo }) => photo)].map(([photo, ofPhoto]) => {
      const copies = [];
      const halves = [];
      for (const parts of groupBy(ofPhoto, ({ upload }) => upload).values()) {
        const file = parts.find(({ kind }) => kind === 'photo');
        const seal = parts.find(({ kind }) => kind === 'seal');
        if (file && seal) copies.push({ file: file.name, hash: seal.hash });
        else halves.push(...parts.map(({ name }) => name));
      }
      return [photo, { copies, halves, names: ofPhoto.map(({ name }) => name) }];
    }),
  );
}
