import { type ReactNode, type Ref, useState } from 'react';
import type { HostInstance, ViewProps } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { getRowShift } from '@/domain/boardDrag';
import { CARD_GAP, COLUMN_PADDING } from '@/domain/boardLayout';
import { createStyleHook, FIRM_SPRING, useMotion } from '@/theme';

import { type CellBinding, getNextBinding } from './cellBinding';
import { useColumn } from './ColumnContext';

/** The props that FlashList passes to its `CellRendererComponent`. */
interface CardCellProps extends Pick<ViewProps, 'onLayout' | 'children'> {
  ref?: Ref<HostInstance>;
  index: number;
  style: { top: number; width?: number };
}

/** Positions one row of a column, and animates its entrance, exit and every move. */
export function CardCell(props: CardCellProps): ReactNode {
  const { tasks } = useColumn();
  const row = { taskId: tasks[props.index]?.id, tasks, top: props.style.top };
  const [storedBinding, setStoredBinding] = useState<CellBinding>({ ...row, mountKey: 0 });
  const binding = getNextBinding(storedBinding, row);
  if (binding !== storedBinding) setStoredBinding(binding);

  return (
    <AnimatedCell key={binding.mountKey} {...props} taskId={row.taskId} anchorTop={binding.top} />
  );
}

interface AnimatedCellProps extends CardCellProps {
  taskId: string | undefined;
  /** The `top` that React renders. The distance to `style.top` is a transform. */
  anchorTop: number;
}

function AnimatedCell({
  ref,
  index,
  style: { top, width },
  taskId,
  anchorTop,
  onLayout,
  children,
}: AnimatedCellProps): ReactNode {
  const styles = useStyles();
  const { slideIn, fadeOut } = useMotion();
  const { columnIndex, enteringTaskIds, drag, isDragging, draggedIndex } = useColumn();
  const { card, slot } = drag;
  const isDragged = index === draggedIndex;
  const isEntering = taskId !== undefined && enteringTaskIds.has(taskId) && !isDragged;
  const translateY = useSharedValue(0);

  useAnimatedReaction(
    () => {
      if (!isDragging) return { taskId, offset: top - anchorTop };
      const currentSlot = slot.get();
      const dropSlot = currentSlot?.columnIndex === columnIndex ? currentSlot : null;
      // The hidden cell of the dragged card waits in its slot, ready to replace the overlay.
      if (isDragged) return { taskId, offset: (dropSlot?.top ?? top) - anchorTop };
      const shift = getRowShift(index, draggedIndex, dropSlot?.index ?? -1);
      return { taskId, offset: top - anchorTop + shift * (card.get()?.rowHeight ?? 0) };
    },
    (current, previous) => {
      if (current.offset === previous?.offset && current.taskId === previous.taskId) return;
      const isAnimated = !isDragged && current.taskId === previous?.taskId;
      translateY.set(isAnimated ? withSpring(current.offset, FIRM_SPRING) : current.offset);
    },
  );
  const positionStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translateY.get() }] }));

  return (
    <Animated.View
      ref={ref}
      testID="card-cell"
      exiting={fadeOut}
      onLayout={onLayout}
      style={[styles.cell, { top: anchorTop, width }, positionStyle]}
    >
      <Animated.View entering={isEntering ? slideIn : undefined} style={isDragged && styles.hidden}>
        {children}
      </Animated.View>
    </Animated.View>
  );
}

const useStyles = createStyleHook(() => ({
  cell: {
    position: 'absolute',
    left: 0,
    paddingHorizontal: COLUMN_PADDING,
    paddingBottom: CARD_GAP,
  },
  hidden: { opacity: 0 },
}));
