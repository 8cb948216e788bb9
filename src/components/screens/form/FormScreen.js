import { useState } from 'react';

import { ProductGone } from '@/components/product/ProductGone';
import { useStore } from '@/services/state/store';
import { findById } from '@/utils/records/collection';
import { ProductForm } from './ProductForm';

/** @param {import('@/components/navigation/routes').ScreenProps<'Form'>} props */
export function FormScreen({ route, navigation }) {
  const { id, barcode, resumed } = route.params ?? {};
  const stored = useStore((state) => findById(state.products, id));
  // The form follows the stored product, and outlives it: if it is deleted, her text stays.
  const [saved, setSaved] = useState(stored);
  if (stored && stored !== saved) setSaved(stored);
  if (id && !saved) return <ProductGone />;
  return (
    <ProductForm
      saved={saved}
      resumed={resumed}
      scanned={barcode}
      onSaved={(savedId) =>
        saved ? navigation.goBack() : navigation.replace('Product', { id: savedId })
      }
    />
  );
}
