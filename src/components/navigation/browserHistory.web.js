import { getPathFromState, getStateFromPath } from '@react-navigation/native';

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
  getStateFromPath: (path, config) => getStateFromPath(path.replace(MARK, ''), config),
};
