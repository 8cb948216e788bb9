import { watchSharing } from '@/services/data/sharing';
import { write } from '@/services/data/write';
import { randomId } from '@/services/device/ids';
import { reportFailure, showToast, showUndo } from '@/services/state/toasts';
import { changedFields, recorded, undone } from '@/utils/product/changes';
import { changeOf, existing } from '@/utils/records/batch';
import { asNeverChanged } from '@/utils/records/changeTimes';
import { fail, message, ok, Refusal } from '@/utils/result';

/** @import { Offer } from '@/services/state/toasts' */
/** @import { Change } from '@/utils/records/batch' */
/** @import { Product, ProductFields } from '@/utils/records/schema' */
/** @import { Failure, Message, Result } from '@/utils/result' */

/** @typedef {(product: Product, now: Date) => Product} Update */

/** @typedef {typeof showUndo} Announce Takes what was done and its Undo. Unless a screen has its own, a toast does. */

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
 *   along?: { ids: string[], update: Update, back: (before: Product) => Update },
 *   needed?: Change[], isSuccess?: boolean, offer?: Offer, endedId?: string, announce?: Announce,
 * }} how `along` is what else changes with them, and goes unsaid.
 */
export async function changeWithUndo(
  ids,
  { update, back, said, along, needed, announce = showUndo, ...toast },
) {
  const wasShared = watchSharing();
  /** @param {string} id */
  const ruleFor = (id) => (along?.ids.includes(id) ? along : null);
  const {
    result,
    changed: all,
    refusals,
  } = await changeEach(
    [...ids, ...(along?.ids ?? [])].map((id) => [id, ruleFor(id)?.update ?? update]),
    needed,
  );
  if (!result.ok) return reportFailure(result);
  const changed = all.filter(({ id }) => !ruleFor(id));
  if (changed.length === 0) {
    if (ids.length > 1) showToast(message('nothingChanged'));
    return ids.length > 1 ? result : reportFailure(refusals[0] ?? result);
  }

  /** @type {(before: Product) => Update} */
  const takingBack = (before) => (product, now) => {
    const next = (ruleFor(before.id)?.back ?? back)(before)(product, now);
    return next === product || wasShared() ? next : asNeverChanged(next, before);
  };

  async function undo() {
    const undoing = await changeEach(all.map((before) => [before.id, takingBack(before)]));
    if (!undoing.result.ok || undoing.refusals.length === 0) return undoing.result;
    return changed.length === 1
      ? undoing.refusals[0]
      : fail('partlyUndone', undoing.refusals.length);
  }
  announce(said(changed), undo, toast);
  return ok(null);
}

/**
 * For a change that is recorded as an event, which Undo then takes back.
 * @param {(product: Product, eventId: string, now: Date) => Product} change
 * @param {(before: Product, current: Product) => Partial<Product>} [alsoBack]
 * @returns {{ update: Update, back: (before: Product) => Update }}
 */
export function asEvent(change, alsoBack) {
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

/**
 * For a change of fields, which Undo puts back unless they have changed again.
 * @param {(product: Product) => Partial<ProductFields> | null} changeFor Null leaves the product as it is.
 * @returns {{ update: Update, back: (before: Product) => Update }}
 */
export function asFields(changeFor) {
  /** @type {Map<string, Partial<ProductFields>>} */
  const made = new Map();
  return {
    update(product, now) {
      const change = changedFields(product, changeFor(product) ?? {});
      made.set(product.id, change);
      return recorded(product, change, randomId(), now);
    },
    back: (before) => (product, now) => {
      const change = made.get(before.id) ?? {};
      if (Object.keys(changedFields(product, change)).length > 0)
        throw new Refusal(fail('changedSince'));
      const fields = /** @type {(keyof ProductFields)[]} */ (Object.keys(change));
      return recorded(
        product,
        Object.fromEntries(fields.map((field) => [field, before[field] ?? null])),
        randomId(),
        now,
      );
    },
  };
}
