import { act, screen } from '@testing-library/react-native';

import { homeList, launchWith, wait } from '../support/app';
import { returnToForeground } from '../support/device';
import { productRecord } from '../support/records';

const toner = (fields) => ({
  products: [productRecord({ name: 'Toner', paoMonths: 6, ...fields })],
});

describe('time passing', () => {
  test('Home moves on by itself at midnight', async () => {
    jest.setSystemTime(new Date('2027-01-05T23:59:50Z'));
    await launchWith(toner({ shelfLifeDate: '2027-01-05' }));
    expect(homeList()).toEqual(['Within 30 days', 'Toner']);
    await wait(10_000);
    expect(homeList()).toEqual(['Expired', 'Toner']);
  });

  test('and on return to the foreground', async () => {
    await launchWith(toner({ shelfLifeDate: '2027-01-05' }));
    jest.setSystemTime(new Date('2027-01-08T08:00:00Z'));
    await act(async () => returnToForeground());
    expect(screen.getByText(/3 days ago$/)).toBeVisible();
  });
});
