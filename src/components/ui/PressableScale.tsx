import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { MOTION } from '@/constants/theme';
import { FADE, useMotion } from '@/theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_OPACITY = 0.75;
const DISABLED_OPACITY = 0.45;

export interface PressableScaleProps extends Omit<PressableProps, 'children' | 'style'> {
  /** Scale while pressed. Pass 1 for a full-width row, which only dims. */
  pressedScale?: number;
  /** Defaults to `disabled`. */
  isDimmed?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: shrinks and dims while pressed. `role` defaults to `button`. */
export function PressableScale({
  pressedScale = MOTION.pressScale,
  disabled,
  isDimmed,
  onPressIn,
  onPressOut,
  style,
  ...props
}: PressableScaleProps): ReactNode {
  const { isReduced } = useMotion();
  const pressProgress = useSharedValue(0);
  const scaleRange = isReduced ? 0 : 1 - pressedScale;
  const restingOpacity = (isDimmed ?? disabled) ? DISABLED_OPACITY : 1;

  const pressStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity * (1 - pressProgress.get() * (1 - PRESSED_OPACITY)),
    transform: [{ scale: 1 - pressProgress.get() * scaleRange }],
  }));

  return (
    <AnimatedPressable
      role="button"
      {...props}
      disabled={disabled}
      onPressIn={(event) => {
        pressProgress.set(withTiming(1, { ...FADE, duration: MOTION.fadeMs / 2 }));
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        pressProgress.set(withTiming(0, FADE));
        onPressOut?.(event);
      }}
      style={[style, pressStyle]}
    />
  );
}
