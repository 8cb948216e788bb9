import { v4 } from 'uuid';

/**
 * expo-crypto's randomUUID is missing on plain http, as when a phone opens a computer's address.
 * @type {typeof import('./ids').randomId}
 */
export const randomId = () => v4();
