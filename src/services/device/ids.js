import { randomUUID } from 'expo-crypto';

/** @type {() => string} */
export const randomId = () => randomUUID();
