import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Divider, playDropHaptic, playLiftHaptic, playSelectionHaptic } from '@/components/ui';
import { MOTION } from '@/constants/theme';
import { createStyleHook, FIRM_SPRING, SLIDE, useMotion } from '@/theme';

import { findDropIndex, getRowOffsets } from './reorderLayout';

/** The height of a one-line row with its divider, used until the row is measured. */
const ESTIMATED_ROW_HEIGHT = 49;

interface ReorderableListProps<Item> {
  items: readonly Item[];
  renderItem: (item: Item, index: number) => ReactNode;
  isEnabled: boolean;
  /** The dropped row keeps `toIndex` until the promise settles, and then follows `items`. */
  onMove: (id: string, toIndex: number) => Promise<unknown>;
}

interface Drag {
  id: string;
  toIndex: number;
}

/**
 * Rows that a long press lifts and a drag reorders. Rows are positioned by transform alone, so
 * rendering them in a new order after a drop moves nothing on screen.
 */
export function ReorderableList<Item extends { id: string }>({
  items,
  renderItem,
  isEnabled,
  onMove,
}: ReorderableListProps<Item>): ReactNode {
  const [heightsById, setHeightsById] = useState<Record<string, number>>({});
  const [drag, setDrag] = useState<Drag | null>(null);

  const getHeight = (id: string): number => heightsById[id] ?? ESTIMATED_ROW_HEIGHT;
  const ids = items.map(({ id }) => id);
  const otherIds = ids.filter((id) => id !== drag?.id);
  const displayedIds = drag
    ? [...otherIds.slice(0, drag.toIndex), drag.id, ...otherIds.slice(drag.toIndex)]
    : ids;
  const heights = ids.map(getHeight);
  const offsets = getRowOffsets(displayedIds.map(getHeight));
  const listHeight = offsets.at(-1) ?? 0;
  const listStyle = useAnimatedStyle(() => ({ height: withTiming(listHeight, SLIDE) }));

  async function dropRow(id: string, toIndex: number): Promise<void> {
    setDrag({ id, toIndex });
    if (toIndex !== ids.indexOf(id)) await onMove(id, toIndex);
    setDrag((current) => (current?.id === id ? null : current));
  }

  return (
    <Animated.View style={listStyle}>
      {items.map((item, index) => (
        <ReorderableRow
          key={item.id}
          id={item.id}
          index={index}
          heights={heights}
          restingOffset={offsets[displayedIds.indexOf(item.id)] ?? 0}
          isEnabled={isEnabled && items.length > 1}
          isDragged={drag?.id === item.id}
          onMeasure={(height) => setHeightsById((current) => ({ ...current, [item.id]: height }))}
          onHover={(toIndex) => setDrag({ id: item.id, toIndex })}
          onDrop={(toIndex) => void dropRow(item.id, toIndex)}
        >
          {renderItem(item, index)}
        </ReorderableRow>
      ))}
    </Animated.View>
  );
}

interface ReorderableRowProps {
  id: string;
  index: number;
  /** The heights of all rows, in their stored order. */
  heights: number[];
  restingOffset: number;
  isEnabled: boolean;
  isDragged: boolean;
  onMeasure: (height: number) => void;
  onHover: (toIndex: number) => void;
  onDrop: (toIndex: number) => void;
  children: ReactNode;
}

function ReorderableRow({
  id,
  index,
  heights,
  restingOffset,
  isEnabled,
  isDragged,
  onMeasure,
  onHover,
  onDrop,
  children,
}: ReorderableRowProps): ReactNode {
  const styles = useStyles();
  const motion = useMotion();
  const [isLifted, setIsLifted] = useState(false);
  const offset = useSharedValue(restingOffset);
  const hoveredIndex = useSharedValue(index);

  useEffect(() => {
    if (!isLifted) offset.set(withSpring(restingOffset, FIRM_SPRING));
  }, [isLifted, offset, restingOffset]);

  const liftRow = (): void => {
    playLiftHaptic();
    setIsLifted(true);
    onHover(index);
  };
  const hoverRow = (toIndex: number): void => {
    playSelectionHaptic();
    onHover(toIndex);
  };
  const releaseRow = (toIndex: number): void => {
    playDropHaptic();
    setIsLifted(false);
    onDrop(toIndex);
  };

  const drag = usePanGesture({
    testID: `reorder-${id}`,
    enabled: isEnabled,
    activateAfterLongPress: MOTION.longPressMs,
    onActivate: () => {
      'worklet';
      hoveredIndex.set(index);
      scheduleOnRN(liftRow);
    },
    onUpdate: (event) => {
      'worklet';
      const offsets = getRowOffsets(heights);
      const maxOffset = (offsets.at(-1) ?? 0) - (heights[index] ?? 0);
      const nextOffset = clamp((offsets[index] ?? 0) + event.translationY, 0, maxOffset);
      const toIndex = findDropIndex(heights, index, nextOffset);
      offset.set(nextOffset);
      if (toIndex === hoveredIndex.get()) return;
      hoveredIndex.set(toIndex);
      scheduleOnRN(hoverRow, toIndex);
    },
    onDeactivate: (event) => {
      'worklet';
      scheduleOnRN(releaseRow, event.canceled ? index : hoveredIndex.get());
    },
  });

  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  return (
    <Animated.View
      onLayout={({ nativeEvent }) => onMeasure(nativeEvent.layout.height)}
      style={[styles.row, isDragged && styles.draggedRow, offsetStyle]}
    >
      <Animated.View entering={motion.fadeIn}>
        <GestureDetector gesture={drag} touchAction="pan-y">
          <View>{children}</View>
        </GestureDetector>
        <Divider />
      </Animated.View>
      {isLifted && <View style={styles.liftedFrame} />}
    </Animated.View>
  );
}

const useStyles = createStyleHook(({ colors, radius, shadows }) => ({
  row: { position: 'absolute', top: 0, right: 0, left: 0, backgroundColor: colors.card },
  draggedRow: { zIndex: 1 },
  liftedFrame: {
    position: 'absolute',
    inset: 0,
    zIndex: 1,
    pointerEvents: 'none',
    borderRadius: radius.panel - 1,
    borderWidth: 1.5,
    borderColor: colors.primary,
    boxShadow: shadows.floating,
  },
}));
