import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { markProduct } from '@/services/products/marking';
import { useStore } from '@/services/state/store';
import { dismissToast } from '@/services/state/toasts';
import { nextToOpen } from '@/utils/matching/relatives';

/** @import { Mark } from '@/utils/product/states' */
/** @import { Product } from '@/utils/records/schema' */

/** Marks a product from its row. Used up offers in its toast what the product's page would. */
export function useMark() {
  const { navigate } = useNavigation();
  return useCallback(
    (/** @type {Product} */ product, /** @type {Mark} */ mark) => {
      if (mark !== 'usedUp') return markProduct(product.id, mark);
      const { products, today } = useStore.getState();
      const next = nextToOpen(products, product, today);
      function buyAgain() {
        dismissToast();
        navigate('Form', { againId: product.id });
      }
      return markProduct(
        product.id,
        mark,
        next
          ? { action: 'openNext', onPress: () => markProduct(next.id, 'inUse') }
          : { action: 'buyAgain', onPress: buyAgain },
      );
    },
    [navigate],
  );
}
