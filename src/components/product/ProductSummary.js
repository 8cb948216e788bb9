import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useLocale } from '@/components/ui/useLocale';
import { useStore } from '@/services/state/store';
import { space } from '@/styles/tokens';
import { dotted } from '@/utils/locale/display';
import { leftAtExpiry, WORTH_SAYING } from '@/utils/pace/forecast';
import { roughPercent } from '@/utils/pace/wording';
import { expiryOf, tiersOn } from '@/utils/product/expiry';
import { statusOf } from '@/utils/product/states';
import { useLocationName } from './hooks';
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

/**
 * @param {{ product: import('@/utils/records/schema').Product, aside?: import('react').ReactNode, note?: string | null, location?: string }} props
 *   `location` is for one that is not stored yet.
 */
export function ProductSummary({ product, aside, note, location: given }) {
  const { words, format } = useLocale();
  const today = useStore((state) => state.today);
  const tier = tiersOn(today)(product);
  const expiry = tier && expiryOf(product);
  const percentLeft = useStore(({ products }) => {
    const left = expiry ? leftAtExpiry(product, { products, today, vocabulary: words }) : 0;
    return left >= WORTH_SAYING ? roughPercent(left) : null;
  });
  const byline = dotted(product.brand, product.shade);
  const stored = useLocationName(product);
  const location = given ?? stored;
  return (
    <View style={styles.summary}>
      <ProductPicture product={product} />
      <View style={styles.words}>
        <Text preset="strong" color={tier ? 'text' : 'muted'} numberOfLines={2}>
          {product.name}
        </Text>
        {/* Never cut: the end of a shade may be all that tells it from the next. */}
        {byline ? <Text preset="small">{byline}</Text> : null}
        <View style={styles.status}>
          {tier && tier !== 'noDate' && <TierBadge tier={tier} product={product} />}
          {expiry && (
            <Text preset="small" color={tier === 'expired' ? 'red' : 'text'}>
              {tier === 'kept'
                ? format.expiry(product, today)
                : format.ifEstimated(format.span(expiry, today), product)}
            </Text>
          )}
          <Text preset="small" color="muted">
            {dotted(words.states[statusOf(product)], tier && location)}
          </Text>
        </View>
        {percentLeft && (
          <Text preset="small" color="orange">
            {words.pace.leftThen(percentLeft)}
          </Text>
        )}
        {product.rebuy === false && <Text preset="small">{words.rebuy.no}</Text>}
        {note ? <Text preset="small">{note}</Text> : null}
      </View>
      {typeof aside === 'string' ? <Text preset="label">{aside}</Text> : aside}
    </View>
  );
}
