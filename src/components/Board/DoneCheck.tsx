import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { Icon } from '@/components/ui';
import { createStyleHook, FADE, SLIDE, SPRING } from '@/theme';

const CHECK_SIZE = 72;
const HOLD_MS = 380;
const RING_SCALE = 1.7;

/** A check that pops over the board and fades. It plays once, on mount: replay it with a `key`. */
export function DoneCheck(): ReactNode {
  const styles = useStyles();
  const opacity = useSharedValue(0);
  const scale = useSharedValue(0.4);
  const ringProgress = useSharedValue(0);

  useEffect(() => {
    const { reduceMotion } = FADE;
    const fadeOut = withDelay(HOLD_MS, withTiming(0, FADE), reduceMotion);
    opacity.set(withSequence(reduceMotion, withTiming(1, FADE), fadeOut));
    scale.set(withSpring(1, SPRING));
    ringProgress.set(withTiming(1, { ...SLIDE, duration: 2 * SLIDE.duration }));
  }, [opacity, scale, ringProgress]);

  const checkStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ scale: scale.get() }],
  }));
  const ringStyle = useAnimatedStyle(() => ({
    opacity: (1 - ringProgress.get()) / 2,
    transform: [{ scale: ringProgress.get() * RING_SCALE }],
  }));

  return (
    <View testID="done-check" aria-hidden style={styles.container}>
      <Animated.View style={[styles.circle, ringStyle]} />
      <Animated.View style={[styles.circle, styles.check, checkStyle]}>
        <Icon name="checkmark" size={42} color="onPrimary" />
      </Animated.View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radius, shadows }) => ({
  container: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  circle: {
    position: 'absolute',
    width: CHECK_SIZE,
    height: CHECK_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.success,
  },
  check: { alignItems: 'center', justifyContent: 'center', boxShadow: shadows.floating },
}));
