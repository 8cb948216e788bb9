/** @type {typeof import('./systemSettings').openSettings} */
export const openSettings = null;
