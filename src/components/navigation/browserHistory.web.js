import { findFocusedRoute, getPathFromState, getStateFromPath } from '@react-navigation/native';

import { STACK_ROUTES, TAB_ROUTES } from './routes';

// The screen goes after "?", as in /?/product/1, so that a reload works on any static server.
const MARK = '/?';

/** @param {typeof TAB_ROUTES} routes */
const pathsOf = (routes) => Object.fromEntries(routes.map(({ name, path }) => [name, path]));

/** @type {typeof import('./browserHistory').linking} */
export const linking = {
  prefixes: [],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Onboarding: 'welcome',
      Tabs: { screens: pathsOf(TAB_ROUTES) },
      ...pathsOf(STACK_ROUTES),
    },
  },
  getPathFromState(state, config) {
    const path = getPathFromState(state, config);
    return path === '/' ? path : MARK + path;
  },
  getStateFromPath(path, config) {
    const state = getStateFromPath(path.replace(MARK, ''), config);
    const route = state && findFocusedRoute(state);
    // The router writes this back to the address bar as it is, which would be without the mark.
    if (route) Object.assign(route, { path: undefined });
    return state;
  },
};
