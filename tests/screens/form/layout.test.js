import { fireEvent, screen } from '@testing-library/react-native';

import { button, choose, field, launchWith, openProduct, tap, type } from '../../support/app';
import { disk } from '../../support/fakeStorage';
import { lipstick } from '../../support/records';

async function startWith(name) {
  await launchWith();
  await tap('Add manually');
  await type('Name', name);
}

const offers = (color) => screen.queryByRole('radio', { name: color }) !== null;

test('a shade and a colour stay in sight when the name becomes a hand cream’s', async () => {
  await startWith('Lipstick');
  await type('Shade', 'Diva');
  await choose('Wine');
  await type('Name', 'Hand cream');
  expect(field('Shade')).toHaveDisplayValue('Diva');
  expect(button('Wine', 'radio')).toBeChecked();
});

test('category and type are one chip, which opens the choices', async () => {
  await startWith('Sky High Mascara');
  expect(offers('Skincare')).toBe(false);
  await tap('Makeup · Mascara');
  await choose('Eyeliner');
  await choose('3 months');
  await tap('Save');
  expect(disk.all('product')).toMatchObject([{ category: 'makeup', type: 'eyeliner' }]);
});

test.each([
  ['Lipstick', ['Ruby', 'Beige', 'Black']],
  ['Foundation', ['Beige']],
  ['Mascara', ['Black']],
  ['Toner', []],
])('%s is offered %j', async (name, colors) => {
  await startWith(name);
  await type('Shade', '01');
  expect(['Ruby', 'Beige', 'Black'].filter(offers)).toEqual(colors);
});

test('a closed section sums up what it holds, read or not', async () => {
  const bought = { price: '21.00', currency: 'EUR', channel: 'Boots', barcode: '3600523307586' };
  await launchWith({ products: [lipstick(bought)] });
  await openProduct('Retro Matte');
  await tap('Used up');
  await tap('Buy again');
  expect(button('Purchase')).toHaveTextContent('Purchase€21.00 · 5 January 2027 · Boots');
  expect(button('More details')).toHaveTextContent('More details3 g · 3600523307586');
  await tap('Purchase');
  await type('Price', 'lots');
  await type('How many', 'x2');
  await tap('Purchase');
  expect(button('Purchase')).toHaveTextContent(/× 2 · lots · 5 January/);
});

test('the rough answers for an opened date show once that field is touched', async () => {
  await startWith('Toner');
  expect(screen.queryByText('3 months ago')).toBeNull();
  fireEvent(field('Opened date'), 'focus');
  fireEvent(field('Opened date'), 'blur');
  await tap('3 months ago');
  expect(field('Opened date')).toHaveDisplayValue('5 October 2026');
});

test('a warning stands beside the day as it was read', async () => {
  await startWith('Toner');
  await type('Shelf-life date', '2026-01-31');
  await type('Opened date', '3 months ago');
  expect(screen.getByText(/^5 October 2026 · Opened after/)).toBeVisible();
});
