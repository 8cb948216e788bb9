import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts/dist/BarChart';
import { styled, useTheme } from 'styled-components/native';

import { Row, Stack, Wrap } from '@/components/ui/layout';
import { Decoration } from '@/components/ui/pictures';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/components/ui/useLocale';
import { radius, space } from '@/styles/tokens';
import { amountOf } from '@/utils/insights/figures';
import { FigureLink } from './FigureLink';

/** @import { Tally } from '@/utils/insights/figures' */

const HEIGHT = 112;
// A month with nothing keeps its place as a stub.
const STUB = 0.03;
const BAR_SHARE = 0.62;
const MOST_NAMED_BARS = 6;
// The page's and the card's padding, until the chart has been measured.
const AROUND = 4 * space.lg;
const WIDEST_PAGE = 560;

/** @param {Tally} tally */
const indexOf = ({ figure }) => Number(figure.period?.slice(5)) - 1;

const Column = styled(Pressable)`
  flex: 1;
  justify-content: flex-end;
`;

const Tile = styled(FigureLink)`
  min-width: 33.3%;
  justify-content: center;
  padding: ${space.xs}px ${space.xs}px ${space.xs}px 0;
`;

const Bars = styled(View)`
  height: ${HEIGHT + space.xxl}px;
  overflow: hidden;
`;

/**
 * Spending in one currency as bars, and below them as figures.
 * @param {{ months: Tally[], period: import('@/utils/insights/periods').Period }} props
 */
export function MonthChart({ months, period }) {
  const { words, format } = useLocale();
  const { colors } = useTheme();
  const { navigate } = useNavigation();
  const window = useWindowDimensions();
  const [width, setWidth] = useState(Math.min(window.width, WIDEST_PAGE) - AROUND);
  const column = width / months.length;
  const most = Math.max(1, ...months.map((month) => amountOf(month).minor));
  const names = months.length > MOST_NAMED_BARS ? words.monthInitials : words.shortMonths;
  const listed = months.filter(({ count }) => count > 0);

  const bars = months.map((month) => {
    const share = amountOf(month).minor / most;
    const fill = month.figure.period?.startsWith(period) ? 'chartRose' : 'chartQuiet';
    return { value: Math.max(share, STUB), frontColor: colors[share > 0 ? fill : 'hairline'] };
  });

  return (
    <Stack gap="sm">
      <Bars
        testID="month-chart"
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
      >
        <Decoration>
          {/* Not initialSpacing, which a browser applies twice. */}
          <View style={{ marginLeft: (column * (1 - BAR_SHARE)) / 2 }}>
            <BarChart
              data={bars}
              maxValue={1}
              noOfSections={1}
              width={width}
              height={HEIGHT}
              barWidth={column * BAR_SHARE}
              spacing={column * (1 - BAR_SHARE)}
              initialSpacing={0}
              endSpacing={0}
              barBorderRadius={radius.sm}
              yAxisLabelWidth={0}
              yAxisThickness={0}
              xAxisThickness={0}
              hideYAxisText
              hideRules
              disablePress
              disableScroll
            />
          </View>
        </Decoration>
        {/* For a finger only: the bars are too narrow for anyone else, who has the list below. */}
        <Row
          aria-hidden
          importantForAccessibility="no-hide-descendants"
          style={[StyleSheet.absoluteFill, { alignItems: 'stretch' }]}
        >
          {months.map((month) => (
            <Column
              key={month.figure.period}
              tabIndex={-1}
              onPress={() => navigate('Figure', month.figure)}
            >
              <Text preset="tag" color="muted" align="center" maxFontSizeMultiplier={1.2}>
                {names[indexOf(month)]}
              </Text>
            </Column>
          ))}
        </Row>
      </Bars>
      <Wrap>
        {listed.map((month) => {
          const amount = format.money(amountOf(month));
          return (
            <Tile
              key={month.figure.period}
              figure={month.figure}
              label={format.period(month.figure.period ?? '')}
              values={[amount]}
            >
              <Text preset="tag" color="muted">
                {words.shortMonths[indexOf(month)]}
              </Text>
              <Text preset="label">{amount}</Text>
            </Tile>
          );
        })}
      </Wrap>
    </Stack>
  );
}
