import { watchSharing } from '@/services/data/sharing';
import { write } from '@/services/data/write';
import { randomId } from '@/services/device/ids';
import { useStore } from '@/services/state/store';
import { reportFailure, showToast, showUndo } from '@/services/state/toasts';
import { shadedName } from '@/utils/locale/display';
import { edited, marked, putBack, undone } from '@/utils/product/changes';
import { canMark, isActive } from '@/utils/product/states';
import { changeOf, existing } from '@/utils/records/batch';
import { asNeverChanged } from '@/utils/records/changeTimes';
import { findById } from '@/utils/records/collection';
import { fail, message, ok, Refusal } from '@/utils/result';

/** @import { Offer } from '@/services/state/toasts' */
/** @import { Mark } from '@/utils/product/states' */
/** @import { Change } from '@/utils/records/batch' */
/** @import { Product } from '@/utils/records/schema' */
/** @import { Failure, Message, Result } from '@/utils/result' */

/** @typedef {(product: Product, now: Date) => Product} Update */

/**
 * Takes each product through its update, in one write. One that refuses is left as it is, and does not
 * hold up the rest.
 * @param {[id: string, update: Update][]} updates
 * @param {Change[]} [needed]
 * @returns {Promise<{ result: Result<unknown>, changed: Product[], refusals: Failure[] }>} The
 *   changed ones as they were before.
 */
async function changeEach(updates, needed = []) {
  /** @type {[Product[], Failure[]]} */
  const [changed, refusals] = [[], []];
  const changes = updates.map(([id, update]) =>
    changeOf('product', id, (current, now) => {
      try {
        const before = existing(current);
        const next = update(before, now);
        if (next !== before) changed.push(before);
        return next;
      } catch (cause) {
        if (!(cause instanceof Refusal)) throw cause;
        refusals.push(cause.failure);
        return current;
      }
    }),
  );
  return { result: await write([...needed, ...changes]), changed, refusals };
}

/**
 * Changes the products, and offers one Undo for them all.
 * @param {string[]} ids
 * @param {{
 *   update: Update, back: (before: Product) => Update, said: (changed: Product[]) => Message,
 *   needed?: Change[], isSuccess?: boolean, offer?: Offer,
 * }} how
 */
async function changeWithUndo(ids, { update, back, said, needed, isSuccess, offer }) {
  const wasShared = watchSharing();
  const { result, changed, refusals } = await changeEach(
    ids.map((id) => [id, update]),
    needed,
  );
  if (!result.ok) return reportFailure(result);
  if (changed.length === 0) {
    if (ids.length > 1) showToast(message('nothingChanged'));
    return ids.length > 1 ? result : reportFailure(refusals[0] ?? result);
  }

  /** @type {(before: Product) => Update} */
  const takingBack = (before) => (product, now) => {
    const next = back(before)(product, now);
    return next === product || wasShared() ? next : asNeverChanged(next, before);
  };

  async function undo() {
    const undoing = await changeEach(changed.map((before) => [before.id, takingBack(before)]));
    if (!undoing.result.ok || undoing.refusals.length === 0) return undoing.result;
    return changed.length === 1
      ? undoing.refusals[0]
      : fail('partlyUndone', undoing.refusals.length);
  }
  showUndo(said(changed), undo, { isSuccess, offer });
  return ok(null);
}

/**
 * For a change that is recorded as an event, which Undo then takes back.
 * @param {(product: Product, eventId: string, now: Date) => Product} change
 * @param {(before: Product, current: Product) => Partial<Product>} [alsoBack]
 * @returns {{ update: Update, back: (before: Product) => Update }}
 */
function asEvent(change, alsoBack) {
  /** @type {Map<string, string>} */
  const eventIds = new Map();
  return {
    update(product, now) {
      const eventId = randomId();
      eventIds.set(product.id, eventId);
      return change(product, eventId, now);
    },
    back: (before) => (product, now) =>
      undone(
        product,
        { eventId: String(eventIds.get(before.id)), before, also: alsoBack?.(before, product) },
        now,
      ),
  };
}

/** @type {(mark: Mark) => (changed: Product[]) => Message} */
const saidOf = (mark) => (changed) =>
  changed.length === 1
    ? message('marked', mark, shadedName(changed[0]))
    : message('markedMany', mark, changed.length);

/**
 * @param {string[]} ids
 * @param {Mark} mark
 * @param {Offer} [offer] What the user may want to do next.
 */
export const markProducts = (ids, mark, offer) =>
  changeWithUndo(ids, {
    ...asEvent((product, eventId, now) => marked(product, mark, eventId, now)),
    said: saidOf(mark),
    isSuccess: mark === 'usedUp',
    offer,
  });

/**
 * Opens a backup, which moves to where the finished one was kept.
 * @type {(id: string, finished: Product) => ReturnType<typeof markProducts>}
 */
export function openInPlaceOf(id, { locationId }) {
  const place = findById(useStore.getState().locations, locationId) && { locationId };
  return changeWithUndo([id], {
    ...asEvent(
      (product, eventId, now) => {
        if (!isActive(product)) throw new Refusal(fail('finished'));
        return canMark(product, 'inUse')
          ? edited(product, { state: 'inUse', ...place }, eventId, now)
          : product;
      },
      (before, current) =>
        place && current.locationId === locationId ? { locationId: before.locationId } : {},
    ),
    said: saidOf('inUse'),
  });
}

/** @param {string[]} ids */
export const putProductsBack = (ids) =>
  changeWithUndo(ids, {
    ...asEvent(putBack),
    said: (changed) => message('putBack', changed.length),
  });

/** @type {(id: string, mark: Mark, offer?: Offer) => ReturnType<typeof markProducts>} */
export const markProduct = (id, mark, offer) => markProducts([id], mark, offer);

/**
 * @param {string[]} ids
 * @param {{ id: string, name: string, changes?: Change[] }} location With the change that adds it, if it is new.
 */
export const relocateProducts = (ids, { id: locationId, name, changes }) =>
  changeWithUndo(ids, {
    needed: changes,
    update: (product, now) =>
      isActive(product) ? edited(product, { locationId }, randomId(), now) : product,
    back: (before) => (product, now) => {
      if (product.locationId !== locationId) throw new Refusal(fail('movedSince'));
      return edited(product, { locationId: before.locationId }, randomId(), now);
    },
    said: (changed) => message('relocated', changed.length, name),
  });
