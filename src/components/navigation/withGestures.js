// One chunk for both. Whatever two chunks share is loaded ahead of every screen, which here would
// be the gesture and animation libraries.
export { Swipeable } from '@/components/screens/inventory/Swipeable';
export { PhotoScreen } from '@/components/screens/photo/PhotoScreen';
