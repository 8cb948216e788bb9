import { createContext, memo, use, useCallback, useLayoutEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { MoveTile } from '@/components/product/MoveTile';
import { ProductRow, rowStyles } from '@/components/product/ProductRow';
import { useLocale } from '@/components/ui/useLocale';
import { markProduct } from '@/services/actions/products';
import { space } from '@/styles/tokens';
import { canMove } from '@/utils/product/states';

/** @import { ReactNode, Ref } from 'react' */
/** @import { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable' */
/** @import { Product } from '@/utils/records/schema' */

const SWIPE_MOVES = /** @type {const} */ (['inUse', 'usedUp', 'discarded']);
const ACTION_WIDTH = 84;

// A swipeable is costly to render. What it shows reaches it through this context, so that a
// recycled row draws its new product and leaves the swipeable alone.
const Parts = createContext(/** @type {{ row?: ReactNode, actions?: ReactNode }} */ ({}));
const RowPart = () => use(Parts).row;
const ActionsPart = () => use(Parts).actions;
const renderActions = () => <ActionsPart />;

const Swipeable = memo(
  /** @param {{ ref: Ref<SwipeableMethods | null>, isEnabled: boolean, onReveal: () => void, onHide: () => void }} props */
  function Swipeable({ ref, isEnabled, onReveal, onHide }) {
    return (
      <ReanimatedSwipeable
        ref={ref}
        enabled={isEnabled}
        overshootRight={false}
        renderRightActions={renderActions}
        onSwipeableOpenStartDrag={onReveal}
        onSwipeableClose={onHide}
      >
        <RowPart />
      </ReanimatedSwipeable>
    );
  },
);

/** @param {{ product: Product, onOpen: (id: string) => void }} props */
export function SwipeRow({ product, onOpen }) {
  const { words } = useLocale();
  const swipeable = useRef(/** @type {SwipeableMethods | null} */ (null));
  const [swipe, setSwipe] = useState(/** @type {{ product?: Product } | null} */ (null));
  const reveal = useCallback(() => setSwipe({}), []);
  const hide = useCallback(() => setSwipe(null), []);

  // A swipe belongs to the product that it began on. When the row shows another, it snaps shut.
  if (swipe && swipe.product !== product) setSwipe(swipe.product ? null : { product });
  const isRevealed = swipe !== null;
  useLayoutEffect(() => {
    if (!isRevealed) return;
    const methods = swipeable.current;
    return () => {
      methods?.reset();
      // reset() leaves the tap-to-close gesture on, which would compete with the row's own tap.
      methods?.close();
    };
  }, [isRevealed]);

  const moves = SWIPE_MOVES.filter((move) => canMove(product, move));
  const row = (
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
  const actions = (
    <View
      style={{
        width: moves.length * ACTION_WIDTH,
        flexDirection: 'row',
        gap: space.xs,
        paddingLeft: space.xs,
      }}
    >
      {isRevealed &&
        moves.map((move) => (
          <MoveTile key={move} move={move} onPress={() => markProduct(product.id, move)} />
        ))}
    </View>
  );

  return (
    <View style={rowStyles.slot}>
      <Parts value={{ row, actions }}>
        <Swipeable ref={swipeable} isEnabled={moves.length > 0} onReveal={reveal} onHide={hide} />
      </Parts>
    </View>
  );
}
