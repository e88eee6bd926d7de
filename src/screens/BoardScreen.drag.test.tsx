import { setTimeout as sleep } from 'node:timers/promises';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle, scrollTo } from 'react-native-reanimated';

import { setAppState } from '../../test/appState';
import {
  BOTTOM_EDGE,
  buildTestTasks,
  createTitles,
  dragCard,
  getDockPoint,
  getMountedTitles,
  getRowPoint,
  holdAt,
  LAYOUT,
  renderBoard,
  RIGHT_EDGE,
  ROW_HEIGHT,
  scrollView,
  waitForSettledCard,
} from '../../test/boardDriver';
import { buildTestTag, buildTestTask } from '../../test/builders';
import { runFrames } from '../../test/frames';

jest.mock('expo-haptics');
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  scrollTo: jest.fn(),
}));

const HIDDEN = { includeHiddenElements: true };

const renderCards = (titles = ['A', 'B', 'C']) => renderBoard({ tasks: buildTestTasks(titles) });

/** Returns how far each cell of the board is from where React has put it. */
function getCellOffsets() {
  return screen.getAllByTestId('card-cell').map((cell) => {
    const { transform } = getAnimatedStyle(cell) as { transform: { translateY: number }[] };
    return Math.round(transform[0]!.translateY);
  });
}

beforeEach(() => jest.clearAllMocks());

it('reorders a card within its column', async () => {
  const app = await renderCards();

  await dragCard(getRowPoint('todo', 0), getRowPoint('todo', 2));

  expect(app.getColumnTitles('todo')).toEqual(['B', 'C', 'A']);
});

it('drops a card between two cards of another column', async () => {
  const tasks = [...buildTestTasks(['A']), ...buildTestTasks(['X', 'Y'], 'in_progress')];
  const app = await renderBoard({ tasks });

  await dragCard(getRowPoint('todo', 0), getRowPoint('in_progress', 1));

  expect(app.getColumnTitles('in_progress')).toEqual(['X', 'A', 'Y']);
});

it('puts a card that is dropped on a drop target at the top of that column', async () => {
  const tasks = [...buildTestTasks(['A']), ...buildTestTasks(['X'], 'blocked')];
  const app = await renderBoard({ tasks });

  await dragCard(getRowPoint('todo', 0), getDockPoint('blocked'));

  expect(app.getColumnTitles('blocked')).toEqual(['A', 'X']);
});

it('lifts a card with a haptic and shows the four drop targets', async () => {
  await renderCards();

  await holdAt(getRowPoint('todo', 1));

  expect(screen.getByTestId('dragged-card', HIDDEN)).toHaveTextContent(/^B/);
  expect(screen.getAllByTestId(/^drop-target-/, HIDDEN)).toHaveLength(4);
  expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
});

it('moves the neighbours aside', async () => {
  await renderCards();
  const finger = await holdAt(getRowPoint('todo', 0));

  await finger.moveTo(getRowPoint('todo', 1));

  await waitFor(() => expect(getCellOffsets()).toEqual([ROW_HEIGHT, -ROW_HEIGHT, 0]));
});

it('lifts nothing where there is no card', async () => {
  await renderCards();

  await holdAt(getRowPoint('todo', 5));

  expect(screen.queryByTestId('dragged-card', HIDDEN)).toBeNull();
});

it('lifts the card under the finger in a scrolled column', async () => {
  await renderCards(createTitles(50));
  await scrollView('card-list-todo', { y: 30 * ROW_HEIGHT });
  await runFrames();

  await holdAt(getRowPoint('todo', 1));

  expect(screen.getByTestId('dragged-card', HIDDEN)).toHaveTextContent(/^Card 32/);
});

it('keeps the hidden cards in order after a drop between filtered cards', async () => {
  const tasks = ['A', 'B', 'C', 'D', 'E'].map((title) =>
    buildTestTask({ title, tagIds: 'ACE'.includes(title) ? ['x'] : [] }),
  );
  const app = await renderBoard({ tasks, tags: [buildTestTag('x')] });
  await fireEvent.press(screen.getByRole('checkbox', { name: 'x' }));
  await app.waitForIdle();

  await dragCard(getRowPoint('todo', 2), getRowPoint('todo', 1));

  const titles = (await app.restart()).getColumnTitles('todo');
  expect(titles.filter((title) => 'ACE'.includes(title))).toEqual(['A', 'E', 'C']);
  expect(titles.filter((title) => title !== 'E')).toEqual(['A', 'B', 'C', 'D']);
});

it('confirms a drop on Done with a check and a success haptic', async () => {
  await renderCards();

  await dragCard(getRowPoint('todo', 0), getDockPoint('done'));

  expect(screen.getByTestId('done-check', HIDDEN)).toBeOnTheScreen();
  expect(Haptics.notificationAsync).toHaveBeenCalledWith(Haptics.NotificationFeedbackType.Success);
});

