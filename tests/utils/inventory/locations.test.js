import { findLocationNamed } from '@/utils/inventory/locations';

test.each([
  ['Drawer 12', 'Drawer 1.2'],
  ['Shelf 11', 'Shelf 1-1'],
])('%s and %s are two locations', (name, other) =>
  expect(findLocationNamed([{ name }], other)).toBeUndefined(),
);

test.each([
  ['Shelf A+', 'Shelf A-', false],
  ['Shelf A', 'Shelf A-', false],
  ['Make-up bag', 'makeup bag', true],
])('%s is %s: %s', (name, other, isOne) =>
  expect(Boolean(findLocationNamed([{ name }], other))).toBe(isOne),
);
