/** @import * as Phone from './files' */

/**
 * A browser's way of sharing a file.
 * @type {(href: string, name: string) => void}
 */
export const download = (href, name) =>
  Object.assign(document.createElement('a'), { href, download: name }).click();

/** @type {string | null} */
let sharedUrl = null;

/** @type {typeof Phone.deleteShared} */
export function deleteShared() {
  if (sharedUrl) URL.revokeObjectURL(sharedUrl);
  sharedUrl = null;
}

/** @type {typeof Phone.share} */
export async function share(name, produce) {
  deleteShared();
  /** @type {Blob[]} */
  const pieces = [];
  // As blobs, which a browser may keep on disk.
  await produce((more) => pieces.push(new Blob(/** @type {BlobPart[]} */ (more))));
  sharedUrl = URL.createObjectURL(new Blob(pieces, { type: 'application/octet-stream' }));
  download(sharedUrl, name);
}

/** @type {typeof Phone.shareText} */
export async function shareText(text) {
  if (!navigator.share) return navigator.clipboard.writeText(text).then(() => 'copied');
  await navigator.share({ text }).catch((cause) => {
    // Closing the sheet is no failure.
    if (cause.name !== 'AbortError') throw cause;
  });
  return 'offered';
}
