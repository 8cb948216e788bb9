import { planPruning } from '@/utils/sync/pruning';

const day = (number) => new Date(Date.UTC(2027, 0, number, 12));

test('a file is pruned only when it has been obsolete for the whole grace period', () => {
  let watched = { obsolete: [], obsoleteSince: null };
  const dueOn = (date, found) => {
    const plan = planPruning(watched, found, day(date));
    watched = plan;
    return plan.due;
  };
  expect(dueOn(1, ['old', 'needed again'])).toEqual([]);
  expect(dueOn(10, ['old'])).toEqual([]);
  expect(dueOn(30, ['old', 'needed again', 'young'])).toEqual([]);
  expect(dueOn(31, ['old', 'needed again', 'young'])).toEqual(['old']);
  expect(dueOn(60, ['needed again', 'young'])).toEqual([]);
  expect(dueOn(61, ['needed again', 'young'])).toEqual(['needed again', 'young']);
});
