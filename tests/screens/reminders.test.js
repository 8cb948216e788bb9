import { act, screen } from '@testing-library/react-native';

import {
  addProduct,
  launchWith,
  openProduct,
  openTab,
  pickTime,
  restart,
  tap,
  type,
  wait,
} from '../support/app';
import { productReminders, reminderTimes, returnToForeground } from '../support/device';
import { phone } from '../support/fakeNotifications';
import { disk } from '../support/fakeStorage';
import { expiringIn } from '../support/products';
import { dayAt } from '../support/property';
import { productRecord } from '../support/records';
import { setTimeZone } from '../support/timeZone';

const firstRequest = () => phone.pending.get(productReminders()[0].id);

async function comeBack() {
  returnToForeground();
  await wait();
}

test('a reminder shows while the app is open', async () =>
  expect(await phone.handler.handleNotification()).toMatchObject({ shouldShowBanner: true }));

test('an edit of the opened date moves the reminders', async () => {
  await launchWith({
    products: [productRecord({ name: 'Mascara', openedDate: dayAt(0), paoMonths: 3 })],
  });
  await openProduct('Mascara');
  await tap('Edit');
  await type('Opened date', '2026-11-01');
  await tap('Save');
  expect(reminderTimes()).toEqual(['2027-01-18T09:00', '2027-01-25T09:00']);
});

test('five launches leave what one does, issue it all again and cancel nothing', async () => {
  await launchWith(expiringIn(...Array.from({ length: 150 }, (_, index) => index * 5)));
  const first = phone.list();
  for (let count = 0; count < 4; count += 1) await restart();
  expect(phone.list()).toEqual(first);
  expect(phone.calls.filter((name) => /schedule|cancel/.test(name))).toEqual(
    Array(5 * 60).fill('schedule'),
  );
});

test('a new time zone keeps 09:00 local', async () => {
  await launchWith(expiringIn(40));
  setTimeZone('Asia/Seoul');
  await comeBack();
  expect(reminderTimes()[0]).toBe('2027-01-15T00:00');
});

test('a flight east, past the hour of today’s reminder, does not lose it', async () => {
  await launchWith(expiringIn(8));
  jest.setSystemTime(new Date('2027-01-06T03:00:00Z'));
  setTimeZone('Asia/Seoul');
  await restart();
  expect(reminderTimes()).toEqual(['2027-01-06T09:00']);
  await openProduct('Jar 0');
  await tap('Used up');
  expect(reminderTimes()).toEqual([]);
});

describe('a change of time', () => {
  async function openSettingsAt(time, stored = expiringIn(7)) {
    jest.setSystemTime(new Date('2027-01-05T07:00:00Z'));
    await launchWith(stored);
    jest.setSystemTime(new Date(`2027-01-05T${time}:00Z`));
    phone.deliverDue();
    await openTab('Settings');
  }

  test.each([
    ['08:30', ['08:00'], ['2027-01-05T09:00']],
    ['08:30', ['08:00', '08:45'], ['2027-01-05T08:45']],
    ['08:30', ['18:00'], ['2027-01-05T18:00']],
    ['09:30', ['18:00'], []],
    ['09:30', ['08:00', '18:00'], []],
  ])('at %s to %j leaves today’s reminder at %j', async (now, times, pending) => {
    await openSettingsAt(now);
    for (const time of times) await pickTime('Reminder time', time);
    await restart();
    expect(reminderTimes()).toEqual(pending);
  });

  test('brings the reminder of a product that was added after the old time', async () => {
    await openSettingsAt('09:30', {
      products: [productRecord({ shelfLifeDate: dayAt(7), createdAt: '2027-01-05T09:20:00Z' })],
    });
    await pickTime('Reminder time', '18:00');
    expect(reminderTimes()).toEqual(['2027-01-05T18:00']);
  });

  test('does not bring the weekly summary twice', async () => {
    await openSettingsAt('09:30', { settings: { weeklyDay: 2, weeklyTime: '09:00' } });
    await pickTime('Weekly summary time', '18:00');
    expect(phone.list()[0].fireAt).toBe(Date.parse('2027-01-12T18:00Z'));
  });
});

test('Upcoming reminders drops one when its time comes', async () => {
  jest.setSystemTime(new Date('2027-01-05T08:58:30Z'));
  await launchWith(expiringIn(7));
  await openTab('Settings');
  await tap('Upcoming reminders');
  expect(screen.getByText('7 days left: Jar 0')).toBeVisible();
  await wait(90_000);
  expect(screen.queryByText('7 days left: Jar 0')).toBeNull();
});

test('a failed reminder does not fail the save, is reported and can be retried', async () => {
  await launchWith();
  phone.fails = (name) => name === 'schedule';
  await addProduct({ Name: 'Toner', 'Shelf-life date': dayAt(40) });
  expect(disk.all('product')).toHaveLength(1);
  await restart();
  expect(screen.getByText('Some reminders could not be set')).toBeVisible();
  phone.fails = () => false;
  await tap('Retry');
  expect(productReminders()).toHaveLength(3);
  expect(screen.queryByText('Some reminders could not be set')).toBeNull();
});

describe('tapping a reminder', () => {
  async function tapReminder(request) {
    await act(async () => phone.tap(request));
    await wait();
  }

  test('opens its product from a cold start, and only that once', async () => {
    await launchWith(expiringIn(40));
    phone.lastResponse = { notification: { request: firstRequest() } };
    await restart();
    await wait();
    expect(screen.getByRole('heading', { name: 'Jar 0' })).toBeVisible();
    await restart();
    expect(screen.getByText('Use first')).toBeVisible();
  });

  test('closes another product’s Delete dialog', async () => {
    await launchWith(expiringIn(40, 400));
    await openProduct('Jar 1');
    await tap('Delete');
    await tapReminder(firstRequest());
    expect(screen.getByRole('heading', { name: 'Jar 0' })).toBeVisible();
    expect(screen.queryByText('Delete this product?', { includeHiddenElements: true })).toBeNull();
  });

  test('opens Home when it names several', async () => {
    await launchWith(expiringIn(40, 40));
    await openProduct('Jar 0');
    await tapReminder(firstRequest());
    expect(screen.getByText('Use first')).toBeVisible();
  });

  test('opens Home when its product is gone', async () => {
    await launchWith(expiringIn(40));
    const request = firstRequest();
    await tapReminder(request);
    await tap('Delete');
    await tap('Delete');
    await openTab('Settings');
    await tapReminder(request);
    expect(screen.getByText('Use first')).toBeVisible();
  });
});
