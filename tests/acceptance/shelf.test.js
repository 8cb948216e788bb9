import { act, fireEvent, screen } from '@testing-library/react-native';

import { markProduct } from '@/services/products/marking';
import {
  button,
  choose,
  field,
  homeList,
  launchWith,
  openProduct,
  openTab,
  rowNames,
  scan,
  tap,
  type,
  wait,
} from '../support/app';
import { productReminders } from '../support/device';
import { disk } from '../support/fakeStorage';
import { dayAt } from '../support/property';
import { locationRecord, productRecord } from '../support/records';

const lipstick = (fields) =>
  productRecord({
    name: 'Retro Matte',
    brand: 'MAC',
    shade: 'Ruby Woo',
    category: 'makeup',
    type: 'lip',
    swatch: 'ruby',
    paoMonths: 18,
    volume: 3,
    volumeUnit: 'g',
    ...fields,
  });
const BAG = [locationRecord('bag', 'Handbag')];
const newest = () => disk.all('product').at(-1);
const states = () => disk.all('product').map(({ state }) => state);

describe('the form', () => {
  test('a suggestion fills the rest but the shade, and similar shades show before saving', async () => {
    await launchWith({ products: [lipstick()] });
    await tap('Add manually');
    await type('Name', 'retr');
    await tap('MAC Retro Matte');
    await type('Shade', 'Russian Red');
    await choose('Cherry');
    expect(screen.getByText('Similar shades')).toBeVisible();
    expect(button('MAC Retro Matte (Ruby Woo)')).toBeVisible();
    await tap('Save');
    expect(newest()).toMatchObject({
      name: 'Retro Matte',
      brand: 'MAC',
      shade: 'Russian Red',
      swatch: 'cherry',
      type: 'lip',
      paoMonths: 18,
      volume: 3,
    });
  });

  test('a suggestion lets go when the user types another name', async () => {
    await launchWith({ products: [lipstick()] });
    await tap('Add manually');
    await type('Name', 'retr');
    await tap('MAC Retro Matte');
    await type('Name', 'Face Brush');
    expect(screen.getAllByRole('radio', { checked: true })).toEqual(
      ['Tool', 'Brush'].map((name) => button(name, 'radio')),
    );
  });

  test('a typical period is never applied unasked, and 12M shows once', async () => {
    await launchWith();
    await tap('Add manually');
    await type('Name', 'Lipstick');
    await tap('Save');
    expect(disk.all('product')).toEqual([]);
    await tap('Typical for lipstick: 12M');
    expect(screen.getAllByText(/12/)).toHaveLength(1);
    expect(field('Period after opening')).toHaveDisplayValue('');
  });

  test('No date saves a brush, which has no tier and can be edited', async () => {
    await launchWith({ products: [lipstick()] });
    await tap('Add manually');
    await type('Name', 'Kabuki');
    await tap('No date');
    await tap('Save');
    await tap('Edit');
    await type('Brand', 'Zoeva');
    await tap('Save');
    await tap('Back');
    expect(homeList()).toEqual(['Set when opened', 'Retro Matte', 'No date', 'Kabuki']);
    expect([newest().brand, productReminders()]).toEqual(['Zoeva', []]);
  });

  test('a type or swatch of a later release survives an edit, and an untouched save writes nothing', async () => {
    await launchWith({
      products: [productRecord({ name: 'Toner' }), lipstick({ type: 'newer', swatch: 'newer' })],
    });
    await openProduct('Toner');
    await tap('Edit');
    await tap('Save');
    expect(disk.writes).toBe(0);
    await tap('Back');
    await openProduct('Retro Matte');
    await tap('Edit');
    await type('Shade', 'Diva');
    await tap('Save');
    expect(newest()).toMatchObject({ shade: 'Diva', type: 'newer', swatch: 'newer' });
  });

  test('Save and add another goes back to the camera, and Back then leads Home', async () => {
    await launchWith({ locations: BAG });
    await scan('3600523307586');
    await type('Name', 'Toner');
    await choose('6 months');
    await choose('Handbag');
    await tap('Save and add another');
    expect(screen.getByTestId('camera')).toBeVisible();
    await tap('Enter manually');
    expect(button('Handbag', 'radio')).toBeChecked();
    await tap('Back');
    expect(rowNames()).toEqual(['Toner']);
  });
});

