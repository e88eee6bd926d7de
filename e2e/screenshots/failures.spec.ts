import { expect, test } from '../fixtures';
import { getButton, getTextbox, openTaskDetail } from '../taskScreens';

const dropTable = (app, tableName) =>
  app.dev.evaluate(
    (dev, name) =>
      dev.store.dispatch((_dispatch, _getState, { database }) =>
        database.write((session) => session.run(`DROP TABLE ${name}`)),
      ),
    tableName,
  );

test('a database that fails to open', async ({ app, page }) => {
  await app.open({
    waitForDatabase: false,
    beforeLaunch: (dev) => {
      dev.openDatabase = () => Promise.reject(new Error('file is not a database'));
    },
  });
  await expect(page.getByText('Your board couldn’t be opened')).toBeVisible();
  await app.captureScreen('startup-recovery');
});

test('a task that fails to save', async ({ app, page }) => {
  await app.open();
  await dropTable(app, 'task_search');
  await getButton(page, 'Add task to To Do').tap();
  await getTextbox(page, 'Title').fill('Book the venue');
  await getButton(page, 'Save task').tap();
  await expect(page.getByText(/couldn’t be saved/)).toBeVisible();
  await app.captureScreen('task-editor-not-saved');
});

test('a task that fails to load', async ({ app, page }) => {
  await app.open();
  await dropTable(app, 'subtasks');
  await openTaskDetail(app, 0);
  await expect(getButton(page, 'Try again')).toBeVisible();
  await app.captureScreen('task-detail-failed');
});
