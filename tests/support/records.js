// Builders for stored records, shared by jest, Playwright and the benchmark.

let serial = 0;

/** A stored product with only what the format requires, plus these fields. */
function productRecord(fields = {}) {
  serial += 1;
  return {
    v: 1,
    id: `00000000-0000-4000-8000-${String(serial).padStart(12, '0')}`,
    name: `Product ${serial}`,
    category: 'skincare',
    state: fields.openedDate ? 'inUse' : 'unopened',
    createdAt: '2026-11-20T09:00:00.000Z',
    updatedAt: '2026-11-20T09:00:00.000Z',
    ...fields,
  };
}

const locationRecord = (id, name, sortOrder = 0) => ({
  v: 1,
  id,
  name,
  sortOrder,
  updatedAt: '2026-11-20T09:00:00.000Z',
  deletedAt: null,
});

/** Storage entries for someone who is past onboarding. `raw` entries are stored as they are. */
const entriesOf = ({ products = [], locations = [], settings = {}, raw = {} } = {}) =>
  Object.entries({
    settings: JSON.stringify({ v: 1, onboarded: true, ...settings }),
    ...Object.fromEntries(
      products.map((record) => [`product:${record.id}`, JSON.stringify(record)]),
    ),
    ...Object.fromEntries(
      locations.map((record) => [`location:${record.id}`, JSON.stringify(record)]),
    ),
    ...raw,
  });

const lipstick = (fields) =>
  productRecord({
    name: 'Retro Matte',
    brand: 'MAC',
    shade: 'Ruby Woo',
    category: 'makeup',
    type: 'lip',
    swatch: 'ruby',
    paoMonths: 18,
    volume: 3,
    volumeUnit: 'g',
    ...fields,
  });

const BAG = [locationRecord('bag', 'Handbag')];

module.exports = { BAG, entriesOf, lipstick, locationRecord, productRecord };
