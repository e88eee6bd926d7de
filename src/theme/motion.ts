import {
  Easing,
  FadeIn,
  FadeInDown,
  FadeOut,
  LinearTransition,
  ReduceMotion,
  useReducedMotion,
  ZoomIn,
} from 'react-native-reanimated';

import { MOTION } from '@/constants/theme';

/** For `withSpring` on movement. Under Reduce Motion the value jumps to its target. */
export const SPRING = MOTION.spring;

/** A critically damped `SPRING`, for movement that must stay inside its container. */
export const FIRM_SPRING = { damping: 40, stiffness: 400, mass: 1 };

/** For `withTiming` on movement. Under Reduce Motion the value jumps to its target. */
export const SLIDE = { duration: MOTION.sheetMs, easing: Easing.out(Easing.cubic) };

/** For `withTiming` on opacity and colour. It also plays under Reduce Motion. */
export const FADE = { duration: MOTION.fadeMs, reduceMotion: ReduceMotion.Never };

/** A released swipe counts as the position that its velocity would reach after this time. */
export const PROJECTION_SECONDS = 0.1;

const fadeIn = FadeIn.duration(MOTION.fadeMs).reduceMotion(ReduceMotion.Never);
const fadeOut = FadeOut.duration(MOTION.fadeMs).reduceMotion(ReduceMotion.Never);

export interface MotionPresets {
  isReduced: boolean;
  /** `entering`: fades in. */
  fadeIn: FadeIn;
  /** `entering`: fades in while it rises. */
  slideIn: FadeIn | FadeInDown;
  /** `entering`: grows from its centre. */
  zoomIn: FadeIn | ZoomIn;
  /** `exiting`: fades out. */
  fadeOut: FadeOut;
  /** `layout`: moves to its new position. */
  reflow: LinearTransition | undefined;
}

const FULL_PRESETS: MotionPresets = {
  isReduced: false,
  fadeIn,
  slideIn: FadeInDown.duration(MOTION.sheetMs),
  zoomIn: ZoomIn.duration(MOTION.fadeMs),
  fadeOut,
  reflow: LinearTransition.duration(MOTION.sheetMs),
};

const REDUCED_PRESETS: MotionPresets = {
  isReduced: true,
  fadeIn,
  slideIn: fadeIn,
  zoomIn: fadeIn,
  fadeOut,
  reflow: undefined,
};

/** Returns layout animations for `Animated.View`. Reduce Motion turns movement into fades. */
export function useMotion(): MotionPresets {
  return useReducedMotion() ? REDUCED_PRESETS : FULL_PRESETS;
}
