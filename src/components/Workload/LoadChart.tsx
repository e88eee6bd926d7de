import { type ReactNode, useEffect, useState } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Line } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import { useDateFormatter, useNow } from '@/components/Clock/ClockContext';
import {
  ColorDot,
  playSelectionHaptic,
  PRIORITY_BAR_COLORS,
  PRIORITY_LABELS,
  Text,
} from '@/components/ui';
import { parseLocalDay } from '@/domain/dateFormat';
import { PRIORITIES } from '@/domain/task';
import { formatCount } from '@/domain/text';
import type { WorkloadReport } from '@/domain/workloadReport';
import { SLIDE, useTheme } from '@/theme';

import { PLOT_HEIGHT, SEGMENT_GAP, useLoadChartStyles } from './LoadChart.styles';

/** Keeps the full-day line inside the plot on a light week. */
const MIN_SCALE_IN_FULL_DAYS = 1.25;
/** Fourteen labels share the width. */
const MAX_LABEL_SCALE = 1.2;

interface LoadChartProps extends Pick<WorkloadReport, 'days' | 'fullDayLoad'> {
  selectedIndex: number | null;
  onSelect: (dayIndex: number | null) => void;
}

/** Fourteen bars are each narrower than a touch target, so the chart is one adjustable control. */
export function LoadChart({
  days,
  fullDayLoad,
  selectedIndex,
  onSelect,
}: LoadChartProps): ReactNode {
  const styles = useLoadChartStyles();
  const { colors } = useTheme();
  const formatter = useDateFormatter();
  const now = useNow();
  const [width, setWidth] = useState(0);

  const maxLoad = Math.max(fullDayLoad * MIN_SCALE_IN_FULL_DAYS, ...days.map(({ load }) => load));
  const getHeight = (load: number): number => (load / maxLoad) * PLOT_HEIGHT;
  const clampIndex = (index: number): number => Math.min(Math.max(index, 0), days.length - 1);

  const growth = useSharedValue(0);
  useEffect(() => growth.set(withTiming(1, SLIDE)), [growth]);
  const growthStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: growth.get() }] }));

  const toggleDayAt = (x: number): void => {
    const dayIndex = clampIndex(Math.floor((x / width) * days.length));
    playSelectionHaptic();
    onSelect(dayIndex === selectedIndex ? null : dayIndex);
  };

  const tap = useTapGesture({
    testID: 'load-chart-tap',
    onActivate: ({ x }) => {
      'worklet';
      scheduleOnRN(toggleDayAt, x);
    },
  });

  const handleAction = ({ nativeEvent }: AccessibilityActionEvent): void => {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    onSelect(selectedIndex === null ? 0 : clampIndex(selectedIndex + step));
  };

  const selectedDay = selectedIndex === null ? undefined : days[selectedIndex];
  const overloadedCount = days.filter(({ load }) => load > fullDayLoad).length;
  const valueText = selectedDay
    ? [
        formatter.formatRelativeDate(parseLocalDay(selectedDay.date), now),
        formatCount(selectedDay.taskIndexes.length, 'task'),
        `${Math.round((selectedDay.load / fullDayLoad) * 100)}% of a full day`,
      ].join(', ')
    : `${formatCount(overloadedCount, 'day')} overloaded`;

  return (
    <GestureDetector gesture={tap}>
      <View
        accessible
        // `role="slider"` sets no trait on iOS, so VoiceOver could not step through the days.
        accessibilityRole="adjustable"
        aria-label="Load per day"
        aria-valuetext={valueText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={handleAction}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.chart}
      >
        {days.map(({ date, load, loadByPriority }, dayIndex) => (
          <View key={date} style={[styles.day, dayIndex === selectedIndex && styles.selectedDay]}>
            <View style={styles.plot}>
              <Animated.View style={[styles.bar, growthStyle]}>
                {load === 0 && <View style={[styles.segment, styles.emptySegment]} />}
                {PRIORITIES.filter((priority) => loadByPriority[priority] > 0).map((priority) => (
                  <View
                    key={priority}
                    style={[
                      styles.segment,
                      {
                        height: Math.max(getHeight(loadByPriority[priority]) - SEGMENT_GAP, 0),
                        backgroundColor: colors[PRIORITY_BAR_COLORS[priority]],
                      },
                    ]}
                  />
                ))}
              </Animated.View>
            </View>
            <Text
              variant="caption"
              align="center"
              color={dayIndex === 0 ? 'primary' : 'textSecondary'}
              weight={dayIndex === 0 || load > fullDayLoad ? 'bold' : undefined}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
            >
              {formatter.formatNarrowWeekday(parseLocalDay(date))}
            </Text>
          </View>
        ))}
        <View style={[styles.fullDayLine, { top: PLOT_HEIGHT - getHeight(fullDayLoad) }]}>
          <DashedLine width={width} />
        </View>
      </View>
    </GestureDetector>
  );
}

function DashedLine({ width }: { width: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={width} height={2}>
      <Line x2={width} y1={1} y2={1} stroke={colors.textSecondary} strokeDasharray="3 3" />
    </Svg>
  );
}

export function LoadChartLegend(): ReactNode {
  const styles = useLoadChartStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.legend}>
      {PRIORITIES.map((priority) => (
        <View key={priority} style={styles.legendItem}>
          <ColorDot color={colors[PRIORITY_BAR_COLORS[priority]]} />
          <Text variant="caption" color="textSecondary">
            {PRIORITY_LABELS[priority]}
          </Text>
        </View>
      ))}
      <View style={styles.legendItem}>
        <DashedLine width={15} />
        <Text variant="caption" color="textSecondary">
          A full day
        </Text>
      </View>
    </View>
  );
}
