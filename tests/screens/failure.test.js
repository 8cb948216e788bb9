import { screen } from '@testing-library/react-native';

import {
  addProduct,
  exported,
  field,
  fillForm,
  launchWith,
  openProduct,
  openTab,
  pickTime,
  restart,
  rowNames,
  tap,
} from '../support/app';
import { productReminders } from '../support/device';
import { format } from '../support/english';
import { disk } from '../support/fakeStorage';
import { logged } from '../support/log';
import { dayAt } from '../support/property';
import { locationRecord, productRecord } from '../support/records';

const TONER = { products: [productRecord({ name: 'Toner', shelfLifeDate: dayAt(40) })] };
const BALM = { Name: 'Balm', 'Period after opening': '6' };

test('a failed save keeps the text, says so, and works when tried again', async () => {
  await launchWith();
  await fillForm(BALM);
  disk.fails = (call) => call === 'write';
  await tap('Save');
  expect(screen.getByText(/Could not save/)).toBeVisible();
  expect(field('Name')).toHaveDisplayValue('Balm');
  disk.fails = () => false;
  await tap('Save');
  expect(disk.all('product')).toMatchObject([{ name: 'Balm' }]);
});

test('a failed state change leaves the screen as it was, and offers no Undo', async () => {
  await launchWith(TONER);
  await openProduct('Toner');
  disk.fails = (call) => call === 'write';
  await tap('Used up');
  expect(screen.getByText(/Could not save/)).toBeVisible();
  expect(screen.getByText('Unopened')).toBeVisible();
  expect(screen.queryByText('Undo')).toBeNull();
});

test.each(['list', 'read'])(
  'a failed %s offers Retry, never an empty Home, and keeps the reminders',
  async (failing) => {
    await launchWith(TONER);
    disk.fails = (call) => call === failing;
    await restart();
    expect(screen.queryByText('No products yet')).toBeNull();
    expect(productReminders()).toHaveLength(3);
    disk.fails = () => false;
    await tap('Retry');
    expect(rowNames()).toEqual(['Toner']);
  },
);

test('cut-off and newer records are counted on Home and left untouched', async () => {
  const raw = {
    'product:cut': '{"v":1,"id":"cut","na',
    'product:new': '{"v":2,"id":"new"}',
    settings: '{"v":2}',
  };
  await launchWith({ ...TONER, raw });
  expect(screen.getByText('3 records could not be read')).toBeVisible();
  expect(productReminders()).toHaveLength(3);
  await addProduct(BALM);
  await restart();
  expect(rowNames()).toEqual(['Toner', 'Balm']);
  expect(Object.fromEntries(disk.items)).toMatchObject(raw);
});

test('an unreadable record is named where it is legible, and can be dismissed for good', async () => {
  const raw = { 'product:cut': '{"v":1,"id":"cut","name":"Lipstick","brand":"MAC","sha' };
  await launchWith({ raw });
  expect(screen.getByText(/^Product: MAC Lipstick/)).toBeVisible();
  await tap('Dismiss');
  await restart();
  expect(screen.queryByText(/could not be read/)).toBeNull();
  expect(Object.fromEntries(disk.items)).toMatchObject(raw);
});

test('the notice says how many records it does not name', async () => {
  const cut = (_, index) => [`product:${index}`, `{"v":1,"name":"Balm ${index}","sha`];
  await launchWith({ raw: Object.fromEntries(Array.from({ length: 11 }, cut)) });
  expect(screen.getByText(/^(Product: .*\s){5}And 6 more/)).toBeVisible();
});

test('damaged settings can be set again, and their text is kept for the export', async () => {
  await launchWith({ ...TONER, raw: { settings: '{"v":1,"remi' } });
  await openTab('Settings');
  await pickTime('Reminder time', '07:30');
  await restart();
  expect(screen.queryByText(/could not be read/)).toBeNull();
  await openTab('Settings');
  expect(await exported()).toMatchObject({
    settings: { onboarded: true, reminderTime: '07:30' },
    unreadable: [{ key: 'settings', value: '{"v":1,"remi' }],
  });
});

test('settings that fail to read just once are not taken for damaged', async () => {
  await launchWith({ settings: { weeklyDay: 3 } });
  await openTab('Settings');
  disk.fails = (call) => call === 'read';
  await pickTime('Reminder time', '07:30');
  expect(screen.getByText(/Could not save/)).toBeVisible();
  expect(disk.writes).toBe(0);
});

test('one key that throws on reading leaves the rest usable', async () => {
  await launchWith({ ...TONER, raw: { 'product:huge': '{}' } });
  disk.fails = (_, key) => key === 'product:huge';
  await restart();
  expect(rowNames()).toEqual(['Toner']);
  expect((await exported()).unreadable).toEqual([{ key: 'product:huge', value: null }]);
});

test('the 5,000th product is saved and the next is refused', async () => {
  await launchWith({
    products: Array.from({ length: 4999 }, () => productRecord({ paoMonths: 6 })),
  });
  await addProduct(BALM);
  await restart();
  await addProduct({ ...BALM, Name: 'One more', 'New location': 'Attic' });
  expect(screen.getByText(/The limit is 5,000 products/)).toBeVisible();
  expect(field('Name')).toHaveDisplayValue('One more');
  expect(disk.all('product')).toHaveLength(5000);
  expect(disk.all('location')).toEqual([]);
});

test('the 101st location is refused, and its product waits', async () => {
  await launchWith({
    locations: Array.from({ length: 100 }, (_, index) =>
      locationRecord(`${index}`, `Box ${index}`, index),
    ),
  });
  await addProduct({ ...BALM, 'New location': 'Attic' });
  expect(screen.getByText(/The limit is 100 locations/)).toBeVisible();
  expect(disk.writes).toBe(0);
});

test('a screen that crashes shows a way back, with the data intact', async () => {
  await launchWith(TONER);
  await openTab('Settings');
  const spies = [
    jest.spyOn(console, 'error').mockImplementation(() => {}),
    jest.spyOn(format, 'moment').mockImplementation(() => {
      throw new Error('A bug');
    }),
  ];
  await tap('Upcoming reminders');
  spies.forEach((spy) => spy.mockRestore());
  await tap('Back to Home');
  expect(rowNames()).toEqual(['Toner']);
});

test('a tab that crashes is logged, and leaves the others usable', async () => {
  await launchWith(TONER);
  const bug = new Error('A bug');
  const spies = [
    jest.spyOn(console, 'error').mockImplementation(() => {}),
    jest.spyOn(format, 'span').mockImplementation(() => {
      throw bug;
    }),
  ];
  await restart();
  expect(screen.getByText('This screen ran into a problem')).toBeVisible();
  await openTab('Settings');
  spies.forEach((spy) => spy.mockRestore());
  expect(screen.getByText('Delete all data')).toBeVisible();
  expect(logged).toContainEqual(['Failed: drawing a screen', bug]);
});

test.each([
  ['write', 'Could not save. Storage may be full: free some space and try again.', /disk is full/],
  ['read', 'Could not save. Try again.', /Row too big/],
])('a failed %s is logged with its cause, and says: %s', async (failing, words, cause) => {
  await launchWith(TONER);
  await openProduct('Toner');
  disk.fails = (call) => call === failing;
  await tap('Open');
  expect(screen.getByText(words)).toBeVisible();
  expect(logged[0][1].message).toMatch(cause);
});
