import { write } from '@/services/data/write';
import { randomId } from '@/services/device/ids';
import { useStore } from '@/services/state/store';
import { reportFailure } from '@/services/state/toasts';
import { findLocationNamed, newLocation, renamed } from '@/utils/inventory/locations';
import { changeOf, existing } from '@/utils/records/batch';
import { tombstoneOf } from '@/utils/records/changeTimes';
import { oneLine } from '@/utils/text/cleaning';

const allLocations = () => useStore.getState().locations;

/** @type {(id: string, name: string) => import('@/utils/records/batch').Change} */
const adding = (id, name) =>
  changeOf(
    'location',
    id,
    (current, now) => current ?? newLocation(id, name, allLocations(), now.toISOString()),
  );

/** @param {string} name */
export const addLocation = (name) => write([adding(randomId(), name)]);

/**
 * The location with this name, and the change that adds it if it is new.
 * @param {string} name
 */
export function locationNamed(name) {
  const known = findLocationNamed(allLocations(), name);
  const id = known?.id ?? randomId();
  return { id, name: known?.name ?? oneLine(name), changes: known ? [] : [adding(id, name)] };
}

/**
 * @param {string} id
 * @param {string} name
 */
export const renameLocation = (id, name) =>
  write([
    changeOf('location', id, (current, now) =>
      renamed(existing(current), name, allLocations(), now),
    ),
  ]);

/**
 * Its products are not rewritten: the id of a deleted location reads as none. So this is one
 * write, and cannot stop halfway.
 * @param {string} id
 */
export const deleteLocation = (id) =>
  write([changeOf('location', id, (current, now) => current && tombstoneOf(current, now))]).then(
    reportFailure,
  );
