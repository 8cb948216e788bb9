import { useIsFocused } from '@react-navigation/native';
import { Freeze } from 'react-freeze';

/**
 * In a browser a covered screen has no size. A list that measured its rows there would find that
 * all of them fit, and draw thousands.
 * @type {typeof import('./platform').PausedWhenHidden}
 */
export const PausedWhenHidden = ({ children }) => (
  <Freeze freeze={!useIsFocused()}>{children}</Freeze>
);

/** @type {typeof import('./platform').openSystemSettings} */
export const openSystemSettings = null;

/** @type {typeof import('./platform').guardUnload} */
export const guardUnload = () => {
  /** @param {Event} event */
  const ask = (event) => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
};
