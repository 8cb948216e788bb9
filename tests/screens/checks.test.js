// The product's numbered acceptance checks. 11 is Pro's, which is not built yet.
import { fireEvent, screen } from '@testing-library/react-native';

import {
  addProduct,
  button,
  choose,
  field,
  fillForm,
  homeList,
  launch,
  launchWith,
  openProduct,
  openTab,
  restart,
  rowNames,
  tap,
  type,
  wait,
} from '../support/app';
import { productReminders, reminderTimes } from '../support/device';
import { camera } from '../support/fakeCamera';
import { photoNames, storePhoto } from '../support/fakePhotos';
import { disk } from '../support/fakeStorage';
import { dayAt } from '../support/property';
import { productRecord } from '../support/records';

test('1. a fresh install shows "No products yet" and five zero counts', async () => {
  await launch();
  await tap('Continue');
  expect(screen.getByText('No products yet')).toBeVisible();
  for (const tier of ['Expired', 'Near expiry', 'Urgent', 'Watch', 'Safe'])
    expect(button(`${tier}: 0`)).toBeVisible();
});

test('2. a product that lasts until 2030 appears under safe', async () => {
  await launchWith();
  await addProduct({ Name: 'Test Serum', 'Shelf-life date': '2030-01-01' });
  await restart();
  await tap('Safe: 1');
  expect(rowNames()).toEqual(['Test Serum']);
});

test('3. opening starts the six months, and the product stays safe', async () => {
  await launchWith({
    products: [productRecord({ name: 'Cream', shelfLifeDate: dayAt(200), paoMonths: 6 })],
  });
  await openProduct('Cream');
  expect(screen.getByTestId('fact-shelfLifeDate')).toHaveTextContent(/Decides the expiry/);
  await tap('Open');
  for (const text of ['Expires on 5 July 2027', '181 days left', 'Safe'])
    expect(screen.getByText(text)).toBeVisible();
  expect(screen.getByTestId('fact-paoMonths')).toHaveTextContent(/Decides the expiry/);
});

test('4. a product with 20 days left is pinned on top, as urgent', async () => {
  await launchWith({
    products: Object.entries({ Later: 200, Old: -3, Soon: 20 }).map(([name, days]) =>
      productRecord({ name: `${name} one`, shelfLifeDate: dayAt(days) }),
    ),
  });
  expect(homeList()).toEqual([
    'Within 30 days',
    'Soon one',
    'Expired',
    'Old one',
    'Later',
    'Later one',
  ]);
  expect(screen.getAllByTestId('product-row')[0]).toHaveTextContent(/20 days left/);
  expect(button('Urgent: 1')).toBeVisible();
});

test('5. a product with 40 days left has reminders at 30, 14 and 7 days', async () => {
  await launchWith();
  await addProduct({ Name: 'Mascara', 'Shelf-life date': dayAt(40) });
  expect(reminderTimes()).toEqual([10, 26, 33].map((days) => `${dayAt(days)}T09:00`));
  expect(productReminders().map(({ body }) => body)).toEqual(
    [30, 14, 7].map((days) => `${days} days left: Mascara`),
  );
});

test('6. Used up records one event and cancels the reminders', async () => {
  await launchWith({
    products: [productRecord({ name: 'Toner', openedDate: '2026-12-01', paoMonths: 6 })],
  });
  expect(productReminders()).toHaveLength(3);
  await openProduct('Toner');
  await tap('Used up');
  expect(disk.all('product')).toMatchObject([
    { state: 'usedUp', history: [{ fromState: 'inUse', toState: 'usedUp' }] },
  ]);
  expect(productReminders()).toEqual([]);
});

test('7. with the camera denied, Scan explains and leads to the form', async () => {
  camera.isAllowed = false;
  await launchWith();
  await tap('Scan');
  expect(screen.getByText('Scanning needs the camera')).toBeVisible();
  await tap('Enter manually');
  expect(field('Name')).toBeVisible();
});

test('8. offline, an unknown barcode is kept and can be saved', async () => {
  await launchWith();
  await tap('Scan');
  fireEvent(screen.getByTestId('camera'), 'barcodeScanned', { data: '3600523307586' });
  await wait();
  expect(screen.getByText('Not found, enter details')).toBeVisible();
  expect(field('Barcode')).toHaveDisplayValue('3600523307586');
  await type('Name', 'Water');
  await choose('Skincare');
  await choose('6 months');
  await tap('Save');
  expect(disk.all('product')).toMatchObject([{ name: 'Water', barcode: '3600523307586' }]);
});

test('9. the same brand, name and shade warns before saving', async () => {
  await launchWith({
    products: [productRecord({ brand: 'A', name: 'B', shade: '02', paoMonths: 12 })],
  });
  await addProduct({ Brand: 'A', Name: 'B', Shade: '02', 'Period after opening': '12' });
  expect(screen.getByText('Duplicate shade')).toBeVisible();
  expect(disk.all('product')).toHaveLength(1);
  await tap('Save anyway');
  expect(disk.all('product')).toHaveLength(2);
});

test('10. of 100 and 50 bought this month, with the 50 discarded, 150 is spent and 50 wasted', async () => {
  await launchWith();
  for (const [Name, price] of [
    ['Serum', '100'],
    ['Toner', '50'],
  ]) {
    await restart();
    await fillForm({ Name, 'Period after opening': '12' });
    await tap('Purchase');
    await type('Price', price);
    await tap('Bought today');
    await tap('Save');
  }
  await tap('Discard');
  await restart();
  await openTab('Insights');
  expect(screen.getByTestId('spent')).toHaveTextContent('Spent€150.00');
  expect(screen.getByTestId('waste')).toHaveAccessibleName('Waste: €50.00, 1 product');
});

test('12. a deleted product leaves every list, with its receipt photo and its reminders', async () => {
  storePhoto('receipt.jpg');
  await launchWith({
    products: [
      productRecord({ name: 'Toner', shelfLifeDate: dayAt(40), receiptPhotoPath: 'receipt.jpg' }),
      productRecord({ name: 'Kept', paoMonths: 6 }),
    ],
  });
  await openProduct('Toner');
  await tap('Delete');
  expect(productReminders()).toHaveLength(3);
  await tap('Delete');
  expect(rowNames()).toEqual(['Kept']);
  await openTab('Inventory');
  expect(rowNames()).toEqual(['Kept']);
  expect(productReminders()).toEqual([]);
  expect([...disk.items.values()].join()).not.toContain('Toner');
  expect(photoNames()).toEqual([]);
});
