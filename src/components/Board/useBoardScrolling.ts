import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import {
  type DerivedValue,
  type ScrollHandlerProcessed,
  useAnimatedReaction,
  useAnimatedScrollHandler,
  useDerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import type { BoardFilter } from '@/domain/boardFilter';
import { getPagePosition } from '@/domain/boardLayout';

import { type BoardViewport, scrollToColumn } from './useBoardViewport';

interface BoardScrolling {
  /** The fractional index of the column in view. */
  pagePosition: DerivedValue<number>;
  pageIndex: number;
  scrollHandler: ScrollHandlerProcessed;
  showColumn: (columnIndex: number) => void;
  /** Scrolls to `pageIndex`. Call it when the content is laid out, at first and after a rotation. */
  realignPage: () => void;
}

/** Tracks the column in view, and scrolls the lists to the top on a tab re-tap or a new `filter`. */
export function useBoardScrolling(
  viewport: BoardViewport,
  filter: BoardFilter,
  initialPageIndex: number,
): BoardScrolling {
  const { scrollX, scrollRef, columns, isMotionReduced } = viewport;
  const { snapOffsets, isPaged } = viewport.layout;
  const [pageIndex, setPageIndex] = useState(initialPageIndex);

  const scrollHandler = useAnimatedScrollHandler((event) => scrollX.set(event.contentOffset.x));
  const pagePosition = useDerivedValue(() => getPagePosition(scrollX.get(), snapOffsets));
  useAnimatedReaction(
    () => Math.round(pagePosition.get()),
    (index, previousIndex) => {
      if (previousIndex !== null && index !== previousIndex) scheduleOnRN(setPageIndex, index);
    },
  );

  const scrollListsToTop = (animated: boolean): void =>
    columns.forEach(({ listRef }) => listRef.current?.scrollToTop({ animated }));

  const tabTargetRef = useRef<{ scrollToTop: () => void }>(null);
  useImperativeHandle(tabTargetRef, () => ({
    scrollToTop: () => scrollListsToTop(!isMotionReduced),
  }));
  useScrollToTop(tabTargetRef);

  const showFirstMatches = useEffectEvent(() => scrollListsToTop(false));
  // Compared by value, because reloading the board creates an equal filter.
  const filterKey = JSON.stringify(filter);
  useEffect(() => showFirstMatches(), [filterKey]);

  return {
    pagePosition,
    pageIndex: isPaged ? pageIndex : 0,
    realignPage: () => {
      // The first column is at offset 0 at any width.
      if (pageIndex === 0) return;
      scrollRef.current?.scrollTo({ x: snapOffsets[pageIndex], animated: false });
    },
    scrollHandler,
    showColumn: (columnIndex) => scheduleOnUI(scrollToColumn, viewport, columnIndex),
  };
}
