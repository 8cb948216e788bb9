import { Card } from '@/components/ui/layout';
import { Section } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/components/ui/useLocale';
import { tallyOf } from '@/utils/insights/figures';
import { FigureRow } from './FigureLink';
import { Footnote, InNoMonth } from './Footnotes';

/** @param {import('./InsightsScreen').CardProps} props */
export function Waste({ ledger, period }) {
  const { words, format } = useLocale();
  const { measures, withUnpriced, noWaste, noNewWaste, wastedEarlier } = words.insights;
  const all = tallyOf(ledger, { measure: 'waste', period });
  const earlier = tallyOf(ledger, { measure: 'wastedEarlier', period });

  return (
    <Section title={measures.waste}>
      <Card gap="sm">
        <Text color={all.count > 0 ? 'muted' : 'green'}>
          {all.count > 0
            ? withUnpriced(all.count, all.unpriced)
            : earlier.count > 0
              ? noNewWaste
              : noWaste}
        </Text>
        {all.count > 0 &&
          /** @type {const} */ (['discarded', 'expired']).map((measure) => {
            const { figure, count, totals } = tallyOf(ledger, { measure, period });
            return (
              <FigureRow
                key={measure}
                figure={figure}
                label={measures[measure]}
                note={words.products(count)}
                values={totals.map(format.money)}
              />
            );
          })}
        <Footnote tally={earlier} label={measures.waste} text={wastedEarlier(earlier.count)} />
        <InNoMonth ledger={ledger} measure="waste" />
      </Card>
    </Section>
  );
}
