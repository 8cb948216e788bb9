/**
 * A second tap joins the first: the system refuses a share while another is open.
 * @template {unknown[]} Args
 * @template T
 * @param {(...args: Args) => Promise<T>} action
 * @returns {(...args: Args) => Promise<T>}
 */
export function oneAtATime(action) {
  /** @type {Promise<T> | null} */
  let running = null;
  return (...args) => (running ??= action(...args).finally(() => (running = null)));
}
