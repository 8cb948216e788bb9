import { useMemo } from 'react';

import { useLocale } from '@/components/ui/useLocale';
import { useInventoryQuery } from '@/services/state/inventoryQuery';
import { useStore } from '@/services/state/store';
import { filterProducts } from '@/utils/inventory/query';
import { sortProducts } from '@/utils/inventory/sortOrders';

/** The products that match Inventory's query, in its order. */
export function useResults() {
  const { words } = useLocale();
  const products = useStore((state) => state.products);
  const today = useStore((state) => state.today);
  const query = useInventoryQuery();
  const sorted = useMemo(
    () => sortProducts(products, query.sort, words.language),
    [products, query.sort, words],
  );
  return useMemo(
    () => ({ query, ...filterProducts(sorted, query, today, words) }),
    [sorted, query, today, words],
  );
}

export const useIsGrid = () => useStore(({ settings }) => settings.inventoryView === 'grid');
