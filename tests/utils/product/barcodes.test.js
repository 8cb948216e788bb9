import {
  findByBarcode,
  hasValidCheckDigit,
  isSameBarcode,
  readBarcode,
} from '@/utils/product/barcodes';
import { product } from '../../support/products';

test.each([
  ['04252614', '0042100005264'],
  ['01234531', '0012300000451'],
  ['01234543', '0012340000053'],
  ['01234565', '0012345000065'],
])('the UPC-E %s is valid, and is %s', (short, long) => {
  expect(hasValidCheckDigit(short)).toBe(true);
  expect([long, short, '0042100005271'].map((other) => isSameBarcode(short, other))).toEqual([
    true,
    true,
    false,
  ]);
});

test('a scanned UPC-A finds the owned EAN-13: active first, then newest', () => {
  const owned = (state, createdAt) => product({ barcode: '0711719814153', state, createdAt });
  const products = [
    owned('usedUp', '2027-01-01T00:00:00Z'),
    owned('idle', '2026-01-01T00:00:00Z'),
    owned('unopened', '2026-06-01T00:00:00Z'),
  ];
  expect(findByBarcode(products, readBarcode('711719814153').value, 'new')).toBe(products[2]);
});
