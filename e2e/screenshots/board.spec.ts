import type { Page } from '@playwright/test';

import { buildBoard } from '../../dev/sampleData/boardBuilder';
import { getCard } from '../boardPage';
import { expect, test } from '../fixtures';
import type { AppDriver, OpenOptions } from '../harness/appDriver';

const DRAGGED_TITLE = 'Finish the statistics problem set';

async function openBoard(app: AppDriver, page: Page, options: OpenOptions = {}) {
  await app.open({ board: 'sample', ...options });
  await expect(page.getByTestId('task-card').first()).toBeVisible();
}

const LAYOUTS: Record<string, OpenOptions> = {
  board: {},
  'board-small': { size: 'small' },
  'board-tablet': { size: 'tablet' },
  'board-large-text': { fontScale: 2 },
  'board-longest': { board: 'longest' },
  'board-longest-small-large-text': { board: 'longest', size: 'small', fontScale: 2 },
};

for (const [name, options] of Object.entries(LAYOUTS)) {
  test(name, async ({ app, page }) => {
    await openBoard(app, page, options);
    await app.captureScreen(name);
  });
}

test('board-narrow-tablet', async ({ app, page }) => {
  await openBoard(app, page, { size: 'tablet' });
  await page.setViewportSize({ width: 768, height: 1024 });
  await app.captureScreen('board-narrow-tablet');
});

test('board-reminder-banner', async ({ app, page }) => {
  await openBoard(app, page, {
    beforeLaunch: (dev) => dev.scheduler.setPermission({ status: 'denied' }),
  });
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await app.captureScreen('board-reminder-banner');
});

test('board-empty', async ({ app, page }) => {
  await app.open();
  await expect(page.getByText('No tasks yet — tap + to add one.')).toBeVisible();
  await app.captureScreen('board-empty');
  await app.open({ size: 'small', fontScale: 2 });
  await app.captureScreen('board-empty-small-large-text');
});

test('board-drag-hint', async ({ app, page }) => {
  await app.open();
  await app.dev.evaluate(
    (dev, board) => dev.loadBoard(board),
    buildBoard([{ title: 'Book the venue' }, { title: 'Send the invitations' }], [], new Date()),
  );
  await app.dev.evaluate((dev) =>
    dev.store.dispatch({ type: 'settings/setSettings', payload: { hasSeenDragHint: false } }),
  );
  await expect(page.getByRole('button', { name: 'Got it' })).toBeVisible();
  await app.captureScreen('board-drag-hint');
  await page.setViewportSize({ width: 320, height: 568 });
  await app.captureScreen('board-drag-hint-small');
});

test('board-dragging', async ({ app, page, touch }) => {
  await openBoard(app, page);
  await touch.hold(getCard(page, 'todo', DRAGGED_TITLE));
  await touch.moveTo({ x: 200, y: 500 });
  await app.captureScreen('board-dragging');
  await touch.moveTo(page.getByTestId('drop-target-done'));
  await app.captureScreen('board-drop-targets');
  await touch.release();
  await expect(page.getByText('Moved to Done')).toBeVisible();
  await expect(page.getByTestId('dragged-card')).toBeHidden();
  await app.captureScreen('board-undo');
});

test('board-done', async ({ app, page }) => {
  await openBoard(app, page);
  await page.getByRole('tab', { name: /^Done/ }).tap();
  await app.captureScreen('board-done');
});

test('board-card-menu', async ({ app, page, touch }) => {
  await openBoard(app, page);
  await touch.longPress(getCard(page, 'todo', DRAGGED_TITLE));
  await expect(page.getByRole('button', { name: 'Duplicate' })).toBeVisible();
  await app.captureScreen('board-card-menu');
});

test('board-sort', async ({ app, page }) => {
  await openBoard(app, page);
  await page.getByRole('button', { name: 'Sort To Do' }).tap();
  await app.captureScreen('board-sort');
});

test('board-filters', async ({ app, page }) => {
  await openBoard(app, page);
  await page.getByRole('checkbox', { name: 'school' }).tap();
  await app.captureScreen('board-filtered');
  await page.getByRole('button', { name: '1 overdue' }).tap();
  await expect(page.getByText('No tasks match filters — clear filters.')).toBeVisible();
  await app.captureScreen('board-no-matches');
  await page.getByRole('button', { name: 'Clear filters' }).tap();
  await page.getByRole('button', { name: 'Filter by priority' }).tap();
  await page.getByRole('checkbox', { name: 'High' }).tap();
  await app.captureScreen('board-priority-filter');
});
