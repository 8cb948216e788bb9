import { reloadAppAsync } from 'expo';

export const restartApp = () => reloadAppAsync('A new time zone or version');
