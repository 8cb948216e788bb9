import { useStore } from '../../../services/store';
import { TONES } from '../../../styles/themes';
import { tiersOn } from '../../../utils/expiry';
import { dotted, formatExpiry, formatTimeLeft } from '../../../utils/formats';
import { strings } from '../../../utils/strings';
import { CategoryIcon } from '../../product/CategoryIcon';
import { TIER_TONES, TierBadge } from '../../product/TierBadge';
import { Badge } from '../../ui/Badge';
import { Card, Divider, Fill, Row, Spread, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';

/** @param {{ product: import('../../../utils/schema').Product }} props */
export function ProductHero({ product }) {
  const today = useStore((state) => state.today);
  const tier = tiersOn(today)(product);
  const byline = dotted(product.brand, product.shade);
  return (
    <Card gap="lg">
      <Row gap="lg">
        <CategoryIcon category={product.category} size={64} />
        <Fill gap="xs">
          <Text role="heading" preset="title" selectable>
            {product.name}
          </Text>
          {byline ? <Text color="muted">{byline}</Text> : null}
          {tier && (
            <Row>
              <Badge label={strings.states[product.state]} tone="neutral" />
            </Row>
          )}
        </Fill>
      </Row>
      <Divider />
      <Stack gap="xs">
        <Spread gap="sm">
          <Text preset="title" color={TONES[TIER_TONES[tier ?? 'undated']].ink}>
            {tier ? formatTimeLeft(product, today) : strings.states[product.state]}
          </Text>
          {tier && tier !== 'undated' && <TierBadge tier={tier} />}
        </Spread>
        {tier && (
          <Text preset="small" color="muted">
            {formatExpiry(product, today)}
          </Text>
        )}
      </Stack>
    </Card>
  );
}
