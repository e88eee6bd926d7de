import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyleHook, SLIDE, useTheme, type ColorName } from '@/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** The accessibility label. */
  label: string;
  color?: ColorName;
  /** Pass false in a recycled list cell, where a change can mean another item. */
  isAnimated?: boolean;
  /** Sets the width (`flex: 1` in a row) or another height. */
  style?: StyleProp<ViewStyle>;
}

/** A horizontal bar that slides to `progress`. */
export function ProgressBar({
  progress,
  label,
  color = 'accent',
  isAnimated = true,
  style,
}: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const percent = Math.round(Math.min(Math.max(progress || 0, 0), 1) * 100);
  const fillStyle = [styles.fill, { backgroundColor: colors[color] }];

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      {isAnimated ? (
        <AnimatedFill percent={percent} style={fillStyle} />
      ) : (
        <View style={[fillStyle, { width: `${percent}%` }]} />
      )}
    </View>
  );
}

interface AnimatedFillProps {
  percent: number;
  style: StyleProp<ViewStyle>;
}

function AnimatedFill({ percent, style }: AnimatedFillProps): ReactNode {
  const widthStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%` as const, SLIDE) }));
  return <Animated.View style={[style, widthStyle]} />;
}

const useStyles = createStyleHook(({ colors, radius }) => ({
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  fill: { height: '100%', borderRadius: radius.pill },
}));
