import { useLocationName } from '@/components/product/useLocationName';
import { Badge } from '@/components/ui/Badge';
import { Card, Stack, Wrap } from '@/components/ui/layout';
import { Section } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { formatDay, formatShelfLife, formatVolume } from '@/utils/locale/display';
import { strings } from '@/utils/locale/en';
import { decidingField, paoEndOf } from '@/utils/product/expiry';

/** @import { Product } from '@/utils/records/schema' */

/** @typedef {[field: keyof typeof strings.fields, value: string | null | undefined]} Fact */

/** @param {{ title: string, facts: Fact[], deciding?: string | null }} props */
function Facts({ title, facts, deciding }) {
  const filled = facts.filter(([, value]) => value);
  if (filled.length === 0) return null;
  return (
    <Section title={title}>
      <Card gap="md">
        {filled.map(([field, value]) => (
          <Stack key={field} testID={`fact-${field}`}>
            <Wrap gap="sm">
              <Text preset="small" color="muted">
                {strings.fields[field]}
              </Text>
              {field === deciding && <Badge label={strings.detail.decides} tone="accent" />}
            </Wrap>
            <Text selectable>{value}</Text>
          </Stack>
        ))}
      </Card>
    </Section>
  );
}

/** @param {Product} product */
function describePao(product) {
  if (!product.paoMonths) return null;
  const months = strings.form.months(product.paoMonths);
  const end = paoEndOf(product);
  return end ? strings.detail.paoUntil(months, formatDay(end)) : months;
}

/**
 * Every filled field but the name, brand, shade and state, which head the screen.
 * @param {{ product: Product }} props
 */
export function ProductFacts({ product }) {
  const location = useLocationName(product);
  return (
    <>
      <Facts
        title={strings.detail.dates}
        deciding={decidingField(product)}
        facts={[
          ['shelfLifeDate', formatShelfLife(product)],
          ['madeDate', product.madeDate && formatDay(product.madeDate)],
          ['paoMonths', describePao(product)],
          ['openedDate', product.openedDate && formatDay(product.openedDate)],
        ]}
      />
      <Facts
        title={strings.detail.details}
        facts={[
          ['category', strings.categories[product.category]],
          ['texture', product.texture],
          ['volume', formatVolume(product)],
          ['locationId', location],
          ['barcode', product.barcode],
          ['notes', product.notes],
        ]}
      />
    </>
  );
}
