import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useRef, type RefObject } from 'react';
import type { ScrollViewProps, TextInputInstance, ViewInstance } from 'react-native';

import { SPACING } from '@/constants/theme';

/** Room under the input for its frame and its error line. */
const INPUT_CLEARANCE = SPACING.xxl;

export type InputRef = RefObject<TextInputInstance | null>;

interface FocusedInputScroll {
  scrollRef: RefObject<BottomSheetScrollViewMethods | null>;
  /** For the view that holds all of the scrolling content. */
  bodyRef: RefObject<ViewInstance | null>;
  scrollProps: Pick<ScrollViewProps, 'onLayout' | 'onScroll' | 'onContentSizeChange'>;
  /** Takes a ref, because an `autoFocus` input can gain focus before its ref is attached. */
  setFocusedInput: (inputRef: InputRef) => void;
}

/**
 * Scrolls a sheet's focused input above the footer, which covers the last `footerHeight` points of
 * the scroll view. The library shrinks a tall sheet for the keyboard, but does not scroll it.
 */
export function useFocusedInputScroll(footerHeight: number): FocusedInputScroll {
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const bodyRef = useRef<ViewInstance>(null);
  const lastFocusedRef = useRef<InputRef>(null);
  const metricsRef = useRef({ viewportHeight: 0, contentHeight: 0, scrollY: 0 });

  function revealFocusedInput(): void {
    const input = lastFocusedRef.current?.current;
    if (!input?.isFocused() || !bodyRef.current) return;

    input.measureLayout(bodyRef.current, (_left, top, _width, height) => {
      const { viewportHeight, contentHeight, scrollY } = metricsRef.current;
      const requiredHeight = Math.min(top + height + INPUT_CLEARANCE + footerHeight, contentHeight);
      const y = requiredHeight - viewportHeight;
      if (viewportHeight > 0 && y > scrollY) scrollRef.current?.scrollTo({ y, animated: false });
    });
  }

  return {
    scrollRef,
    bodyRef,
    scrollProps: {
      onLayout: ({ nativeEvent }) => {
        metricsRef.current.viewportHeight = nativeEvent.layout.height;
        revealFocusedInput();
      },
      onContentSizeChange: (_width, height) => {
        metricsRef.current.contentHeight = height;
        revealFocusedInput();
      },
      onScroll: ({ nativeEvent }) => {
        metricsRef.current.scrollY = nativeEvent.contentOffset.y;
      },
    },
    setFocusedInput: (inputRef) => {
      lastFocusedRef.current = inputRef;
      revealFocusedInput();
    },
  };
}
