import { expect, test } from '../fixtures';

test('analyzes the workload from the tab and applies the moves', async ({ app, page }) => {
  await app.open({ board: 'busy', isPremium: true });
  const getDueAts = () =>
    app.dev.evaluate((dev) => dev.store.getState().board.columns.todo.map(({ dueAt }) => dueAt));
  const originalDueAts = await getDueAts();

  await page.getByRole('tab', { name: 'Assistant' }).tap();
  await page.getByRole('radio', { name: 'Analyze workload' }).tap();
  await page.getByRole('button', { name: 'Send' }).tap();
  await expect(page.getByLabel(/Burnout risk: (Medium|High)/)).toBeVisible();
  expect(await getDueAts()).toEqual(originalDueAts);

  await page.getByRole('button', { name: /^Move \d due date/ }).tap();
  const toast = page.getByText(/^Moved \d due date/);
  const moveCount = Number((await toast.textContent()).match(/\d/)[0]);

  await app.restart();
  const dueAts = await getDueAts();
  expect(dueAts.filter((dueAt, index) => dueAt > originalDueAts[index])).toHaveLength(moveCount);
});

test('drops the offline message of a refresh once the connection is back', async ({
  app,
  page,
}) => {
  const offlineMessage = page.getByText("You're offline").last();
  await app.open({ board: 'busy', isPremium: true });
  await app.dev.evaluate((dev) => dev.navigation.navigate('WorkloadReport', { question: '' }));
  await expect(page.getByLabel(/Burnout risk/)).toBeVisible();
  await app.dev.evaluate((dev) => dev.network.setOnline(false));
  await page.getByRole('button', { name: /again|Refresh/ }).tap();
  await expect(offlineMessage).toBeVisible();

  await app.dev.evaluate((dev) => dev.network.setOnline(true));

  await expect(offlineMessage).toBeHidden();
});
