import { useState } from 'react';

import { useDefaultCurrency } from '@/components/product/hooks';
import { Chips } from '@/components/ui/Chips';
import { Card, Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/components/ui/useLocale';
import { productsBehind, tallyOf, totalsOf } from '@/utils/insights/figures';
import { chartedMonths } from '@/utils/insights/periods';
import { CategorySplit } from './CategorySplit';
import { FigureLink } from './FigureLink';
import { Footnote, InNoMonth } from './Footnotes';
import { MonthChart } from './MonthChart';
import { Total } from './Total';

/**
 * A total for each currency, and charts for one at a time.
 * @param {import('./InsightsScreen').CardProps} props
 */
export function Spending({ ledger, period }) {
  const { words, format } = useLocale();
  const usualCurrency = useDefaultCurrency();
  const [picked, setPicked] = useState('');

  const months = chartedMonths(period);
  const spent = tallyOf(ledger, { measure: 'spent', period });
  const undated = tallyOf(ledger, { measure: 'spentUndated', period });
  const charted = totalsOf(
    months.flatMap((month) => productsBehind(ledger, { measure: 'spent', period: month })),
  );
  const inView = [...spent.totals, ...charted].map(({ currency }) => currency);
  const currencies = [...new Set(inView)].sort(
    (a, b) => Number(b === usualCurrency) - Number(a === usualCurrency) || (a < b ? -1 : 1),
  );
  const paid = currencies.flatMap((code) => spent.totals.filter((one) => one.currency === code));
  const currency = currencies.includes(picked)
    ? picked
    : (paid[0]?.currency ?? currencies[0] ?? usualCurrency);
  const totals = paid.length > 0 ? paid : [{ minor: 0, currency: usualCurrency }];
  const label = words.insights.measures.spent;

  return (
    <>
      <Card gap="md">
        <Stack>
          <Text role="heading" aria-level={2} preset="label" color="muted">
            {label}
          </Text>
          {totals.map((total) => (
            <FigureLink
              key={total.currency}
              testID="spent"
              figure={{ ...spent.figure, currency: total.currency }}
              label={label}
              values={[format.money(total)]}
            >
              <Total preset="display">{format.money(total)}</Total>
            </FigureLink>
          ))}
          <Footnote tally={undated} label={label} text={words.insights.undated(undated.count)} />
          <InNoMonth ledger={ledger} measure="spent" />
        </Stack>
        {currencies.length > 1 && (
          <Chips
            label={words.insights.chartCurrency}
            options={currencies.map((code) => ({ value: code, label: code }))}
            value={currency}
            onChange={setPicked}
          />
        )}
        <MonthChart
          period={period}
          months={months.map((month) =>
            tallyOf(ledger, { measure: 'spent', period: month, currency }),
          )}
        />
      </Card>
      <CategorySplit ledger={ledger} period={period} currency={currency} />
    </>
  );
}
