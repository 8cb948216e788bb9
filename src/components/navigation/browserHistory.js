/**
 * A phone has no address bar, and the app takes no links.
 * @type {import('@react-navigation/native').LinkingOptions<import('./routes').StackParams> | undefined}
 */
export const linking = undefined;
