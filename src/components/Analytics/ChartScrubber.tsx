import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { playSelectionHaptic } from '@/components/ui';

const ACTIVATION_DISTANCE = 8;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ChartScrubberProps extends Pick<ViewProps, 'style' | 'onLayout' | 'children'> {
  /** The spoken summary of the whole chart. */
  summary: string;
  /** The spoken value of the selected item. */
  valueText: string;
  itemCount: number;
  selectedIndex: number;
  /** Maps a touch position to an item. The result is clamped. */
  getIndexAt: (x: number) => number;
  onSelect: (index: number) => void;
}

/** Selects a chart's item by a tap, a horizontal drag or a screen reader's adjust gesture. */
export function ChartScrubber({
  summary,
  valueText,
  itemCount,
  selectedIndex,
  getIndexAt,
  onSelect,
  ...viewProps
}: ChartScrubberProps): ReactNode {
  const selectIndex = (index: number): void => {
    const clampedIndex = Math.min(Math.max(index, 0), itemCount - 1);
    if (clampedIndex === selectedIndex) return;
    playSelectionHaptic();
    onSelect(clampedIndex);
  };
  const selectAt = (x: number): void => selectIndex(getIndexAt(x));
  const handleTouch = ({ x }: { x: number }): void => {
    'worklet';
    scheduleOnRN(selectAt, x);
  };

  const pan = usePanGesture({
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: handleTouch,
    onUpdate: handleTouch,
  });
  const tap = useTapGesture({ maxDistance: ACTIVATION_DISTANCE, onActivate: handleTouch });
  const gesture = useCompetingGestures(pan, tap);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        {...viewProps}
        accessible
        accessibilityRole="adjustable"
        aria-label={summary}
        aria-valuetext={valueText}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
      />
    </GestureDetector>
  );
}
