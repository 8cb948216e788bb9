import Gift from 'lucide-react-native/icons/gift';
import { styled } from 'styled-components/native';

import { MarkTile } from '@/components/product/MarkTile';
import { Button } from '@/components/ui/Button';
import { Stack, Wrap } from '@/components/ui/layout';
import { useLocale } from '@/components/ui/useLocale';
import { markProduct } from '@/services/products/marking';
import { canMark, TILE_MARKS } from '@/utils/product/states';

const Tiles = styled(Wrap)`
  align-items: stretch;
`;

/**
 * Each button keeps its place, so that the second half of a double tap cannot land on another one.
 * @param {{ product: import('@/utils/records/schema').Product }} props
 */
export function StateButtons({ product }) {
  const { words } = useLocale();
  return (
    <Stack>
      <Tiles gap="sm">
        {TILE_MARKS.map((mark) => (
          <MarkTile
            key={mark}
            mark={mark}
            onPress={canMark(product, mark) ? () => markProduct(product.id, mark) : undefined}
          />
        ))}
      </Tiles>
      <Button
        preset="plain"
        glyph={Gift}
        label={words.marks.gaveAway}
        onPress={() => markProduct(product.id, 'gaveAway')}
      />
    </Stack>
  );
}
