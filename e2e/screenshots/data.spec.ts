import type { Page } from '@playwright/test';

import { createSampleBoard } from '../../dev/sampleData';
import { editExport, EXPORT_V1 } from '../../test/exportFixture';
import { expect, test } from '../fixtures';
import { crashApp, importText, openTab } from '../harness/dataSteps';

async function scrollToEnd(page: Page) {
  await page.getByRole('heading', { name: 'By category' }).evaluate((heading) => {
    heading.parentElement?.parentElement?.scrollIntoView({ block: 'end' });
  });
}

test('analytics', async ({ app, page }) => {
  await app.open({ board: 'sample' });
  await openTab(page, 'Analytics');
  await expect(page.getByText('Completed per day')).toBeVisible();
  await app.captureScreen('analytics');
  await scrollToEnd(page);
  await app.captureScreen('analytics-breakdown');
});

test('analytics of a long history', async ({ app, page, touch }) => {
  await app.open({ board: 1_000, size: 'small' });
  await openTab(page, 'Analytics');
  await page.getByRole('radio', { name: '30 days' }).tap();
  await touch.swipe(page.getByRole('slider', { name: /^Completed per day/ }), { x: -60 });
  await app.captureScreen('analytics-30-days-scrubbed');
  await page.getByRole('radio', { name: '90 days' }).tap();
  await app.captureScreen('analytics-90-days');
});

test('analytics at 200% text', async ({ app, page }) => {
  await app.open({ board: 'longest', size: 'small', fontScale: 2 });
  await openTab(page, 'Analytics');
  await page.getByRole('slider', { name: /^Completed per day/ }).scrollIntoViewIfNeeded();
  await app.captureScreen('analytics-large-text');
  await scrollToEnd(page);
  await app.captureScreen('analytics-large-text-breakdown');
});

test('analytics without completions', async ({ app, page }) => {
  await app.open();
  await openTab(page, 'Analytics');
  await expect(page.getByText('Nothing completed in the last 7 days')).toBeVisible();
  await app.captureScreen('analytics-empty');

  const tenDaysAgo = new Date(Date.now() - 10 * 86_400_000);
  await app.dev.evaluate((dev, board) => dev.loadBoard(board), createSampleBoard(tenDaysAgo));
  await expect(page.getByRole('button', { name: 'Show the last 30 days' })).toBeVisible();
  await app.captureScreen('analytics-empty-range');
});

test('analytics while loading and after a failure', async ({ app, page }) => {
  await app.open({ board: 'sample' });
  await app.dev.evaluate((dev) =>
    dev.store.dispatch((_dispatch, _getState, { database }) => {
      database.runExclusive = () =>
        new Promise((_resolve, reject) => window.addEventListener('fail', reject));
    }),
  );
  await openTab(page, 'Analytics');
  await expect(page.getByRole('progressbar', { name: 'Loading analytics' })).toBeVisible();
  await app.captureScreen('analytics-loading');
  await page.evaluate(() => window.dispatchEvent(new Event('fail')));
  await expect(page.getByText('Analytics couldn’t be loaded')).toBeVisible();
  await app.captureScreen('analytics-failed');
});

test('import', async ({ app, page }) => {
  await app.open();
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Send crash reports' }).scrollIntoViewIfNeeded();
  await app.captureScreen('settings-data');

  const text = editExport((file) => (file.settings.theme = 'system'));
  await importText(page, text);
  await expect(page.getByText('New tasks')).toBeVisible();
  await app.captureScreen('import-preview');
  await page.getByRole('button', { name: 'Import 4 tasks' }).tap();
  await expect(page.getByRole('dialog')).toBeHidden();

  await importText(page, text);
  await expect(page.getByText('Nothing new to import')).toBeVisible();
  await app.captureScreen('import-nothing-new');
});

test('import progress and a failed save', async ({ app, page }) => {
  await app.open({ size: 'small' });
  await openTab(page, 'Settings');
  await importText(
    page,
    editExport((file) => file.tasks[0].dependsOn.push('missing')),
  );
  await expect(page.getByText('1 link will be left out')).toBeAttached();
  await app.dev.evaluate((dev) =>
    dev.store.dispatch((_dispatch, _getState, { database }) => {
      const error = new Error('database or disk is full');
      database.runExclusive = () =>
        new Promise((_resolve, reject) => window.addEventListener('fail', () => reject(error)));
    }),
  );
  await page.getByRole('button', { name: 'Import 4 tasks' }).tap();
  await app.captureScreen('import-progress');
  await page.evaluate(() => window.dispatchEvent(new Event('fail')));
  await expect(page.getByText(/storage is full/)).toBeVisible();
  await app.captureScreen('import-not-saved');
});

test('rejected files', async ({ app, page }) => {
  await app.open();
  await openTab(page, 'Settings');
  await importText(page, EXPORT_V1.slice(0, 900));
  await expect(page.getByText('This file is incomplete or damaged')).toBeVisible();
  await app.captureScreen('import-truncated');

  const text = editExport((file) => (file.tasks[1].title = ''));
  await importText(page, text, 'Choose another file');
  await expect(page.getByText('tasks › entry 2 › title: Enter a title.')).toBeVisible();
  await app.captureScreen('import-invalid');
});

test('import at 200% text', async ({ app, page }) => {
  await app.open({ size: 'small', fontScale: 2 });
  await openTab(page, 'Settings');
  await importText(page, EXPORT_V1);
  await expect(page.getByRole('button', { name: 'Import 4 tasks' })).toBeVisible();
  await app.captureScreen('import-large-text');
});

test('crash recovery', async ({ app, page }) => {
  await app.open({ board: 'sample' });
  await page.route('**/crash-reports', (route) => route.fulfill({ status: 204 }));
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Send crash reports' }).tap();
  await expect(page.getByRole('switch', { name: 'Send crash reports' })).toBeChecked();
  await crashApp(app, 'Call the dentist');
  await expect(page.getByText(/crash report was sent/)).toBeVisible();
  await app.captureScreen('crash-recovery');
});
