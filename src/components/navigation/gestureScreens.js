// One chunk for both. Metro loads before Home whatever two chunks share, which here would be the
// gesture and animation libraries.
export { InventoryScreen } from '@/components/screens/inventory/InventoryScreen';
export { PhotoScreen } from '@/components/screens/photo/PhotoScreen';
