import { act } from '@testing-library/react-native';

const FRAME_COUNT = 10;

/** Resolves after the callbacks of every animation frame that was requested before the call. */
export function waitForNextFrame(): Promise<unknown> {
  return new Promise((resolve) => requestAnimationFrame(resolve));
}

/**
 * Runs `callback`, then several animation frames, in which sheets mount and worklets run.
 * It counts frames instead of milliseconds, so the result does not depend on the machine's load.
 */
export function runFrames(callback: () => void = () => {}): Promise<void> {
  return act(async () => {
    callback();
    for (let index = 0; index < FRAME_COUNT; index += 1) await waitForNextFrame();
  });
}
