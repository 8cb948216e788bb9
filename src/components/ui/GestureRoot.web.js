// In a browser gestures need no root, and the library's own would bring all of its script.
export { Fill as GestureRoot } from './layout';
