import { renderHook } from '@testing-library/react-native';

import { useFocusedInputScroll } from './useFocusedInputScroll';

const FOOTER_HEIGHT = 80;

/** Focuses a 46-point input at `top` in 900 points of content that all fit the viewport. */
async function focusInput({ top, isFocused = true }: { top: number; isFocused?: boolean }) {
  const { result } = await renderHook(() => useFocusedInputScroll(FOOTER_HEIGHT));
  const { scrollRef, bodyRef, scrollProps, setFocusedInput } = result.current;
  const scrollTo = jest.fn();
  const resizeViewport = (height: number) =>
    scrollProps.onLayout!({ nativeEvent: { layout: { height } } } as never);

  scrollRef.current = { scrollTo } as never;
  bodyRef.current = {} as never;
  scrollProps.onContentSizeChange!(390, 900);
  resizeViewport(900);
  const input = {
    isFocused: () => isFocused,
    measureLayout: (_body: unknown, onSuccess: (...frame: number[]) => void) =>
      onSuccess(0, top, 358, 46),
  };
  setFocusedInput({ current: input as never });

  return { scrollTo, resizeViewport, scrollProps };
}

it('scrolls the input above the footer when the keyboard shrinks the sheet', async () => {
  const { scrollTo, resizeViewport } = await focusInput({ top: 600 });
  resizeViewport(400);

  expect(scrollTo.mock.calls).toEqual([[{ y: 358, animated: false }]]);
});

it('stops at the end of the content', async () => {
  const { scrollTo, resizeViewport } = await focusInput({ top: 770 });
  resizeViewport(400);

  expect(scrollTo.mock.calls).toEqual([[{ y: 500, animated: false }]]);
});

it('does not scroll to an input that is already in view', async () => {
  const { scrollTo, resizeViewport, scrollProps } = await focusInput({ top: 600 });
  scrollProps.onScroll!({ nativeEvent: { contentOffset: { y: 450 } } } as never);
  resizeViewport(400);

  expect(scrollTo).not.toHaveBeenCalled();
});

it('does not scroll to an input that has lost focus', async () => {
  const { scrollTo, resizeViewport } = await focusInput({ top: 600, isFocused: false });
  resizeViewport(400);

  expect(scrollTo).not.toHaveBeenCalled();
});
