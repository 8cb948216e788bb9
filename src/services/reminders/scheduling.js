import { coalesced } from '@/services/data/queue';
import { logFailure } from '@/services/device/log';
import * as notifications from '@/services/device/notifications';
import { useLocaleStore } from '@/services/state/locale';
import { useStore } from '@/services/state/store';
import { reminderChanges } from '@/utils/reminders/difference';

/** False in a browser, which cannot notify while it is closed. */
export const canDeliverReminders = notifications.isSupported;

export const onReminderTapped = notifications.onTapped;

let mustReissue = false;

/** @param {Promise<unknown>[]} calls */
async function allSucceed(calls) {
  const failure = (await Promise.allSettled(calls)).find((call) => call.status === 'rejected');
  if (failure) logFailure('reminders', failure.reason);
  return !failure;
}

const channelName = () => useLocaleStore.getState().words.notifications.channel;

/** @returns {Promise<boolean>} Whether every call succeeded. */
async function applyPlan() {
  const reminderPermission = await notifications.getPermission(channelName());
  useStore.setState({ reminderPermission });

  const pending = await notifications.getPending();
  const { cancel, schedule } = reminderChanges(useStore.getState(), pending, {
    now: new Date(),
    reissue: mustReissue,
    word: useLocaleStore.getState().format.reminder,
  });
  mustReissue = false;
  // Making room comes first: past 64, iOS drops notifications without a word.
  const cancelled = await allSucceed(cancel.map(({ id }) => notifications.cancel(id)));
  const scheduled =
    reminderPermission !== 'granted' || (await allSucceed(schedule.map(notifications.schedule)));
  return cancelled && scheduled;
}

const applySoon = coalesced(async () => {
  const succeeded = await applyPlan().catch((cause) => logFailure('reminders', cause));
  useStore.setState({ remindersFailed: !succeeded });
});

/**
 * Brings the pending notifications in line with the plan. It never rejects, so that a failed
 * reminder cannot fail a save. A burst of calls shares one run.
 * @param {{ reissue?: boolean }} [options] `reissue` is for launch: Android can list a
 *   notification whose alarm it has dropped.
 * @returns {Promise<void>}
 */
export function refreshReminders({ reissue = false } = {}) {
  // With nothing loaded the plan would be empty, and would cancel every reminder.
  const { status, hasLanguage } = useStore.getState();
  if (!canDeliverReminders || status !== 'ready' || !hasLanguage) return Promise.resolve();
  mustReissue ||= reissue;
  return applySoon();
}

/** Keeps the reminders true to every change of the collection. Returns the function that stops it. */
export const followCollection = () =>
  useStore.subscribe((state, before) => {
    if (state.status !== before.status || state.hasLanguage !== before.hasLanguage)
      refreshReminders({ reissue: true });
    else if (state.products !== before.products || state.settings !== before.settings)
      refreshReminders();
  });

/** Shows the system's question. A failure to ask counts as a no, which Home then shows. */
export async function askForReminders() {
  await allSucceed([notifications.requestPermission(channelName())]);
  await refreshReminders();
}
