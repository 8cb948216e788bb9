import { screen } from '@testing-library/react-native';

import { field, launchWith, openProduct, scan, tap, type } from '../../support/app';
import { disk } from '../../support/fakeStorage';
import { productRecord } from '../../support/records';

const LIPSTICK = productRecord({
  brand: 'MAC',
  name: 'Lipstick',
  shade: '02',
  paoMonths: 3,
  barcode: '0711719814153',
});
const TONER = productRecord({ name: 'Toner', shelfLifeDate: '2030-01-01' });
const toner = () => disk.read(`product:${TONER.id}`);

async function openToner() {
  await launchWith({ products: [LIPSTICK, TONER] });
  await openProduct('Toner');
}

test('another product’s barcode, typed and cleared again, changes nothing', async () => {
  await openToner();
  await tap('Edit');
  await tap('More details');
  await type('Barcode', LIPSTICK.barcode);
  expect(field('Brand')).toHaveDisplayValue('MAC');
  await type('Barcode', '');
  await tap('Save');
  expect(toner()).toEqual(TONER);
});

test('a new shade’s barcode keeps the name and brand of the scanned one, and not its shade', async () => {
  await launchWith({ products: [LIPSTICK] });
  await scan(LIPSTICK.barcode);
  await type('Barcode', '');
  await type('Barcode', '3600523307586');
  expect(field('Name')).toHaveDisplayValue('Lipstick');
  expect(field('Brand')).toHaveDisplayValue('MAC');
  expect(field('Shade')).toHaveDisplayValue('');
});

test('an Undo while the form is open shows in the form, and is what is stored', async () => {
  await openToner();
  await tap('Open');
  await tap('Edit');
  await tap('Undo');
  expect(screen.getByRole('radio', { name: 'Unopened' })).toBeChecked();
  expect(field('Opened date')).toHaveDisplayValue('');
  await tap('Save');
  expect(toner()).toMatchObject({ state: 'unopened', openedDate: null });
});

test('a typed opened date does not bring back a product that was discarded elsewhere', async () => {
  await openToner();
  await tap('Edit');
  await type('Opened date', '1 Dec 2026');
  disk.items.set(`product:${TONER.id}`, JSON.stringify({ ...TONER, state: 'discarded' }));
  await tap('Save');
  expect(toner()).toMatchObject({ state: 'discarded', openedDate: '2026-12-01' });
});

test('an edit that makes a product a duplicate of another warns first', async () => {
  await openToner();
  await tap('Edit');
  await tap('More details');
  for (const [label, text] of Object.entries({ Brand: 'MAC', Name: 'Lipstick', Shade: '2' }))
    await type(label, text);
  await tap('Save');
  expect(screen.getByText('Duplicate shade')).toBeVisible();
  expect(toner()).toEqual(TONER);
  await tap('Save anyway');
  await tap('Edit');
  await tap('More details');
  await type('Notes', 'The spare');
  await tap('Save');
  expect(toner()).toMatchObject({ name: 'Lipstick', notes: 'The spare' });
});

test('a made-on date that was imported beside a printed one shows, and outlasts an edit', async () => {
  await launchWith({ products: [{ ...TONER, madeDate: '2026-02-10' }] });
  await openProduct('Toner');
  await tap('Edit');
  expect(screen.getByText('Made 10 February 2026')).toBeVisible();
  await type('Brand', 'Klairs');
  await tap('Save');
  expect(toner()).toMatchObject({ brand: 'Klairs', madeDate: '2026-02-10' });
});
