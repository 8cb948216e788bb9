/**
 * A second tap joins the first: the system refuses a share while another is open.
 * @template {unknown[]} Args
 * @param {(...args: Args) => Promise<void>} action
 * @returns {(...args: Args) => Promise<void>}
 */
export function oneAtATime(action) {
  /** @type {Promise<void> | null} */
  let running = null;
  return (...args) => (running ??= action(...args).finally(() => (running = null)));
}
