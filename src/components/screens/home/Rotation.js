import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { View } from 'react-native';
import { styled, useTheme } from 'styled-components/native';

import { useOpenProduct } from '@/components/product/hooks';
import { ProductPicture } from '@/components/product/ProductPicture';
import { Icon } from '@/components/ui/Icon';
import { Spread, Stack, Wrap } from '@/components/ui/layout';
import { Pop } from '@/components/ui/Pop';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/components/ui/useLocale';
import { setUsed } from '@/services/products/using';
import { useStore } from '@/services/state/store';
import { color } from '@/styles/themes';
import { radius, space } from '@/styles/tokens';
import { dotted, fullName } from '@/utils/locale/display';
import { wasUsedOn } from '@/utils/pace/uses';
import { tiersOn } from '@/utils/product/expiry';

export const TILES_ACROSS = 4;

const Tiles = styled(Wrap)`
  align-items: flex-start;
  row-gap: ${space.sm}px;
`;

const Target = styled(Tappable)`
  width: ${100 / TILES_ACROSS}%;
  align-items: center;
  gap: 2px;
  padding: 0 2px;
`;

const Ring = styled(View)`
  padding: 2px;
  border-width: 2px;
  border-radius: ${radius.pill}px;
`;

const Tick = styled(View)`
  position: absolute;
  top: -2px;
  right: -4px;
  padding: 3px;
  border-radius: ${radius.pill}px;
  background-color: ${color('accent')};
`;

const Tile = memo(
  /** @param {{ product: import('@/utils/records/schema').Product, today: string }} props */
  function Tile({ product, today }) {
    const { words } = useLocale();
    const { colors } = useTheme();
    const openProduct = useOpenProduct();
    const isUsed = wasUsedOn(product, today);
    const isExpired = tiersOn(today)(product) === 'expired';
    const remark = isExpired
      ? words.tiers.expired
      : product.state === 'unopened' && words.states.unopened;
    const open = () => openProduct(product.id);
    return (
      <Target
        testID="rotation-tile"
        role="checkbox"
        aria-checked={isUsed}
        aria-label={words.sheet.note(words.pace.usedToday, dotted(fullName(product), remark))}
        accessibilityActions={[{ name: 'longpress', label: words.pace.openPage }]}
        onAccessibilityAction={open}
        onLongPress={open}
        onPress={() => setUsed(product.id, today, !isUsed)}
      >
        <Pop isOn={isUsed} by={0.16}>
          <Ring style={{ borderColor: isUsed ? colors.accent : 'transparent' }}>
            <ProductPicture product={product} size={52} isRound />
            {isUsed && (
              <Tick>
                <Icon glyph={Check} color="onAccent" size={14} />
              </Tick>
            )}
          </Ring>
        </Pop>
        <Text preset="tag" color={isUsed ? 'accent' : 'text'} numberOfLines={1}>
          {product.shade ?? product.name}
        </Text>
        {remark && (
          <Text preset="figure" color={isExpired ? 'red' : 'muted'} align="center">
            {remark}
          </Text>
        )}
      </Target>
    );
  },
);

/**
 * What the user reaches for every day. Nothing until a product has been added to it.
 * @param {{ rotation: import('@/utils/records/schema').Product[] }} props
 */
export function Rotation({ rotation }) {
  const { words } = useLocale();
  const today = useStore((state) => state.today);
  if (rotation.length === 0) return null;
  const used = rotation.filter((product) => wasUsedOn(product, today)).length;
  return (
    <Stack gap="sm">
      <Spread gap="sm">
        <Text role="heading" aria-level={2} preset="heading">
          {words.fields.inRotation}
        </Text>
        <Text preset="small" color="muted">
          {used > 0 ? words.pace.usedCount(used) : words.pace.tapWhenUsed}
        </Text>
      </Spread>
      <Tiles>
        {rotation.map((product) => (
          <Tile key={product.id} product={product} today={today} />
        ))}
      </Tiles>
    </Stack>
  );
}
