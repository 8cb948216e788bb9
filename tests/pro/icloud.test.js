// Where iCloud is harsher than its calls look.
import { screen } from '@testing-library/react-native';
import { get } from 'axios';

import { openTab, restart, rowNames, scan, showsWithin, tap, wait } from '../support/app';
import { iCloud } from '../support/fakeCloudKit';
import { photoNames, storePhoto } from '../support/fakePhotos';
import { disk } from '../support/fakeStorage';
import { changePhone, launchAsPro } from '../support/proApp';
import { productRecord } from '../support/records';

const MINUTE_MS = 60_000;
const shelfOf = (length) => Array.from({ length }, () => productRecord());
const lastSyncAt = () => disk.read('settings').lastSyncAt ?? null;

describe('a restore', () => {
  test('asks for all its files first, so that slow downloads run side by side', async () => {
    await launchAsPro({ products: shelfOf(60) });
    await changePhone();
    iCloud.device.downloadMs = 4000;
    await tap('New phone? Restore from iCloud');
    expect(await showsWithin(40_000, /not answering/)).toBe(false);
    expect(disk.all('product')).toHaveLength(60);
  });

  test('times each call alone, and not its wait for the others', async () => {
    await launchAsPro({ products: shelfOf(20) });
    await changePhone();
    iCloud.device.callMs = 2500;
    await tap('New phone? Restore from iCloud');
    expect(await showsWithin(2 * MINUTE_MS, /not answering/)).toBe(false);
    expect(disk.all('product')).toHaveLength(20);
  });

  test('waits for a download that outlasts the time-out', async () => {
    await launchAsPro({ products: shelfOf(2) });
    await changePhone();
    iCloud.device.downloadMs = 45_000;
    await tap('New phone? Restore from iCloud');
    expect(await showsWithin(MINUTE_MS, /not answering/)).toBe(false);
    expect(rowNames()).toHaveLength(2);
  });

  test('takes a photo whose download fails as not here yet, and gets the others', async () => {
    const names = Array.from({ length: 20 }, (_, index) => `${index}-a.jpg`);
    names.forEach((name) => storePhoto(name));
    await launchAsPro({ products: names.map((photoPath) => productRecord({ photoPath })) });
    await changePhone();
    iCloud.device.canDownload = (name) => !name.startsWith('photo~0-a');
    await tap('New phone? Restore from iCloud');
    await wait(10_000);
    expect(screen.getByText('Waiting for iCloud: 1 item to go.')).toBeVisible();
    expect(photoNames()).toHaveLength(19);
    iCloud.device.canDownload = () => true;
    await wait(MINUTE_MS);
    expect(photoNames()).toHaveLength(20);
  });
});

test('with a full account, Settings does not say that the shelf is backed up', async () => {
  iCloud.device.account.roomFor = 0;
  await launchAsPro({ products: shelfOf(1) });
  await openTab('Settings');
  expect(iCloud.names()).toEqual([]);
  expect(screen.getByText(/cannot see whether the upload has finished/)).toBeVisible();
});

describe('a barcode lookup, which shares its queue with iCloud,', () => {
  const reply = { data: { status: 1, product: { product_name: 'Micellar Water' } } };
  beforeEach(() => get.mockImplementation(() => iCloud.device.inTurn(() => reply)));

  test('waits for one call of a long pass, and no more', async () => {
    iCloud.device.callMs = 400;
    await launchAsPro({ products: shelfOf(100) });
    await wait(1500);
    await scan('3600523307586');
    await wait(1000);
    expect(screen.getByDisplayValue('Micellar Water')).toBeVisible();
  });

  test('ends although iCloud hangs', async () => {
    iCloud.device.fault = () => 'hangs';
    await launchAsPro();
    await scan('3600523307586');
    await wait(5000);
    expect(screen.getByText('Could not check this barcode online')).toBeVisible();
  });
});

describe('a phone that was restored from its backup', () => {
  async function restoreFromBackup() {
    await launchAsPro({ products: shelfOf(1) });
    iCloud.reset(iCloud.device.account);
    iCloud.device.isPrompt = false;
    await restart();
    await openTab('Settings');
  }

  test('looks for the copy while iCloud gets ready', async () => {
    await restoreFromBackup();
    expect(await showsWithin(3 * MINUTE_MS, /no copy of your shelf/)).toBe(false);
    expect(screen.getByText(/Looking for your shelf/)).toBeVisible();
    iCloud.device.isPrompt = true;
    await wait(MINUTE_MS);
    expect(screen.queryByText(/Looking for your shelf|Sync is paused/)).toBeNull();
  });

  test('says in the end that there is none, also if each visit is short', async () => {
    await restoreFromBackup();
    await wait(5000);
    jest.setSystemTime(Date.now() + 10 * MINUTE_MS);
    await restart();
    await wait(2000);
    await openTab('Settings');
    expect(screen.getByText(/no copy of your shelf/)).toBeVisible();
  });
});

test('idle passes write nothing to storage, but for the time once an hour', async () => {
  await launchAsPro({ products: shelfOf(3) });
  const [writes, before] = [disk.writes, lastSyncAt()];
  await wait(59 * MINUTE_MS);
  expect(disk.writes).toBe(writes);
  await wait(3 * MINUTE_MS);
  expect([disk.writes, lastSyncAt() > before]).toEqual([writes + 1, true]);
});

test('ids and photos whose names would be too long for a file are synced', async () => {
  const long = (end) => `${'Ü'.repeat(63)}${end}`;
  const photoPath = `${'p'.repeat(230)}.jpg`;
  const history = [{ id: long('e'), fromState: 'unopened', toState: 'idle', at: new Date() }];
  storePhoto(photoPath);
  await launchAsPro({
    products: ['a', 'b'].map((end) =>
      productRecord({ id: long(end), state: 'idle', history, photoPath }),
    ),
  });
  const before = disk.all('product');
  expect(lastSyncAt()).not.toBeNull();
  await changePhone();
  await tap('New phone? Restore from iCloud');
  await wait(10_000);
  for (const product of before) expect(disk.read(`product:${product.id}`)).toMatchObject(product);
  expect(photoNames()).toEqual([photoPath]);
});