describe('used up', () => {
  const open = () =>
    lipstick({
      openedDate: dayAt(-90),
      shelfLifeDate: dayAt(30),
      purchaseDate: dayAt(-99),
      price: '21.00',
      currency: 'EUR',
      orderNumber: 'A1',
      locationId: 'bag',
      barcode: '3600523307586',
    });

  test('Buy again fills the form with fresh dates, and does not warn of the backup', async () => {
    await launchWith({ locations: BAG, products: [open(), lipstick({ name: 'retro matte' })] });
    await openProduct('Retro Matte');
    expect(screen.getByText('Also on your shelf')).toBeVisible();
    await tap('Used up');
    expect(screen.getByText('Used up: Retro Matte (Ruby Woo)')).toBeVisible();
    await tap('Buy again');
    await tap('Save');
    expect(states()).toEqual(['usedUp', 'unopened', 'unopened']);
    expect(newest()).toMatchObject({
      shade: 'Ruby Woo',
      swatch: 'ruby',
      price: '21.00',
      locationId: 'bag',
      barcode: '3600523307586',
      purchaseDate: dayAt(0),
      shelfLifeDate: null,
      openedDate: null,
      orderNumber: null,
    });
  });

  test('from a row, the toast offers the backup', async () => {
    await launchWith({ products: [open(), lipstick()] });
    await openTab('Inventory');
    fireEvent(button(/In use/), 'accessibilityAction', { nativeEvent: { actionName: 'usedUp' } });
    await wait();
    await tap('Open next');
    expect(states()).toEqual(['usedUp', 'inUse']);
  });
});

describe('Select', () => {
  async function selectAll() {
    const products = ['A', 'B', 'C'].map((name) =>
      productRecord({ name, shelfLifeDate: dayAt(40), locationId: name === 'A' ? 'bag' : null }),
    );
    await launchWith({ locations: BAG, products });
    await openTab('Inventory');
    await tap('Select');
    await tap('Select all');
    return products;
  }

  test('is not offered where nothing matches', async () => {
    await selectAll();
    await type('Search', 'zzz');
    expect(screen.queryByRole('button', { name: /^Select/ })).toBeNull();
    await tap('Cancel');
    expect(screen.queryByRole('button', { name: /^Select/ })).toBeNull();
  });

  test('marks those that are ticked, with their reminders and one Undo', async () => {
    await selectAll();
    await tap(/^B/, 'checkbox');
    await tap('Used up');
    expect([states(), rowNames()]).toEqual([['usedUp', 'unopened', 'usedUp'], ['B']]);
    expect(productReminders()[0].body).not.toMatch(/A|C/);
    await tap('Undo');
    expect(states()).toEqual(['unopened', 'unopened', 'unopened']);
  });

  test('moves them to a new location, and Undo puts each back', async () => {
    await selectAll();
    await tap('Move');
    await type('New location', ' Fridge ');
    await tap('Move there');
    expect(screen.getByText('Moved to Fridge: 3 products')).toBeVisible();
    expect(screen.getAllByText('Unopened · Fridge')).toHaveLength(3);
    await tap('Undo');
    expect(disk.all('product').map(({ locationId }) => locationId)).toEqual(['bag', null, null]);
  });

  test('one that has changed since holds up neither the marking nor the Undo, and is told of', async () => {
    const [a, b] = await selectAll();
    await act(() => markProduct(a.id, 'usedUp'));
    await tap('Discard');
    expect(screen.getByText('Discarded: 2 products')).toBeVisible();
    disk.items.set(`product:${b.id}`, JSON.stringify(b));
    await tap('Undo');
    expect(screen.getByText(/but for 1 product/)).toBeVisible();
    expect(states()).toEqual(['usedUp', 'unopened', 'unopened']);
  });

  test('stays after a failed write, for another try', async () => {
    await selectAll();
    disk.fails = (call) => call === 'write';
    await tap('Discard');
    disk.fails = () => false;
    expect(screen.getByText('3 selected')).toBeVisible();
    await tap('Discard');
    expect(screen.getByText('Your shelf is clear')).toBeVisible();
  });
});
