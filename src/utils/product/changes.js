import { dayOf } from '@/utils/calendar/days';
import { revised } from '@/utils/records/changeTimes';
import { followingHistory, liveEvents } from '@/utils/records/history';
import { FORMAT_VERSION } from '@/utils/records/schema';
import { fail, Refusal } from '@/utils/result';
import { canMark, openingAfter } from './states';

/** @import { Product, ProductFields, UsageEvent } from '@/utils/records/schema' */
/** @import { NextState } from './states' */

// A rule that has nothing to change returns the record that it was given, and nothing is written.

/**
 * @param {string} id
 * @param {ProductFields} fields
 * @param {Date} now
 * @returns {Product}
 */
export function newProduct(id, fields, now) {
  const at = now.toISOString();
  return {
    v: FORMAT_VERSION,
    id,
    ...fields,
    ...openingAfter({ state: 'unopened', openedDate: null }, fields, dayOf(now)),
    createdAt: at,
    updatedAt: at,
    history: [],
  };
}

/**
 * What the spares of a product that was bought several times over hold: only one is ever open.
 * @type {(fields: ProductFields) => ProductFields}
 */
export const spareOf = (fields) => ({ ...fields, state: 'unopened', openedDate: null });

/**
 * The fields of `after` that differ from `before`.
 * @param {ProductFields} before
 * @param {Partial<ProductFields>} after
 * @returns {Partial<ProductFields>}
 */
export const changedFields = (before, after) =>
  Object.fromEntries(
    Object.entries(after).filter(
      ([field, value]) => before[/** @type {keyof ProductFields} */ (field)] !== value,
    ),
  );

/**
 * A state or opened date that the user sets replaces what History had overruled.
 * @type {(product: Product, change: Partial<ProductFields>, now: Date) => Product}
 */
function changed(product, change, now) {
  const { overruled, ...shown } = product;
  return revised(
    'product',
    'state' in change || 'openedDate' in change ? shown : product,
    /** @type {Partial<Product>} */ (change),
    now,
  );
}

/**
 * An edit may correct the state to any other, and records that as an event.
 * @param {Product} product
 * @param {Partial<ProductFields>} change
 * @param {string} eventId
 * @param {Date} now
 * @returns {Product}
 */
export function edited(product, change, eventId, now) {
  const fields = changedFields(product, {
    ...change,
    ...openingAfter(product, change, dayOf(now)),
  });
  if (Object.keys(fields).length === 0) return product;

  const next = changed(product, fields, now);
  if (!fields.state) return next;
  /** @type {UsageEvent} */
  const event = {
    id: eventId,
    fromState: product.state,
    toState: fields.state,
    at: now.toISOString(),
  };
  if (fields.openedDate && fields.openedDate !== dayOf(now)) event.openedDate = fields.openedDate;
  // Behind a slow clock, `at` would sort it before the events that it follows.
  if (next.updatedAt !== event.at) event.updatedAt = next.updatedAt;
  return { ...next, history: [...product.history, event] };
}

/**
 * @param {Product} product
 * @param {NextState} toState
 * @param {string} eventId
 * @param {Date} now
 */
export function marked(product, toState, eventId, now) {
  if (product.state === toState) return product;
  if (!canMark(product, toState)) throw new Refusal(fail('finished'));
  return edited(product, { state: toState }, eventId, now);
}

/**
 * Takes back one event, provided that it is still the latest.
 * @param {Product} product
 * @param {{ eventId: string, wasOpened: boolean }} undo `wasOpened`: it had an opened date before.
 * @param {Date} now
 * @returns {Product}
 */
export function undone(product, { eventId, wasOpened }, now) {
  const event = product.history.find(({ id }) => id === eventId);
  if (event?.deletedAt) return product;
  if (!event || event !== liveEvents(product).pop()) throw new Refusal(fail('staleUndo'));

  const before = { state: event.fromState, openedDate: wasOpened ? product.openedDate : null };
  return followingHistory({
    ...changed(product, before, now),
    history: product.history.map((other) =>
      other === event ? { ...event, deletedAt: now.toISOString() } : other,
    ),
  });
}
