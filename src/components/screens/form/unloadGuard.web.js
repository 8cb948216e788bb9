/** @type {typeof import('./unloadGuard').guardUnload} */
export const guardUnload = () => {
  /** @param {Event} event */
  const ask = (event) => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
};
