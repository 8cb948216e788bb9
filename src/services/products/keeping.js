import { useLocaleStore } from '@/services/state/locale';
import { useStore } from '@/services/state/store';
import { shadedName } from '@/utils/locale/display';
import { tiersOn } from '@/utils/product/expiry';
import { message } from '@/utils/result';
import { changeFor } from '@/utils/review/cards';
import { asFields, changeWithUndo } from './undoable';

/** @import { Answer } from '@/utils/review/cards' */

const contextNow = () => ({
  today: useStore.getState().today,
  vocabulary: useLocaleStore.getState().words,
});

/** @param {string[]} ids Those that have not expired, or that are to be replaced, stay as they are. */
export function keepProducts(ids) {
  const context = contextNow();
  const tierOf = tiersOn(context.today);
  return changeWithUndo(ids, {
    ...asFields((product) =>
      tierOf(product) === 'expired' ? changeFor({ kind: 'keep' }, product, context) : null,
    ),
    said: (changed) =>
      changed.length === 1
        ? message('kept', shadedName(changed[0]))
        : message('keptMany', changed.length),
  });
}

/**
 * @param {string[]} ids
 * @param {Answer | null} answer
 * @param {{ batchCode?: string | null, announce: import('./undoable').Announce }} more A code that was typed is kept with any answer.
 */
export function answerReview(ids, answer, { announce, ...typed }) {
  const context = contextNow();
  return changeWithUndo(ids, {
    ...asFields((product) => ({ ...typed, ...(answer && changeFor(answer, product, context)) })),
    said: (changed) => message('saved', shadedName(changed[0])),
    announce,
  });
}

/** @param {string} id */
export const stopKeeping = (id) =>
  changeWithUndo([id], {
    ...asFields(() => ({ keptUntil: null })),
    said: ([product]) => message('unkept', shadedName(product)),
  });
