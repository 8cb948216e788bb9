import { dayOf } from '@/utils/calendar/days';
import { groupOf, revised } from '@/utils/records/changeTimes';
import { followingHistory, liveEvents } from '@/utils/records/history';
import { FORMAT_VERSION, withoutUnused } from '@/utils/records/schema';
import { fail, Refusal } from '@/utils/result';
import { finishEventOf } from './finish';
import { canMark, fieldsFor, isActive, openingAfter, statusOf } from './states';

/** @import { Product, ProductFields, UsageEvent } from '@/utils/records/schema' */
/** @import { Mark } from './states' */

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
    ...withoutUnused(fields),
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
export const spareOf = (fields) => ({
  ...fields,
  state: 'unopened',
  openedDate: null,
  amountLeft: null,
  amountDate: null,
  inRotation: null,
});

/**
 * The fields of `after` that differ from `before`.
 * @param {ProductFields} before
 * @param {Partial<ProductFields>} after
 * @returns {Partial<ProductFields>}
 */
export const changedFields = (before, after) =>
  Object.fromEntries(
    Object.entries(after).filter(
      ([field, value]) =>
        (before[/** @type {keyof ProductFields} */ (field)] ?? null) !== (value ?? null),
    ),
  );

/**
 * A state that the user sets, or a date that goes with it, replaces what History had overruled.
 * @type {(product: Product, change: Partial<ProductFields>, now: Date) => Product}
 */
function changed(product, change, now) {
  const { overruled, ...shown } = product;
  const isOfState = groupOf('product', 'state').some((field) => field in change);
  return withoutUnused(
    revised('product', isOfState ? shown : product, /** @type {Partial<Product>} */ (change), now),
  );
}

/**
 * What a change of state leaves of how the product ended.
 * @type {(product: Product, change: Partial<ProductFields>, now: Date) => Partial<ProductFields>}
 */
function endingAfter(product, change, now) {
  const { state = product.state } = change;
  if (isActive({ state })) return { finishedDate: null, gaveAway: null };
  const { finishedDate = null, gaveAway = null } = isActive(product)
    ? change
    : { ...product, ...change };
  return {
    // The event says that much.
    finishedDate: isActive(product) && finishedDate === dayOf(now) ? null : finishedDate,
    gaveAway: state === 'discarded' ? gaveAway : null,
    ...(isActive(product) && { inRotation: null }),
  };
}

/**
 * Applies the fields that differ, and records a change of state as an event.
 * @type {(product: Product, change: Partial<ProductFields>, eventId: string, now: Date) => Product}
 */
export function recorded(product, change, eventId, now) {
  const fields = changedFields(product, { ...change, ...endingAfter(product, change, now) });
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
  if (next.gaveAway) event.gaveAway = true;
  // Behind a slow clock, `at` would sort it before the events that it follows.
  if (next.updatedAt !== event.at) event.updatedAt = next.updatedAt;
  return { ...next, history: [...product.history, event] };
}

/**
 * An edit may correct the state to any other.
 * @type {(product: Product, change: Partial<ProductFields>, eventId: string, now: Date) => Product}
 */
export const edited = (product, change, eventId, now) =>
  recorded(product, { ...change, ...openingAfter(product, change, dayOf(now)) }, eventId, now);

/** @type {(product: Product, mark: Mark, eventId: string, now: Date) => Product} */
export function marked(product, mark, eventId, now) {
  if (statusOf(product) === mark) return product;
  if (!canMark(product, mark)) throw new Refusal(fail('finished'));
  return edited(product, fieldsFor(mark), eventId, now);
}

/**
 * Returns a finished product to the state that it had on the shelf.
 * @type {(product: Product, eventId: string, now: Date) => Product}
 */
export function putBack(product, eventId, now) {
  if (isActive(product)) return product;
  const earlier = finishEventOf(product)?.fromState ?? 'unopened';
  const state = earlier === 'unopened' && product.openedDate ? 'inUse' : earlier;
  return recorded(product, { state }, eventId, now);
}

/**
 * Takes back one event, provided that it is still the latest.
 * @param {Product} product
 * @param {{ eventId: string, before: Product, also?: Partial<ProductFields> }} undo `also` is what
 *   else changed with the event.
 * @param {Date} now
 * @returns {Product}
 */
export function undone(product, { eventId, before, also }, now) {
  const event = product.history.find(({ id }) => id === eventId);
  if (event?.deletedAt) return product;
  if (!event || event !== liveEvents(product).pop()) throw new Refusal(fail('staleUndo'));

  const earlier = {
    state: event.fromState,
    openedDate: before.openedDate && product.openedDate,
    finishedDate: before.finishedDate,
    gaveAway: before.gaveAway,
    ...(before.inRotation && !isActive(product) && { inRotation: true }),
    ...also,
  };
  return followingHistory({
    ...changed(product, earlier, now),
    history: product.history.map((other) =>
      other === event ? { ...event, deletedAt: now.toISOString() } : other,
    ),
  });
}
