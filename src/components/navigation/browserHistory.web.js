import { findFocusedRoute, getPathFromState, getStateFromPath } from '@react-navigation/native';

// The screen goes after "?", as in /?/product/1, so that a reload works on any static server.
const MARK = '/?';

/** @type {typeof import('./browserHistory').linking} */
export const linking = {
  prefixes: [],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Onboarding: 'welcome',
      Tabs: {
        screens: { Home: '', Inventory: 'inventory', Add: 'add', Settings: 'settings' },
      },
      Product: 'product/:id',
      Form: 'form',
      Scan: 'scan',
      Locations: 'locations',
      Upcoming: 'upcoming',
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
