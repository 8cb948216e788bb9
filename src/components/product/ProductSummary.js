import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useLocale } from '@/components/ui/useLocale';
import { useStore } from '@/services/state/store';
import { space } from '@/styles/tokens';
import { dotted } from '@/utils/locale/display';
import { tiersOn } from '@/utils/product/expiry';
import { ProductPicture } from './ProductPicture';
import { TierBadge } from './TierBadge';

// Plain styles: a list renders a screenful of these for every key typed into Search.
const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    marginTop: space.xs,
  },
});

/** @param {{ product: import('@/utils/records/schema').Product, aside?: string | null }} props */
export function ProductSummary({ product, aside }) {
  const { words, format } = useLocale();
  const today = useStore((state) => state.today);
  const tier = tiersOn(today)(product);
  return (
    <View style={styles.summary}>
      <ProductPicture product={product} />
      <View style={styles.words}>
        <Text preset="strong" color={tier ? 'text' : 'muted'} numberOfLines={2}>
          {product.name}
        </Text>
        <Text preset="small" color="muted" numberOfLines={2}>
          {dotted(product.brand, product.shade, words.states[product.state])}
        </Text>
        {tier && (
          <View style={styles.status}>
            <TierBadge tier={tier} />
            {tier !== 'undated' && (
              <Text preset="small" color={tier === 'expired' ? 'red' : 'text'}>
                {format.ifEstimated(format.timeLeft(product, today), product)}
              </Text>
            )}
          </View>
        )}
      </View>
      {aside ? <Text preset="label">{aside}</Text> : null}
    </View>
  );
}
