/**
 * A browser's way of sharing a file.
 * @type {(href: string, name: string) => void}
 */
export const download = (href, name) =>
  Object.assign(document.createElement('a'), { href, download: name }).click();
