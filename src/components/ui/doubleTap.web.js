/**
 * A browser counts the clicks itself. A key comes as a bare DOM event, with no `nativeEvent`.
 * @type {typeof import('./doubleTap').isSecondTap}
 */
export const isSecondTap = ({ nativeEvent }) =>
  Boolean(nativeEvent) && 'detail' in nativeEvent && Number(nativeEvent.detail) > 1;
