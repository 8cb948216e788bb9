/**
 * For a list's `renderScrollComponent`. A phone needs nothing but the list's own.
 * @type {((props: import('react-native').ScrollViewProps) => import('react').ReactElement<import('react-native').ScrollViewProps>) | undefined}
 */
export const renderListScroll = undefined;
