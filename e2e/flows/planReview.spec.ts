import { expect, test } from '../fixtures';
import { getButton, getTextbox, getTodoTasks, sendRequest } from '../taskScreens';

test('plans a project, edits the plan and adds it to the board', async ({ app, page }) => {
  await app.open({ isPremium: true });
  await sendRequest(page, 'Plan project', 'Launch my portfolio site in six weeks.');
  await expect(page.getByText(/^9 tasks · 3 phases/)).toBeVisible();

  await getButton(page, 'Remove Collect screenshots and photos').tap();
  await getButton(page, 'Edit Pick five projects to show').tap();
  await getTextbox(page, 'Title').fill('Pick three projects');
  await getButton(page, 'Save changes').tap();
  await getButton(page, 'Start date').tap();
  await page.getByLabel('Local date').fill('2099-03-02');
  await getButton(page, 'Set date').tap();
  await expect(page.getByText(/^8 tasks · 3 phases · Mar 2/)).toBeVisible();
  expect(await getTodoTasks(app)).toEqual([]);

  await getButton(page, 'Add all (8)').tap();
  await expect(page.getByText('8 tasks added')).toBeVisible();

  const tasks = await getTodoTasks(app);
  expect(tasks).toHaveLength(8);
  expect(tasks[0]).toMatchObject({ title: 'Pick three projects', source: 'ai', phase: 'Content' });
  expect(tasks[0]?.dueAt).toMatch(/^2099-03/);
  expect(tasks[1]?.dependsOn).toEqual([tasks[0]?.id]);
});

for (const timezoneId of ['America/Los_Angeles', 'Asia/Kolkata', 'Pacific/Auckland']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('acceptance 9: "tomorrow at 5pm" is 17:00 local time', async ({ app, page }) => {
      await app.open({ isPremium: true });
      await sendRequest(page, 'Create tasks', 'call the dentist tomorrow at 5pm');
      await expect(getButton(page, 'Edit Call the dentist')).toContainText(/Tomorrow, 5:00\sPM/);
      expect(await getTodoTasks(app)).toEqual([]);

      await getButton(page, 'Add all (1)').tap();

      const dueAt = await page.evaluate(() => {
        const tomorrow = new Date();
        tomorrow.setDate(tomorrow.getDate() + 1);
        return new Date(tomorrow.setHours(17, 0, 0, 0)).toISOString();
      });
      await expect.poll(() => getTodoTasks(app)).toMatchObject([{ source: 'ai', dueAt }]);
    });
  });
}
