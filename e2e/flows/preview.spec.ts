import { expect, test } from '../fixtures';

test('keeps the board and its reminders across a restart', async ({ app, page }) => {
  await app.open({ board: 'sample' });
  const countReminders = () => app.dev.evaluate((dev) => dev.scheduler.getArmed().length);
  await expect.poll(countReminders).toBeGreaterThan(0);
  const reminderCount = await countReminders();

  await app.restart();

  await expect(page.getByText('Call the dentist')).toBeVisible();
  expect(await countReminders()).toBe(reminderCount);
});

test('loads the sample board from the dev menu', async ({ app, page, previewServer }) => {
  await app.open();
  await page.goto(previewServer.url);

  await page.getByRole('button', { name: 'Dev menu' }).tap();
  await page.getByRole('button', { name: 'Sample' }).tap();

  await expect(page.getByText('Call the dentist')).toBeVisible();
});

test('scrolls a column with a swipe that starts on a card', async ({ app, page, touch }) => {
  await app.open({ board: 'sample', size: 'small' });
  const card = page.getByText('Send the monthly invoice');
  await expect(card).toBeInViewport();

  await touch.swipe({ x: 150, y: 380 }, { y: -250 });

  await expect(card).not.toBeInViewport();
});
