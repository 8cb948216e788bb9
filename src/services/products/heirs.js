import { useLocaleStore } from '@/services/state/locale';
import { useStore } from '@/services/state/store';
import { heirsOf } from '@/utils/matching/relatives';
import { isActive } from '@/utils/product/states';
import { asFields } from './undoable';

/**
 * Puts into the rotation the backups of these products, which are about to end.
 * @param {string[]} ids
 */
export function handingOver(ids) {
  const { products, today } = useStore.getState();
  const ending = new Set(ids);
  const heirs = heirsOf(
    products,
    products.filter(({ id }) => ending.has(id)),
    today,
    useLocaleStore.getState().words,
  );
  return {
    ids: heirs.map(({ id }) => id),
    ...asFields((heir) => (isActive(heir) ? { inRotation: true } : null)),
  };
}
