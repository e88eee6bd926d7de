import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';

import { useDateFormatter } from '@/components/Clock/ClockContext';
import type { AnalyticsReport } from '@/domain/analytics';
import { formatCount } from '@/domain/text';
import { createStyleHook, useTheme } from '@/theme';

import { AxisLabel } from './AxisLabel';
import { ChartCard } from './ChartCard';
import { ChartScrubber } from './ChartScrubber';
import { describeCounts, getDayInstant, getPeakIndex } from './chartTexts';
import { useAnimatedNumber } from './useAnimatedNumber';
import { useLayoutWidth } from './useLayoutWidth';
import { useRangeSelection } from './useRangeSelection';

const CHART_HEIGHT = 64;
const BAR_WIDTH = 22;
/** A day without completions keeps a stub, so that the baseline stays visible. */
const MIN_BAR_HEIGHT = 3;

const AnimatedRect = Animated.createAnimatedComponent(Rect);

export function WeekdayCard({ report }: { report: AnalyticsReport }): ReactNode {
  const { weekdayCounts, completedCount, rangeDays } = report;
  const styles = useStyles();
  const formatter = useDateFormatter();
  const [width, measureWidth] = useLayoutWidth();
  const [selectedIndex, selectIndex] = useRangeSelection(rangeDays, getPeakIndex(weekdayCounts));

  const weekdays = weekdayCounts.map((day) => ({
    label: formatter.formatWeekday(getDayInstant(day)),
    count: day.count,
  }));
  const maxCount = Math.max(...weekdays.map(({ count }) => count));
  const selected = weekdays[selectedIndex] ?? { label: '', count: 0 };
  const selectedPercent = Math.round((100 * selected.count) / completedCount);

  return (
    <ChartCard title="By weekday" detail={`${selectedPercent}% on ${selected.label}`}>
      <ChartScrubber
        summary={`Completed by weekday. ${describeCounts(weekdays)}.`}
        valueText={`${selected.label}: ${formatCount(selected.count, 'task')}`}
        itemCount={weekdays.length}
        selectedIndex={selectedIndex}
        getIndexAt={(x) => Math.floor((x / width) * weekdays.length)}
        onSelect={selectIndex}
        onLayout={measureWidth}
        style={styles.chart}
      >
        {weekdays.map(({ label, count }, index) => {
          const isSelected = index === selectedIndex;
          const color = isSelected ? 'text' : 'textSecondary';
          return (
            <View key={index} style={styles.column}>
              <AxisLabel variant="chip" color={color} isTabular>
                {count.toLocaleString()}
              </AxisLabel>
              <WeekdayBar fraction={count / maxCount} isSelected={isSelected} />
              <AxisLabel color={color}>{label}</AxisLabel>
            </View>
          );
        })}
      </ChartScrubber>
    </ChartCard>
  );
}

function WeekdayBar({
  fraction,
  isSelected,
}: {
  fraction: number;
  isSelected: boolean;
}): ReactNode {
  const { colors, radius } = useTheme();
  const barHeight = useAnimatedNumber(Math.max(fraction * CHART_HEIGHT, MIN_BAR_HEIGHT));
  const barProps = useAnimatedProps(() => ({
    y: CHART_HEIGHT - barHeight.get(),
    height: barHeight.get(),
  }));

  return (
    <Svg width={BAR_WIDTH} height={CHART_HEIGHT}>
      <Rect width={BAR_WIDTH} height={CHART_HEIGHT} rx={radius.chip} fill={colors.control} />
      <AnimatedRect
        animatedProps={barProps}
        width={BAR_WIDTH}
        rx={radius.chip}
        fill={fraction > 0 ? colors.accent : colors.track}
        fillOpacity={isSelected ? 1 : 0.5}
      />
    </Svg>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  chart: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
}));
