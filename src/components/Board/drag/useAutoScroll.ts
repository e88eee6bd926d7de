import {
  type FrameInfo,
  scrollTo,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';

import { getColumnIndexAt, getEdgeDepth, getNextScrollY } from '@/domain/boardDrag';
import { getPagePosition } from '@/domain/boardLayout';

import { type BoardViewport, readGeometry, scrollToColumn } from '../useBoardViewport';
import { type DragState, updateDropTarget } from './dragState';

/** The time at a side edge before the first page turn, and between later ones. */
const FIRST_PAGE_DELAY_MS = 350;
const PAGE_INTERVAL_MS = 900;

/** Lets the pointer cross the bottom edge on its way to the dock without scrolling. */
const SCROLL_DELAY_MS = 250;
const ACCELERATION_MS = 1200;
const MIN_POINTS_PER_MS = 0.35;
const MAX_POINTS_PER_MS = 1.4;

/** Keeps one long frame from scrolling past rows that are not measured yet. */
const MAX_FRAME_MS = 50;

/** Scrolls while the pointer rests at an edge. It runs on every frame until its caller unmounts. */
export function useAutoScroll(viewport: BoardViewport, drag: DragState): void {
  const timeToPageMs = useSharedValue(FIRST_PAGE_DELAY_MS);
  const verticalEdgeMs = useSharedValue(0);

  const scrollAtEdges = ({ timeSincePreviousFrame }: FrameInfo): void => {
    'worklet';
    if (drag.phase.get() !== 'moving') return;
    const frameMs = Math.min(timeSincePreviousFrame ?? 0, MAX_FRAME_MS);
    const geometry = readGeometry(viewport);
    const pointer = drag.pointer.get();
    const depth = getEdgeDepth(pointer, geometry);

    timeToPageMs.set(depth.x === 0 ? FIRST_PAGE_DELAY_MS : timeToPageMs.get() - frameMs);
    if (timeToPageMs.get() <= 0) {
      const pageIndex = Math.round(getPagePosition(geometry.scrollX, geometry.layout.snapOffsets));
      scrollToColumn(viewport, pageIndex + Math.sign(depth.x));
      timeToPageMs.set(PAGE_INTERVAL_MS);
    }

    verticalEdgeMs.set(depth.y === 0 ? 0 : verticalEdgeMs.get() + frameMs);
    const columnIndex = getColumnIndexAt(pointer.x, geometry);
    const column = viewport.columns[columnIndex];
    if (column && verticalEdgeMs.get() > SCROLL_DELAY_MS) {
      const acceleration = Math.min((verticalEdgeMs.get() - SCROLL_DELAY_MS) / ACCELERATION_MS, 1);
      const speed = MIN_POINTS_PER_MS + (MAX_POINTS_PER_MS - MIN_POINTS_PER_MS) * acceleration;
      const scrollY = getNextScrollY(columnIndex, depth.y * speed * frameMs, geometry);
      if (scrollY !== column.scrollY.get()) {
        // The scroll event can arrive a frame later, and the drop target needs the offset now.
        column.scrollY.set(scrollY);
        scrollTo(column.listRef, 0, scrollY, false);
      }
    }

    updateDropTarget(drag, readGeometry(viewport), false);
  };

  useFrameCallback(scrollAtEdges);
}
