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
}

/** Tracks the column in view, and scrolls on a tab re-tap, a new `filter` and a new width. */
export function useBoardScrolling(viewport: BoardViewport, filter: BoardFilter): BoardScrolling {
  const { scrollX, scrollRef, columns, isMotionReduced } = viewport;
  const { snapOffsets, width } = viewport.layout;
  const [pageIndex, setPageIndex] = useState(0);

  const scrollHandler = useAnimatedScrollHandler((event) => scrollX.set(event.contentOffset.x));
  const pagePosition = useDerivedValue(() => getPagePosition(scrollX.get(), snapOffsets));
  useAnimatedReaction(
    () => Math.round(pagePosition.get()),
    (index, previousIndex) => {
      if (index !== (previousIndex ?? 0)) scheduleOnRN(setPageIndex, index);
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
  useEffect(() => showFirstMatches(), [filter]);

  const realignPage = useEffectEvent(() => {
    scrollRef.current?.scrollTo({ x: snapOffsets[pageIndex], animated: false });
  });
  useEffect(() => realignPage(), [width]);

  return {
    pagePosition,
    pageIndex,
    scrollHandler,
    showColumn: (columnIndex) => scheduleOnUI(scrollToColumn, viewport, columnIndex),
  };
}
