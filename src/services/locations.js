import { findLocationNamed, newLocation, renamed } from '../utils/locations';
import { keyOf, tombstoneOf } from '../utils/records';
import { ok } from '../utils/result';
import { randomId } from './device/ids';
import { changeQuery, useInventoryQuery } from './inventoryQuery';
import { useStore } from './store';
import { reportFailure } from './toasts';
import { existing, writeRecord } from './writeQueue';

/** @import { Location } from '../utils/schema' */

const allLocations = () => useStore.getState().locations;

/**
 * @param {string} id
 * @param {(current: Location | null, now: Date) => object | null} rule
 */
const writeLocation = (id, rule) => writeRecord('location', keyOf('location', id), rule);

/** @param {string} name */
export async function addLocation(name) {
  const id = randomId();
  const result = await writeLocation(id, (_, now) => newLocation(id, name, allLocations(), now));
  return result.ok ? ok(id) : result;
}

/**
 * The id of the location with this name, which is added if it is new.
 * @param {string} name
 */
export async function ensureLocation(name) {
  const known = findLocationNamed(allLocations(), name);
  return known ? ok(known.id) : addLocation(name);
}

/**
 * @param {string} id
 * @param {string} name
 */
export const renameLocation = (id, name) =>
  writeLocation(id, (current, now) => renamed(existing(current), name, allLocations(), now));

/**
 * Its products are not rewritten: the id of a deleted location reads as none. So this is one
 * write, and cannot stop halfway.
 * @param {string} id
 */
export async function deleteLocation(id) {
  const result = await writeLocation(id, (current, now) => current && tombstoneOf(current, now));
  if (result.ok && useInventoryQuery.getState().locationId === id)
    changeQuery({ locationId: null });
  return reportFailure(result);
}
