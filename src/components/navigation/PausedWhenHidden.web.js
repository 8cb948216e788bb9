import { useIsFocused } from '@react-navigation/native';
import { Freeze } from 'react-freeze';

/**
 * In a browser a covered screen has no size. A list that measured its rows there would find that
 * all of them fit, and draw thousands.
 * @type {typeof import('./PausedWhenHidden').PausedWhenHidden}
 */
export const PausedWhenHidden = ({ children }) => (
  <Freeze freeze={!useIsFocused()}>{children}</Freeze>
);
