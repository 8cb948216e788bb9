import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { Keyboard } from 'react-native';
import { styled } from 'styled-components/native';

import { useOpenProduct } from '@/components/product/useOpenProduct';
import { renderListScroll } from '@/components/ui/listScroll';
import { TOAST_CLEARANCE } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useLocale } from '@/components/ui/useLocale';
import { useInventoryQuery } from '@/services/state/inventoryQuery';
import { useStore } from '@/services/state/store';
import { space } from '@/styles/tokens';
import { filterProducts } from '@/utils/inventory/query';
import { sortProducts } from '@/utils/inventory/sortOrders';
import { MoreMatches, NoMatches } from './ResultNotes';
import { SwipeRow } from './SwipeRow';

/** @import { FlashListRef } from '@shopify/flash-list' */
/** @import { Product } from '@/utils/records/schema' */

// About two rows. Every row that is drawn ahead is drawn again for each key typed into Search.
const DRAW_AHEAD = 200;
const CONTENT = { paddingBottom: TOAST_CLEARANCE };
// A row that moves after a swipe must not take the list with it.
const STAY_PUT = { disabled: true };

const Count = styled(Text)`
  padding: 0 ${space.lg}px ${space.sm}px;
`;

/** The products that match. Rows are recycled, so that scrolling sets up no new gestures. */
export function ProductList() {
  const { words } = useLocale();
  const products = useStore((state) => state.products);
  const today = useStore((state) => state.today);
  const query = useInventoryQuery();
  const sorted = useMemo(() => sortProducts(products, query.sort), [products, query.sort]);
  const { shown, hidden, isExact } = useMemo(
    () => filterProducts(sorted, query, today),
    [sorted, query, today],
  );

  const count =
    isExact || shown.length === 0
      ? words.inventory.count(shown.length, products.length)
      : words.inventory.closeMatches(shown.length);
  // The whole count changes with each product that is added, which is no news.
  useAnnouncement(shown.length < products.length || query.search ? count : null);

  const list = useRef(/** @type {FlashListRef<Product> | null} */ (null));
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  const openProduct = useOpenProduct();
  const renderItem = useCallback(
    (/** @type {{ item: Product }} */ { item }) => <SwipeRow product={item} onOpen={openProduct} />,
    [openProduct],
  );

  return (
    <FlashList
      ref={list}
      data={shown}
      renderItem={renderItem}
      renderScrollComponent={renderListScroll}
      drawDistance={DRAW_AHEAD}
      ListHeaderComponent={
        <>
          <Count aria-live="polite" preset="small" color="muted">
            {count}
          </Count>
          {shown.length > 0 && hidden > 0 && <MoreMatches hidden={hidden} />}
        </>
      }
      ListEmptyComponent={<NoMatches hidden={hidden} />}
      contentContainerStyle={CONTENT}
      maintainVisibleContentPosition={STAY_PUT}
      // Not keyboardDismissMode: a browser applies that to the jump to the top as she types, too.
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
    />
  );
}
