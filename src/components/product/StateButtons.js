import { styled } from 'styled-components/native';

import { markProduct } from '../../services/products';
import { canMove, isActive, MOVES } from '../../utils/states';
import { strings } from '../../utils/strings';
import { Wrap } from '../ui/layout';
import { Text } from '../ui/Text';
import { MoveTile } from './MoveTile';

const Tiles = styled(Wrap)`
  align-items: stretch;
`;

/**
 * Each move keeps its place, so that the second half of a double tap cannot land on another one.
 * @param {{ product: import('../../utils/schema').Product }} props
 */
export function StateButtons({ product }) {
  if (!isActive(product)) {
    return (
      <Text preset="small" color="muted" align="center">
        {strings.detail.finished}
      </Text>
    );
  }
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
