import { exportFileOf } from '@/utils/backup/writing';
import format1 from '../../support/format1.json';

const NOW = new Date('2027-01-05T10:00:00Z');
// format1.json is what released versions store. Add to it, and never change it.
const ENTRIES = Object.entries(format1).map(([key, record]) => [key, JSON.stringify(record)]);
const [settings, sparse, full, tombstone, location, lookup] = Object.values(format1);

test('the export holds everything, with unreadable records as they are', () => {
  const { name, text } = exportFileOf([...ENTRIES, ['product:x', '{"v":1,']], NOW);
  expect(name).toMatch(/^cosmetics-2027-01-0\d\.json$/);
  expect(JSON.parse(text)).toEqual({
    format: 'cosmetics-expiry-tracker',
    version: 1,
    exportedAt: NOW.toISOString(),
    settings,
    products: [sparse, full, tombstone],
    locations: [location],
    lookups: [lookup],
    unreadable: [{ key: 'product:x', value: '{"v":1,' }],
  });
});
