import { screen, within } from '@testing-library/react-native';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/time';

import { pressButton } from '../controls';
import { renderApp } from '../renderApp';
import { enterText, getRouteName, pickDate, pressRadio, saveTask } from '../taskScreens';

async function startTask(title: string) {
  const app = await renderApp();
  await pressButton('Add task to To Do');
  await enterText('Title', title);
  return app;
}

it('acceptance 2: a task saved with High priority appears in To Do with a High chip', async () => {
  const app = await startTask('Book the venue');
  await pressRadio('High');

  await saveTask(app);

  const column = within(await screen.findByTestId('column-todo'));
  expect(column.getByText('Book the venue')).toBeOnTheScreen();
  expect(column.getByText('High')).toBeOnTheScreen();
  expect(await app.getStoredTasks()).toMatchObject([
    { title: 'Book the venue', status: 'todo', priority: 'high', source: 'manual' },
  ]);
});

it('acceptance 4: a task due in 3 days gets reminders 24 hours and 1 hour before', async () => {
  const app = await startTask('Send the invoice');
  const dueAtMs = Date.now() + 3 * DAY_MS;
  await pickDate(app, 'Pick a date', new Date(dueAtMs));

  await saveTask(app);

  const fireTimes = app.services.scheduler.getArmed().map(({ fireAt }) => Date.parse(fireAt));
  expect(fireTimes).toEqual([dueAtMs - DAY_MS, dueAtMs - HOUR_MS]);
});

it('acceptance 5: a task due in 30 minutes saves with no reminder', async () => {
  const app = await startTask('Join the call');
  const dueAt = new Date(Date.now() + 30 * MINUTE_MS);
  await pickDate(app, 'Pick a date', dueAt);
  expect(screen.getByText('No reminders. Both reminder times have passed.')).toBeOnTheScreen();

  await saveTask(app);

  expect(getRouteName(app)).toBe('Board');
  expect(screen.getByRole('alert')).toHaveTextContent('Added to To Do');
  expect(await app.getStoredTasks()).toMatchObject([{ dueAt: dueAt.toISOString() }]);
  expect(app.services.scheduler.getListed()).toEqual([]);
});
