import * as fc from 'fast-check';

import { collect, withEntries } from '@/utils/inventory/collect';
import { anyDay, check } from '../../support/property';
import { productRecord } from '../../support/records';

test('changing one key at a time, or many at once, gives what a fresh load gives', () => {
  const fields = fc.record({
    name: fc.constantFrom('A', 'B'),
    shelfLifeDate: fc.option(anyDay(0, 3)),
    state: fc.constantFrom('idle', 'usedUp'),
  });
  const change = fc.tuple(
    fc.nat(6).map(String),
    fc.oneof(fields, fields, fc.constant(null), fc.constant('{')),
  );
  check(
    fc.property(fc.array(change, { maxLength: 30, size: 'max' }), (changes) => {
      const entries = changes.map(([id, value]) => [
        `product:${id}`,
        value?.name ? JSON.stringify(productRecord({ ...value, id })) : value,
      ]);
      const stepwise = entries.reduce((before, entry) => withEntries(before, [entry]), collect([]));
      const [first, rest] = [entries.slice(0, 10), entries.slice(10)].map((part) => [
        ...new Map(part),
      ]);
      const fresh = collect([...new Map(entries)]);
      expect(withEntries(collect(first), rest).products).toEqual(fresh.products);
      expect(stepwise.products).toEqual(fresh.products);
      expect(new Set(stepwise.unreadable)).toEqual(new Set(fresh.unreadable));
    }),
  );
});
