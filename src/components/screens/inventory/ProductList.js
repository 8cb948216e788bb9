import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useRef } from 'react';

import { SwipeRow } from './SwipeRow';
import { TOAST_CLEARANCE } from '../../ui/Page';

/** @import { Product } from '../../../utils/schema' */

const CONTENT = { paddingBottom: TOAST_CLEARANCE };
// A row that moves after a swipe must not take the list with it.
const STAY_PUT = { disabled: true };

/**
 * Rows are recycled, so that scrolling and typing set up no new gestures.
 * @param {{ products: Product[], query: object, whenEmpty: import('react').ReactElement }} props
 */
export function ProductList({ products, query, whenEmpty }) {
  const { navigate } = useNavigation();
  const list = useRef(
    /** @type {import('@shopify/flash-list').FlashListRef<Product> | null} */ (null),
  );

  useLayoutEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  const openProduct = useCallback(
    (/** @type {string} */ id) => navigate('Product', { id }),
    [navigate],
  );
  const renderItem = useCallback(
    (/** @type {{ item: Product }} */ { item }) => <SwipeRow product={item} onOpen={openProduct} />,
    [openProduct],
  );

  return (
    <FlashList
      ref={list}
      data={products}
      renderItem={renderItem}
      ListEmptyComponent={whenEmpty}
      contentContainerStyle={CONTENT}
      maintainVisibleContentPosition={STAY_PUT}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}
