import { memo } from 'react';
import { styled } from 'styled-components/native';

import { Button } from '@/components/ui/Button';
import { Fill, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useLocale } from '@/components/ui/useLocale';
import { changeQuery, useInventoryQuery } from '@/services/state/inventoryQuery';
import { select, stopSelecting, useSelection } from '@/services/state/selection';
import { useStore } from '@/services/state/store';
import { size, space } from '@/styles/tokens';
import { dotted } from '@/utils/locale/display';
import { isActive } from '@/utils/product/states';
import { useTicked } from './useTicked';

const Bar = styled(Row)`
  min-height: ${size.touch + space.xs}px;
  padding: 0 ${space.sm}px ${space.xs}px ${space.lg}px;
`;

const Link = styled(Button)`
  padding: 0 ${space.sm}px;
`;

// Apart from the count, so that a key typed into Search does not draw these again.
const Controls = memo(
  /** @param {{ canSelect: boolean }} props */
  function Controls({ canSelect }) {
    const { words } = useLocale();
    const isFinished = useInventoryQuery((query) => query.isFinished);
    const hasFinished = useStore(
      ({ products }) => products.length > 0 && !isActive(products[products.length - 1]),
    );
    return (
      <>
        {(hasFinished || isFinished) && (
          <Link
            preset="plain"
            label={isFinished ? words.inventory.owned : words.inventory.finished}
            onPress={() => changeQuery({ isFinished: !isFinished, state: null, tier: null })}
          />
        )}
        {canSelect && (
          <Link preset="plain" label={words.inventory.select} onPress={() => select([])} />
        )}
      </>
    );
  },
);

/**
 * How many match, and the ways to see the finished ones and to select.
 * @param {{ results: ReturnType<typeof import('./useResults').useResults> }} props
 */
export function ResultBar({ results: { query, shown, among, isExact } }) {
  const { words } = useLocale();
  const ids = useSelection((state) => state.ids);
  const { ticked, hidden } = useTicked(shown);
  const count =
    isExact || shown.length === 0
      ? words.inventory[query.isFinished ? 'countFinished' : 'count'](shown.length, among)
      : words.inventory.closeMatches(shown.length);
  // The whole count changes with each product that is added, which is not worth announcing.
  useAnnouncement(shown.length < among || query.search || query.isFinished ? count : null);
  const hasAll = ids !== null && ids.size > 0 && shown.every(({ id }) => ids.has(id));
  return (
    <Bar>
      <Fill>
        <Text aria-live="polite" preset={ids ? 'label' : 'small'} color={ids ? 'text' : 'muted'}>
          {ids
            ? dotted(
                words.inventory.selected(ticked.length),
                hidden.size > 0 && words.inventory.outOfView(hidden.size),
              )
            : count}
        </Text>
      </Fill>
      {ids ? (
        <>
          {shown.length > 0 && (
            <Link
              preset="plain"
              label={hasAll ? words.inventory.selectNone : words.inventory.selectAll}
              onPress={() => select(hasAll ? [] : [...ids, ...shown.map(({ id }) => id)])}
            />
          )}
          <Link preset="plain" label={words.actions.cancel} onPress={stopSelecting} />
        </>
      ) : (
        <Controls canSelect={shown.length > 0} />
      )}
    </Bar>
  );
}
