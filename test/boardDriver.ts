import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import { DOCK_HEIGHT, type Point } from '@/domain/boardDrag';
import { getBoardLayout, getColumnLeft } from '@/domain/boardLayout';
import { TASK_STATUSES, type TaskStatus } from '@/domain/task';

import { buildTestTask } from './builders';
import type { TestOptions } from './createTestStore';
import { runFrames } from './frames';
import { renderApp, type RenderedApp } from './renderApp';

/** FlashList's Jest setup measures every row as 100 points and every list as 900. */
export const ROW_HEIGHT = 100;
const LIST_TOP = 52;
const BOARD_HEIGHT = LIST_TOP + 900;

export const LAYOUT = getBoardLayout(Dimensions.get('window').width, true);
export const RIGHT_EDGE = { x: LAYOUT.width - 5, y: 400 };
export const BOTTOM_EDGE = { x: 100, y: BOARD_HEIGHT - DOCK_HEIGHT - 2 };

export function buildTestTasks(titles: string[], status: TaskStatus = 'todo') {
  return titles.map((title) => buildTestTask({ title, status }));
}

export function createTitles(count: number): string[] {
  return Array.from({ length: count }, (_, index) => `Card ${index + 1}`);
}

/** Renders the app and reports the layout that a phone would. */
export async function renderBoard(options: TestOptions): Promise<RenderedApp> {
  const app = await renderApp(options);
  const reportLayout = (testID: string, layout: object) =>
    fireEvent(screen.getAllByTestId(testID)[0]!, 'layout', { nativeEvent: { layout } });
  await reportLayout('board', { height: BOARD_HEIGHT });
  await reportLayout('column-body', { y: LIST_TOP });
  return app;
}

export function getColumn(status: TaskStatus) {
  return within(screen.getByTestId(`column-${status}`));
}

export function getCard(title: string) {
  return screen.getByRole('button', { name: title });
}

/** Returns the titles of the mounted cards. Recycling makes their order arbitrary, so it is sorted. */
export function getMountedTitles(status: TaskStatus): string[] {
  const cards = getColumn(status).queryAllByTestId('task-card');
  return cards.map((card) => card.props['aria-label'] ?? card.props.accessibilityLabel).sort();
}

/** The centre of the row at `index`, while nothing is scrolled. */
export function getRowPoint(status: TaskStatus, index: number): Point {
  const left = getColumnLeft(TASK_STATUSES.indexOf(status), LAYOUT.columnWidth);
  return { x: left + LAYOUT.columnWidth / 2, y: LIST_TOP + (index + 0.5) * ROW_HEIGHT };
}

export function getDockPoint(status: TaskStatus): Point {
  const x = (LAYOUT.width * (TASK_STATUSES.indexOf(status) + 0.5)) / TASK_STATUSES.length;
  return { x, y: BOARD_HEIGHT - DOCK_HEIGHT / 2 };
}

export function scrollView(testID: string, contentOffset: Partial<Point>) {
  return fireEvent.scroll(screen.getByTestId(testID), {
    nativeEvent: { contentOffset: { x: 0, y: 0, ...contentOffset } },
  });
}

export function waitForSettledCard(): Promise<void> {
  return waitFor(() =>
    expect(screen.queryByTestId('dragged-card', { includeHiddenElements: true })).toBeNull(),
  );
}

/** Long-presses at `start` and keeps the finger down. */
export async function holdAt(start: Point) {
  const gesture = createGestureController('card-drag');
  await runFrames(() => {
    gesture.begin({ ...start });
    gesture.activate({ ...start });
  });
  const finish = async (callback: () => void) => {
    await runFrames(callback);
    await waitForSettledCard();
  };
  return {
    moveTo: ({ x, y }: Point) =>
      runFrames(() =>
        gesture.update({ x, y, translationX: x - start.x, translationY: y - start.y }),
      ),
    release: () => finish(() => gesture.end()),
    cancel: () => finish(() => gesture.cancel()),
  };
}

export async function dragCard(start: Point, end: Point): Promise<void> {
  const finger = await holdAt(start);
  await finger.moveTo(end);
  await finger.release();
}
