import { useMemo } from 'react';

import { useSelection } from '@/services/state/selection';
import { useStore } from '@/services/state/store';

/** @import { Product } from '@/utils/records/schema' */

/**
 * The ticked products, and those of them that the search or a filter now hides.
 * @param {Product[]} shown
 */
export function useTicked(shown) {
  const ids = useSelection((state) => state.ids);
  const products = useStore((state) => state.products);
  return useMemo(() => {
    if (!ids) return { ticked: [], hidden: new Set() };
    const ticked = products.filter(({ id }) => ids.has(id));
    const inView = new Set(shown);
    return { ticked, hidden: new Set(ticked.filter((product) => !inView.has(product))) };
  }, [ids, products, shown]);
}
