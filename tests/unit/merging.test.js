import * as fc from 'fast-check';

import { ledgerOf } from '@/utils/insights/ledger';
import { edited } from '@/utils/product/changes';
import { applyBatch } from '@/utils/records/batch';
import { collect } from '@/utils/records/collection';
import { decode } from '@/utils/records/decoding';
import { mergeVersions, versionIn } from '@/utils/records/merging';
import { ProductSchema } from '@/utils/records/schema';
import { tombstoneOf } from '@/utils/records/versions';
import { planPruning } from '@/utils/sync/pruning';
import { FILES_OF, readRecordFile, recordFileNamed, textOfFile } from '@/utils/sync/recordFiles';
import { joinTwinLocations } from '@/utils/sync/twinLocations';
import { check } from '../support/property';
import { entriesOf, locationRecord, productRecord } from '../support/records';

const day = (number) => new Date(Date.UTC(2027, 0, number, 12));
const product = (fields) =>
  ProductSchema.parse(productRecord({ id: 'p', name: 'Serum', ...fields }));
const base = product();

test('versions merge to the same, in whatever order they meet', () => {
  const anyVersion = fc
    .tuple(fc.constantFrom('inUse', 'idle', 'usedUp'), fc.integer({ min: 1, max: 3 }), fc.boolean())
    .map(([state, date, isUndone]) => {
      const version = edited(base, { state }, `${state}${date}`, day(date));
      if (isUndone) version.history[0].deletedAt = day(0).toISOString();
      return version;
    });
  check(
    fc.property(fc.array(anyVersion, { minLength: 1 }), (versions) => {
      const merged = versions.reduce(mergeVersions);
      expect([...versions].reverse().reduce(mergeVersions)).toEqual(merged);
      expect(versions.reduce(mergeVersions, merged)).toBe(merged);
      const undone = (events) =>
        new Set(events.filter((event) => event.deletedAt).map(({ id }) => id));
      expect(undone(merged.history)).toEqual(undone(versions.flatMap(({ history }) => history)));
    }),
  );
});

test('a deletion wins against an edit of the same instant, and loses to a later one', () => {
  const tombstone = tombstoneOf(base, day(2));
  for (const name of ['A', 'B', 'C', 'D']) {
    expect(mergeVersions(edited(base, { name }, 'e', day(2)), tombstone)).toBe(tombstone);
    expect(mergeVersions(tombstone, edited(base, { name }, 'e', day(3))).name).toBe(name);
  }
});

test('an event behind a slow clock stays after those that it followed', () => {
  const opened = edited(base, { state: 'inUse' }, 'z', day(9));
  const finished = edited(opened, { state: 'usedUp' }, 'a', day(1));
  const elsewhere = edited(base, { state: 'idle' }, 'm', day(5));
  expect(mergeVersions(elsewhere, finished).history.map(({ id }) => id)).toEqual(['m', 'z', 'a']);
});

test('a finished product is dated by its own event, though a joined history goes on', () => {
  const finished = edited(
    edited(base, { state: 'usedUp' }, 'a', day(1)),
    { name: 'B' },
    '',
    day(70),
  );
  const merged = mergeVersions(finished, edited(base, { state: 'idle' }, 'b', day(40)));
  expect([...ledgerOf([merged], '2027-04-01').finished.keys()]).toEqual(['2027-01']);
});

test('any record comes back from its files, whose names are safe and change with the content', () =>
  check(
    fc.property(
      fc.string({ minLength: 1, unit: 'binary' }),
      fc.string({ minLength: 1, unit: 'binary' }),
      (id, notes) => {
        const record = edited(
          product({ id, notes, rating: { stars: 4 } }),
          { state: 'idle' },
          id,
          new Date(0),
        );
        const files = FILES_OF.product(record);
        const read = files.map((file) =>
          readRecordFile(recordFileNamed(file.name), textOfFile(file)),
        );
        expect({ ...read[0].record, history: [read[1].event] }).toEqual(record);
        expect(files.filter(({ name }) => /[^a-z\d_~.-]/.test(name))).toEqual([]);
        expect(FILES_OF.product({ ...record, notes: `${notes}!` })[0].name).not.toBe(files[0].name);
      },
    ),
  ));

test('the cloud format is as docs/pro.md gives it', () => {
  const [file] = FILES_OF.location(locationRecord('bag', 'Bag'));
  expect([file.name, textOfFile(file)]).toEqual([
    'location~bag~001795165200000~000~58a0a254.json',
    '{"id":"bag","name":"Bag","sortOrder":0,"updatedAt":"2026-11-20T09:00:00.000Z","v":1}',
  ]);
});

test.each([
  ['cut short', (text) => text.slice(0, -1), 'cutShort'],
  ['empty', () => '', 'cutShort'],
  ['null', () => 'null', 'unknown'],
  ['newer', (text) => text.replace('"v":1', '"v":2'), 'unknown'],
  ['altered', (text) => text.replace('idle', 'usedUp'), 'unknown'],
])('a file that is %s is not taken', (_, spoil, problem) => {
  for (const file of FILES_OF.product(edited(base, { state: 'idle' }, 'e', day(1))))
    expect(readRecordFile(file, spoil(textOfFile(file)))).toEqual({ problem });
});

describe('two locations of one name', () => {
  /** Applies the joining to these entries, and gives the new ones. */
  function joined(entries) {
    const collection = collect(entries);
    const locations = entries
      .filter(([key]) => key.startsWith('location:'))
      .map(decode)
      .map(versionIn);
    const { writes } = applyBatch(
      joinTwinLocations(locations, collection.products),
      entries,
      collection,
      day(5),
    );
    return [...new Map([...entries, ...writes])];
  }
  const inB = product({ locationId: 'b' });
  const entries = joined(
    entriesOf({
      locations: [
        locationRecord('b', 'Bathroom'),
        locationRecord('a', 'bathroom'),
        locationRecord('c', 'Bag'),
      ],
      products: [inB, product({ id: 'q', locationId: 'c' })],
    }),
  );

  test('end as one with all their products, also those that arrive later', () => {
    const late = entriesOf({ products: [product({ id: 'r', locationId: 'b' })] });
    const { locations, products } = collect(joined([...new Map([...entries, ...late])]));
    expect(locations.map(({ id }) => id)).toEqual(['a', 'c']);
    expect(products.map(({ locationId }) => locationId)).toEqual(['a', 'c', 'a']);
    expect(joined(entries)).toEqual(entries);
  });

  test('never outrank what she has done on another device, however slow its clock', () => {
    const [refiled] = collect(entries).products;
    expect(mergeVersions(inB, refiled)).toBe(refiled);
    expect(mergeVersions(refiled, edited(inB, { name: 'New' }, 'e', new Date(0))).name).toBe('New');
    expect(mergeVersions(refiled, tombstoneOf(inB, new Date(0)))).toHaveProperty('deletedAt');
  });
});

test('a file is pruned only when it has been obsolete for the whole grace period', () => {
  let notes = { obsolete: [], obsoleteSince: null };
  const dueOn = (date, found) => {
    const plan = planPruning(notes, found, day(date));
    notes = plan.notes;
    return plan.due;
  };
  expect(dueOn(1, ['old', 'needed again'])).toEqual([]);
  expect(dueOn(10, ['old'])).toEqual([]);
  expect(dueOn(30, ['old', 'needed again', 'young'])).toEqual([]);
  expect(dueOn(31, ['old', 'needed again', 'young'])).toEqual(['old']);
  expect(dueOn(60, ['needed again', 'young'])).toEqual([]);
  expect(dueOn(61, ['needed again', 'young'])).toEqual(['needed again', 'young']);
});
