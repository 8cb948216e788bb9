import { screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import { addProduct, launch, launchWith, openProduct, restart, tap, wait } from '../support/app';
import { productReminders, reminderTimes, returnToForeground } from '../support/device';
import { phone } from '../support/fakeNotifications';
import { expiringIn } from '../support/products';
import { dayAt } from '../support/property';

const firstRequest = () => phone.pending.get(productReminders()[0].id);

async function comeBack() {
  returnToForeground();
  await wait();
}

describe('permission', () => {
  test('is asked for once, after the explanation, with the channel in place on Android', async () => {
    phone.permission = { status: 'undetermined', canAskAgain: true };
    await launch();
    expect(phone.calls).not.toContain('ask');
    await tap('Continue');
    expect(phone.calls[phone.calls.indexOf('ask') - 1] === 'channel').toBe(
      Platform.OS === 'android',
    );
    await restart();
    expect(phone.calls.filter((name) => name === 'ask')).toHaveLength(1);
    expect(screen.getByText('No products yet')).toBeVisible();
    expect(screen.queryByText('Reminders off')).toBeNull();
  });

  test('declined, Home says so until the user comes back with it given', async () => {
    phone.answer = { status: 'denied', canAskAgain: false };
    await launch();
    await tap('Continue');
    await addProduct({ Name: 'Toner', 'Shelf-life date': dayAt(40) });
    await restart();
    expect(screen.getByText('Reminders off')).toBeVisible();
    expect(screen.queryByText('Turn on')).toBeNull();
    await tap('Open settings');
    expect(openSettings).toHaveBeenCalled();

    phone.permission = { status: 'granted', canAskAgain: true };
    await comeBack();
    expect(screen.queryByText('Reminders off')).toBeNull();
    expect(productReminders()).toHaveLength(3);
  });

  test('on a phone restored from a backup, Home offers to ask', async () => {
    phone.permission = { status: 'undetermined', canAskAgain: true };
    await launchWith(expiringIn(40));
    await tap('Turn on');
    expect(productReminders()).toHaveLength(3);
    expect(phone.channels.has(firstRequest().trigger.channelId)).toBe(Platform.OS === 'android');
  });
});

test('a reminder that Android is delivering late is left alone while it is true', async () => {
  await launchWith(expiringIn(8));
  jest.setSystemTime(new Date('2027-01-06T09:40:00Z'));
  await restart();
  expect(reminderTimes()).toEqual(['2027-01-06T09:00']);
  await openProduct('Jar 0');
  await tap('Used up');
  expect(reminderTimes()).toEqual([]);
});

test('a reminder that is more than two hours overdue is given up', async () => {
  await launchWith(expiringIn(8));
  jest.setSystemTime(new Date('2027-01-06T11:01:00Z'));
  await restart();
  expect(reminderTimes()).toEqual([]);
});
