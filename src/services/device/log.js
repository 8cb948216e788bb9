/**
 * Goes to the device's own log, or the browser's console, and nowhere else.
 * @param {string} what
 * @param {unknown} cause
 */
export function logFailure(what, cause) {
  // eslint-disable-next-line no-console -- The one place that logs.
  console.warn(`Failed: ${what}`, cause);
}
