import { useNavigation } from '@react-navigation/native';

import { ProductPicture } from '@/components/product/ProductPicture';
import { TIER_TONES, TierBadge } from '@/components/product/TierBadge';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card, Divider, Fill, Row, Spread, Stack } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/components/ui/useLocale';
import { useStore } from '@/services/state/store';
import { TONES } from '@/styles/themes';
import { dotted } from '@/utils/locale/display';
import { lacksOpenedDate, sharePassed, tiersOn } from '@/utils/product/expiry';
import { mustReplace } from '@/utils/product/keeping';
import { photoIn } from '@/utils/product/photos';
import { statusOf } from '@/utils/product/states';
import { Keeping } from './Keeping';
import { PhotoLink } from './PhotoLinks';

/** @param {{ product: import('@/utils/records/schema').Product }} props */
export function ProductHero({ product }) {
  const { words, format } = useLocale();
  const { navigate } = useNavigation();
  const today = useStore((state) => state.today);
  const tier = tiersOn(today)(product);
  const share = tier && sharePassed(product, today);
  const { ink } = TONES[TIER_TONES[tier ?? 'undated']];
  const byline = dotted(product.brand, product.shade);
  return (
    <Card gap="lg">
      <Row gap="lg">
        {photoIn(product, 'photoPath') ? (
          <PhotoLink id={product.id} field="photoPath">
            <ProductPicture product={product} size={80} />
          </PhotoLink>
        ) : (
          <ProductPicture product={product} size={72} />
        )}
        <Fill gap="xs">
          <Text role="heading" preset="title" selectable>
            {product.name}
          </Text>
          {byline ? <Text color="muted">{byline}</Text> : null}
          <Row>
            <Badge
              label={words.states[statusOf(product)]}
              tone={product.state === 'usedUp' ? 'good' : 'neutral'}
            />
          </Row>
        </Fill>
      </Row>
      {tier && (
        <>
          <Divider />
          <Stack gap="sm">
            <Spread gap="sm">
              <Text preset="title" color={ink}>
                {format.timeLeft(product, today)}
              </Text>
              {share !== null && (tier !== 'expired' || mustReplace(product, words)) && (
                <TierBadge tier={tier} product={product} />
              )}
            </Spread>
            {share !== null && (
              <ProgressBar
                label={words.detail.passed(Math.round(100 * share))}
                share={share}
                ink={ink}
              />
            )}
            <Text preset="small" color="muted">
              {format.expiry(product, today)}
            </Text>
            <Keeping product={product} tier={tier} />
            {lacksOpenedDate(product) && (
              <Button
                preset="secondary"
                label={words.detail.whenOpened}
                onPress={() => navigate('Form', { id: product.id })}
              />
            )}
          </Stack>
        </>
      )}
    </Card>
  );
}
