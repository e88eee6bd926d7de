import { HOUR_MS, MINUTE_MS } from '@/constants/time';
import { planReminders } from '@/domain/reminders';

import { buildTestTask, getTimestampInDays, getTimestampInHours } from '../../../test/builders';
import { createTestServices } from '../../../test/createTestServices';
import { createTestStore } from '../../../test/createTestStore';
import { createFakeDevice } from '../../../test/fakeDevice';
import { reconcileReminders } from './reminders';
import { updateSettings } from './settings';
import { createTasks, deleteTask, moveTask, snoozeTask, updateTask } from './tasks';

const buildDatedTasks = (count, dayCount = 3) =>
  Array.from({ length: count }, (_, index) =>
    buildTestTask({ id: `T${index}`, dueAt: getTimestampInDays(dayCount + index / 100) }),
  );
const saveDatedTask = (id, dueAt = getTimestampInDays(3)) =>
  createTasks([{ id, source: 'manual', draft: { title: id, dueAt } }]);

async function createApp(tasks = [], osName = 'ios') {
  const services = createTestServices({ device: createFakeDevice(osName) });
  const app = await createTestStore({ tasks, services });
  services.scheduler.clearCalls();
  const run = async (thunk) => {
    await app.dispatch(thunk);
    await app.waitForIdle();
  };
  return { ...app, run, scheduler: services.scheduler };
}

beforeEach(() =>
  jest.useFakeTimers({
    now: Date.UTC(2027, 0, 11, 9),
    advanceTimers: true,
    doNotFake: ['queueMicrotask'],
  }),
);
afterEach(() => jest.useRealTimers());

describe.each([
  ['ios', 40],
  ['ios', 300],
  ['android', 300],
])('on %s with %i future tasks', (osName, taskCount) => {
  const buildScatteredTasks = () =>
    Array.from({ length: taskCount }, (_, index) => {
      const hourCount = 30 + ((index * 37) % taskCount) * 5;
      return buildTestTask({ id: `T${index}`, dueAt: getTimestampInHours(hourCount) });
    });

  async function expectSoonestPending({ scheduler, getStoredTasks }) {
    const plan = planReminders(await getStoredTasks(), new Date(), scheduler.maxPendingCount);
    const expected = plan.map(({ taskId, fireAt }) => ({ taskId, fireAt }));
    expected.at(-1).taskId = null;
    expect(scheduler.getArmed()).toMatchObject(expected);
  }

  it('schedules the soonest reminders and a refill notice in the last slot', async () => {
    const app = await createApp([], osName);

    for (const { id, dueAt } of buildScatteredTasks()) await app.dispatch(saveDatedTask(id, dueAt));
    await app.waitForIdle();

    await expectSoonestPending(app);
  });

  it('refills after a task is completed', async () => {
    const app = await createApp(buildScatteredTasks(), osName);

    await app.run(moveTask('T0', 'done'));

    await expectSoonestPending(app);
  });

  it('refills on foreground after a delivery', async () => {
    const app = await createApp(buildScatteredTasks(), osName);
    jest.setSystemTime(Date.parse(app.scheduler.deliver('T0:day').fireAt) + 1);

    await app.run(reconcileReminders('foreground'));

    await expectSoonestPending(app);
  });
});

it('uses no refill notice when the reminders fill the slots exactly', async () => {
  const { scheduler } = await createApp(buildDatedTasks(32));

  expect(scheduler.getArmed().filter(({ taskId }) => taskId !== null)).toHaveLength(64);
});

it('makes no scheduler call for an edit that changes no reminder', async () => {
  const app = await createApp(buildDatedTasks(3));

  await app.run(updateTask('T0', { priority: 'high' }));

  expect(app.scheduler.calls).toEqual([]);
});

it('schedules only the reminders of the renamed task', async () => {
  const app = await createApp(buildDatedTasks(3));

  await app.run(updateTask('T1', { title: 'Renamed' }));

  expect(app.scheduler.calls.map(({ id }) => id)).toEqual(['T1:day', 'T1:hour']);
});

it('reschedules when a task leaves Done', async () => {
  const task = buildTestTask({ id: 'A', status: 'done', dueAt: getTimestampInDays(3) });
  const app = await createApp([task]);

  await app.run(moveTask('A', 'todo'));

  expect(app.scheduler.getArmed()).toHaveLength(2);
});

it('states the due time in the current time zone', async () => {
  const app = await createApp([buildTestTask({ dueAt: '2027-01-14T17:00:00.000Z' })]);

  app.services.device.updateSettings({ timeZone: 'America/Winnipeg' });
  await app.run(reconcileReminders('foreground'));

  expect(app.scheduler.getArmed()[0].body).toMatch(/^Due Thu, Jan 14, 11:00\sAM$/);
});

it('re-arms exactly the planned reminders on each launch', async () => {
  const app = await createApp(buildDatedTasks(3), 'android');
  app.scheduler.dropAlarms();

  for (let launchCount = 0; launchCount < 2; launchCount += 1) {
    const { dispatch } = await createTestStore({ services: app.services });
    await dispatch(reconcileReminders('launch'));
  }

  expect(app.scheduler.getArmed()).toHaveLength(6);
});

