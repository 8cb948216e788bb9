import { act, screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';

import {
  addProduct,
  choose,
  exported,
  field,
  launchWith,
  openTab,
  pickTime,
  restart,
  tap,
  type,
  wait,
} from '../support/app';
import { reminderTimes } from '../support/device';
import { files, volume } from '../support/fakeFiles';
import { phone } from '../support/fakeNotifications';
import { sheet } from '../support/fakeSharing';
import { disk } from '../support/fakeStorage';
import { dayAt } from '../support/property';
import { locationRecord, productRecord } from '../support/records';

const SHELF = {
  locations: [locationRecord('bag', 'Handbag')],
  products: ['Balm', 'Mist'].map((name) =>
    productRecord({ name, shelfLifeDate: dayAt(40), locationId: 'bag' }),
  ),
  raw: {
    'lookup:96385074': '{"barcode":"96385074","name":"Balm","fetchedAt":"2027-01-01T00:00:00Z"}',
  },
};

async function openSettings() {
  await launchWith(SHELF);
  await openTab('Settings');
}

test('new times move what is pending, and Upcoming reminders lists it', async () => {
  await openSettings();
  await pickTime('Reminder time', '07:30');
  await pickTime('Weekly summary time', '18:15');
  await tap(/Weekly summary day/);
  await choose('Wednesday');
  expect(reminderTimes()[0]).toBe('2027-01-15T07:30');
  expect(phone.list()[0]).toMatchObject({
    fireAt: Date.parse('2027-01-06T18:15Z'),
    body: 'All good',
  });

  await tap('Upcoming reminders');
  expect(screen.getAllByTestId('reminder')[2]).toHaveTextContent(
    /^Friday 15 January 2027, 07:30.*30 days left: Balm, Mist$/,
  );
});

test('locations are added, renamed and deleted, and their products stay', async () => {
  await openSettings();
  await tap('Locations');
  await type('New location', ' HANDBAG');
  await tap('Add location');
  expect(screen.getByText('You already have a location called Handbag.')).toBeVisible();
  expect(field('New location')).toHaveDisplayValue(' HANDBAG');
  await type('New location', 'Fridge');
  await tap('Add location');

  await tap('Rename Handbag');
  await type('Location name', 'Tote');
  await tap('Save');
  await tap('Delete Tote');
  expect(screen.getByText(/^2 products will lose this location/)).toBeVisible();
  await tap('Delete');

  expect(disk.all('location').map(({ name }) => name)).toEqual([undefined, 'Fridge']);
  await restart();
  expect(screen.getAllByTestId('product-row')).toHaveLength(2);
});

test.each([
  ['Fridge', 2],
  ['handbag ', 1],
])('the location %j typed into the form leaves %i in all', async (name, count) => {
  await launchWith(SHELF);
  await addProduct({ Name: 'Toner', 'Period after opening': '6', 'New location': name });
  const locations = disk.all('location');
  expect(locations).toHaveLength(count);
  expect(disk.all('product')[2].locationId).toBe(locations.at(-1).id);
});

test('Export shares one JSON file, however often it is used', async () => {
  await openSettings();
  await tap('Export data');
  await tap('Export data');
  const [uri, options] = shareAsync.mock.lastCall;
  expect(options.mimeType).toBe('application/json');
  expect([...files.values()].filter(Boolean)).toHaveLength(1);
  expect(JSON.parse(files.get(uri))).toMatchObject({
    version: 1,
    products: SHELF.products,
    locations: SHELF.locations,
    lookups: [{ name: 'Balm' }],
  });

  shareAsync.mockRejectedValueOnce(new Error('No app to share with'));
  await tap('Export data');
  expect(screen.getByText(/Could not export/)).toBeVisible();
});

test('Delete all data asks, and leaves no record, cache, file or notification', async () => {
  await openSettings();
  await tap('Export data');
  jest.setSystemTime(new Date('2027-01-20T10:00:00Z'));
  phone.deliverDue();
  await tap('Delete all data');
  expect(disk.items.size).toBe(5);
  await tap('Delete everything');
  await restart();
  expect([disk.items.size, files.size, phone.pending.size, phone.delivered.length]).toEqual([
    0, 0, 0, 0,
  ]);
  expect(screen.getByText('Continue')).toBeVisible();
});

test('a failed Delete all data says so, and the reminders are back', async () => {
  await openSettings();
  disk.fails = (call) => call === 'write';
  await tap('Delete all data');
  await tap('Delete everything');
  expect(screen.getByText(/Could not delete everything/)).toBeVisible();
  expect(reminderTimes()).toHaveLength(3);
});

test('a Delete all data that stops halfway stays in Settings, to be tried again', async () => {
  await openSettings();
  disk.fails = (call, key) => call === 'write' && key === 'location:bag';
  await tap('Delete all data');
  await tap('Delete everything');
  expect(screen.queryByText('Continue')).toBeNull();
  disk.fails = () => false;
  await tap('Delete all data');
  await tap('Delete everything');
  expect(disk.items.size).toBe(0);
});

test('a location’s error goes when a retry works', async () => {
  await openSettings();
  await tap('Locations');
  await type('New location', 'Fridge');
  disk.fails = (call) => call === 'write';
  await tap('Add location');
  expect(screen.getByText(/Could not save/)).toBeVisible();
  disk.fails = () => false;
  await tap('Add location');
  expect(screen.queryByText(/Could not save/)).toBeNull();
});

test('Delete all data leaves nothing on screen, without a restart', async () => {
  await openSettings();
  await tap('Delete all data');
  await tap('Delete everything');
  await tap('Continue');
  expect(screen.getByText('No products yet')).toBeVisible();
  expect(reminderTimes()).toEqual([]);
});

test('Delete all data offers an export first, says if that fails, and waits for it', async () => {
  await launchWith({ products: [productRecord()] });
  await openTab('Settings');
  await tap('Delete all data');
  await wait(1000);
  volume.isFull = true;
  await tap('Export data');
  expect(screen.getAllByRole('alert').at(-1)).toHaveTextContent(/Could not export/);

  volume.isFull = false;
  sheet.staysOpen = true;
  await wait(1000);
  expect((await exported()).products).toHaveLength(1);
  await wait(1000);
  await tap('Delete everything');
  expect(disk.all('product')).toHaveLength(1);
  await act(async () => sheet.close());
});
