import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { StatusIcon, Text } from '@/components/ui';
import { DOCK_HEIGHT } from '@/domain/boardDrag';
import { BOARD_MARGIN } from '@/domain/boardLayout';
import { STATUS_LABELS, TASK_STATUSES, type TaskStatus } from '@/domain/task';
import { createStyleHook, FADE, useMotion } from '@/theme';

/** Four drop targets that replace the pager during a drag, so any column is one short move away. */
export function DropDock({ dockIndex }: { dockIndex: SharedValue<number> }): ReactNode {
  const styles = useStyles();
  const { fadeIn, fadeOut } = useMotion();
  return (
    <Animated.View aria-hidden entering={fadeIn} exiting={fadeOut} style={styles.dock}>
      {TASK_STATUSES.map((status) => (
        <DropTarget key={status} status={status} dockIndex={dockIndex} />
      ))}
    </Animated.View>
  );
}

interface DropTargetProps {
  status: TaskStatus;
  dockIndex: SharedValue<number>;
}

function DropTarget({ status, dockIndex }: DropTargetProps): ReactNode {
  const styles = useStyles();
  const columnIndex = TASK_STATUSES.indexOf(status);
  const highlightStyle = useAnimatedStyle(() => ({
    opacity: withTiming(dockIndex.get() === columnIndex ? 1 : 0, FADE),
  }));
  return (
    <View testID={`drop-target-${status}`} style={styles.target}>
      <Animated.View style={[styles.highlight, highlightStyle]} />
      <StatusIcon status={status} size={22} />
      <Text variant="micro" weight="bold" numberOfLines={1} maxFontSizeMultiplier={1}>
        {STATUS_LABELS[status]}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radius, shadows, spacing }) => ({
  dock: {
    position: 'absolute',
    left: BOARD_MARGIN,
    right: BOARD_MARGIN,
    bottom: spacing.md,
    height: DOCK_HEIGHT - spacing.md,
    flexDirection: 'row',
    gap: spacing.xs,
    padding: 6,
    borderRadius: radius.sheet,
    backgroundColor: colors.cardElevated,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  target: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radius.sheet - 6,
    backgroundColor: colors.control,
  },
  highlight: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.sheet - 6,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.primaryTint,
  },
}));
