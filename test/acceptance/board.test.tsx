import { fireEvent, screen } from '@testing-library/react-native';

import {
  dragCard,
  getColumn,
  getDockPoint,
  getMountedTitles,
  getRowPoint,
  renderBoard,
} from '../boardDriver';
import { buildTestTag, buildTestTask, getTimestampInDays } from '../builders';
import { renderApp } from '../renderApp';

it('acceptance 1: a fresh install shows four empty columns and the hint', async () => {
  await renderApp();

  expect(getColumn('todo').getByText('To Do')).toBeOnTheScreen();
  expect(getColumn('in_progress').getByText('In Progress')).toBeOnTheScreen();
  expect(getColumn('blocked').getByText('Blocked')).toBeOnTheScreen();
  expect(getColumn('done').getByText('Done')).toBeOnTheScreen();
  expect(screen.queryByTestId('task-card')).toBeNull();
  expect(screen.getByText('No tasks yet — tap + to add one.')).toBeOnTheScreen();
});

it('acceptance 3: dragging to Done sets completedAt and cancels the reminders', async () => {
  const task = buildTestTask({
    title: 'Report',
    status: 'in_progress',
    dueAt: getTimestampInDays(3),
  });
  const app = await renderBoard({ tasks: [task] });
  expect(app.services.scheduler.getListed()).toHaveLength(2);
  const startedAt = Date.now();

  await dragCard(getRowPoint('in_progress', 0), getDockPoint('done'));
  await app.waitForIdle();

  expect(getMountedTitles('done')).toEqual(['Report']);
  expect(getMountedTitles('in_progress')).toEqual([]);
  const [storedTask] = await app.getStoredTasks();
  expect(Date.parse(storedTask?.completedAt ?? '')).toBeGreaterThanOrEqual(startedAt);
  expect(app.services.scheduler.getListed()).toEqual([]);
});

it('acceptance 6: selecting the tag "school" shows only its cards', async () => {
  const app = await renderApp({
    tags: [buildTestTag('school'), buildTestTag('work')],
    tasks: [
      buildTestTask({ title: 'Essay', tagIds: ['school'] }),
      buildTestTask({ title: 'Invoice', tagIds: ['work'] }),
      buildTestTask({ title: 'Quiz', tagIds: ['school'], status: 'done' }),
      buildTestTask({ title: 'Payroll', tagIds: ['work'], status: 'done' }),
    ],
  });

  await fireEvent.press(screen.getByRole('checkbox', { name: 'school' }));
  await app.waitForIdle();

  expect(getMountedTitles('todo')).toEqual(['Essay']);
  expect(getMountedTitles('done')).toEqual(['Quiz']);
  expect(screen.getByRole('tab', { name: 'To Do, 1 task' })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Done, 1 task' })).toBeOnTheScreen();
});
