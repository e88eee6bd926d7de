import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { getAnimatedStyle, scrollTo } from 'react-native-reanimated';

import { DONE_PAGE_SIZE } from '@/constants/limits';
import { THEMES } from '@/constants/theme';
import { MINUTE_MS } from '@/constants/time';

import { setAppState } from '../../test/appState';
import {
  buildTestTasks,
  createTitles,
  getCard,
  getColumn,
  getMountedTitles,
  LAYOUT,
  ROW_HEIGHT,
  scrollView,
} from '../../test/boardDriver';
import { buildTestSubtasks, buildTestTag, buildTestTask } from '../../test/builders';
import { pressControl } from '../../test/controls';
import { runFrames } from '../../test/frames';
import { createPlatformServices, renderApp } from '../../test/renderApp';
import { setTimeZone } from '../../test/timeZone';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  scrollTo: jest.fn(),
}));

/** Starts the clock at `timestamp`. It keeps running, and a test can advance it. */
function startClockAt(timestamp: string) {
  jest.useFakeTimers({
    now: new Date(timestamp),
    advanceTimers: true,
    doNotFake: ['queueMicrotask'],
  });
}

afterEach(() => jest.useRealTimers());

describe('a card', () => {
  it('shows and announces its priority, tags, subtasks, dependencies and repeat', async () => {
    setTimeZone('UTC');
    startClockAt('2027-01-11T09:00:00Z');
    const task = buildTestTask({
      title: 'Launch',
      priority: 'high',
      tagIds: ['work'],
      dueAt: '2027-01-15T17:00:00.000Z',
      repeatFrequency: 'weekly',
      subtasks: buildTestSubtasks('Launch', ['a', 'b', 'c', 'd', 'e'], 2),
      dependsOn: ['X', 'Y', 'Z'],
    });
    const dependencies = [...buildTestTasks(['X', 'Y']), ...buildTestTasks(['Z'], 'done')];

    await renderApp({ tasks: [...dependencies, task], tags: [buildTestTag('work')] });

    for (const text of ['High', 'work', 'Fri, Jan 15', 'Waits on 2', '2/5']) {
      expect(getCard('Launch')).toHaveTextContent(text, { exact: false });
    }
    expect(getCard('Launch')).toHaveAccessibilityValue({
      text: 'High priority. Due: Fri, Jan 15. Repeats weekly. Waits on 2. 2 of 5 subtasks done. Tags: work',
    });
  });

  it('counts the tags beyond the first three', async () => {
    const tagIds = createTitles(10);

    await renderApp({ tasks: [buildTestTask({ tagIds })], tags: tagIds.map(buildTestTag) });

    expect(getColumn('todo').getByText('+7')).toBeOnTheScreen();
  });

  it('shows one tag when the names are long', async () => {
    const tagIds = ['cross-department initiatives', 'home'];

    await renderApp({ tasks: [buildTestTask({ tagIds })], tags: tagIds.map(buildTestTag) });

    expect(getColumn('todo').getByText('+1')).toBeOnTheScreen();
  });

  it('opens Task Detail', async () => {
    const app = await renderApp({ tasks: buildTestTasks(['A']) });

    await pressControl(app, 'button', 'A');

    expect(app.navigation.getCurrentRoute()).toMatchObject({
      name: 'TaskDetail',
      params: { taskId: 'A' },
    });
  });

  it('turns its due date red when it passes, with no reload', async () => {
    setTimeZone('UTC');
    startClockAt('2027-01-11T09:00:00Z');
    await renderApp({ tasks: [buildTestTask({ dueAt: '2027-01-11T09:01:00.000Z' })] });
    const { warning, danger } = THEMES.light.colors;
    expect(screen.getByText(/^Today, 9:01/)).toHaveStyle({ color: warning });

    await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));

    expect(screen.getByText(/^Today, 9:01/)).toHaveStyle({ color: danger });
    expect(screen.getByRole('button', { name: '1 overdue' })).toBeOnTheScreen();
  });

  it('shows 11:00 for noon in Toronto after the zone changes to Winnipeg', async () => {
    startClockAt('2027-01-11T14:00:00Z');
    const services = createPlatformServices();
    services.device.updateSettings({ timeZone: 'America/Toronto' });
    const tasks = [buildTestTask({ dueAt: '2027-01-11T17:00:00.000Z' })];
    const app = await renderApp({ services, tasks });
    expect(screen.getByText(/^Today, 12:00/)).toBeOnTheScreen();

    await setAppState('background');
    services.device.updateSettings({ timeZone: 'America/Winnipeg' });
    await setAppState('active');
    await app.waitForIdle();

    expect(screen.getByText(/^Today, 11:00/)).toBeOnTheScreen();
  });
});

