import { useEffect, type ReactNode } from 'react';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RADIUS } from '@/constants/theme';
import { createStyleHook, useTheme } from '@/theme';

const PULSE_MS = 800;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

/** A grey block in the shape of content that is loading. Put it in a `LoadingState`. */
export function Skeleton({
  width,
  height = 14,
  radius = RADIUS.chip,
  style,
}: SkeletonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.border }, style]}
    />
  );
}

interface LoadingStateProps {
  /** The accessibility label, such as "Loading tags". */
  label: string;
  /** `Skeleton` blocks. Defaults to three panels. */
  children?: ReactNode;
}

/** Pulses its skeletons and presents them to screen readers as one `progressbar`. */
export function LoadingState({ label, children }: LoadingStateProps): ReactNode {
  const styles = useStyles();
  const opacity = useSharedValue(0.9);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.4, { duration: PULSE_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      aria-busy
      style={[styles.container, pulseStyle]}
    >
      {children ??
        [0, 1, 2].map((index) => <Skeleton key={index} height={72} radius={RADIUS.panel} />)}
    </Animated.View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({ container: { gap: spacing.md } }));
