import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';

import { Chip } from '@/components/ui/Chips';
import { useLocale } from '@/components/ui/useLocale';
import { changeQuery, useInventoryQuery } from '@/services/state/inventoryQuery';
import { SORTS } from '@/utils/inventory/sortOrders';

export function SortButton() {
  const { words } = useLocale();
  const sort = useInventoryQuery((query) => query.sort);
  const label = words.inventory.sorts[sort];
  return (
    <Chip
      label={label}
      aria-label={words.inventory.sortedBy(label)}
      glyph={ArrowUpDown}
      onPress={() => changeQuery({ sort: SORTS[(SORTS.indexOf(sort) + 1) % SORTS.length] })}
    />
  );
}
