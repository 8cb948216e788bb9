import { screen } from '@testing-library/react-native';

import { choose, launchWith, openTab, press, restart, rowNames, tap } from '../support/app';
import { productRecord } from '../support/records';

const serum = (fields) => productRecord({ name: 'Serum', paoMonths: 6, ...fields });
const openFirst = () => press(screen.getAllByTestId('product-row')[0]);

test('one tap on an amount gives the forecast, its ground, a word on the row and a filter', async () => {
  await launchWith({
    products: [
      serum({ openedDate: '2026-09-07' }),
      serum({ name: 'Toner', openedDate: '2026-12-01' }),
    ],
  });
  await openFirst();
  expect(screen.queryByTestId('forecast')).toBeNull();
  await choose('¾');
  screen.getByText('About 60% will be left when it expires.');
  screen.getByText(/^Going by the amount left on /);
  await restart();
  screen.getByText(/About 60% left at expiry$/);
  await openTab('Inventory');
  await tap('Filters');
  await choose('Won’t finish in time');
  expect(rowNames()).toEqual(['Serum']);
});

test('a forecast that has passed gives way to the question', async () => {
  const empty = serum({ state: 'usedUp', openedDate: '2026-01-01', finishedDate: '2026-03-02' });
  await launchWith({ products: [serum({ openedDate: '2026-09-01' }), empty] });
  await openFirst();
  screen.getByText('How much is left?');
  expect(screen.queryByTestId('forecast')).toBeNull();
  await choose('¼');
  screen.getByText('You should finish it in time, around mid-February 2027.');
});
