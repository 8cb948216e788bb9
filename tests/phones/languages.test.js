import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { choose, launchWith, openTab, restart, tap, wait } from '../support/app';
import { productReminders, returnToForeground } from '../support/device';
import { system } from '../support/fakeLocalization';
import { phone } from '../support/fakeNotifications';
import { productRecord } from '../support/records';

const TONER = { products: [productRecord({ name: 'Rose Toner', shelfLifeDate: '2027-02-14' })] };

test('a change of language applies at once, keeps the user’s place and rewrites the pending reminders', async () => {
  await launchWith(TONER);
  const before = phone
    .list()
    .map(({ id, fireAt }) => [id, fireAt])
    .sort();
  await openTab('Settings');
  await tap('Language');
  await choose('Deutsch');
  expect(screen.getByRole('radio', { name: 'Wie das Gerät' })).toBeVisible();
  expect(
    productReminders()
      .map(({ body }) => body)
      .sort(),
  ).toEqual(['Noch 14 Tage: Rose Toner', 'Noch 30 Tage: Rose Toner', 'Noch 7 Tage: Rose Toner']);
  expect(
    phone
      .list()
      .map(({ id, fireAt }) => [id, fireAt])
      .sort(),
  ).toEqual(before);
  expect(
    phone
      .list()
      .map(({ title }) => title)
      .join(),
  ).not.toMatch(/summary|reminders|soon/);
  if (Platform.OS === 'android')
    expect(phone.channels.get('reminders').name).toBe('Ablauf-Erinnerungen');

  await restart();
  expect(screen.getByText('Jetzt dran')).toBeVisible();
});

test('by default it follows the device, also when that changes', async () => {
  Object.assign(system, { languageCode: 'ko', regionCode: 'KR' });
  await launchWith(TONER);
  expect(screen.getByText('40일 남음')).toBeVisible();
  expect(productReminders()[0].title).toBe('얼른 사용하세요');
  system.languageCode = 'ja';
  await act(async () => returnToForeground());
  await wait();
  expect(screen.getByText('Rose Toner')).toBeVisible();
  expect(productReminders()[0].title).toBe('早めに使いましょう');
});
