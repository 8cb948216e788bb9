import { useState } from 'react';

import { useStore } from '../../../services/store';
import { findById } from '../../../utils/collection';
import { ProductGone } from '../ProductGone';
import { ProductForm } from './ProductForm';

/** @param {import('../../navigation/routes').ScreenProps<'Form'>} props */
export function FormScreen({ route, navigation }) {
  const { id, barcode } = route.params ?? {};
  // The product as it was when the form opened: what she has changed is measured against it.
  const [original] = useState(() => findById(useStore.getState().products, id));
  if (id && !original) return <ProductGone />;
  return (
    <ProductForm
      original={original}
      scanned={barcode}
      onSaved={(savedId) =>
        original ? navigation.goBack() : navigation.replace('Product', { id: savedId })
      }
    />
  );
}
