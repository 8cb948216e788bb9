/**
 * A value, or the reason why there is none in words for the owner.
 * @template T
 * @typedef {{ ok: true, value: T } | Failure} Result
 */

/** @typedef {{ ok: false, message: string }} Failure */

/** @type {<T>(value: T) => Result<T>} */
export const ok = (value) => ({ ok: true, value });

/** @type {(message: string) => Failure} */
export const fail = (message) => ({ ok: false, message });
