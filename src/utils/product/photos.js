/** @import { ProductFields } from '@/utils/records/schema' */

/** @typedef {keyof typeof LONGEST_EDGE} PhotoField */

/** In pixels. A product's photo is in every row, so it is kept small enough for smooth scrolling. */
export const LONGEST_EDGE = { photoPath: 640, receiptPhotoPath: 1600 };

const PHOTO_FIELDS = /** @type {PhotoField[]} */ (Object.keys(LONGEST_EDGE));

// No name in a record can reach outside the photo folder.
const BARE_NAME = /^[\w-]+\.\w+$/;

/** @type {(product: Partial<ProductFields>, field: PhotoField) => string | null} */
export function photoIn(product, field) {
  const name = product[field];
  return name && BARE_NAME.test(name) ? name : null;
}

/** @param {object} product Any other record names none. */
export const photosOf = (product) => PHOTO_FIELDS.flatMap((field) => photoIn(product, field) ?? []);

/** @type {(id: string, extension: string, now: Date) => string} */
export const photoName = (id, extension, now) => `${now.getTime()}-${id}.${extension}`;

/** @param {string} name */
export const mimeTypeOf = (name) => (name.endsWith('.png') ? 'image/png' : 'image/jpeg');

const DAY_MS = 86_400_000;

/**
 * A younger file may belong to a record that another browser tab is just writing.
 * @type {(name: string, now: Date) => boolean}
 */
export const isOldPhoto = (name, now) => !(now.getTime() - parseInt(name, 10) < DAY_MS);

/**
 * @param {{ width: number, height: number }} size
 * @param {number} longest
 * @returns {{ width: number } | { height: number } | null} Null where it fits: none is enlarged.
 */
export function shrunkTo({ width, height }, longest) {
  if (Math.max(width, height) <= longest) return null;
  return width >= height ? { width: longest } : { height: longest };
}
