import { findLocationNamed } from '@/utils/inventory/locations';

test.each([
  ['Drawer 12', 'Drawer 1.2'],
  ['Shelf 11', 'Shelf 1-1'],
])('%s and %s are two locations', (name, other) =>
  expect(findLocationNamed([{ name }], other)).toBeUndefined(),
);
