import { kindOf } from '@/utils/records/kinds';
import { rankOfVersion } from '@/utils/records/merging';
import { nextUpdatedAt, tombstoneOf } from '@/utils/records/versions';

/** @import { Change } from '@/utils/records/batch' */

/** @typedef {{ before: any, after: any, wasDeleted: boolean }} Step What an import did to one key. */

/**
 * The same change, which also notes what it did.
 * @type {(change: Change, steps: Map<string, Step>) => Change}
 */
export const noting = (change, steps) => ({
  ...change,
  rule(before, now, tombstone) {
    const after = change.rule(before, now, tombstone);
    if (after !== before) steps.set(change.key, { before, after, wasDeleted: tombstone !== null });
    return after;
  },
});

/**
 * Takes back each step, unless she has changed that record since.
 * @param {Map<string, Step>} steps
 * @param {{ isSynced: boolean, onKept: () => void }} options Without sync, what was added leaves no
 *   tombstone, which would one day delete the same product on her other devices.
 * @returns {Change[]}
 */
export const undoing = (steps, { isSynced, onKept }) =>
  [...steps].reverse().map(([key, { before, after, wasDeleted }]) => ({
    key,
    passesLimit: true,
    rule(current, now) {
      if (!current) return current;
      if (kindOf(key) !== 'product' && kindOf(key) !== 'location')
        return before && { ...before, ...deviceSettingsOf(current) };
      if (rankOfVersion(current) !== rankOfVersion(after)) {
        onKept();
        return current;
      }
      if (before) return { ...before, updatedAt: nextUpdatedAt(current, now) };
      return isSynced || wasDeleted ? tombstoneOf(current, now) : null;
    },
  }));

/** @param {import('@/utils/records/schema').Settings} settings */
const deviceSettingsOf = ({ syncEnabled, lastSyncAt }) => ({ syncEnabled, lastSyncAt });
