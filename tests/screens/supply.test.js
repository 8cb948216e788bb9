import { screen } from '@testing-library/react-native';

import { launchWith, openTab, rowNames, scan, tap, type } from '../support/app';
import { SENTENCE, SUNSCREENS } from '../support/sunscreens';

beforeEach(() => launchWith({ products: SUNSCREENS }));

test.each(['sunscreen', 'spf', 'july'])(
  'a search for %s has the supply, which opens its products',
  async (search) => {
    await openTab('Inventory');
    expect(screen.queryByTestId('supply')).toBeNull();
    await type('Search', search);
    await tap(SENTENCE);
    expect(rowNames().slice(0, 4)).toEqual([
      'Open Shield',
      'June Shield',
      'July Shield',
      'Later Shield',
    ]);
    screen.getByText('May expire before you finish it');
  },
);

test('the form has it once the name gives the type', async () => {
  await tap('Add manually');
  await type('Name', 'Invisible Sunscreen');
  screen.getByText(SENTENCE);
});

test('a scan has it', async () => {
  await scan('4005900136664');
  screen.getByText(SENTENCE);
});

test('Insights has it', async () => {
  await openTab('Insights');
  expect(screen.getByTestId('supply-row')).toHaveTextContent(
    'Sunscreenabout 10 monthsOne every 3 months · 1 may expire first',
  );
});
