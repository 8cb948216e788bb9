import { create } from 'zustand';

import { message } from '@/utils/result';
import { useStore } from './store';

/** @import { Message } from '@/utils/result' */

/** @typedef {{ phase: 'sending' | 'sendingPhotos' | 'receiving' | 'receivingPhotos', done: number, total: number }} Progress */

export const useProStore = create(() => ({
  /** Null until it is known, and where Pro is not sold. */
  isPro: /** @type {boolean | null} */ (null),
  isSyncing: false,
  /** From the restore in onboarding until the user's shelf has arrived. */
  isRestoring: false,
  progress: /** @type {Progress | null} */ (null),
  /** Why the last pass left something undone. */
  notice: /** @type {Message | null} */ (null),
}));

/** When Pro lapses the setting stays, so that sync goes on when the user renews. */
export const isSyncOn = () =>
  Boolean(useProStore.getState().isPro) && useStore.getState().settings.syncEnabled;

const PRO_ENDED = message('proEnded');

/** Why sync, which the user has turned on, has left something undone. */
export function useSyncNotice() {
  const syncEnabled = useStore((state) => state.settings.syncEnabled);
  const notice = useProStore(({ isPro, notice }) => (isPro === false ? PRO_ENDED : notice));
  return syncEnabled ? notice : null;
}
