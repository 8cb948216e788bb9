import { write } from '@/services/data/write';
import { tick } from '@/services/device/haptics';
import { useLocaleStore } from '@/services/state/locale';
import { useStore } from '@/services/state/store';
import { dismissToast, reportFailure, showUndo } from '@/services/state/toasts';
import { LIMITS } from '@/utils/limits';
import { shadedName } from '@/utils/locale/display';
import { rotationOf } from '@/utils/pace/rotation';
import { daysUsed, wasUsedOn, withUse } from '@/utils/pace/uses';
import { edited } from '@/utils/product/changes';
import { isActive } from '@/utils/product/states';
import { changeOf, existing } from '@/utils/records/batch';
import { findById } from '@/utils/records/collection';
import { fail, message, Refusal } from '@/utils/result';
import { asEvent, asFields, changeWithUndo } from './undoable';

/** @import { Day } from '@/utils/calendar/days' */

/** @type {Map<string, () => Promise<import('@/utils/result').Result<unknown>>>} The Undo of each use that opened a product, by product and day. */
const openings = new Map();

/**
 * Using what is sealed or idle opens it, which the user is told of and can undo.
 * @type {(id: string, day: Day) => ReturnType<typeof changeWithUndo>}
 */
function openByUse(id, day) {
  const opening = asEvent((product, eventId, now) => {
    if (!isActive(product)) throw new Refusal(fail('finished'));
    return edited(product, { state: 'inUse', openedDate: product.openedDate ?? day }, eventId, now);
  });
  return changeWithUndo([id], {
    update: (product, now) => withUse(opening.update(product, now), day, true, now),
    back: (before) => (product, now) =>
      withUse(opening.back(before)(product, now), day, wasUsedOn(before, day), now),
    said: ([product]) => message('marked', 'inUse', shadedName(product)),
    announce(said, undo) {
      openings.set(`${id} ${day}`, undo);
      showUndo(said, undo);
    },
  });
}

/**
 * Logs a day's use, or takes it back.
 * @type {(id: string, day: Day, isUsed: boolean) => Promise<import('@/utils/result').Result<unknown>>}
 */
export async function setUsed(id, day, isUsed) {
  const { products, today } = useStore.getState();
  const product = findById(products, id);
  if (isUsed && day > today) return reportFailure(fail('dateInFuture'));
  if (isUsed && day < (product?.openedDate ?? day)) return reportFailure(fail('usedBeforeOpened'));
  tick();
  if (isUsed && product?.state !== 'inUse') return openByUse(id, day);
  // Taking back the use that opened it closes it again, unless it has been used since.
  const close =
    !isUsed && product && daysUsed(product).pop() === day && openings.get(`${id} ${day}`);
  openings.delete(`${id} ${day}`);
  if (close && (await close()).ok) dismissToast();
  return reportFailure(
    await write([
      changeOf('product', id, (current, now) => withUse(existing(current), day, isUsed, now)),
    ]),
  );
}

/** @type {(id: string, isIn: boolean) => ReturnType<typeof changeWithUndo>} */
export async function setInRotation(id, isIn) {
  if (
    isIn &&
    rotationOf(useStore.getState().products, useLocaleStore.getState().words).length >=
      LIMITS.rotation
  )
    return reportFailure(fail('rotationFull', LIMITS.rotation));
  return changeWithUndo([id], {
    ...asFields((product) => ({ inRotation: (isIn && isActive(product)) || null })),
    said: ([product]) => message(isIn ? 'intoRotation' : 'outOfRotation', shadedName(product)),
  });
}

/** @type {(id: string, amountLeft: number | null) => ReturnType<typeof changeWithUndo>} */
export const noteAmount = (id, amountLeft) =>
  changeWithUndo([id], {
    ...asFields(() => ({ amountLeft, amountDate: amountLeft ? useStore.getState().today : null })),
    said: ([product]) => message('saved', shadedName(product)),
  });
