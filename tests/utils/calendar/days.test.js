import { tiersOn } from '@/utils/product/expiry';
import { format } from '../../support/english';
import { product } from '../../support/products';
import { setTimeZone } from '../../support/timeZone';

test('a change of the clocks loses no day', () => {
  setTimeZone('Europe/Berlin');
  expect(new Date(2027, 2, 27).getTimezoneOffset()).toBe(-60);
  expect(format.timeLeft({ shelfLifeDate: '2027-04-04' }, '2027-03-27')).toBe('8 days left');
  expect(tiersOn('2027-03-27')(product({ shelfLifeDate: '2027-04-04' }))).toBe('urgent');
});
