import type { CDPSession, Locator, Page } from '@playwright/test';

const FRAME_MS = 16;
const LONG_PRESS_MS = 500;
const MOVE_STEP_COUNT = 12;

export interface Point {
  x: number;
  y: number;
}

/** A point in the viewport, or the centre of an element. */
export type TouchTarget = Point | Locator;

async function resolvePoint(target: TouchTarget): Promise<Point> {
  if ('x' in target) return target;
  const box = await target.boundingBox();
  if (!box) throw new Error(`target=${target} is not visible`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** One finger, driven through real touch events. */
export class Touch {
  private position: Point = { x: 0, y: 0 };

  constructor(
    private readonly page: Page,
    private readonly session: CDPSession,
  ) {}

  async press(target: TouchTarget): Promise<void> {
    this.position = await resolvePoint(target);
    await this.dispatchEvent('touchStart', [this.position]);
  }

  /** Presses for longer than a long press and keeps the finger down. */
  async hold(target: TouchTarget): Promise<void> {
    await this.press(target);
    await this.page.waitForTimeout(LONG_PRESS_MS);
  }

  async moveTo(target: TouchTarget, stepCount = MOVE_STEP_COUNT): Promise<void> {
    const start = this.position;
    const end = await resolvePoint(target);
    for (let step = 1; step <= stepCount; step++) {
      this.position = {
        x: start.x + ((end.x - start.x) * step) / stepCount,
        y: start.y + ((end.y - start.y) * step) / stepCount,
      };
      await this.dispatchEvent('touchMove', [this.position]);
      await this.page.waitForTimeout(FRAME_MS);
    }
  }

  release(): Promise<void> {
    return this.dispatchEvent('touchEnd', []);
  }

  /** Ends the touch as an incoming call would. */
  cancel(): Promise<void> {
    return this.dispatchEvent('touchCancel', []);
  }

  async longPress(target: TouchTarget): Promise<void> {
    await this.hold(target);
    await this.release();
  }

  /** Long-presses `source`, then moves to `destination`, which may appear only during the drag. */
  async drag(source: TouchTarget, destination: TouchTarget): Promise<void> {
    await this.hold(source);
    await this.moveTo(destination);
    await this.page.waitForTimeout(10 * FRAME_MS);
    await this.release();
  }

  /** Moves by `offset` without a long press. A negative `x` swipes left. */
  async swipe(target: TouchTarget, { x = 0, y = 0 }: Partial<Point>): Promise<void> {
    const start = await resolvePoint(target);
    const getPoint = (fraction: number): Point => ({
      x: start.x + x * fraction,
      y: start.y + y * fraction,
    });
    // The first move goes out with the press, so that a slow machine cannot make it a long press.
    this.position = getPoint(0.25);
    await Promise.all([
      this.dispatchEvent('touchStart', [start]),
      this.dispatchEvent('touchMove', [this.position]),
    ]);
    await this.moveTo(getPoint(1), MOVE_STEP_COUNT / 2);
    await this.release();
  }

  private async dispatchEvent(
    type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel',
    touchPoints: Point[],
  ): Promise<void> {
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
}
