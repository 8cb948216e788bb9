import { act, screen } from '@testing-library/react-native';

import { markProduct } from '@/services/products/marking';
import { launchWith, openTab, rowNames, tap, type } from '../support/app';
import { productReminders } from '../support/device';
import { disk } from '../support/fakeStorage';
import { dayAt } from '../support/property';
import { BAG, productRecord } from '../support/records';

const states = () => disk.all('product').map(({ state }) => state);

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
