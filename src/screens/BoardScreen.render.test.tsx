import { act, screen } from '@testing-library/react-native';

import { CardCell } from '@/components/Board/CardCell';
import { TaskCard } from '@/components/Board/TaskCard';
import type { AppThunk } from '@/store/store';
import { createTasks, moveTask, updateTask } from '@/store/thunks/tasks';

import { generateBoard } from '../../dev/sampleData';
import {
  buildTestTasks,
  createTitles,
  getDockPoint,
  getRowPoint,
  holdAt,
  renderBoard,
  ROW_HEIGHT,
  scrollView,
} from '../../test/boardDriver';
import { runFrames } from '../../test/frames';
import type { RenderedApp } from '../../test/renderApp';

jest.mock('@/components/Board/TaskCard', () => ({
  TaskCard: jest.fn(jest.requireActual('@/components/Board/TaskCard').TaskCard),
}));
jest.mock('@/components/Board/CardCell', () => ({
  CardCell: jest.fn(jest.requireActual('@/components/Board/CardCell').CardCell),
}));

const MAX_MOUNTED_CARD_COUNT = 60;
const MAX_RENDERED_CARD_COUNT = 3;

// A full minute re-renders every due date, so each test starts just after one.
beforeEach(() => {
  const now = new Date('2027-01-11T09:00:01Z');
  jest.useFakeTimers({ now, advanceTimers: true, doNotFake: ['queueMicrotask'] });
});
afterEach(() => jest.useRealTimers());

async function getRenderedTitles(app: RenderedApp, thunk: AppThunk<Promise<unknown>>) {
  jest.mocked(TaskCard).mockClear();
  await act(() => app.dispatch(thunk));
  await app.waitForIdle();
  return [...new Set(jest.mocked(TaskCard).mock.calls.map(([{ task }]) => task.title))];
}

const renderLongColumn = () => renderBoard({ tasks: buildTestTasks(createTitles(200)) });

it('mounts at most 60 cards of 10,000, also after scrolling', async () => {
  await renderBoard(generateBoard(10_000, new Date()));
  expect(screen.getAllByTestId('task-card').length).toBeLessThanOrEqual(MAX_MOUNTED_CARD_COUNT);

  for (const status of ['todo', 'in_progress', 'blocked', 'done']) {
    await scrollView(`card-list-${status}`, { y: 20.5 * ROW_HEIGHT });
    await runFrames();
  }

  expect(screen.getAllByTestId('task-card').length).toBeLessThanOrEqual(MAX_MOUNTED_CARD_COUNT);
});

it('renders only the edited card, even when the edit creates a tag', async () => {
  const app = await renderLongColumn();

  const edit = updateTask('Card 3', { priority: 'high', tagNames: ['new'] });

  expect(await getRenderedTitles(app, edit)).toEqual(['Card 3']);
});

it.each([
  ['a move', moveTask('Card 3', 'done')],
  ['a new task', createTasks([{ id: 'new', source: 'manual', draft: { title: 'New' } }])],
])('renders at most 3 cards for %s', async (_name, thunk) => {
  const app = await renderLongColumn();

  const renderedTitles = await getRenderedTitles(app, thunk);

  expect(renderedTitles.length).toBeLessThanOrEqual(MAX_RENDERED_CARD_COUNT);
});

it('renders no card and no cell while the finger moves', async () => {
  const app = await renderLongColumn();
  const finger = await holdAt(getRowPoint('todo', 1));
  await app.waitForIdle();
  expect(CardCell).toHaveBeenCalled();
  jest.clearAllMocks();

  for (const index of [2, 3, 4, 5]) await finger.moveTo(getRowPoint('todo', index));
  await finger.moveTo(getRowPoint('in_progress', 2));
  await finger.moveTo(getDockPoint('done'));

  expect(TaskCard).not.toHaveBeenCalled();
  expect(CardCell).not.toHaveBeenCalled();
});
