import { View } from 'react-native';
import { styled, useTheme } from 'styled-components/native';

import { Card, Spread } from '@/components/ui/layout';
import { Section } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/components/ui/useLocale';
import { color } from '@/styles/themes';
import { radius, space } from '@/styles/tokens';
import { productsBehind } from '@/utils/insights/figures';
import { FigureLink } from './FigureLink';

const Bar = styled(View)`
  height: 8px;
  border-radius: ${radius.pill}px;
  background-color: ${color('sunken')};
`;

const Count = styled(FigureLink)`
  justify-content: center;
  gap: ${space.xs}px;
`;

/**
 * Counts of products, each as a bar against the largest.
 * @param {{
 *   title: string, ledger: import('@/utils/insights/ledger').Ledger,
 *   rows: { label: string, figure: import('@/utils/insights/figures').Figure, fill: import('@/styles/themes').ColorName }[],
 *   children?: import('react').ReactNode,
 * }} props
 */
export function CountBars({ title, ledger, rows, children }) {
  const { words } = useLocale();
  const { colors } = useTheme();
  const counts = rows.map(({ figure }) => productsBehind(ledger, figure).length);
  const most = Math.max(1, ...counts);
  return (
    <Section title={title}>
      <Card gap="sm">
        {rows.map(({ label, figure, fill }, index) => (
          <Count key={label} figure={figure} label={label} values={[words.products(counts[index])]}>
            <Spread gap="sm">
              <Text>{label}</Text>
              <Text preset="strong">{counts[index]}</Text>
            </Spread>
            <Bar>
              <Bar
                style={{ width: `${(100 * counts[index]) / most}%`, backgroundColor: colors[fill] }}
              />
            </Bar>
          </Count>
        ))}
        {children}
      </Card>
    </Section>
  );
}