it('stays on the board after a drop, and Undo restores the position', async () => {
  const app = await renderCards();
  await dragCard(getRowPoint('todo', 1), getDockPoint('done'));
  expect(app.navigation.getCurrentRoute()?.name).toBe('Board');

  await fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  await app.waitForIdle();

  expect(app.getColumnTitles('todo')).toEqual(['A', 'B', 'C']);
  expect(getMountedTitles('done')).toEqual([]);
});

it('returns the card and shows an error when the move cannot be stored', async () => {
  const app = await renderCards();
  const driver = await app.services.openDatabase();
  await driver.exec(
    "CREATE TRIGGER reject_write BEFORE UPDATE ON tasks BEGIN SELECT RAISE(ABORT, 'rejected'); END",
  );

  await dragCard(getRowPoint('todo', 0), getRowPoint('in_progress', 0));

  expect(screen.getByText('That change couldn’t be saved. Please try again.')).toBeOnTheScreen();
  expect(getMountedTitles('todo')).toEqual(['A', 'B', 'C']);
  expect(getMountedTitles('in_progress')).toEqual([]);
});

describe('auto-scroll', () => {
  it('scrolls to a snap offset at the right edge, and drops at the current offset', async () => {
    const app = await renderCards();
    const finger = await holdAt(getRowPoint('todo', 0));

    await finger.moveTo(RIGHT_EDGE);
    await waitFor(() =>
      expect(scrollTo).toHaveBeenCalledWith(expect.anything(), LAYOUT.snapOffsets[1], 0, true),
    );
    await scrollView('board-scroll', { x: LAYOUT.snapOffsets[1] });
    await finger.release();

    expect(app.getColumnTitles('blocked')).toEqual(['A']);
  });

  it('scrolls at the bottom of 50 cards, and drops at the current offset', async () => {
    const app = await renderCards(createTitles(50));
    const getScrollY = () => jest.mocked(scrollTo).mock.lastCall?.[2] ?? 0;
    const finger = await holdAt(getRowPoint('todo', 0));

    await finger.moveTo(BOTTOM_EDGE);
    await waitFor(() => expect(getScrollY()).toBeGreaterThan(3 * ROW_HEIGHT));
    await finger.moveTo(getRowPoint('todo', 4));
    const expectedIndex = 4 + Math.round(getScrollY() / ROW_HEIGHT);
    await finger.release();

    expect(app.getColumnTitles('todo').indexOf('Card 1')).toBe(expectedIndex);
  });

  it('does not scroll for a card that is lifted at an edge and held still', async () => {
    await renderCards(createTitles(50));

    await holdAt(BOTTOM_EDGE);
    await act(() => sleep(500));

    expect(scrollTo).not.toHaveBeenCalled();
  });
});

describe('writes nothing', () => {
  let app: Awaited<ReturnType<typeof renderCards>>;
  let storedTasks: unknown;

  async function expectNoWrite() {
    await app.waitForIdle();
    expect(await app.getStoredTasks()).toEqual(storedTasks);
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  }

  beforeEach(async () => {
    app = await renderCards();
    storedTasks = await app.getStoredTasks();
  });

  it('when a quick swipe fails the long press', async () => {
    const gesture = createGestureController('card-drag');
    await runFrames(() => {
      gesture.begin({ ...getRowPoint('todo', 1) });
      gesture.fail({ translationY: -30 });
    });

    expect(screen.queryByTestId('card-menu')).toBeNull();
    await expectNoWrite();
  });

  it('when the card is dropped where it was', async () => {
    const start = getRowPoint('todo', 1);
    await dragCard(start, { x: start.x + 30, y: start.y + 30 });

    expect(screen.queryByTestId('card-menu')).toBeNull();
    await expectNoWrite();
  });

  it('when the card is dropped on the drop target of its own column', async () => {
    await dragCard(getRowPoint('todo', 1), getDockPoint('todo'));

    await expectNoWrite();
  });

  it('when the system cancels the gesture', async () => {
    const finger = await holdAt(getRowPoint('todo', 0));
    await finger.moveTo(getDockPoint('done'));
    await finger.cancel();

    await expectNoWrite();
  });

  it('when the app leaves the foreground, even if the finger lifts afterwards', async () => {
    const finger = await holdAt(getRowPoint('todo', 0));
    await finger.moveTo(getDockPoint('done'));
    await setAppState('background');
    await waitForSettledCard();
    await finger.release();

    await expectNoWrite();
  });
});

describe('the drag hint', () => {
  it('is gone for good after the first lift', async () => {
    const app = await renderCards();
    expect(screen.getByRole('button', { name: 'Got it' })).toBeOnTheScreen();

    await dragCard(getRowPoint('todo', 0), getRowPoint('todo', 1));
    await app.restart();

    expect(screen.queryByRole('button', { name: 'Got it' })).toBeNull();
  });

  it('is dismissed by its button', async () => {
    const app = await renderCards();

    await fireEvent.press(screen.getByRole('button', { name: 'Got it' }));
    await app.waitForIdle();

    expect(screen.queryByRole('button', { name: 'Got it' })).toBeNull();
  });
});
