import { MOTION } from '@/constants/theme';

const STYLES = `
  [style*='touch-action'] { touch-action: manipulation !important; }
  * { scrollbar-width: none; -webkit-tap-highlight-color: transparent; }
  html, body { overscroll-behavior: none; }
  [data-testid='board-scroll'] { scroll-snap-type: x mandatory; }
  [data-testid='board-scroll'] > * > * { scroll-snap-align: center; }
  input, textarea { outline: none; }
  textarea { field-sizing: content; }

  /* A covered screen keeps its layout on a phone. Without one, a list would mount every row. */
  [aria-hidden='true'][style*='display: none'] { display: flex !important; }
  [aria-hidden='true'][style*='display: none'] * { visibility: hidden !important; }
`;

/** Whether `element` or an ancestor would scroll for a finger that moves by `deltaX`, `deltaY`. */
function canScroll(element: Element | null, deltaX: number, deltaY: number): boolean {
  if (!element) return false;
  const { overflowX, overflowY } = getComputedStyle(element);
  const [overflow, delta, offset, range] =
    Math.abs(deltaX) > Math.abs(deltaY)
      ? [overflowX, deltaX, element.scrollLeft, element.scrollWidth - element.clientWidth]
      : [overflowY, deltaY, element.scrollTop, element.scrollHeight - element.clientHeight];
  const hasRoom = delta > 0 ? offset > 0 : offset < range - 1;
  const isScrollable = overflow === 'auto' || overflow === 'scroll';
  return (isScrollable && hasRoom) || canScroll(element.parentElement, deltaX, deltaY);
}

/**
 * Divides touches between scrolling and gestures as a phone does. In a browser, a gesture detector
 * blocks all scrolling under it, and a scroll cancels every gesture. Here a touch scrolls unless it
 * began with a long press or nothing can scroll in its direction.
 */
export function emulateTouch(): void {
  document.head.insertAdjacentHTML('beforeend', `<style>${STYLES}</style>`);

  document.addEventListener(
    'touchstart',
    ({ target, touches: [start], timeStamp: startTime }) => {
      if (!start || !(target instanceof Element)) return;
      let isGesture: boolean | undefined;

      const handleMove = (event: Event): void => {
        const { clientX, clientY } = (event as TouchEvent).touches[0] ?? start;
        isGesture ??=
          event.timeStamp - startTime >= MOTION.longPressMs ||
          !canScroll(target, clientX - start.clientX, clientY - start.clientY);
        if (isGesture && event.cancelable) event.preventDefault();
      };

      // The listeners are on the target, which keeps receiving its touch after a list unmounts it.
      const controller = new AbortController();
      const options = { passive: false, signal: controller.signal };
      target.addEventListener('touchmove', handleMove, options);
      target.addEventListener('touchend', () => controller.abort(), options);
      target.addEventListener('touchcancel', () => controller.abort(), options);
    },
    { capture: true, passive: false },
  );

  // Focusing a field in a sheet that is still off screen makes a browser scroll the clipping view.
  document.addEventListener(
    'scroll',
    ({ target }) => {
      if (!(target instanceof HTMLDivElement) || target.scrollTop === 0) return;
      // A ScrollView with `scrollEnabled={false}` also clips, and has `touch-action: none`.
      const { overflowY, touchAction } = getComputedStyle(target);
      if (overflowY === 'hidden' && touchAction !== 'none') target.scrollTop = 0;
    },
    { capture: true },
  );

  document.addEventListener('contextmenu', (event) => {
    if (event.pointerType === 'touch') event.preventDefault();
  });
}
