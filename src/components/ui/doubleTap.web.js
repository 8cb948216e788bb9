/**
 * A browser counts the clicks itself.
 * @type {typeof import('./doubleTap').isSecondTap}
 */
export const isSecondTap = ({ nativeEvent }) =>
  'detail' in nativeEvent && Number(nativeEvent.detail) > 1;
