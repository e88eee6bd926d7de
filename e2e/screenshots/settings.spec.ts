import type { Page } from '@playwright/test';

import { test } from '../fixtures';
import { getButton } from '../taskScreens';

const openSettings = (page: Page) => page.getByRole('tab', { name: 'Settings' }).tap();
const tapFirstLabel = (page: Page) =>
  page
    .getByRole('button')
    .filter({ hasText: /\d tasks?/ })
    .first()
    .tap();

const VARIANTS = {
  phone: { board: 'sample' },
  'small-longest': { board: 'longest', size: 'small' },
  'large-text': { board: 'sample', size: 'small', fontScale: 2 },
  tablet: { board: 'sample', size: 'tablet' },
} as const;

for (const [variant, options] of Object.entries(VARIANTS)) {
  test(`settings: ${variant}`, async ({ app, page }) => {
    await app.open(options);
    await openSettings(page);
    await app.captureScreen(`settings-${variant}`);

    await getButton(page, 'Tags').tap();
    await app.captureScreen(`settings-tags-${variant}`);
    await tapFirstLabel(page);
    await app.captureScreen(`settings-tag-editor-${variant}`);
    await getButton(page, 'Close').tap();
    await getButton(page, 'Back').tap();

    await getButton(page, 'Categories').tap();
    await app.captureScreen(`settings-categories-${variant}`);
    await getButton(page, 'Back').tap();

    await getButton(page, 'Privacy').tap();
    await app.captureScreen(`settings-privacy-${variant}`);
    await getButton(page, 'Back').tap();

    await getButton(page, 'Delete all data').tap();
    await app.captureScreen(`settings-delete-all-${variant}`);
  });
}

test('settings: notifications denied', async ({ app, page }) => {
  await app.open({ beforeLaunch: (dev) => dev.scheduler.setPermission({ status: 'denied' }) });
  await openSettings(page);
  await app.captureScreen('settings-denied');
});

test('settings: no tags, then an invalid name', async ({ app, page }) => {
  await app.open();
  await openSettings(page);
  await getButton(page, 'Tags').tap();
  await app.captureScreen('settings-tags-empty');

  await getButton(page, 'Add a tag').tap();
  await app.captureScreen('settings-tag-editor-new');
  await page.getByRole('textbox', { name: 'Name' }).fill('things to do before the holidays start');
  await getButton(page, 'Add tag').tap();
  await app.captureScreen('settings-tag-editor-error');
});
