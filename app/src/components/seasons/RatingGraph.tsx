import type { RankEntry, RatingPoint, SeasonChoice } from '@certspar/core';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { theme } from '../../constants/theme';
import { ratingLine } from '../../utils/ratingLine';
import { recordOf, SEASON_NAMES } from '../../utils/seasonWording';
import { counted, grouped } from '../../utils/wording';
import AppText from '../AppText';
import Card from '../Card';
import Row from '../Row';

interface Props {
  entry: RankEntry;
  history: RatingPoint[];
  season: SeasonChoice;
}

const HEIGHT = 140;
/** Rating points kept clear above and below the line, so that a flat one has an axis too. */
const HEADROOM = 5;

const CHART_THEME = {
  background: theme.colors.card,
  plotBackground: theme.colors.card,
  grid: theme.colors.outline,
  mutedText: theme.colors.faint,
  series: [theme.colors.accent],
  typography: {
    axisLabelSize: theme.type.tab.fontSize,
    fontFamily: Platform.select({
      ios: 'System',
      android: 'sans-serif',
      default: 'Roboto, system-ui',
    }),
  },
};

export default function RatingGraph({ entry, history, season }: Props) {
  const [width, setWidth] = useState(0);
  const line = ratingLine(history);
  const ratings = line.map(({ rating }) => rating);
  const [lowest, highest] = [Math.min(...ratings), Math.max(...ratings)];
  const range = `lowest ${grouped(lowest)}, highest ${grouped(highest)}`;

  return (
    <Card style={styles.card}>
      <Row wrap justify="space-between" style={styles.heading}>
        <AppText variant="label">Rating {SEASON_NAMES[season].toLowerCase()}</AppText>
        <AppText variant="small" tone="soft">
          {recordOf(entry)}
        </AppText>
      </Row>
      <View
        testID="graph"
        style={styles.chart}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <LineChart
            accessibilityLabel={`Rating over ${counted(history.length, 'battle')}: ${range}`}
            data={line}
            xKey="step"
            series={[{ yKey: 'rating', strokeWidth: 2.5, area: true }]}
            width={width}
            height={HEIGHT}
            theme={CHART_THEME}
            areaFill={{ fromOpacity: 0.32, toOpacity: 0 }}
            yDomain={[lowest - HEADROOM, highest + HEADROOM]}
            formatYLabel={grouped}
            formatXLabel={(_, step) => line[step]?.label ?? ''}
            labelStrategy="show"
            showHorizontalGridLines
            showDots={false}
            selectedIndex={line.length - 1}
            activeDot={{ visible: true, radius: 5, fill: 'background', strokeWidth: 3 }}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The chart brings margins of its own.
  card: { gap: 0, paddingBottom: theme.space.sm, paddingHorizontal: 0 },
  heading: { paddingHorizontal: theme.space.lg, rowGap: 0 },
  chart: { height: HEIGHT, marginLeft: theme.space.xs },
});
