import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useDateFormatter } from '@/components/Clock/ClockContext';
import { Badge, Text } from '@/components/ui';
import type { AnalyticsReport, DayCount } from '@/domain/analytics';
import { formatCount } from '@/domain/text';
import { createStyleHook } from '@/theme';

import { AxisLabel } from './AxisLabel';
import { ChartCard } from './ChartCard';
import { getAxisMax } from './chartGeometry';
import { ChartScrubber } from './ChartScrubber';
import {
  describeChange,
  describeTrend,
  formatChange,
  formatTrendDay,
  getDayInstant,
} from './chartTexts';
import { PLOT_HEIGHT, PLOT_INSET, TrendPlot } from './TrendPlot';
import { useLayoutWidth } from './useLayoutWidth';
import { useRangeSelection } from './useRangeSelection';

/** The width that a day needs for a label of its own, at the default text size. */
const MIN_LABELED_DAY_WIDTH = 35;

export function TrendCard({ report }: { report: AnalyticsReport }): ReactNode {
  const { history, trend, rangeDays } = report;
  const styles = useStyles();
  const formatter = useDateFormatter();
  const [width, measureWidth] = useLayoutWidth();
  const lastIndex = rangeDays - 1;
  const [selectedIndex, selectIndex] = useRangeSelection(rangeDays, lastIndex);

  const axisMax = getAxisMax(Math.max(...trend.map(({ count }) => count)));
  const dayWidth = (width - PLOT_INSET) / lastIndex;
  const selectedCount = trend[selectedIndex]?.count ?? 0;
  const selectedDay = formatTrendDay(trend, selectedIndex, formatter);

  return (
    <ChartCard title="Completed per day" detail={<ChangeBadge report={report} />}>
      <View>
        <View style={styles.chart}>
          <View aria-hidden style={styles.countAxis}>
            {[axisMax, axisMax / 2, 0].map((count, index) => (
              <AxisLabel key={index} isTabular align="right">
                {count.toLocaleString()}
              </AxisLabel>
            ))}
          </View>
          <ChartScrubber
            summary={describeTrend(report, formatter)}
            valueText={`${selectedDay}: ${formatCount(selectedCount, 'task')}`}
            itemCount={rangeDays}
            selectedIndex={selectedIndex}
            getIndexAt={(x) => Math.round(x / dayWidth)}
            onSelect={selectIndex}
            onLayout={measureWidth}
            style={styles.scrubber}
          >
            <TrendPlot
              counts={history.map(({ count }) => count)}
              rangeDays={rangeDays}
              axisMax={axisMax}
              width={width}
              selectedDaysAgo={lastIndex - selectedIndex}
              tooltip={
                <Text variant="chip" numberOfLines={1} style={styles.tooltipText}>
                  {selectedCount.toLocaleString()} · {selectedDay}
                </Text>
              }
            />
          </ChartScrubber>
        </View>
        <View aria-hidden style={[styles.dayAxis, { width }]}>
          <DayLabels trend={trend} dayWidth={dayWidth} />
        </View>
      </View>
    </ChartCard>
  );
}

function ChangeBadge({ report }: { report: AnalyticsReport }): ReactNode {
  const change = report.completedChange;
  const icon = change > 0 ? 'trending-up' : 'trending-down';
  return (
    <View accessible aria-label={describeChange(report)}>
      <Badge
        label={formatChange(change)}
        tone={change > 0 ? 'success' : 'neutral'}
        icon={change === 0 ? undefined : icon}
      />
    </View>
  );
}

/** Labels every day where they fit, otherwise the first, middle and last. */
function DayLabels({ trend, dayWidth }: { trend: DayCount[]; dayWidth: number }): ReactNode {
  const styles = useStyles();
  const formatter = useDateFormatter();
  const { fontScale } = useWindowDimensions();
  const lastIndex = trend.length - 1;

  if (dayWidth < MIN_LABELED_DAY_WIDTH * fontScale) {
    return [0, Math.round(lastIndex / 2), lastIndex].map((index) => (
      <AxisLabel key={index}>
        {index === lastIndex ? 'Today' : formatter.formatMonthDay(getDayInstant(trend[index]))}
      </AxisLabel>
    ));
  }
  return (
    <View style={[styles.weekdayLabels, { marginLeft: -dayWidth / 2 }]}>
      {trend.map((day, index) => (
        <AxisLabel key={day.date} align="center" style={{ width: dayWidth }}>
          {index === lastIndex ? 'Today' : formatter.formatWeekday(getDayInstant(day))}
        </AxisLabel>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, spacing }) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  countAxis: { height: PLOT_HEIGHT, justifyContent: 'space-between' },
  scrubber: { flex: 1 },
  tooltipText: { color: colors.card },
  dayAxis: {
    flexDirection: 'row',
    alignSelf: 'flex-end',
    justifyContent: 'space-between',
    marginTop: spacing.xxs,
  },
  weekdayLabels: { flexDirection: 'row' },
}));
