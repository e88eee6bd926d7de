import { expect, test } from '../fixtures';
import { getButton, getTextbox, openTaskDetail, SAMPLE_TASKS } from '../taskScreens';

test('task detail', async ({ app, page, touch }) => {
  await app.open({ board: 'sample' });
  await openTaskDetail(app, SAMPLE_TASKS.problemSet);
  await app.captureScreen('task-detail');

  const row = getButton(page, 'Rename Questions 1 to 4');
  await touch.hold(row);
  await touch.moveTo({ x: 200, y: (await row.boundingBox())!.y + 85 });
  await app.captureScreen('task-detail-reorder');
  await touch.release();

  await touch.swipe(getButton(page, 'Rename Check and submit'), { x: -100 });
  await getButton(page, 'Rename Questions 9 to 12').tap();
  await app.captureScreen('task-detail-swipe-and-rename');

  await getButton(page, 'Delete task').tap();
  await app.captureScreen('task-detail-delete');
});

test('task detail states', async ({ app }) => {
  await app.open({
    board: 'sample',
    beforeLaunch: (dev) => dev.scheduler.setPermission({ status: 'denied' }),
  });
  await openTaskDetail(app, SAMPLE_TASKS.pricingPage);
  await app.captureScreen('task-detail-dependencies-denied');
  await openTaskDetail(app, SAMPLE_TASKS.invoice);
  await app.captureScreen('task-detail-overdue');
  await openTaskDetail(app, 99_999);
  await app.captureScreen('task-detail-missing');
});

test('task editor', async ({ app, page }) => {
  await app.open({ board: 'sample' });
  await getButton(page, 'Add task to To Do').tap();
  await app.captureScreen('task-editor-empty');

  await getButton(page, 'Save task').tap();
  await getButton(page, 'New tag').tap();
  await getTextbox(page, 'Tag name').fill('ho');
  await app.captureScreen('task-editor-invalid');

  await page.getByRole('checkbox', { name: 'home' }).tap();
  await getButton(page, 'Close tag input').tap();
  await getTextbox(page, 'Title').fill('Book the venue');
  await getButton(page, 'Tomorrow').tap();
  await app.captureScreen('task-editor');

  await getButton(page, 'Repeat').tap();
  await app.captureScreen('task-editor-repeat');
  await page.getByRole('radio', { name: 'Weekly' }).tap();

  await getButton(page, 'Category').tap();
  await app.captureScreen('task-editor-category');
  await page.getByRole('radio', { name: 'Work' }).tap();
  await expect(page.getByRole('radio', { name: 'Work' })).toBeHidden();

  await getButton(page, 'Close').tap();
  await app.captureScreen('task-editor-discard');
});

const LAYOUTS = {
  longest: { board: 'longest', size: 'small' },
  'large-text': { board: 'sample', fontScale: 2 },
  tablet: { board: 'sample', size: 'tablet' },
} as const;

for (const [name, options] of Object.entries(LAYOUTS)) {
  test(`task screens: ${name}`, async ({ app, page }) => {
    await app.open(options);
    await openTaskDetail(app, SAMPLE_TASKS.problemSet);
    await app.captureScreen(`task-detail-${name}`);
    await page
      .getByRole('heading', { name: 'Subtasks' })
      .evaluate((node) => node.scrollIntoView({ block: 'center' }));
    await app.captureScreen(`task-detail-${name}-scrolled`);

    await getButton(page, 'Edit').tap();
    await app.captureScreen(`task-editor-${name}`);
    await getButton(page, 'Today').evaluate((node) => node.scrollIntoView());
    await app.captureScreen(`task-editor-${name}-scrolled`);
  });
}
