import { useLayoutEffect, useState } from 'react';

import { deleteProduct } from '../../../services/products';
import { useStore } from '../../../services/store';
import { size } from '../../../styles/tokens';
import { findById } from '../../../utils/collection';
import { strings } from '../../../utils/strings';
import { History } from '../../product/History';
import { StateButtons } from '../../product/StateButtons';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Stack } from '../../ui/layout';
import { Page, Section, TOAST_CLEARANCE } from '../../ui/Page';
import { ProductGone } from '../ProductGone';
import { ProductFacts } from './ProductFacts';
import { ProductHero } from './ProductHero';

/** @param {import('../../navigation/routes').ScreenProps<'Product'>} props */
export function ProductScreen({ route, navigation }) {
  const { id } = route.params;
  const stored = useStore((state) => findById(state.products, id));
  // Stays on screen while the screen slides away after Delete.
  const [deleted, setDeleted] = useState(/** @type {typeof stored} */ (undefined));
  const [isConfirming, setConfirming] = useState(false);
  const product = stored ?? deleted;
  const exists = Boolean(product);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () =>
        exists && (
          <Button
            preset="plain"
            label={strings.actions.edit}
            onPress={() => navigation.navigate('Form', { id })}
          />
        ),
    });
  }, [navigation, id, exists]);

  if (!product) return <ProductGone />;

  async function confirmDelete() {
    setConfirming(false);
    setDeleted(product);
    if ((await deleteProduct(id)).ok && navigation.isFocused()) navigation.goBack();
  }

  return (
    <Page clearance={size.tabBar + TOAST_CLEARANCE}>
      <Stack gap="md">
        <ProductHero product={product} />
        <StateButtons product={product} />
      </Stack>
      <ProductFacts product={product} />
      <Section title={strings.detail.history}>
        <History product={product} />
      </Section>
      <Button preset="danger" label={strings.actions.delete} onPress={() => setConfirming(true)} />
      {isConfirming && (
        <Dialog
          title={strings.detail.deleteTitle}
          message={strings.detail.deleteMessage(product.name)}
          confirm={{ label: strings.actions.delete, isDestructive: true, onPress: confirmDelete }}
          onCancel={() => setConfirming(false)}
        />
      )}
    </Page>
  );
}
