import type { FlashListRef } from '@shopify/flash-list';
import Animated, {
  type AnimatedRef,
  scrollTo,
  type SharedValue,
  useAnimatedRef,
  useSharedValue,
} from 'react-native-reanimated';

import { type BoardGeometry, type ColumnRows, EMPTY_ROWS } from '@/domain/boardDrag';
import type { BoardLayout } from '@/domain/boardLayout';
import type { Task } from '@/domain/task';
import { useMotion } from '@/theme';

export interface ColumnViewport {
  listRef: AnimatedRef<FlashListRef<Task>>;
  scrollY: SharedValue<number>;
  rows: SharedValue<ColumnRows>;
}

/** The board's measurements and scroll offsets, as the UI thread reads them. */
export interface BoardViewport {
  layout: BoardLayout;
  isMotionReduced: boolean;
  scrollRef: AnimatedRef<Animated.ScrollView>;
  scrollX: SharedValue<number>;
  height: SharedValue<number>;
  listTop: SharedValue<number>;
  columns: ColumnViewport[];
}

function useColumnViewport(): ColumnViewport {
  const listRef = useAnimatedRef<FlashListRef<Task>>();
  return { listRef, scrollY: useSharedValue(0), rows: useSharedValue(EMPTY_ROWS) };
}

export function useBoardViewport(layout: BoardLayout): BoardViewport {
  return {
    layout,
    isMotionReduced: useMotion().isReduced,
    scrollRef: useAnimatedRef<Animated.ScrollView>(),
    scrollX: useSharedValue(0),
    height: useSharedValue(0),
    listTop: useSharedValue(0),
    columns: [useColumnViewport(), useColumnViewport(), useColumnViewport(), useColumnViewport()],
  };
}

export function readGeometry(viewport: BoardViewport): BoardGeometry {
  'worklet';
  return {
    layout: viewport.layout,
    height: viewport.height.get(),
    listTop: viewport.listTop.get(),
    scrollX: viewport.scrollX.get(),
    columns: viewport.columns.map(({ rows, scrollY }) => ({
      rows: rows.get(),
      scrollY: scrollY.get(),
    })),
  };
}

/** Scrolls to a snap offset, so snapping has nothing to correct. Ignores an index past the ends. */
export function scrollToColumn(viewport: BoardViewport, columnIndex: number): void {
  'worklet';
  const offset = viewport.layout.snapOffsets[columnIndex];
  if (offset === undefined || offset === viewport.scrollX.get()) return;
  scrollTo(viewport.scrollRef, offset, 0, !viewport.isMotionReduced);
}
