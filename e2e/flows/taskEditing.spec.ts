import type { Page } from '@playwright/test';

import { expect, test } from '../fixtures';
import { getButton, getTextbox, getTodoTasks, openTaskDetail, SAMPLE_TASKS } from '../taskScreens';

function getSubtaskTitles(page: Page) {
  return page.getByRole('button', { name: /^Rename / });
}

test('creates a task, edits it and finds it after a restart', async ({ app, page }) => {
  await app.open();
  await getButton(page, 'Add task to To Do').tap();
  await getTextbox(page, 'Title').pressSequentially('Book the venue');
  await getButton(page, 'Pick a date').tap();
  await page.getByLabel('Local date and time').fill('2099-01-15T15:00');
  await getButton(page, 'Set date').tap();
  await getButton(page, 'New tag').tap();
  await getTextbox(page, 'Tag name').pressSequentially('offsite');
  await getButton(page, 'Save task').tap();

  await getButton(page, /^Book the venue/).tap();
  await expect(page.getByText('Jan 14, 3:00 PM · Jan 15, 2:00 PM')).toBeVisible();
  await getButton(page, 'Edit').tap();
  await getButton(page, 'Category').tap();
  await getTextbox(page, 'Category name').pressSequentially('Events');
  await getButton(page, 'Create “Events”').tap();
  await getButton(page, 'Save task').tap();
  await expect(getButton(page, 'Edit')).toBeVisible();

  await app.restart();
  expect(await getTodoTasks(app)).toMatchObject([
    { title: 'Book the venue', tagIds: [expect.any(String)], categoryId: expect.any(String) },
  ]);
});

test('drags the editor down, and asks first once it has changes', async ({ app, page, touch }) => {
  await app.open();
  const heading = page.getByRole('heading', { name: 'New task' });
  await getButton(page, 'Add task to To Do').tap();
  await touch.swipe(heading, { y: 300 });
  await expect(heading).toBeHidden();

  await getButton(page, 'Add task to To Do').tap();
  await getTextbox(page, 'Title').fill('Book the venue');
  await touch.swipe(page.getByRole('heading', { name: 'Priority' }), { y: 300 });
  await getButton(page, 'Keep editing').tap();

  await expect(getTextbox(page, 'Title')).toHaveValue('Book the venue');
  await expect.poll(async () => (await heading.boundingBox())?.y).toBeLessThan(100);
});

test('scrolls the editor both ways without dismissing it', async ({ app, page, touch }) => {
  await app.open({ size: 'small' });
  await getButton(page, 'Add task to To Do').tap();

  await touch.swipe(page.getByRole('heading', { name: 'Due', exact: true }), { y: -300 });
  await expect(getButton(page, 'Category')).toBeInViewport();
  await touch.swipe({ x: 160, y: 150 }, { y: 320 });

  await expect(getTextbox(page, 'Title')).toBeInViewport();
});

test.describe('subtasks', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.open({ board: 'sample', size: 'large' });
    await openTaskDetail(app, SAMPLE_TASKS.report);
    await expect(getSubtaskTitles(page)).toHaveCount(5);
  });

  test('reorders with a long press and a drag', async ({ page, touch }) => {
    await touch.drag(getSubtaskTitles(page).nth(0), getSubtaskTitles(page).nth(2));

    await expect(getSubtaskTitles(page)).toHaveText([
      'Build the charts',
      'Write the summary',
      'Collect the sales figures',
      'Ask for feedback',
      'Send the final version',
    ]);
  });

  test('deletes with a swipe and restores with Undo', async ({ page, touch }) => {
    const box = await getButton(page, 'Rename Build the charts').boundingBox();
    await touch.swipe({ x: 390, y: box!.y + 20 }, { x: -320 });
    await expect(getSubtaskTitles(page)).toHaveCount(4);

    await getButton(page, 'Undo').tap();

    await expect(getSubtaskTitles(page).nth(1)).toHaveText('Build the charts');
  });

  test('adds two in a row with Return', async ({ page }) => {
    await getTextbox(page, 'Add subtask').tap();
    await page.keyboard.type('Print\n');
    await expect(getSubtaskTitles(page)).toHaveCount(6);
    await page.keyboard.type('Archive\n');

    await expect(getSubtaskTitles(page).nth(6)).toHaveText('Archive');
  });

  test('renames one and adds another', async ({ page }) => {
    await getButton(page, 'Rename Build the charts').tap();
    await getTextbox(page, 'Subtask title').fill('Chart churn');
    await getTextbox(page, 'Add subtask').tap();
    await page.keyboard.type('Archive\n');

    await expect(getSubtaskTitles(page).nth(1)).toHaveText('Chart churn');
    await expect(getSubtaskTitles(page).nth(5)).toHaveText('Archive');
  });
});
