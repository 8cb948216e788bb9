/** @type {typeof import('./storageEvents').onChangedElsewhere} */
export const onChangedElsewhere = (listener) => {
  /** @param {StorageEvent} event */
  const forward = (event) => listener(event.key);
  window.addEventListener('storage', forward);
  return () => window.removeEventListener('storage', forward);
};
