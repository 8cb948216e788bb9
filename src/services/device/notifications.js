import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { logFailure } from './log';

/** @import { Reminder } from '@/utils/reminders/plan' */

/** @typedef {'granted' | 'askable' | 'blocked'} Permission `blocked`: only system settings help. */

const CHANNEL_ID = 'reminders';

export const isSupported = /** @type {boolean} */ (true);

// Without a handler, a reminder that is due while the app is open does not show.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/**
 * Android needs the channel before it asks. In Expo Go it cannot be made, and a default one serves.
 * @param {string} name
 * @returns {Promise<Notifications.NotificationChannel | null>}
 */
async function ensureChannel(name) {
  if (Platform.OS !== 'android') return null;
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.DEFAULT,
  }).catch((cause) => {
    logFailure('making the channel', cause);
    return null;
  });
}

/**
 * iOS takes a body for a format string, and drops a plain per cent sign.
 * @param {string} body
 */
const shown = (body) => (Platform.OS === 'ios' ? body.replace(/%/g, '％') : body);

/**
 * @param {string} channelName
 * @returns {Promise<Permission>}
 */
export async function getPermission(channelName) {
  // A phone restored from a backup skips onboarding, and has no channel yet.
  const channel = await ensureChannel(channelName);
  if (channel?.importance === Notifications.AndroidImportance.NONE) return 'blocked';
  // On Android `granted` can stay true with notifications switched off. `status` does not.
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return 'granted';
  return canAskAgain ? 'askable' : 'blocked';
}

/** @param {string} channelName */
export async function requestPermission(channelName) {
  await ensureChannel(channelName);
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
}

/** @param {Notifications.NotificationContent} content */
const productIdOf = ({ data }) => (typeof data?.productId === 'string' ? data.productId : null);

/** @returns {Promise<Reminder[]>} */
export async function getPending() {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(({ identifier, content }) => ({
    id: identifier,
    fireAt: Number(content.data?.fireAt),
    title: content.title ?? '',
    body: String(content.data?.body),
    productId: productIdOf(content),
  }));
}

/** @param {Reminder} reminder */
export async function schedule({ id, fireAt, title, body, productId }) {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    // iOS hands a trigger back as an interval, so the plan's own values ride along in the data.
    content: {
      title,
      body: shown(body),
      sound: true,
      data: { fireAt, body, ...(productId && { productId }) },
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: fireAt,
      channelId: CHANNEL_ID,
    },
  });
}

/** @param {string} id */
export const cancel = (id) => Notifications.cancelScheduledNotificationAsync(id);

/** Removes the pending notifications, and the delivered ones, which name the user's products too. */
export async function clearAll() {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

/**
 * Also reports the tap that started the app.
 * @param {(tapped: { id: string, productId: string | null }) => void} listener
 */
export function onTapped(listener) {
  /** @param {Notifications.NotificationResponse} response */
  function report(response) {
    Notifications.clearLastNotificationResponse();
    const { identifier, content } = response.notification.request;
    listener({ id: identifier, productId: productIdOf(content) });
  }
  const launch = Notifications.getLastNotificationResponse();
  if (launch) report(launch);
  const subscription = Notifications.addNotificationResponseReceivedListener(report);
  return () => subscription.remove();
}
