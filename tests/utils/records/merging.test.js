import * as fc from 'fast-check';

import { edited, undone } from '@/utils/product/changes';
import { revived, rowInstant, tombstoneOf } from '@/utils/records/changeTimes';
import { decode } from '@/utils/records/decoding';
import { liveEvents } from '@/utils/records/history';
import { mergeVersions } from '@/utils/records/merging';
import { ProductSchema, STATES } from '@/utils/records/schema';
import { versionIn } from '@/utils/records/versions';
import { check } from '../../support/property';
import { productRecord } from '../../support/records';

const day = (number) => new Date(Date.UTC(2027, 0, number, 12));
const product = (fields) =>
  ProductSchema.parse(productRecord({ id: 'p', name: 'Serum', ...fields }));
const base = product();
const merge = (own, ...others) => mergeVersions('product', own, others);

describe('merging', () => {
  const anyChange = fc.oneof(
    ...Object.entries({
      state: STATES,
      openedDate: ['2026-10-01', '2026-11-01', null],
      finishedDate: ['2026-12-01', null],
      notes: ['A', 'B', null],
      price: ['1.00', '2.00'],
      currency: ['EUR', 'USD'],
      photoPath: ['a.jpg', null],
      later: [1, { a: 2 }],
    }).map(([field, values]) => fc.record({ [field]: fc.constantFrom(...values) })),
    fc.constant({ state: 'discarded', gaveAway: true }),
  );
  const STEPS = {
    edit: (version, { change, now, id }) => edited(version, change, id, now),
    undo(version, { now }) {
      const eventId = liveEvents(version).at(-1)?.id;
      return eventId ? undone(version, { eventId, before: { openedDate: null } }, now) : version;
    },
    editIn020: (
      { overruled, ...version },
      { change: { state, openedDate, gaveAway, finishedDate, ...change }, now },
    ) => ({
      ...version,
      ...change,
      updatedAt: new Date(Math.max(now, Date.parse(version.updatedAt) + 1)).toISOString(),
    }),
    importRow: (_, { change, now }) =>
      product({
        ...change,
        state: 'idle',
        createdAt: now.toISOString(),
        updatedAt: rowInstant(now.getTime()),
      }),
    merge: (version, { other }) => merge(version, other),
  };
  /** Versions that grew from one another on devices with few distinct times, so that ties are common. */
  const anyVersions = fc
    .array(
      fc.tuple(
        fc.constantFrom('edit', 'edit', ...Object.keys(STEPS)),
        fc.nat(),
        fc.nat(),
        anyChange,
        fc.nat(4),
      ),
      { minLength: 3, maxLength: 12 },
    )
    .map((steps) =>
      steps.reduce(
        (all, [step, from, other, change, date], index) => [
          ...all,
          STEPS[step](all[from % all.length], {
            change,
            now: day(date),
            id: `e${index}`,
            other: all[other % all.length],
          }),
        ],
        [base],
      ),
    );
  const shuffled = (versions) => fc.shuffledSubarray(versions, { minLength: versions.length });
  const withAnOrder = (arbitrary) =>
    arbitrary.chain((all) => fc.tuple(fc.constant(all), shuffled(all), fc.nat()));
  const stored = (version) => versionIn(decode(['product:p', JSON.stringify(version)]));

  test('gives the same in any order and grouping, and nothing more the second time', () =>
    check(
      fc.property(withAnOrder(anyVersions), ([versions, others, number]) => {
        const merged = merge(...versions);
        const cut = 1 + (number % (others.length - 1));
        expect(stored(others.reduce((own, other) => merge(own, other)))).toEqual(stored(merged));
        expect(stored(merge(merge(...others.slice(cut)), merge(...others.slice(0, cut))))).toEqual(
          stored(merged),
        );
        expect(others.reduce((own, other) => merge(own, other), merged)).toBe(merged);
      }),
      1000,
    ));

  test('gives the same in any order with deletions among the versions', () => {
    const withDeletions = fc
      .tuple(anyVersions, fc.array(fc.nat(4), { minLength: 1, maxLength: 2 }))
      .map(([all, dates]) => [...all, ...dates.map((date) => tombstoneOf(base, day(date)))]);
    check(
      fc.property(withAnOrder(withDeletions), ([versions, others]) =>
        expect(stored(merge(...others))).toEqual(stored(merge(...versions))),
      ),
    );
  });

  test('keeps every event, and ends in the state in which they end', () =>
    check(
      fc.property(anyVersions, (versions) => {
        const merged = merge(...versions);
        const events = versions.flatMap(({ history }) => history);
        const ids = (some) => new Set(some.map(({ id }) => id));
        const isUndone = ({ deletedAt }) => deletedAt;
        expect(ids(merged.history)).toEqual(ids(events));
        expect(ids(merged.history.filter(isUndone))).toEqual(ids(events.filter(isUndone)));
        expect(merged.state).toBe(liveEvents(merged).at(-1)?.toState ?? merged.state);
        if (merged.state === 'unopened') expect(merged.openedDate).toBeNull();
      }),
      500,
    ));
});

