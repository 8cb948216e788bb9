import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';

import { Chip } from '@/components/ui/Chips';
import { changeQuery, useInventoryQuery } from '@/services/state/inventoryQuery';
import { strings } from '@/utils/locale/en';

export function SortButton() {
  const sort = useInventoryQuery((query) => query.sort);
  const label = strings.inventory.sorts[sort];
  return (
    <Chip
      label={label}
      aria-label={strings.inventory.sortedBy(label)}
      glyph={ArrowUpDown}
      onPress={() => changeQuery({ sort: sort === 'name' ? 'expiry' : 'name' })}
    />
  );
}
