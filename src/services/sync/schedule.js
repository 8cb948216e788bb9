import pLimit from 'p-limit';

import { attempt } from '@/services/data/failures';
import { coalesced } from '@/services/data/queue';
import { usePendingImport } from '@/services/state/importing';
import { isSyncOn, useProStore } from '@/services/state/pro';
import { useStore } from '@/services/state/store';
import { KINDS, SETTINGS_KEY, SYNCED_KINDS } from '@/utils/records/kinds';
import { fail, Refusal } from '@/utils/result';
import { runPass } from './pass';
import { FIRST_LISTING_MS } from './syncState';
import { store } from './tasks';

/** @import { Pass } from './tasks' */

export { countBackedUp } from './syncState';

/**
 * What the user has asked of the next pass. `startsAnew` is the answer when the copy was found gone.
 * @typedef {{ isAsked?: boolean, startsAnew?: boolean }} Request
 */

const AFTER_A_WRITE_MS = 2000;
const FIRST_RETRY_MS = 2000;
// iCloud tells of no change, and lists late what other devices have written.
const LOOK_AGAIN_MS = 60_000;
// On iOS each write of the settings rewrites all short records, so an idle pass seldom notes its time.
const NOTE_IDLE_PASS_MS = 3_600_000;

/**
 * Notes the time of a pass that left nothing pending. Home then reports the next stop, even if the last was dismissed.
 * @type {(pass: Pass, isWorthNoting: boolean) => Promise<void>}
 */
const noteSuccess = (pass, isWorthNoting) =>
  store(pass, [
    {
      key: SETTINGS_KEY,
      rule(current, now) {
        const { dismissedSyncStop, ...settings } = current;
        const isRecent =
          Math.abs(now.getTime() - Date.parse(settings.lastSyncAt)) < NOTE_IDLE_PASS_MS;
        return isRecent && !isWorthNoting && !dismissedSyncStop
          ? current
          : { ...settings, lastSyncAt: now.toISOString() };
      },
    },
  ]);

/** @type {(state: Record<string, any>, before: Record<string, any>) => boolean} */
const hasChangeToSend = (state, before) =>
  SYNCED_KINDS.some((kind) => {
    const { name, isSingle } = KINDS[kind];
    return isSingle
      ? state[name].updatedAt !== before[name].updatedAt
      : state[name] !== before[name];
  });

/**
 * Runs passes, one at a time, for as long as sync is on.
 * @param {Pass['cloud']} cloud
 */
export function startSchedule(cloud) {
  const queue = pLimit(1);
  const runSoon = coalesced(runNext, queue);
  /** @type {ReturnType<typeof setTimeout> | undefined} */
  let timer;
  let retryMs = FIRST_RETRY_MS;
  /** @type {Request} */
  let asked = {};
  /** @type {import('./pass').Memory} */
  let memory = {};
  /** When a restore first found iCloud empty. */
  let emptySince = 0;
  /** Grows each time that sync goes off, which ends the pass that is running. */
  let stops = 0;
  let isHeld = false;

  const isOn = () => isSyncOn() && !isHeld;

  /** @param {number} ms */
  function syncIn(ms) {
    clearTimeout(timer);
    if (isOn()) timer = setTimeout(() => syncNow(), ms);
  }

  /** @type {(pass: Pass, request: Request) => Promise<void>} */
  async function runAndNote(pass, { isAsked, startsAnew }) {
    const { hasMoved, hasFoundCopy } = await runPass(pass, memory, { startsAnew });
    // A new phone's first listings may be empty, though the shelf is there.
    const isLooking =
      useProStore.getState().isRestoring &&
      !(hasFoundCopy && useStore.getState().products.length > 0);
    if (hasMoved || !isLooking) await noteSuccess(pass, hasMoved || Boolean(isAsked));
    if (!isLooking) return;
    emptySince ||= Date.now();
    throw new Refusal(
      fail(Date.now() - emptySince < FIRST_LISTING_MS ? 'cloudLooking' : 'cloudNoCopy'),
    );
  }

  async function runNext() {
    if (!isOn()) return;
    clearTimeout(timer);
    timer = undefined;
    const stopsBefore = stops;
    const isStopped = () => stops !== stopsBefore;
    const before = useProStore.getState().notice;
    const request = asked;
    asked = {};

    useProStore.setState({ isSyncing: true });
    const result = await attempt(() => runAndNote({ cloud, isStopped }, request), 'syncFailed');
    useProStore.setState({ isSyncing: false, progress: null });
    if (isStopped()) return;

    const notice = result.ok ? null : result.message;
    useProStore.setState(notice ? { notice } : { notice, isRestoring: false });
    // After signing in again, the copy takes a while to be listed.
    if (notice?.code === 'cloudSignedOut') memory.hasSeenCopy = false;
    const isStuck = JSON.stringify(notice) === JSON.stringify(before);
    retryMs = isStuck ? Math.min(2 * retryMs, LOOK_AGAIN_MS) : FIRST_RETRY_MS;
    // A write during the pass has asked for the next one already.
    if (timer === undefined) syncIn(notice ? retryMs : LOOK_AGAIN_MS);
  }

  /** @param {Request} [request] */
  function syncNow(request) {
    asked = { ...asked, ...request };
    return runSoon();
  }

  let wasOn = false;
  function followSwitch() {
    if (isOn() === wasOn) return;
    wasOn = isOn();
    if (wasOn) return void syncNow();
    stops += 1;
    asked = {};
    memory = {};
    emptySince = 0;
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
      if (hasChangeToSend(state, before)) syncIn(AFTER_A_WRITE_MS);
    }),
    usePendingImport.subscribe(() => syncIn(AFTER_A_WRITE_MS)),
  ];
  followSwitch();

  return {
    syncNow,
    hold,

    /** Holds sync, and waits for the pass that is running, which could put files back. */
    deleteCopy() {
      hold(true);
      return queue(async () => {
        await cloud.ensureReachable();
        await cloud.removeFolder();
      });
    },

    stop() {
      hold(true);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
