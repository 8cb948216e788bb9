import Check from 'lucide-react-native/icons/check';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/components/ui/useLocale';
import { keepProducts, stopKeeping } from '@/services/products/keeping';
import { mustReplace } from '@/utils/product/keeping';

/**
 * For a product that is past its date: Still good, or why that is not offered.
 * @param {{ product: import('@/utils/records/schema').Product, tier: import('@/utils/product/expiry').Tier }} props
 */
export function Keeping({ product, tier }) {
  const { words, format } = useLocale();
  if (tier === 'kept')
    return (
      <>
        <Text preset="small">{words.review.keptUntil(format.day(String(product.keptUntil)))}</Text>
        <Button
          preset="plain"
          label={words.review.unkeep}
          onPress={() => stopKeeping(product.id)}
        />
      </>
    );
  if (tier !== 'expired') return null;
  if (mustReplace(product, words)) return <Text preset="small">{words.review.whyReplace}</Text>;
  return (
    <>
      <Text preset="small">{words.review.check}</Text>
      <Button glyph={Check} label={words.actions.keep} onPress={() => keepProducts([product.id])} />
    </>
  );
}
