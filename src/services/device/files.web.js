/** @import * as Phone from './files' */

/** @type {string | null} */
let sharedUrl = null;

/** @type {typeof Phone.deleteShared} */
export function deleteShared() {
  if (sharedUrl) URL.revokeObjectURL(sharedUrl);
  sharedUrl = null;
}

/** @type {typeof Phone.share} */
export async function share({ name, text }) {
  deleteShared();
  sharedUrl = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href: sharedUrl, download: name }).click();
}
