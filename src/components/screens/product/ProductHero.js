import { ProductPicture } from '@/components/product/ProductPicture';
import { TIER_TONES, TierBadge } from '@/components/product/TierBadge';
import { Badge } from '@/components/ui/Badge';
import { Card, Divider, Fill, Row, Spread, Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/components/ui/useLocale';
import { useStore } from '@/services/state/store';
import { TONES } from '@/styles/themes';
import { dotted } from '@/utils/locale/display';
import { tiersOn } from '@/utils/product/expiry';
import { photoIn } from '@/utils/product/photos';
import { PhotoLink } from './PhotoLink';

/** @param {{ product: import('@/utils/records/schema').Product }} props */
export function ProductHero({ product }) {
  const { words, format } = useLocale();
  const today = useStore((state) => state.today);
  const tier = tiersOn(today)(product);
  const byline = dotted(product.brand, product.shade);
  return (
    <Card gap="lg">
      <Row gap="lg">
        {photoIn(product, 'photoPath') ? (
          <PhotoLink id={product.id} field="photoPath">
            <ProductPicture product={product} size={80} />
          </PhotoLink>
        ) : (
          <ProductPicture product={product} size={64} />
        )}
        <Fill gap="xs">
          <Text role="heading" preset="title" selectable>
            {product.name}
          </Text>
          {byline ? <Text color="muted">{byline}</Text> : null}
          {tier && (
            <Row>
              <Badge label={words.states[product.state]} tone="neutral" />
            </Row>
          )}
        </Fill>
      </Row>
      <Divider />
      <Stack gap="xs">
        <Spread gap="sm">
          <Text preset="title" color={TONES[TIER_TONES[tier ?? 'undated']].ink}>
            {tier ? format.timeLeft(product, today) : words.states[product.state]}
          </Text>
          {tier && tier !== 'undated' && <TierBadge tier={tier} />}
        </Spread>
        {tier && (
          <Text preset="small" color="muted">
            {format.expiry(product, today)}
          </Text>
        )}
      </Stack>
    </Card>
  );
}
