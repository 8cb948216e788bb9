import { createContext, memo, use, useLayoutEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { styled } from 'styled-components/native';

import { MoveTile } from '@/components/product/MoveTile';
import { ProductRow, RowSlot } from '@/components/product/ProductRow';
import { Row } from '@/components/ui/layout';
import { useLocale } from '@/components/ui/useLocale';
import { markProduct } from '@/services/actions/products';
import { space } from '@/styles/tokens';
import { canMove, isActive } from '@/utils/product/states';

/** @import { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable' */
/** @import { Product } from '@/utils/records/schema' */

/** @typedef {{ product: Product, onOpen: (id: string) => void }} RowProps */

const SWIPE_MOVES = /** @type {const} */ (['inUse', 'usedUp', 'discarded']);
const ACTION_WIDTH = 84;

/** @param {Product} product */
const movesOf = (product) => SWIPE_MOVES.filter((move) => canMove(product, move));

// A swipeable is costly to render. The product passes it by through this context, so that a
// recycled row draws its new product and leaves the swipeable alone.
const RowContext = createContext(/** @type {RowProps & { isRevealed: boolean }} */ ({}));

function Front() {
  const { words } = useLocale();
  const { product, onOpen, isRevealed } = use(RowContext);
  const moves = movesOf(product);
  return (
    <ProductRow
      product={product}
      // With a mouse, the end of a swipe is also a click.
      onOpen={isRevealed ? () => {} : onOpen}
      accessibilityActions={moves.map((move) => ({ name: move, label: words.moves[move] }))}
      onAccessibilityAction={({ nativeEvent }) => {
        const move = moves.find((name) => name === nativeEvent.actionName);
        if (move) markProduct(product.id, move);
      }}
    />
  );
}

const Tiles = styled(Row)`
  flex: 1;
  align-items: stretch;
  padding-left: ${space.xs}px;
`;

function Actions() {
  const { product, isRevealed } = use(RowContext);
  const moves = movesOf(product);
  return (
    <View style={{ width: moves.length * ACTION_WIDTH }}>
      {isRevealed && (
        <Tiles gap="xs">
          {moves.map((move) => (
            <MoveTile key={move} move={move} onPress={() => markProduct(product.id, move)} />
          ))}
        </Tiles>
      )}
    </View>
  );
}

const Swipeable = memo(
  /** @param {{ ref: import('react').Ref<SwipeableMethods | null>, isEnabled: boolean, onReveal: (isRevealed: boolean) => void }} props */
  function Swipeable({ ref, isEnabled, onReveal }) {
    return (
      <ReanimatedSwipeable
        ref={ref}
        enabled={isEnabled}
        overshootRight={false}
        renderRightActions={() => <Actions />}
        onSwipeableOpenStartDrag={() => onReveal(true)}
        onSwipeableClose={() => onReveal(false)}
      >
        <Front />
      </ReanimatedSwipeable>
    );
  },
);

/** @param {RowProps} props */
export function SwipeRow({ product, onOpen }) {
  const swipeable = useRef(/** @type {SwipeableMethods | null} */ (null));
  const [isRevealed, setRevealed] = useState(false);

  // A swipe belongs to the product that it began on. When the row shows another, it snaps shut.
  useLayoutEffect(() => {
    if (!isRevealed) return;
    const methods = swipeable.current;
    return () => {
      setRevealed(false);
      methods?.reset();
      // reset() leaves the tap-to-close gesture on, which would compete with the row's own tap.
      methods?.close();
    };
  }, [isRevealed, product]);

  return (
    <RowSlot>
      <RowContext value={{ product, onOpen, isRevealed }}>
        <Swipeable ref={swipeable} isEnabled={isActive(product)} onReveal={setRevealed} />
      </RowContext>
    </RowSlot>
  );
}
