import { edited, marked } from '@/utils/product/changes';
import { timelineOf } from '@/utils/product/timeline';
import { product } from '../../support/products';

const NOW = new Date('2027-01-05T10:00:00Z');

test.each([
  ['2026-12-08', ['added 2026-11-20', 'inUse 2026-12-08', 'idle 2026-12-25', 'inUse 2027-01-05']],
  ['2026-10-01', ['inUse 2026-10-01', 'added 2026-11-20', 'idle 2026-12-25', 'inUse 2027-01-05']],
])('History follows an opened date that is corrected to %s', (openedDate, steps) => {
  const opened = marked(product(), 'inUse', 'a', new Date('2026-12-20T10:00:00Z'));
  const rested = marked(opened, 'idle', 'b', new Date('2026-12-25T10:00:00Z'));
  const corrected = edited(marked(rested, 'inUse', 'c', NOW), { openedDate }, 'd', NOW);
  expect(
    timelineOf(corrected).map(({ event, day }) => `${event?.toState ?? 'added'} ${day}`),
  ).toEqual(steps);
});

test('History ends in the product’s state, though its opened date is before an earlier move', () => {
  const finished = marked(product(), 'usedUp', 'a', new Date('2026-12-20T10:00:00Z'));
  const reopened = edited(finished, { state: 'inUse', openedDate: '2026-12-01' }, 'b', NOW);
  expect(timelineOf(reopened).map(({ event }) => event?.toState)).toEqual([
    undefined,
    'usedUp',
    'inUse',
  ]);
});
