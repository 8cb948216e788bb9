/**
 * A phone app has no page to close or reload.
 * @type {() => () => void}
 */
export const guardUnload = () => () => {};
