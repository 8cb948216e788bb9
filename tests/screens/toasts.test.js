import { screen } from '@testing-library/react-native';
import { get } from 'axios';

import { choose, fillForm, launchWith, openTab, scan, tap, type } from '../support/app';
import { storePhoto } from '../support/fakePhotos';
import { productRecord } from '../support/records';

test('Saved does not follow to the next product’s page', async () => {
  await launchWith();
  await fillForm({ Name: 'Toner', 'Period after opening': '6' });
  await tap('Save and add another');
  await type('Name', 'Serum');
  await choose('6 months');
  expect(screen.getByText('Saved: Toner')).toBeVisible();
  await tap('Save');
  expect(screen.queryByText(/^Saved/)).toBeNull();
});

test('Packing goes when the photos are packed', async () => {
  storePhoto('1-a.jpg');
  await launchWith({ products: [productRecord({ photoPath: '1-a.jpg' })] });
  await openTab('Settings');
  await tap('Export data');
  expect(screen.queryByText(/^Packing/)).toBeNull();
});

test('Not found goes with a Retry that works', async () => {
  await launchWith();
  await scan('3600523307586');
  expect(screen.getByText(/^Not found/)).toBeVisible();
  get.mockResolvedValue({ data: { status: 1, product: { product_name: 'Micellar Water' } } });
  await tap('Retry');
  expect(screen.queryByText(/^Not found/)).toBeNull();
});