it.each([
  ['deleted', deleteTask('A')],
  ['completed', moveTask('A', 'done')],
])('leaves nothing pending for a task %s while the scheduler is busy', async (_name, thunk) => {
  const app = await createApp();
  app.scheduler.setLatency(200);
  await app.dispatch(saveDatedTask('A'));
  while (app.scheduler.calls.length === 0) await jest.advanceTimersByTimeAsync(50);

  await app.run(thunk);

  expect(app.scheduler.getListed()).toEqual([]);
  expect(app.store.getState().reminders.hasFailed).toBe(false);
});

it('schedules only the future reminders of a rescheduled overdue task', async () => {
  const app = await createApp(buildDatedTasks(5, -2));

  await app.run(updateTask('T2', { title: 'Renamed', dueAt: getTimestampInDays(5) }));

  expect(app.scheduler.calls).toHaveLength(2);
  expect(app.scheduler.getArmed()).toMatchObject([{ title: 'Renamed' }, { title: 'Renamed' }]);
});

it('follows the reminders setting', async () => {
  const app = await createApp(buildDatedTasks(3));
  const pendingCounts = [];

  for (const thunk of [
    updateSettings({ remindersEnabled: false }),
    saveDatedTask('A'),
    updateSettings({ remindersEnabled: true }),
  ]) {
    await app.run(thunk);
    pendingCounts.push(app.scheduler.getArmed().length);
  }

  expect(pendingCounts).toEqual([0, 0, 8]);
});

describe('a reminder that the OS is late in delivering', () => {
  async function createLateReminder() {
    const app = await createApp([buildTestTask({ id: 'A', dueAt: getTimestampInHours(2) })]);
    jest.setSystemTime(Date.now() + HOUR_MS + 10 * MINUTE_MS);
    return app;
  }

  it.each(['change', 'foreground', 'launch'])('is left alone on %s', async (trigger) => {
    const app = await createLateReminder();

    await app.run(reconcileReminders(trigger));

    expect(app.scheduler.calls).toEqual([]);
  });

  it('is cancelled when its task is completed', async () => {
    const app = await createLateReminder();

    await app.run(moveTask('A', 'done'));

    expect(app.scheduler.getListed()).toEqual([]);
  });
});

describe('permission', () => {
  async function createUnaskedApp() {
    const app = await createApp();
    app.scheduler.setPermission({ status: 'undetermined' });
    return app;
  }

  it('is not requested for an undated task', async () => {
    const app = await createUnaskedApp();

    await app.run(saveDatedTask('A', null));

    expect(app.scheduler.calls).toEqual([]);
  });

  it('is requested before the first dated task is scheduled', async () => {
    const app = await createUnaskedApp();

    await app.run(saveDatedTask('A'));

    expect(app.scheduler.calls.map(({ method }) => method)).toEqual([
      'requestPermission',
      'schedule',
      'schedule',
    ]);
  });

  it('granted later in system settings schedules without a new save', async () => {
    const app = await createUnaskedApp();
    app.scheduler.setPromptAnswer('denied');
    await app.run(saveDatedTask('A'));

    app.scheduler.setPermission({ status: 'granted' });
    await app.run(reconcileReminders('foreground'));

    expect(app.scheduler.getArmed()).toHaveLength(2);
  });

  it('for exact alarms reschedules every reminder once granted', async () => {
    const app = await createApp([], 'android');
    app.scheduler.setPermission({ canScheduleExact: false });
    await app.run(saveDatedTask('A'));

    app.scheduler.setPermission({ canScheduleExact: true });
    await app.run(reconcileReminders('foreground'));

    const scheduledIds = app.scheduler.calls.map(({ id }) => id);
    expect(scheduledIds).toEqual(['A:day', 'A:hour', 'A:day', 'A:hour']);
  });
});

it('keeps a snooze across a relaunch', async () => {
  const app = await createApp([buildTestTask({ id: 'A', dueAt: getTimestampInHours(0.9) })]);
  await app.run(snoozeTask('A'));
  app.scheduler.dropAlarms();

  const { dispatch } = await createTestStore({ services: app.services });
  await dispatch(reconcileReminders('launch'));

  const [{ fireAt }] = app.scheduler.getArmed();
  expect(Math.round((Date.parse(fireAt) - Date.now()) / MINUTE_MS)).toBe(15);
});

it('saves the task and retries on foreground when the scheduler throws', async () => {
  const app = await createApp();
  jest.spyOn(app.scheduler, 'schedule').mockRejectedValueOnce(new Error('Alarm service is down'));
  await app.run(saveDatedTask('A'));
  const { hasFailed } = app.store.getState().reminders;

  await app.run(reconcileReminders('foreground'));

  expect(hasFailed).toBe(true);
  expect(app.scheduler.getArmed()).toHaveLength(2);
});
