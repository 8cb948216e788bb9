import { create } from 'zustand';

import { collect } from '../utils/collection';
import { dayOf } from '../utils/days';

/** @import { Collection } from '../utils/collection' */
/** @import { Day } from '../utils/days' */
/** @import { Permission } from './device/notifications' */

/**
 * @typedef {object} Status
 * @property {'loading' | 'ready' | 'failed'} status
 * @property {Day} today
 * @property {number} minute When this minute began or, if later, the app came to the foreground.
 * @property {Permission | null} reminderPermission Null until the device has answered.
 * @property {boolean} remindersFailed
 */

/** @returns {Collection & Status} */
const initialState = () => ({
  ...collect([]),
  status: 'loading',
  today: dayOf(new Date()),
  minute: Date.now(),
  reminderPermission: null,
  remindersFailed: false,
});

/** Screens read this. Only services set it, and records only once storage holds them. */
export const useStore = create(initialState);