test.each([
  [{ price: '2', currency: 'JPY' }, { price: '3' }],
  [{ volume: 2, volumeUnit: 'g' }, { volume: 3 }],
  [{ shelfLifeDate: '2029-03-01', madeDate: '2026-03-01' }, { shelfLifeDate: '2028-01-01' }],
  [{ openedDate: '2026-10-01' }, { state: 'idle' }],
])('%j counts as one field, and gives way whole to %j', (first, second) => {
  const [earlier, later] = [first, second].map((change, index) =>
    edited(base, change, `e${index}`, day(index)),
  );
  const merged = merge(edited(earlier, { notes: 'Kept' }, '', day(5)), later);
  for (const field of Object.keys(first)) expect(merged[field]).toBe(later[field]);
  expect(merged.notes).toBe('Kept');
});

test('a deletion wins against an edit of the same instant, and loses to a later one', () => {
  const tombstone = tombstoneOf(base, day(2));
  for (const name of ['A', 'B', 'C', 'D']) {
    expect(merge(edited(base, { name }, 'e', day(2)), tombstone)).toBe(tombstone);
    expect(merge(tombstone, edited(base, { name }, 'e', day(3))).name).toBe(name);
  }
});

test('a product that is brought back beats its deletion, and no other change', () => {
  const tombstone = tombstoneOf(base, day(3));
  const back = revived(base, tombstone, day(4));
  expect(merge(tombstone, back)).toEqual(back);
  expect(merge(back, edited(base, { name: 'New' }, 'e', day(2))).name).toBe('New');
});

test('an event behind a slow clock stays after those that it followed', () => {
  const opened = edited(base, { state: 'inUse' }, 'z', day(9));
  const finished = edited(opened, { state: 'usedUp' }, 'a', day(1));
  const elsewhere = edited(base, { state: 'idle' }, 'm', day(5));
  expect(merge(elsewhere, finished).history.map(({ id }) => id)).toEqual(['m', 'z', 'a']);
});

test('a mark follows an event that came ahead of its version, from a fast clock', () => {
  const elsewhere = edited(base, { state: 'idle' }, 'a', day(9));
  const finished = edited(
    mergeVersions('product', base, [], elsewhere.history),
    { state: 'usedUp' },
    'b',
    day(1),
  );
  expect(merge(elsewhere, finished).state).toBe('usedUp');
});

test('a gift stays a gift when another device corrects the opened date later', () => {
  const given = edited(base, { state: 'discarded', gaveAway: true }, 'a', day(1));
  const corrected = edited(base, { openedDate: '2026-10-01' }, 'b', day(0));
  const later = edited(corrected, { openedDate: '2026-10-02' }, 'c', day(2));
  for (const merged of [merge(given, later), merge(later, given)])
    expect(merged).toMatchObject({ state: 'discarded', gaveAway: true, openedDate: '2026-10-02' });
});
