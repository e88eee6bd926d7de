import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { deleteTask } from '@/store/thunks/tasks';

import { buildTestSubtasks, buildTestTag, buildTestTask, getTimestampInDays } from '../builders';
import { buildWorkloadReport } from '../cannedResponses';
import { pressButton } from '../controls';
import { buildErrorResponse, PAYMENT_REQUIRED } from '../inMemoryServer';
import { renderPremiumApp } from '../renderPremiumApp';

const [IN_2_DAYS, IN_3_DAYS, IN_6_DAYS] = [2, 3, 6].map(getTimestampInDays);

const TASKS = [
  buildTestTask({
    id: 'id-essay',
    title: 'Essay',
    description: 'Private description',
    notes: 'Private notes',
    tagIds: ['private-tag'],
    dueAt: IN_2_DAYS,
    subtasks: buildTestSubtasks('id-essay', ['Private step', 'Other step'], 1),
  }),
  buildTestTask({ id: 'id-photos', title: 'Photos', priority: 'low', dueAt: IN_3_DAYS }),
  buildTestTask({ title: 'Finished', status: 'done' }),
];

function buildBusyReport() {
  const report = buildWorkloadReport({
    level: 'medium',
    gaugePosition: 0.5,
    reasons: [
      {
        kind: 'heavyWeek',
        points: 9,
        taskIndexes: [1],
        highPriorityCount: 0,
        load: 6,
        dates: [],
        oldestOverdueDayCount: null,
      },
    ],
    doNext: [
      {
        taskIndex: 0,
        action: 'work',
        reason: 'dueSoon',
        dueDayOffset: 2,
        remainingSubtaskCount: 1,
      },
    ],
    moves: [
      { taskIndex: 0, fromDueAt: IN_2_DAYS, toDueAt: IN_6_DAYS },
      { taskIndex: 1, fromDueAt: IN_3_DAYS, toDueAt: IN_6_DAYS },
    ],
  });
  Object.assign(report.days[3], { load: 1, taskIndexes: [1] });
  return report;
}

async function requestReport({ tasks = TASKS, response = { body: buildBusyReport() } } = {}) {
  const app = await renderPremiumApp({ tasks, tags: [buildTestTag('private-tag')] });
  app.server.enqueue('/ai/run', response);
  await app.navigate('WorkloadReport', { question: 'Can I take Friday off?' });
  return app;
}

async function openReport() {
  const app = await requestReport();
  await screen.findByLabelText('Burnout risk: Medium');
  return app;
}

const getOpenDueAts = async (app) =>
  (await app.getStoredTasks()).filter(({ status }) => status === 'todo').map(({ dueAt }) => dueAt);

it('sends only the summary fields of open tasks', async () => {
  const { server } = await openReport();

  const counts = { status: 'todo', subtaskCount: 0, doneSubtaskCount: 0 };
  expect(server.getRequests('/ai/run').map(({ body }) => body)).toEqual([
    {
      mode: 'analyze',
      prompt: 'Can I take Friday off?',
      tz: expect.any(String),
      now: expect.any(String),
      openTasks: [
        {
          ...counts,
          title: 'Essay',
          priority: 'medium',
          dueAt: IN_2_DAYS,
          subtaskCount: 2,
          doneSubtaskCount: 1,
        },
        { ...counts, title: 'Photos', priority: 'low', dueAt: IN_3_DAYS },
      ],
    },
  ]);
});

it('sends no request without open tasks', async () => {
  const { server } = await requestReport({ tasks: [] });

  expect(await screen.findByText('No open tasks')).toBeOnTheScreen();
  expect(server.getRequests('/ai/run')).toEqual([]);
});

it('opens Task Detail from "Do next"', async () => {
  const { navigation } = await openReport();

  await pressButton('Essay. Due in 2 days, 1 subtask left');

  expect(navigation.getCurrentRoute()).toMatchObject({ params: { taskId: 'id-essay' } });
});

it('opens the tasks behind a reason', async () => {
  const { navigation } = await openReport();

  await pressButton(/1 task is due in the next 7 days/);
  await pressButton('Photos');

  expect(navigation.getCurrentRoute()).toMatchObject({ params: { taskId: 'id-photos' } });
});

it('lists the tasks of a tapped day', async () => {
  await openReport();
  await fireEvent(screen.getByRole('adjustable'), 'layout', {
    nativeEvent: { layout: { width: 280 } },
  });

  await act(async () =>
    fireGestureHandler(getByGestureTestId('load-chart-tap'), [{ state: State.ACTIVE, x: 70 }]),
  );

  expect(screen.getByRole('button', { name: 'Photos' })).toBeOnTheScreen();
});

it('shows what was sent', async () => {
  await openReport();

  await pressButton('What was sent');

  expect(await screen.findByText(/To Do · Medium · .* · 1 of 2 subtasks done/)).toBeOnTheScreen();
  expect(screen.getByText('Can I take Friday off?')).toBeOnTheScreen();
});

it('shows the level after moves only while all are selected', async () => {
  await openReport();
  expect(screen.getByText('Risk after these moves')).toBeOnTheScreen();

  await fireEvent.press(screen.getByRole('checkbox', { name: /^Essay/ }));

  expect(screen.queryByText('Risk after these moves')).toBeNull();
});

it('moves only the selected due dates and reschedules their reminders', async () => {
  const app = await openReport();
  await fireEvent.press(screen.getByRole('checkbox', { name: /^Essay/ }));

  await pressButton('Move 1 due date');
  await app.waitForIdle();

  expect(await getOpenDueAts(app)).toEqual([IN_2_DAYS, IN_6_DAYS]);
  const lastReminder = app.services.scheduler.getArmed().at(-1);
  expect(Date.parse(IN_6_DAYS) - Date.parse(lastReminder.fireAt)).toBe(3_600_000);
});

it('restores every due date on Undo', async () => {
  const app = await openReport();
  await pressButton('Move 2 due dates');

  await pressButton('Undo');
  await app.waitForIdle();

  expect(await getOpenDueAts(app)).toEqual([IN_2_DAYS, IN_3_DAYS]);
});

it('marks a task that was deleted since the report and skips its move', async () => {
  const app = await openReport();

  await act(() => app.dispatch(deleteTask('id-essay')));

  expect(await screen.findByText('Deleted since this report')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Move 1 due date' })).toBeOnTheScreen();
});

it('offers a retry after a server error', async () => {
  await requestReport({ response: buildErrorResponse(502, 'provider_unavailable') });

  await pressButton('Try again');

  expect(await screen.findByLabelText('Burnout risk: Low')).toBeOnTheScreen();
});

it('shows the paywall after a 402', async () => {
  const app = await renderPremiumApp({ tasks: TASKS, tags: [buildTestTag('private-tag')] });
  app.server.enqueue('/ai/run', PAYMENT_REQUIRED);

  await app.navigate('WorkloadReport', { question: '' });

  expect(await screen.findByText('Premium has ended')).toBeOnTheScreen();
});
