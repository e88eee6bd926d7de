import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTasks } from '@/store/thunks/tasks';

import { setAppState } from '../appState';
import { buildTestTask, getTimestampInDays } from '../builders';
import { createPlatformServices, renderApp } from '../renderApp';

const DENIED_MESSAGE = /Notifications are off/;

const buildRent = () => buildTestTask({ id: 'rent', dueAt: getTimestampInDays(3) });

async function launchFromNotification(response, services = createPlatformServices()) {
  services.scheduler.emitResponse(response);
  const app = await renderApp({ services, tasks: [buildRent()] });
  await app.waitForIdle();
  return app;
}

async function launchWithPermission(permission, tasks = [buildRent()]) {
  const services = createPlatformServices();
  services.scheduler.setPermission(permission);
  return renderApp({ services, tasks });
}

const getRouteNames = ({ navigation }) => navigation.getRootState().routes.map(({ name }) => name);

describe('a tapped reminder', () => {
  it('opens its task once on a cold start with a slow database', async () => {
    const services = createPlatformServices();
    const { openDatabase } = services;
    services.openDatabase = () =>
      new Promise((resolve) => setTimeout(() => resolve(openDatabase()), 300));

    const app = await launchFromNotification({ taskId: 'rent', action: 'open' }, services);

    expect(getRouteNames(app)).toEqual(['Tabs', 'TaskDetail']);
    expect(app.navigation.getCurrentRoute().params).toEqual({ taskId: 'rent' });
  });

  it('does not open its task again at the next launch', async () => {
    const app = await launchFromNotification({ taskId: 'rent', action: 'open' });

    const restarted = await app.restart();

    expect(restarted.navigation.getCurrentRoute().name).toBe('Board');
  });

  it('does not stack a second copy of the open task', async () => {
    const app = await launchFromNotification({ taskId: 'rent', action: 'open' });

    await act(async () => app.services.scheduler.emitResponse({ taskId: 'rent', action: 'open' }));
    await app.waitForIdle();

    expect(getRouteNames(app)).toEqual(['Tabs', 'TaskDetail']);
  });

  it.each(['open', 'markDone', 'snooze'])('reports a deleted task for %s', async (action) => {
    const app = await launchFromNotification({ taskId: 'deleted', action });

    expect(await screen.findByText('That task no longer exists.')).toBeOnTheScreen();
    expect(getRouteNames(app)).toEqual(['Tabs']);
  });
});

describe('reminder actions from a cold start', () => {
  it('"Mark done" completes the task and cancels its reminders', async () => {
    const app = await launchFromNotification({ taskId: 'rent', action: 'markDone' });

    expect(await app.getStoredTasks()).toMatchObject([{ status: 'done' }]);
    expect(app.services.scheduler.getListed()).toEqual([]);
  });

  it('"Snooze 15 min" schedules one more reminder', async () => {
    const app = await launchFromNotification({ taskId: 'rent', action: 'snooze' });

    expect(await screen.findByText('Snoozed for 15 minutes')).toBeOnTheScreen();
    expect(app.services.scheduler.getArmed().map(({ id }) => id)).toEqual([
      'rent:snooze',
      'rent:day',
      'rent:hour',
    ]);
  });
});

describe('the permission banner', () => {
  it('explains a denial, and the task still saves', async () => {
    const app = await launchWithPermission({ status: 'undetermined' }, []);
    app.services.scheduler.setPromptAnswer('denied');
    const draft = { title: 'Rent', dueAt: getTimestampInDays(3) };

    await act(() => app.dispatch(createTasks([{ id: 'rent', source: 'manual', draft }])));
    await app.waitForIdle();

    expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
    expect(await app.getStoredTasks()).toHaveLength(1);
  });

  it('is absent while no task has a due date', async () => {
    await launchWithPermission({ status: 'denied' }, [buildTestTask()]);

    expect(screen.queryByText(DENIED_MESSAGE)).toBeNull();
  });

  it('links to the system settings', async () => {
    const app = await launchWithPermission({ status: 'denied' });

    await fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));

    expect(app.services.device.getSystemSettingsOpenCount()).toBe(1);
  });

  it('disappears, with both reminders set, on return from allowing notifications', async () => {
    const app = await launchWithPermission({ status: 'denied' });

    await setAppState('background');
    app.services.scheduler.setPermission({ status: 'granted' });
    await setAppState('active');
    await app.waitForIdle();

    expect(screen.queryByText(DENIED_MESSAGE)).toBeNull();
    expect(app.services.scheduler.getArmed()).toHaveLength(2);
  });

  it('offers exact alarms while inexact reminders stay scheduled', async () => {
    const { services } = await launchWithPermission({ canScheduleExact: false });

    await fireEvent.press(screen.getByRole('button', { name: 'Allow exact timing' }));

    expect(services.scheduler.calls.at(-1)).toEqual({ method: 'requestExactAlarms' });
    expect(services.scheduler.getArmed()).toHaveLength(2);
  });
});
