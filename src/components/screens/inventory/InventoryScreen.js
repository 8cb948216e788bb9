import { useMemo } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { styled } from 'styled-components/native';

import { FilterBar } from './FilterBar';
import { ProductList } from './ProductList';
import { SearchField } from './SearchField';
import { showOnly, useInventoryQuery } from '../../../services/inventoryQuery';
import { useStore } from '../../../services/store';
import { space } from '../../../styles/tokens';
import { filterProducts, sortProducts } from '../../../utils/inventoryQuery';
import { strings } from '../../../utils/strings';
import { NoProducts } from '../../product/NoProducts';
import { Button } from '../../ui/Button';
import { Inset, Stack } from '../../ui/layout';
import { Message } from '../../ui/Message';
import { Page, PageTitle } from '../../ui/Page';
import { Text } from '../../ui/Text';

const Header = styled(Stack)`
  padding: ${space.lg}px 0 ${space.md}px;
`;

const noMatches = (
  <Message title={strings.inventory.noMatchesTitle} message={strings.inventory.noMatches}>
    <Button preset="secondary" label={strings.inventory.showAll} onPress={() => showOnly({})} />
  </Message>
);

export function InventoryScreen() {
  const products = useStore((state) => state.products);
  const today = useStore((state) => state.today);
  const query = useInventoryQuery();
  const sorted = useMemo(() => sortProducts(products, query.sort), [products, query.sort]);
  const shown = useMemo(() => filterProducts(sorted, query, today), [sorted, query, today]);

  if (products.length === 0) {
    return (
      <Page>
        <PageTitle title={strings.tabs.Inventory} />
        <NoProducts />
      </Page>
    );
  }
  return (
    <GestureHandlerRootView>
      <Header gap="sm">
        <Inset gap="md">
          <PageTitle title={strings.tabs.Inventory}>
            <Text aria-live="polite" preset="small" color="muted" maxFontSizeMultiplier={1.4}>
              {strings.inventory.count(shown.length, products.length)}
            </Text>
          </PageTitle>
          <SearchField />
        </Inset>
        <FilterBar />
      </Header>
      <ProductList products={shown} query={query} whenEmpty={noMatches} />
    </GestureHandlerRootView>
  );
}
