import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { shrunkTo } from '@/utils/product/photos';

/** @typedef {'camera' | 'library'} Source */
/** @typedef {ImagePicker.ImagePickerAsset} Picked */

const OPTIONS = /** @type {ImagePicker.ImagePickerOptions} */ ({ mediaTypes: ['images'] });
const JPEG_QUALITY = 0.8;
// As a JPEG, their transparent parts would turn black, and hide a receipt's black text.
const MAY_BE_TRANSPARENT = /png|webp|gif|svg/;

/** The library needs no permission: the system's picker hands over only what the user chooses. */
export const askForCamera = async () => (await ImagePicker.requestCameraPermissionsAsync()).granted;

/** @type {(source: Source) => Promise<Picked | null>} Null when the user cancels. */
export async function pick(source) {
  const result = await (source === 'camera'
    ? ImagePicker.launchCameraAsync(OPTIONS)
    : ImagePicker.launchImageLibraryAsync(OPTIONS));
  return result.assets?.[0] ?? null;
}

/** @returns {Promise<Picked | null>} What the user picked while Android had closed the app. */
export async function pending() {
  const result = await ImagePicker.getPendingResultAsync();
  return (result && 'assets' in result && result.assets?.[0]) || null;
}

/**
 * @param {string | import('expo-image-manipulator').ImageRef} source
 * @param {ReturnType<typeof shrunkTo>} size
 */
async function render(source, size) {
  const context = ImageManipulator.manipulate(source);
  try {
    return await (size ? context.resize(size) : context).renderAsync();
  } finally {
    context.release();
  }
}

/**
 * Always encodes anew, which turns the picture upright and drops its location data.
 * @param {Picked} picked
 * @param {number} longestEdge
 * @returns {Promise<{ uri: string, extension: string }>} A temporary file.
 */
export async function encode(picked, longestEdge) {
  const first = await render(picked.uri, shrunkTo(picked, longestEdge));
  // The picker's sizes can be 0, or those of the picture on its side.
  const excess = shrunkTo(first, longestEdge);
  const image = excess ? await render(first, excess) : first;
  const isPng = MAY_BE_TRANSPARENT.test(picked.mimeType ?? '');
  try {
    const { uri } = await image.saveAsync({
      format: isPng ? SaveFormat.PNG : SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    return { uri, extension: isPng ? 'png' : 'jpg' };
  } finally {
    new Set([first, image]).forEach((ref) => ref.release());
  }
}
