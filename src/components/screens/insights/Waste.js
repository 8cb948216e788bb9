import { Card, Divider } from '@/components/ui/layout';
import { Section } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/components/ui/useLocale';
import { tallyOf } from '@/utils/insights/figures';
import { FigureLink, FigureRow } from './FigureLink';

/** @param {import('./InsightsScreen').CardProps} props */
export function Waste({ ledger, period }) {
  const { words, format } = useLocale();
  const { measures, withUnpriced, noWaste } = words.insights;
  const all = tallyOf(ledger, { measure: 'waste', period });
  const amounts = all.totals.map(format.money);
  const [headline, note] =
    amounts.length > 0
      ? [amounts, withUnpriced(all.count, all.unpriced)]
      : [[all.count > 0 ? words.products(all.count) : noWaste]];

  return (
    <Section title={measures.waste}>
      <Card gap="sm">
        <FigureLink
          testID="waste"
          figure={all.figure}
          label={measures.waste}
          values={headline.concat(note ?? [])}
          style={{ justifyContent: 'center' }}
        >
          <Text preset="title" color={all.count > 0 ? 'orange' : 'green'}>
            {headline.join('\n')}
          </Text>
          {note && (
            <Text preset="small" color="muted">
              {note}
            </Text>
          )}
        </FigureLink>
        {all.count > 0 && <Divider />}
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
      </Card>
    </Section>
  );
}
