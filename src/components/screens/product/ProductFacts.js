import { Badge } from '@/components/ui/Badge';
import { Card, Spread, Wrap } from '@/components/ui/layout';
import { Section } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/components/ui/useLocale';
import { useStore } from '@/services/state/store';
import { space } from '@/styles/tokens';
import { decidingField } from '@/utils/product/expiry';
import { factsOn } from '@/utils/product/fields';

const LINE = { columnGap: space.lg };

/**
 * One card of a product's filled fields.
 * @param {{ product: import('@/utils/records/schema').Product, card: import('@/utils/product/fields').Card, children?: import('react').ReactNode }} props
 */
export function ProductFacts({ product, card, children }) {
  const locale = useLocale();
  const { words } = locale;
  const locations = useStore((state) => state.locations);
  const facts = factsOn(card, product, { ...locale, locations });
  if (facts.length === 0 && !children) return null;
  return (
    <Section title={words.detail[card]}>
      <Card gap="md">
        {facts.map(({ field, text }) => (
          <Spread key={field} testID={`fact-${field}`} style={LINE}>
            <Wrap gap="sm">
              <Text preset="small" color="muted">
                {words.fields[field]}
              </Text>
              {field === decidingField(product) && (
                <Badge label={words.detail.decides} tone="accent" />
              )}
            </Wrap>
            <Text selectable>{text}</Text>
          </Spread>
        ))}
        {children}
      </Card>
    </Section>
  );
}
