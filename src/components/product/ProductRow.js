import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';

import { radius, space } from '../../styles/tokens';
import { Tappable } from '../ui/Tappable';
import { ProductSummary } from './ProductSummary';

export const rowStyles = StyleSheet.create({
  card: { padding: space.md, borderRadius: radius.lg },
  slot: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});

export const ProductRow = memo(
  /**
   * @param {import('../ui/Tappable').TappableProps & {
   *   product: import('../../utils/schema').Product, onOpen: (id: string) => void,
   * }} props
   */
  function ProductRow({ product, onOpen, ...props }) {
    const { colors } = useTheme();
    return (
      <Tappable
        testID="product-row"
        style={[rowStyles.card, { backgroundColor: colors.surface }]}
        onPress={() => onOpen(product.id)}
        {...props}
      >
        <ProductSummary product={product} />
      </Tappable>
    );
  },
);
