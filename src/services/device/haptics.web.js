/** @type {typeof import('./haptics').tick} */
export const tick = () => {};
