/** @type {typeof import('./systemSettings').openSystemSettings} */
export const openSystemSettings = null;
