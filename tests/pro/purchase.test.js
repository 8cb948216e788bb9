import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  choose,
  exported,
  launch,
  launchWith,
  openTab,
  restart,
  showsWithin,
  tap,
  wait,
} from '../support/app';
import { returnToForeground } from '../support/device';
import { iCloud } from '../support/fakeCloudKit';
import { appStore } from '../support/fakePurchases';
import { disk } from '../support/fakeStorage';
import { flipSync, isSyncShownOn, launchAsPro } from '../support/proApp';
import { productRecord } from '../support/records';

async function openPaywall() {
  await launchWith({ products: [productRecord()] });
  await wait(1000);
  await openTab('Settings');
  await flipSync();
}

const isPaywallOpen = () => screen.queryByText('Keep your shelf safe') !== null;

test('11. the toggle opens the paywall, and after a purchase is on and shows the last sync time', async () => {
  await openPaywall();
  expect(screen.getByRole('radio', { name: 'Yearly · €14.99 · a year' })).toBeChecked();
  expect(iCloud.device.calls).toEqual([]);
  await choose('Quarterly · €4.99 · every 3 months');
  await tap('Subscribe');

  expect(isPaywallOpen()).toBe(false);
  expect(isSyncShownOn()).toBe(true);
  expect(screen.getByText('Last synced')).toBeVisible();
  expect(screen.getByText('Tuesday 5 January 2027, 10:00')).toBeVisible();
  expect(iCloud.names('product~')).toHaveLength(1);
  expect(disk.read('entitlement')).toEqual({
    isPro: true,
    productId: 'pro.P3M',
    expiresAt: '2027-02-05T10:00:00Z',
    checkedAt: expect.stringMatching(/^2027-01-05T10:00/),
  });
});

test('the SDK is configured once, after Home has drawn', async () => {
  await launchWith();
  expect(screen.getByText('No products yet')).toBeVisible();
  expect(appStore.calls).toEqual([]);
  await wait(1000);
  await act(async () => returnToForeground());
  expect(appStore.calls).toEqual(['configure', 'getCustomerInfo', 'getCustomerInfo']);
});

test('the paywall has the renewal terms and both links', async () => {
  await openPaywall();
  expect(screen.getByText(/renews by itself/)).toBeVisible();
  expect(screen.getByText(/^Pro is the app’s backup and sync/)).toBeVisible();
  for (const name of ['Terms of use', 'Privacy policy']) await tap(name, 'link');
  expect(Linking.openURL.mock.calls).toEqual([
    ['https://example.com/terms'],
    ['https://example.com/privacy'],
  ]);
});

test.each([
  ['cancelled', '1', null],
  ['refused', '2', /did not complete/],
  ['not allowed', '3', /did not complete/],
  ['offline', '35', /could not be reached/],
  ['pending', '20', /waiting for approval/],
])('a purchase that is %s grants nothing', async (_, code, said) => {
  await openPaywall();
  const before = new Map(disk.items);
  appStore.failsWith = code;
  await tap('Subscribe');
  expect(isPaywallOpen()).toBe(true);
  expect(disk.items).toEqual(before);
  expect(screen.queryAllByText(said ?? /App Store|payment/)).toHaveLength(said ? 1 : 0);
});

test('a payment that is approved later closes the paywall, and the toggle then works', async () => {
  await openPaywall();
  await act(() => appStore.announce('pro.P1Y'));
  await wait();
  expect([isPaywallOpen(), isSyncShownOn()]).toEqual([false, false]);
  await flipSync();
  expect(isSyncShownOn()).toBe(true);
});

test('a second tap does not start a second purchase', async () => {
  await openPaywall();
  appStore.failsWith = 'silence';
  await tap('Subscribe');
  await wait(2000);
  await tap('Waiting for the App Store…');
  expect(appStore.calls.filter((call) => call === 'purchasePackage')).toHaveLength(1);
});

test.each(['Subscribe', 'Restore purchases'])(
  '%s finds what the user’s account already owns',
  async (name) => {
    appStore.owned = 'pro.P1Y';
    await openPaywall();
    await tap(name);
    expect([isPaywallOpen(), isSyncShownOn()]).toEqual([false, true]);
  },
);

test('plans that do not come can be asked for again', async () => {
  appStore.failsWith = 'silence';
  await openPaywall();
  await wait(15_000);
  expect(screen.getByText(/could not be reached/)).toBeVisible();
  appStore.failsWith = null;
  await tap('Retry');
  expect(screen.getByText('€14.99')).toBeVisible();
});

test.each(['10', 'silence'])(
  'with the service unreachable (%s), the cache holds, past its expiry too',
  async (code) => {
    await launchAsPro();
    appStore.failsWith = code;
    jest.setSystemTime(new Date('2027-03-01T10:00:00Z'));
    await restart();
    await wait(20_000);
    await openTab('Settings');
    expect(isSyncShownOn()).toBe(true);
    expect(screen.getByText(/^Monday 1 March 2027/)).toBeVisible();
  },
);

test('when Pro lapses, sync stops and the data stays, and it goes on after a renewal', async () => {
  await launchAsPro({ products: [productRecord()] });
  await openTab('Settings');
  await act(() => appStore.announce(null));
  iCloud.device.calls.length = 0;
  await act(async () => returnToForeground());
  await wait(120_000);
  expect(iCloud.device.calls).toEqual([]);
  expect(isSyncShownOn()).toBe(false);
  expect(screen.getByText(/Pro has ended/)).toBeVisible();
  expect([disk.all('product').length, iCloud.names('product~').length]).toEqual([1, 1]);

  await act(() => appStore.announce('pro.P1Y'));
  await wait();
  expect(isSyncShownOn()).toBe(true);
  expect(iCloud.device.calls).not.toEqual([]);
});

test('an answer from before the purchase does not take it back', async () => {
  await launchAsPro();
  await act(() =>
    appStore.listener({ entitlements: { active: {} }, requestDate: '2027-01-05T09:59:00Z' }),
  );
  expect(disk.read('entitlement').isPro).toBe(true);
});

describe('RevenueCat’s stale cache', () => {
  async function openAfterExpiry() {
    await launchAsPro();
    appStore.cachedAt = disk.read('entitlement').checkedAt;
    jest.setSystemTime(new Date('2027-03-01T10:00:00Z'));
    await restart();
    await openTab('Settings');
  }

  test('does not end a subscription that was renewed', async () => {
    await openAfterExpiry();
    expect(await showsWithin(5000, /Pro has ended/)).toBe(false);
    expect(isSyncShownOn()).toBe(true);
  });

  test('is overruled by the fresh answer that it has ended', async () => {
    await openAfterExpiry();
    appStore.owned = null;
    await wait(5000);
    expect([isSyncShownOn(), disk.read('entitlement').isPro]).toEqual([false, false]);
  });
});

test('a restore that finds nothing says so, and stays in onboarding', async () => {
  await launch();
  await tap('New phone? Restore from iCloud');
  expect(screen.getByText(/no active Pro subscription/)).toBeVisible();
  expect(screen.getByText('Continue')).toBeVisible();
  expect(iCloud.device.calls).toEqual([]);
});

test('the export holds nothing that is true of this device alone', async () => {
  await launchAsPro({ products: [productRecord()] });
  await openTab('Settings');
  expect([...disk.items.keys()]).toEqual(expect.arrayContaining(['entitlement', 'sync']));
  expect(JSON.stringify(await exported())).not.toMatch(/isPro|marker/);
  expect(screen.getByText(/RevenueCat.*your own iCloud/)).toBeVisible();
});
