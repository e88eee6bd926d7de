import { addDays } from 'date-fns/addDays';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useServices } from '@/components/App/ServicesContext';
import { useDateFormatter, useNow } from '@/components/Clock/ClockContext';
import { ListGroup, ListRow, Text } from '@/components/ui';
import { countDays, type DayRange, getBarPosition, type PlanSection } from '@/domain/planTimeline';
import { createStyleHook, SLIDE } from '@/theme';

import { formatDayRange } from './formatDayRange';

const TRACK_HEIGHT = 12;
/** From this text scale, each name goes above its bar and the axis has no middle label. */
const STACKING_FONT_SCALE = 1.3;
const MAX_INLINE_NAME_LENGTH = 10;

interface PlanTimelineProps {
  sections: readonly PlanSection[];
  range: DayRange;
  onChangeStart: (startDay: Date) => void;
}

/** One bar per dated phase on a shared axis, and the row that moves the whole plan. */
export function PlanTimeline({ sections, range, onChangeStart }: PlanTimelineProps): ReactNode {
  const styles = useStyles();
  const dateFormatter = useDateFormatter();
  const hasLargeText = useWindowDimensions().fontScale >= STACKING_FONT_SCALE;
  const phases = sections.flatMap(({ phaseName, color, range: phaseRange }) =>
    phaseName !== null && phaseRange ? [{ name: phaseName, color, phaseRange }] : [],
  );
  const isStacked = hasLargeText || phases.some(({ name }) => name.length > MAX_INLINE_NAME_LENGTH);

  const middleDay = addDays(range.start, Math.floor(countDays(range) / 2));
  const axisDays = hasLargeText ? [range.start, range.end] : [range.start, middleDay, range.end];
  const axisLabels = [...new Set(axisDays.map((day) => dateFormatter.formatMonthDay(day)))];

  return (
    <ListGroup>
      <View style={styles.chart}>
        {phases.map(({ name, color, phaseRange }) => (
          <View
            key={name}
            accessible
            role="img"
            aria-label={`${name}: ${formatDayRange(phaseRange, dateFormatter)}`}
            style={isStacked ? styles.stackedRow : styles.inlineRow}
          >
            <Text variant="caption" numberOfLines={1} style={!isStacked && styles.inlineName}>
              {name}
            </Text>
            <View style={[styles.track, !isStacked && styles.inlineTrack]}>
              <PhaseBar color={color} {...getBarPosition(phaseRange, range)} />
            </View>
          </View>
        ))}
        <View aria-hidden style={styles.inlineRow}>
          {!isStacked && <View style={styles.inlineName} />}
          <View style={styles.axis}>
            {axisLabels.map((label) => (
              <Text key={label} variant="caption" color="textSecondary">
                {label}
              </Text>
            ))}
          </View>
        </View>
      </View>
      <StartDateRow startDay={range.start} onChange={onChangeStart} />
    </ListGroup>
  );
}

interface PhaseBarProps {
  color: string;
  offset: number;
  length: number;
}

function PhaseBar({ color, offset, length }: PhaseBarProps): ReactNode {
  const styles = useStyles();
  const positionStyle = useAnimatedStyle(() => ({
    left: withTiming(`${offset * 100}%` as const, SLIDE),
    width: withTiming(`${length * 100}%` as const, SLIDE),
  }));
  return <Animated.View style={[styles.bar, { backgroundColor: color }, positionStyle]} />;
}

interface StartDateRowProps {
  startDay: Date;
  onChange: (startDay: Date) => void;
}

function StartDateRow({ startDay, onChange }: StartDateRowProps): ReactNode {
  const { DateTimePicker } = useServices();
  const now = useNow();
  const dateFormatter = useDateFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <ListRow
        icon="calendar-outline"
        title="Start date"
        value={dateFormatter.formatRelativeDate(startDay, now)}
        valueColor="primary"
        onPress={() => setIsPickerOpen(true)}
      />
      <DateTimePicker
        mode="date"
        title="Start date"
        isOpen={isPickerOpen}
        value={startDay}
        onConfirm={(date) => {
          setIsPickerOpen(false);
          onChange(date);
        }}
        onCancel={() => setIsPickerOpen(false)}
      />
    </>
  );
}

const useStyles = createStyleHook(({ colors, radius, spacing }) => ({
  chart: { gap: 10, padding: spacing.lg, paddingBottom: spacing.md },
  inlineRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stackedRow: { gap: spacing.xs },
  inlineName: { width: 72 },
  track: {
    height: TRACK_HEIGHT,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.control,
  },
  inlineTrack: { flex: 1 },
  bar: { height: TRACK_HEIGHT, minWidth: TRACK_HEIGHT, borderRadius: radius.pill },
  axis: { flex: 1, flexDirection: 'row', justifyContent: 'space-between' },
}));
