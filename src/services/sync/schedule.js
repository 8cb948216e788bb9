import pLimit from 'p-limit';

import { attempt } from '@/services/data/failures';
import { isSyncOn, useProStore } from '@/services/state/pro';
import { useStore } from '@/services/state/store';
import { runPass } from './pass';

const AFTER_A_WRITE_MS = 2000;
const FIRST_RETRY_MS = 2000;
// iCloud tells of no change, and lists late what other devices have written.
const LOOK_AGAIN_MS = 60_000;

/**
 * Runs passes, one at a time, for as long as sync is on.
 * @param {import('./run').Run['cloud']} cloud
 */
export function startSchedule(cloud) {
  const queue = pLimit(1);
  /** @type {Promise<void> | null} */
  let waiting = null;
  /** @type {ReturnType<typeof setTimeout> | undefined} */
  let timer;
  let retryMs = FIRST_RETRY_MS;
  let startsAnew = false;
  /** Grows each time that sync goes off, which ends the pass that is running. */
  let stops = 0;
  let isHeld = false;

  const isOn = () => isSyncOn() && !isHeld;

  /** @param {number} ms */
  function syncIn(ms) {
    clearTimeout(timer);
    if (isOn()) timer = setTimeout(() => syncNow(), ms);
  }

  async function pass() {
    waiting = null;
    if (!isOn()) return;
    clearTimeout(timer);
    timer = undefined;
    const stopsBefore = stops;
    const isStopped = () => stops !== stopsBefore;
    const { isRestoring, notice: before } = useProStore.getState();
    const options = { isStopped, startsAnew, awaitsShelf: isRestoring };
    startsAnew = false;

    useProStore.setState({ isSyncing: true });
    const result = await attempt(() => runPass(cloud, options), 'syncFailed');
    useProStore.setState({ isSyncing: false, progress: null });
    if (isStopped()) return;

    const notice = result.ok ? null : result.message;
    useProStore.setState(notice ? { notice } : { notice, isRestoring: false });
    const isStuck = JSON.stringify(notice) === JSON.stringify(before);
    retryMs = isStuck ? Math.min(2 * retryMs, LOOK_AGAIN_MS) : FIRST_RETRY_MS;
    // A write during the pass has asked for the next one already.
    if (timer === undefined) syncIn(notice ? retryMs : LOOK_AGAIN_MS);
  }

  /**
   * A burst of calls shares one pass, which starts after all of them.
   * @param {{ anew?: boolean }} [options] `anew` is her answer when the copy was found gone.
   */
  function syncNow({ anew = false } = {}) {
    startsAnew ||= anew;
    return (waiting ??= queue(pass));
  }

  let wasOn = false;
  function followSwitch() {
    if (isOn() === wasOn) return;
    wasOn = isOn();
    if (wasOn) return void syncNow();
    stops += 1;
    startsAnew = false;
    clearTimeout(timer);
    useProStore.setState({ notice: null, progress: null, isRestoring: false });
  }

  /** @param {boolean} held */
  function hold(held) {
    isHeld = held;
    followSwitch();
  }

  const subscriptions = [
    useProStore.subscribe(followSwitch),
    useStore.subscribe((state, before) => {
      followSwitch();
      if (state.products !== before.products || state.locations !== before.locations)
        syncIn(AFTER_A_WRITE_MS);
    }),
  ];
  followSwitch();

  return {
    syncNow,
    hold,

    /** After the pass that is running, which could put files back. */
    deleteCopy: () =>
      queue(async () => {
        await cloud.ensureReachable();
        await cloud.removeFolder();
      }),

    stop() {
      hold(true);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
