import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import { PressableScale, StatusIcon, Text } from '@/components/ui';
import type { VisibleColumn } from '@/domain/boardColumns';
import { COLUMN_COUNT } from '@/domain/boardLayout';
import { createStyleHook } from '@/theme';

import { getColumnLabel } from './ColumnHeader';

/** Four counts share one row, so they scale less than body text. */
const MAX_COUNT_SCALE = 1.2;

interface ColumnPagerProps {
  columns: VisibleColumn[];
  /** The fractional index of the column in view, which the highlight follows. */
  position: DerivedValue<number>;
  selectedIndex: number;
  onSelect: (columnIndex: number) => void;
}

function abbreviateCount(count: number): string {
  return count < 1000 ? String(count) : `${Math.floor(count / 1000)}k`;
}

/** Shows each column's count and jumps to a column. */
export function ColumnPager({
  columns,
  position,
  selectedIndex,
  onSelect,
}: ColumnPagerProps): ReactNode {
  const styles = useStyles();
  const tabWidth = useSharedValue(0);
  const highlightStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get() * tabWidth.get() }],
  }));

  return (
    <View style={styles.pager}>
      <View role="tablist" aria-label="Columns" style={styles.tabs}>
        <Animated.View
          testID="pager-highlight"
          onLayout={({ nativeEvent }) => tabWidth.set(nativeEvent.layout.width)}
          style={[styles.highlight, highlightStyle]}
        />
        {columns.map(({ status, taskCount }, columnIndex) => (
          <PressableScale
            key={status}
            role="tab"
            aria-label={getColumnLabel(status, taskCount)}
            aria-selected={columnIndex === selectedIndex}
            onPress={() => onSelect(columnIndex)}
            style={styles.tab}
          >
            <StatusIcon status={status} size={16} />
            <Text variant="label" weight="bold" maxFontSizeMultiplier={MAX_COUNT_SCALE} isTabular>
              {abbreviateCount(taskCount)}
            </Text>
          </PressableScale>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radius, shadows, sizes, spacing }) => ({
  pager: {
    flex: 1,
    padding: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.cardElevated,
    boxShadow: shadows.floating,
  },
  tabs: { flexDirection: 'row' },
  tab: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  highlight: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: `${100 / COLUMN_COUNT}%`,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryTint,
  },
}));
