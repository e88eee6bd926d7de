import { act, fireEvent, screen } from '@testing-library/react-native';

import * as analyticsRepository from '@/db/repositories/analytics';
import type { Task } from '@/domain/task';
import { updateTask } from '@/store/thunks/tasks';

import { setAppState } from '../appState';
import { buildTestTask, getTimestampInDays } from '../builders';
import { pressControl } from '../controls';
import { renderApp, type RenderedApp } from '../renderApp';

let app: RenderedApp;

async function openAnalytics(tasks: Task[]) {
  app = await renderApp({ tasks });
  await pressControl(app, 'tab', 'Analytics');
}

async function completeTask(taskId: string) {
  await act(() => app.dispatch(updateTask(taskId, { status: 'done' })));
  await app.waitForIdle();
}

const buildDoneTask = (daysAgo: number, fields = {}) =>
  buildTestTask({ status: 'done', completedAt: getTimestampInDays(-daysAgo), ...fields });
const getTrendChart = () => screen.getByRole('adjustable', { name: /^Completed per day/ });

// The database queue runs on microtasks.
beforeEach(() =>
  jest.useFakeTimers({
    now: new Date('2027-01-11T12:00'),
    advanceTimers: true,
    doNotFake: ['queueMicrotask'],
  }),
);

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('acceptance 7: shows 2 at today’s point of the 7-day trend', async () => {
  await openAnalytics([buildDoneTask(0), buildDoneTask(0), buildDoneTask(1)]);

  expect(screen.getByRole('radio', { name: '7 days' })).toBeChecked();
  expect(screen.getByText('2 · Today')).toBeOnTheScreen();
  expect(getTrendChart()).toHaveAccessibilityValue({ text: 'Today: 2 tasks' });
});

it('shows the figures of the selected range', async () => {
  await openAnalytics([
    buildDoneTask(0, { createdAt: getTimestampInDays(-1), dueAt: getTimestampInDays(1) }),
    buildDoneTask(20, { createdAt: getTimestampInDays(-23), dueAt: getTimestampInDays(-21) }),
  ]);

  await pressControl(app, 'radio', '30 days');

  expect(screen.getByText('Dec 13 – Jan 11')).toBeOnTheScreen();
  for (const label of ['Completed: 2', 'Days to Done: 2.0', 'On time: 50%']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
  expect(getTrendChart()).toHaveAccessibleName(
    'Completed per day. 2 tasks in the last 30 days. 2 more than the previous 30 days. Best day: Today, with 1.',
  );
});

it('steps through the days with a screen reader', async () => {
  await openAnalytics([buildDoneTask(1)]);

  await fireEvent(getTrendChart(), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });

  expect(getTrendChart()).toHaveAccessibilityValue({ text: 'Yesterday: 1 task' });
});

it('shows the empty state with the board’s counts, and offers a longer range', async () => {
  await openAnalytics([buildDoneTask(40), buildTestTask({ priority: 'high' })]);
  expect(screen.getByText('Nothing completed in the last 7 days')).toBeOnTheScreen();
  expect(screen.getByLabelText('High 1, Medium 0, Low 0')).toBeOnTheScreen();

  await pressControl(app, 'button', 'Show the last 90 days');

  expect(screen.getByLabelText('Completed: 1')).toBeOnTheScreen();
});

it('stays current as tasks change', async () => {
  await openAnalytics([buildTestTask({ id: 'a' })]);

  await completeTask('a');

  expect(screen.getByText('1 · Today')).toBeOnTheScreen();
});

it('runs no query while its tab is hidden, and catches up on return', async () => {
  await openAnalytics([buildTestTask({ id: 'a' })]);
  await pressControl(app, 'tab', 'Settings');
  const query = jest.spyOn(analyticsRepository, 'findAnalyticsReport');

  await completeTask('a');
  expect(query).not.toHaveBeenCalled();

  await pressControl(app, 'tab', 'Analytics');
  expect(query).toHaveBeenCalledTimes(1);
  expect(screen.getByText('1 · Today')).toBeOnTheScreen();
});

it('rolls over to the next day', async () => {
  await openAnalytics([buildDoneTask(0)]);

  await setAppState('background');
  jest.setSystemTime(new Date('2027-01-12T00:00'));
  await setAppState('active');
  await app.waitForIdle();

  expect(screen.getByText('Jan 6 – Jan 12')).toBeOnTheScreen();
  expect(screen.getByText('0 · Today')).toBeOnTheScreen();
});

it('offers a retry when the query fails', async () => {
  jest.spyOn(analyticsRepository, 'findAnalyticsReport').mockRejectedValueOnce(new Error('I/O'));
  await openAnalytics([buildDoneTask(0)]);

  await pressControl(app, 'button', 'Try again');

  expect(screen.getByText('1 · Today')).toBeOnTheScreen();
});
