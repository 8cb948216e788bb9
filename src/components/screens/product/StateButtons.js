import { styled } from 'styled-components/native';

import { MoveTile } from '@/components/product/MoveTile';
import { Wrap } from '@/components/ui/layout';
import { markProduct } from '@/services/products/marking';
import { canMove, MOVES } from '@/utils/product/states';

const Tiles = styled(Wrap)`
  align-items: stretch;
`;

/**
 * Each move keeps its place, so that the second half of a double tap cannot land on another one.
 * @param {{ product: import('@/utils/records/schema').Product }} props
 */
export function StateButtons({ product }) {
  return (
    <Tiles gap="sm">
      {MOVES.map((move) => (
        <MoveTile
          key={move}
          move={move}
          onPress={canMove(product, move) ? () => markProduct(product.id, move) : undefined}
        />
      ))}
    </Tiles>
  );
}