describe('filters', () => {
  function renderFilterableBoard() {
    setTimeZone('UTC');
    startClockAt('2027-01-11T09:00:00Z');
    return renderApp({
      tags: ['home', 'work', 'unused'].map(buildTestTag),
      tasks: [
        buildTestTask({ title: 'A', tagIds: ['home'], dueAt: '2027-01-10T17:00:00.000Z' }),
        buildTestTask({ title: 'B', tagIds: ['work'], dueAt: '2027-01-11T17:00:00.000Z' }),
        buildTestTask({ title: 'C', priority: 'high' }),
      ],
    });
  }

  it('shows the cards that have any selected tag', async () => {
    const app = await renderFilterableBoard();

    await pressControl(app, 'checkbox', 'home');
    await pressControl(app, 'checkbox', 'work');

    expect(getMountedTitles('todo')).toEqual(['A', 'B']);
  });

  it('filters by priority', async () => {
    const app = await renderFilterableBoard();

    await pressControl(app, 'button', 'Filter by priority');
    await pressControl(app, 'checkbox', 'High');
    await pressControl(app, 'button', 'Close');

    expect(getMountedTitles('todo')).toEqual(['C']);
  });

  it.each([
    ['1 overdue', 'A'],
    ['1 due today', 'B'],
  ])('filters from "%s" in the header, and back', async (name, expectedTitle) => {
    const app = await renderFilterableBoard();

    await pressControl(app, 'button', name);
    expect(getMountedTitles('todo')).toEqual([expectedTitle]);

    await pressControl(app, 'button', name);
    expect(getMountedTitles('todo')).toEqual(['A', 'B', 'C']);
  });

  it('offers to clear a filter that hides everything', async () => {
    const app = await renderFilterableBoard();
    await pressControl(app, 'checkbox', 'unused');
    expect(screen.getByText('No tasks match filters — clear filters.')).toBeOnTheScreen();

    await pressControl(app, 'button', 'Clear filters');

    expect(getMountedTitles('todo')).toEqual(['A', 'B', 'C']);
  });
});

describe('columns', () => {
  it('opens Task Editor with the status of the column', async () => {
    const app = await renderApp({ tasks: buildTestTasks(['A']) });

    await pressControl(app, 'button', 'Add task to Blocked');

    expect(app.navigation.getCurrentRoute()).toMatchObject({
      name: 'TaskEditor',
      params: { draft: { status: 'blocked' } },
    });
  });

  it('sorts a column from its menu', async () => {
    const tasks = [
      buildTestTask({ title: 'A', priority: 'low' }),
      buildTestTask({ title: 'B', priority: 'high' }),
    ];
    const app = await renderApp({ tasks });

    await pressControl(app, 'button', 'Sort To Do');
    await pressControl(app, 'button', 'By priority');

    expect(app.getColumnTitles('todo')).toEqual(['B', 'A']);
  });

  it('counts all of Done and loads its next page near the end', async () => {
    const taskCount = 3 * DONE_PAGE_SIZE;
    const app = await renderApp({ tasks: buildTestTasks(createTitles(taskCount), 'done') });
    expect(screen.getByRole('tab', { name: `Done, ${taskCount} tasks` })).toBeOnTheScreen();

    await scrollView('card-list-done', { y: (DONE_PAGE_SIZE - 10) * ROW_HEIGHT });
    await app.waitForIdle();

    expect(app.getColumnTitles('done')).toHaveLength(2 * DONE_PAGE_SIZE);
  });

  it('shows no pager from 768 points', async () => {
    const window = Dimensions.get('window');
    Dimensions.set({ window: { ...window, width: 768 } });
    try {
      await renderApp({ tasks: buildTestTasks(['A']) });

      expect(screen.getByTestId('column-done')).toHaveStyle({ width: 176.5 });
      expect(screen.queryByRole('tab', { name: /^To Do/ })).toBeNull();
    } finally {
      await act(async () => Dimensions.set({ window }));
    }
  });
});

describe('the pager', () => {
  it('jumps to a column', async () => {
    const app = await renderApp({ tasks: buildTestTasks(['A']) });

    await pressControl(app, 'tab', 'Blocked, 0 tasks');
    await runFrames();

    expect(scrollTo).toHaveBeenLastCalledWith(expect.anything(), LAYOUT.snapOffsets[2], 0, true);
  });

  it('moves its highlight with a swipe', async () => {
    await renderApp({ tasks: buildTestTasks(['A']) });
    const highlight = screen.getByTestId('pager-highlight');
    await fireEvent(highlight, 'layout', { nativeEvent: { layout: { width: 60 } } });

    await scrollView('board-scroll', { x: LAYOUT.snapOffsets[1]! / 4 });

    await waitFor(() =>
      expect(getAnimatedStyle(highlight).transform).toEqual([{ translateX: 15 }]),
    );
  });

  it('opens quick add for the column in view', async () => {
    const app = await renderApp({ tasks: buildTestTasks(['A']) });
    await scrollView('board-scroll', { x: LAYOUT.snapOffsets[2] });
    await screen.findByRole('tab', { name: 'Blocked, 0 tasks', selected: true });

    await pressControl(app, 'button', 'Quick add');
    await fireEvent.changeText(screen.getByLabelText('New task'), 'Wait for keys');
    await pressControl(app, 'button', 'Add task');

    expect(app.getColumnTitles('blocked')).toEqual(['Wait for keys']);
  });
});

it('opens Search from the header', async () => {
  const app = await renderApp({ tasks: buildTestTasks(['A']) });

  await pressControl(app, 'button', 'Search');

  expect(app.navigation.getCurrentRoute()?.name).toBe('Search');
});
