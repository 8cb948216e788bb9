import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { styled } from 'styled-components/native';

import { ScreenToast } from '@/components/navigation/Toasts';
import { NoProducts } from '@/components/product/NoProducts';
import { Chip } from '@/components/ui/Chips';
import { GestureRoot } from '@/components/ui/GestureRoot';
import { Inset, Stack } from '@/components/ui/layout';
import { Page, PageTitle } from '@/components/ui/Page';
import { useLocale } from '@/components/ui/useLocale';
import { changeQuery, useInventoryQuery } from '@/services/state/inventoryQuery';
import { useStore } from '@/services/state/store';
import { space } from '@/styles/tokens';
import { SORTS } from '@/utils/inventory/sortOrders';
import { FilterBar } from './FilterBar';
import { ProductList } from './ProductList';
import { SearchField } from './SearchField';
import { SelectionBar } from './SelectionBar';

const Header = styled(Stack)`
  padding: ${space.lg}px 0 ${space.xs}px;
`;

export function InventoryScreen() {
  const { words } = useLocale();
  const isEmpty = useStore((state) => state.products.length === 0);
  if (isEmpty) {
    return (
      <>
        <Page>
          <PageTitle title={words.tabs.Inventory} />
          <NoProducts />
        </Page>
        <ScreenToast />
      </>
    );
  }
  return (
    <GestureRoot>
      <Header gap="sm">
        <Inset gap="md">
          <PageTitle title={words.tabs.Inventory}>
            <SortButton />
          </PageTitle>
          <SearchField />
        </Inset>
        <FilterBar />
      </Header>
      <ProductList />
      <ScreenToast />
      <SelectionBar />
    </GestureRoot>
  );
}

function SortButton() {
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
