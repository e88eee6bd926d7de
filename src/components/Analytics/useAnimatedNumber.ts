import { useEffect } from 'react';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { SLIDE } from '@/theme';

const CHART_TRANSITION = { ...SLIDE, duration: 450 };

/** Returns a shared value that glides to each new `target`, or jumps under Reduce Motion. */
export function useAnimatedNumber(target: number): SharedValue<number> {
  const value = useSharedValue(target);
  useEffect(() => value.set(withTiming(target, CHART_TRANSITION)), [value, target]);
  return value;
}
