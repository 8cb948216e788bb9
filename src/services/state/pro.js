import { create } from 'zustand';

import { useStore } from './store';

/** @import { Message } from '@/utils/result' */

/** @typedef {{ step: 'sending' | 'sendingPhotos' | 'receiving' | 'receivingPhotos', done: number, total: number }} Progress */

export const useProStore = create(() => ({
  isPro: false,
  isSyncing: false,
  /** From the restore in onboarding until her shelf has arrived. */
  isRestoring: false,
  progress: /** @type {Progress | null} */ (null),
  /** Why the last pass left something undone. */
  notice: /** @type {Message | null} */ (null),
}));

/** When Pro lapses the setting stays, so that sync goes on when she renews. */
export const isSyncOn = () =>
  useProStore.getState().isPro && useStore.getState().settings.syncEnabled;
