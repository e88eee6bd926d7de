import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { THEMES } from '@/constants/theme';
import { updateTask } from '@/store/thunks/tasks';

import { setAppState } from '../appState';
import { buildTestTag, buildTestTask, getTimestampInDays } from '../builders';
import { pressControl } from '../controls';
import type { TestOptions } from '../createTestStore';
import { createFakeDevice } from '../fakeDevice';
import { createPlatformServices, renderApp, type RenderedApp } from '../renderApp';

let app: RenderedApp;

async function openSettings(options: TestOptions = {}) {
  app = await renderApp(options);
  await pressControl(app, 'tab', 'Settings');
}

function openSettingsWithPermission(permission: object) {
  const services = createPlatformServices();
  services.scheduler.setPermission(permission);
  return openSettings({ services, tasks: [buildDatedTask()] });
}

const buildDatedTask = () => buildTestTask({ title: 'Pay rent', dueAt: getTimestampInDays(3) });
const getRow = (name: string) => screen.getByRole('button', { name });

describe('Delete all data', () => {
  it('acceptance 12: empties the board and clears all reminders after confirmation', async () => {
    const doneTask = buildTestTask({ title: 'File taxes', status: 'done', tagIds: ['work'] });
    await openSettings({ tasks: [buildDatedTask(), doneTask], tags: [buildTestTag('work')] });
    const { scheduler } = app.services;
    expect(scheduler.getListed()).toHaveLength(2);
    scheduler.deliver(scheduler.getListed()[0].id);

    await pressControl(app, 'button', 'Delete all data');
    await pressControl(app, 'button', 'Delete everything');

    expect(await screen.findByText('All data deleted')).toBeOnTheScreen();
    expect(getRow('Tags')).toHaveAccessibilityValue({ text: '0' });
    expect(await app.getStoredTasks()).toEqual([]);
    expect(scheduler.getListed()).toEqual([]);
    expect(scheduler.getDelivered()).toEqual([]);
    await pressControl(app, 'tab', 'Board');
    expect(screen.getByText('No tasks yet — tap + to add one.')).toBeOnTheScreen();
  });

  it('keeps everything when the confirmation is cancelled', async () => {
    await openSettings({ tasks: [buildDatedTask()] });

    await pressControl(app, 'button', 'Delete all data');
    await pressControl(app, 'button', 'Cancel');

    expect(await app.getStoredTasks()).toHaveLength(1);
    expect(app.services.scheduler.getListed()).toHaveLength(2);
  });

  it('erases the text that was left in quick add', async () => {
    app = await renderApp();
    await pressControl(app, 'button', 'Quick add');
    await fireEvent.changeText(await screen.findByLabelText('New task'), 'Call the clinic');
    await pressControl(app, 'button', 'Close');
    await pressControl(app, 'tab', 'Settings');

    await pressControl(app, 'button', 'Delete all data');
    await pressControl(app, 'button', 'Delete everything');

    await pressControl(app, 'tab', 'Board');
    await pressControl(app, 'button', 'Quick add');
    expect(await screen.findByLabelText('New task')).toHaveDisplayValue('');
  });

  it('removes a pending Undo', async () => {
    await openSettings({ tasks: [buildDatedTask()] });
    await act(() => app.dispatch(updateTask('Pay rent', { status: 'done' })));
    expect(getRow('Undo')).toBeOnTheScreen();

    await pressControl(app, 'button', 'Delete all data');
    await pressControl(app, 'button', 'Delete everything');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});

describe('theme', () => {
  const darkStyle = { backgroundColor: THEMES.dark.colors.background };

  it('applies a choice at once', async () => {
    await openSettings();

    await pressControl(app, 'radio', 'Dark');

    expect(screen.getByTestId('theme-root')).toHaveStyle(darkStyle);
  });

  it('starts in the stored theme after a restart, with no transition', async () => {
    await openSettings();
    await pressControl(app, 'radio', 'Dark');

    await app.restart();

    expect(screen.getByTestId('theme-root')).toHaveStyle(darkStyle);
    expect(screen.queryByTestId('theme-fade', { includeHiddenElements: true })).toBeNull();
  });
});

describe('reminders', () => {
  it('cancels reminders when switched off and restores them when switched on', async () => {
    await openSettings({ tasks: [buildDatedTask()] });

    await pressControl(app, 'switch', 'Reminders');
    expect(app.services.scheduler.getListed()).toHaveLength(0);

    await pressControl(app, 'switch', 'Reminders');
    expect(app.services.scheduler.getListed()).toHaveLength(2);
  });

  it('links a denied permission to the system settings', async () => {
    await openSettingsWithPermission({ status: 'denied' });

    await pressControl(app, 'button', 'Notifications');

    expect(app.services.device.getSystemSettingsOpenCount()).toBe(1);
  });

  it('shows a permission that was granted in the system settings on return', async () => {
    await openSettingsWithPermission({ status: 'denied' });
    expect(getRow('Notifications')).toHaveAccessibilityValue({ text: /^Off/ });

    app.services.scheduler.setPermission({ status: 'granted' });
    await setAppState('active');
    await app.waitForIdle();

    expect(getRow('Notifications')).toHaveAccessibilityValue({ text: 'Allowed' });
  });

  it('prompts for an undetermined permission and schedules once it is granted', async () => {
    const services = createPlatformServices();
    await openSettings({ services, tasks: [buildDatedTask()] });
    services.scheduler.setPermission({ status: 'undetermined' });
    await setAppState('active');
    await app.waitForIdle();

    await pressControl(app, 'button', 'Notifications');

    expect(services.scheduler.calls).toContainEqual({ method: 'requestPermission' });
    expect(services.scheduler.getListed()).toHaveLength(2);
  });

  it('shows the exact-alarm row only on Android', async () => {
    await openSettings();

    const expectedCount = Platform.OS === 'android' ? 1 : 0;
    expect(screen.queryAllByRole('button', { name: 'Exact timing' })).toHaveLength(expectedCount);
  });

  it("opens Android's exact-alarm setting", async () => {
    const services = createPlatformServices({ device: createFakeDevice('android') });
    await openSettings({ services });

    await pressControl(app, 'button', 'Exact timing');

    expect(services.scheduler.calls).toContainEqual({ method: 'requestExactAlarms' });
  });
});

it('shows the version', async () => {
  await openSettings();

  expect(screen.getByText('Lanewise 1.0.0')).toBeOnTheScreen();
});

it("states the platform's backup rule on the Privacy screen", async () => {
  await openSettings();

  await pressControl(app, 'button', 'Privacy');

  const expectedText =
    Platform.OS === 'ios' ? /backup includes your tasks/ : /out of cloud backups/;
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
