// A stand-in for expo-notifications. Like a phone it keeps only 64, rejects past dates, replaces by
// identifier and hands a trigger back as an interval.

import { Platform } from 'react-native';

const MOST_PENDING = 64;

export const phone = {
  reset() {
    Object.assign(phone, {
      pending: new Map(),
      delivered: [],
      channels: new Map(),
      permission: { status: 'granted', canAskAgain: true },
      answer: { status: 'granted', canAskAgain: true },
      calls: [],
      fails: () => false,
      handler: phone.handler,
      lastResponse: null,
      listeners: new Set(),
    });
  },

  /** What is pending, soonest first, in the plan's own terms. */
  list: () =>
    [...phone.pending.values()]
      .map(({ identifier, content, trigger }) => ({
        id: identifier,
        fireAt: trigger.date,
        title: content.title,
        body: content.body,
        productId: content.data.productId ?? null,
      }))
      .sort((a, b) => a.fireAt - b.fireAt || a.id.localeCompare(b.id)),

  deliverDue() {
    for (const [id, request] of phone.pending) {
      if (request.trigger.date > Date.now()) continue;
      phone.pending.delete(id);
      // iOS takes a body for a format string.
      const { body } = request.content;
      phone.delivered.push({
        ...request,
        shownBody: Platform.OS === 'ios' ? body.replace(/%/g, '') : body,
      });
    }
  },

  tap(request) {
    phone.lastResponse = { notification: { request } };
    phone.listeners.forEach((listener) => listener(phone.lastResponse));
  },
};
phone.reset();

const call =
  (name, run) =>
  async (...args) => {
    phone.calls.push(name);
    if (phone.fails(name)) throw new Error(`${name} failed`);
    return run(...args);
  };

export const AndroidImportance = { NONE: 2, DEFAULT: 5 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export function setNotificationHandler(handler) {
  phone.handler = handler;
}
export const setNotificationChannelAsync = call('channel', (id, channel) => {
  // Once a channel exists, its importance is the owner's to change. Its name is still the app's.
  phone.channels.set(id, { ...channel, ...phone.channels.get(id), id, name: channel.name });
  return phone.channels.get(id);
});
export const getPermissionsAsync = call('getPermission', () => phone.permission);
export const requestPermissionsAsync = call('ask', () => (phone.permission = phone.answer));

export const scheduleNotificationAsync = call('schedule', (request) => {
  const { identifier, trigger } = request;
  if (trigger.type !== 'date' || !(trigger.date > Date.now())) throw new Error('Not a future date');
  if (phone.pending.has(identifier) || phone.pending.size < MOST_PENDING) {
    phone.pending.set(identifier, JSON.parse(JSON.stringify(request)));
  }
  return identifier;
});

export const getAllScheduledNotificationsAsync = call('list', () =>
  [...phone.pending.values()].map((request) => ({
    ...request,
    trigger: { type: 'timeInterval', seconds: (request.trigger.date - Date.now()) / 1000 },
  })),
);

export const cancelScheduledNotificationAsync = call('cancel', (id) => phone.pending.delete(id));
export const cancelAllScheduledNotificationsAsync = call('cancelAll', () => phone.pending.clear());
export const dismissAllNotificationsAsync = call('dismissAll', () => (phone.delivered = []));

export const getLastNotificationResponse = () => phone.lastResponse;
export function clearLastNotificationResponse() {
  phone.lastResponse = null;
}
export function addNotificationResponseReceivedListener(listener) {
  phone.listeners.add(listener);
  return { remove: () => phone.listeners.delete(listener) };
}
