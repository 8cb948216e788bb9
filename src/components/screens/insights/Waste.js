import { Card, Divider } from '@/components/ui/layout';
import { Section } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/components/ui/useLocale';
import { tallyOf } from '@/utils/insights/figures';
import { FigureLink, FigureRow } from './FigureLink';
import { Footnote, InNoMonth } from './Footnotes';
import { Total } from './Total';

/** @param {import('./InsightsScreen').CardProps} props */
export function Waste({ ledger, period }) {
  const { words, format } = useLocale();
  const { measures, withUnpriced, noWaste, noNewWaste, wastedEarlier } = words.insights;
  const all = tallyOf(ledger, { measure: 'waste', period });
  const earlier = tallyOf(ledger, { measure: 'wastedEarlier', period });
  const amounts = all.totals.map(format.money);
  const none = earlier.count > 0 ? noNewWaste : noWaste;
  const [headline, note] =
    amounts.length > 0
      ? [amounts, withUnpriced(all.count, all.unpriced)]
      : [[all.count > 0 ? words.products(all.count) : none]];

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
          {headline.map((line) => (
            <Total key={line} preset="title" color={all.count > 0 ? 'orange' : 'green'}>
              {line}
            </Total>
          ))}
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
        <Footnote tally={earlier} label={measures.waste} text={wastedEarlier(earlier.count)} />
        <InNoMonth ledger={ledger} measure="waste" />
      </Card>
    </Section>
  );
}
