import { deferred } from './deferred';

// In the order in which they are preloaded: what she is likely to need first comes first.
export const screens = {
  Form: deferred(async () => (await import('@/components/screens/form/FormScreen')).FormScreen),
  Product: deferred(
    async () => (await import('@/components/screens/product/ProductScreen')).ProductScreen,
  ),
  Inventory: deferred(
    async () => (await import('@/components/screens/inventory/InventoryScreen')).InventoryScreen,
  ),
  Scan: deferred(async () => (await import('@/components/screens/scan/ScanScreen')).ScanScreen),
  Settings: deferred(
    async () => (await import('@/components/screens/settings/SettingsScreen')).SettingsScreen,
  ),
  Locations: deferred(
    async () => (await import('@/components/screens/settings/LocationsScreen')).LocationsScreen,
  ),
  Upcoming: deferred(
    async () => (await import('@/components/screens/settings/UpcomingScreen')).UpcomingScreen,
  ),
};

const AFTER_FIRST_SCREEN_MS = 300;

/** Loads them once the first screen shows. Returns the function that calls this off. */
export function preloadScreens() {
  const timer = setTimeout(async () => {
    // One that fails here is tried again, and reported, when it is opened.
    for (const screen of Object.values(screens)) await screen.preload().catch(() => {});
  }, AFTER_FIRST_SCREEN_MS);
  return () => clearTimeout(timer);
}
