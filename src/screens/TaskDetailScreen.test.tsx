import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import { updateSettings } from '@/store/thunks/settings';
import { updateTask } from '@/store/thunks/tasks';

import {
  buildTestSubtasks,
  buildTestTag,
  buildTestTask,
  getTimestampInDays,
  getTimestampInHours,
} from '../../test/builders';
import { pressButton } from '../../test/controls';
import { createPlatformServices, renderApp } from '../../test/renderApp';
import { failTaskWrites, getRouteName, openTaskDetail, pressRadio } from '../../test/taskScreens';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

it('shows every field', async () => {
  await openTaskDetail(
    buildTestTask({
      title: 'Draft the report',
      description: 'Eight pages',
      notes: 'Ask finance',
      status: 'in_progress',
      priority: 'high',
      dueAt: new Date(2099, 0, 14, 16).toISOString(),
      repeatFrequency: 'monthly',
      tagIds: ['work'],
      categoryId: 'finance',
      phase: 'Writing',
    }),
    { tags: [buildTestTag('work')], categories: [{ id: 'finance', name: 'Finance' }] },
  );

  expect(screen.getByRole('heading', { name: 'Draft the report' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'In Progress' })).toBeChecked();
  for (const text of [
    'Eight pages',
    'Ask finance',
    'High',
    'work',
    'Monthly',
    'Finance',
    'Writing',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.getByText('Wed, Jan 14, 2099, 4:00 PM')).toBeOnTheScreen();
  expect(screen.getByText('Jan 13, 4:00 PM · Jan 14, 3:00 PM')).toBeOnTheScreen();
});

it('collapses a long description until Show more is pressed', async () => {
  const description = 'Revenue and churn. '.repeat(40).trim();
  await openTaskDetail(buildTestTask({ description }));
  expect(screen.getByText(description)).toHaveProp('numberOfLines', 5);

  await pressButton('Show more');

  expect(screen.getByText(description)).not.toHaveProp('numberOfLines');
});

it('marks a passed due date as overdue', async () => {
  await openTaskDetail(buildTestTask({ dueAt: getTimestampInHours(-2) }));

  expect(screen.getByText('Overdue')).toBeOnTheScreen();
});

it('completes the task from the status control, with a success haptic', async () => {
  const app = await openTaskDetail(buildTestTask({ dueAt: getTimestampInDays(3) }));

  await pressRadio('Done');
  await app.waitForIdle();

  expect(await app.getStoredTasks()).toMatchObject([{ completedAt: expect.any(String) }]);
  expect(app.services.scheduler.getListed()).toEqual([]);
  expect(screen.getByText('This task is done.')).toBeOnTheScreen();
  expect(Haptics.notificationAsync).toHaveBeenCalledWith(Haptics.NotificationFeedbackType.Success);
});

it('explains a task that does not exist', async () => {
  const app = await renderApp();
  await app.navigate('TaskDetail', { taskId: 'unknown' });
  expect(await screen.findByText('This task no longer exists')).toBeOnTheScreen();

  await pressButton('Go back');

  expect(getRouteName(app)).toBe('Board');
});

describe('deleting', () => {
  const task = buildTestTask({ title: 'Draft', subtasks: buildTestSubtasks('Draft', ['A', 'B']) });

  it('asks, deletes and returns to the board', async () => {
    const app = await openTaskDetail(task);
    await pressButton('Delete task');
    expect(screen.getByText(/“Draft” and its 2 subtasks/)).toBeOnTheScreen();

    await pressButton('Delete');
    await app.waitForIdle();

    expect(getRouteName(app)).toBe('Board');
    expect(await app.getStoredTasks()).toEqual([]);
  });

  it('keeps the task on Cancel', async () => {
    const app = await openTaskDetail(task);
    await pressButton('Delete task');

    await pressButton('Cancel');

    expect(await app.getStoredTasks()).toEqual([task]);
  });

  it('stays on the task when the write fails', async () => {
    const app = await openTaskDetail(task);
    await failTaskWrites(app);
    await pressButton('Delete task');

    await pressButton('Delete');

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
    expect(getRouteName(app)).toBe('TaskDetail');
  });
});

describe('links in notes', () => {
  const task = buildTestTask({
    notes: 'See https://example.com/q3, not javascript:alert(1) or file:///etc/hosts.',
  });

  it('opens http and https links only', async () => {
    const app = await openTaskDetail(task);

    await fireEvent.press(screen.getByRole('link'));

    expect(app.services.device.openedUrls).toEqual(['https://example.com/q3']);
    expect(screen.getByText(task.notes)).toBeOnTheScreen();
  });

  it('reports a link that no app opens', async () => {
    const app = await openTaskDetail(task);
    jest.spyOn(app.services.device, 'openUrl').mockRejectedValue(new Error('No handler'));

    await fireEvent.press(screen.getByRole('link'));

    expect(await screen.findByText('That link couldn’t be opened.')).toBeOnTheScreen();
  });
});

describe('the Reminders row', () => {
  const task = buildTestTask({ dueAt: getTimestampInDays(3) });

  it('says that reminders are off, and leads to Settings', async () => {
    const app = await openTaskDetail(task);
    await act(() => app.dispatch(updateSettings({ remindersEnabled: false })));
    expect(screen.getByText('Reminders are turned off in Settings.')).toBeOnTheScreen();

    await pressButton('Reminders');

    expect(getRouteName(app)).toBe('Settings');
  });

  it('says that notifications are denied, and opens the system settings', async () => {
    const services = createPlatformServices();
    services.scheduler.setPermission({ status: 'denied' });
    const app = await openTaskDetail(task, { services });
    expect(screen.getByText('Notifications are off in your phone’s settings.')).toBeOnTheScreen();

    await pressButton('Reminders');

    expect(app.services.device.getSystemSettingsOpenCount()).toBe(1);
  });

  it('says that scheduling failed, and retries on a press', async () => {
    const app = await openTaskDetail(task);
    jest.spyOn(app.services.scheduler, 'schedule').mockRejectedValueOnce(new Error('OS error'));
    await act(() => app.dispatch(updateTask(task.id, { dueAt: getTimestampInDays(5) })));
    expect(await screen.findByText('Not set')).toBeOnTheScreen();

    await pressButton('Reminders');
    await app.waitForIdle();

    expect(screen.queryByText('Not set')).toBeNull();
    expect(app.services.scheduler.getArmed()).toHaveLength(2);
  });

  it('says that it is too late for a task due within the hour', async () => {
    await openTaskDetail(buildTestTask({ dueAt: getTimestampInHours(0.5) }));

    expect(screen.getByText('Both reminder times have passed.')).toBeOnTheScreen();
  });
});

describe('dependencies', () => {
  const task = buildTestTask({ title: 'Build', dependsOn: ['Design'] });
  const tasks = [
    buildTestTask({ title: 'Design', status: 'done' }),
    buildTestTask({ title: 'Launch', dependsOn: ['Build'] }),
  ];

  it.each([
    ['Waits on', 'Design'],
    ['Needed for', 'Launch'],
  ])('links to the task under "%s"', async (sectionTitle, title) => {
    await openTaskDetail(task, { tasks });
    expect(await screen.findByRole('heading', { name: sectionTitle })).toBeOnTheScreen();

    await pressButton(title);

    expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
  });
});
