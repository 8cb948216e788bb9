import { styled } from 'styled-components/native';

import { MarkTile } from '@/components/product/MarkTile';
import { Wrap } from '@/components/ui/layout';
import { markProduct } from '@/services/products/marking';
import { canMark, NEXT_STATES } from '@/utils/product/states';

const Tiles = styled(Wrap)`
  align-items: stretch;
`;

/**
 * Each button keeps its place, so that the second half of a double tap cannot land on another one.
 * @param {{ product: import('@/utils/records/schema').Product }} props
 */
export function StateButtons({ product }) {
  return (
    <Tiles gap="sm">
      {NEXT_STATES.map((toState) => (
        <MarkTile
          key={toState}
          toState={toState}
          onPress={canMark(product, toState) ? () => markProduct(product.id, toState) : undefined}
        />
      ))}
    </Tiles>
  );
}
