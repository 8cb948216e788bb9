import { screen } from '@testing-library/react-native';

import * as formats from '../../src/utils/formats';
import {
  addProduct,
  field,
  fillForm,
  launchWith,
  openProduct,
  openTab,
  restart,
  rowNames,
  tap,
} from '../support/app';
import { productReminders } from '../support/device';
import { disk } from '../support/fakeStorage';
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

test('a failed load offers Retry, never an empty Home, and keeps the reminders', async () => {
  await launchWith(TONER);
  disk.fails = () => true;
  await restart();
  expect(screen.queryByText('No products yet')).toBeNull();
  expect(productReminders()).toHaveLength(3);
  disk.fails = () => false;
  await tap('Retry');
  expect(rowNames()).toEqual(['Toner']);
});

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
    jest.spyOn(formats, 'formatMoment').mockImplementation(() => {
      throw new Error('A bug');
    }),
  ];
  await tap('Upcoming reminders');
  spies.forEach((spy) => spy.mockRestore());
  await tap('Back to Home');
  expect(rowNames()).toEqual(['Toner']);
});
