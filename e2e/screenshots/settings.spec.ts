import type { Page } from '@playwright/test';

import { test } from '../fixtures';

const tapButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).tap();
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

    await tapButton(page, 'Tags');
    await app.captureScreen(`settings-tags-${variant}`);
    await tapFirstLabel(page);
    await app.captureScreen(`settings-tag-editor-${variant}`);
    await tapButton(page, 'Close');
    await tapButton(page, 'Back');

    await tapButton(page, 'Categories');
    await app.captureScreen(`settings-categories-${variant}`);
    await tapButton(page, 'Back');

    await tapButton(page, 'Privacy');
    await app.captureScreen(`settings-privacy-${variant}`);
    await tapButton(page, 'Back');

    await tapButton(page, 'Delete all data');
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
  await tapButton(page, 'Tags');
  await app.captureScreen('settings-tags-empty');

  await tapButton(page, 'Add a tag');
  await app.captureScreen('settings-tag-editor-new');
  await page.getByRole('textbox', { name: 'Name' }).fill('things to do before the holidays start');
  await tapButton(page, 'Add tag');
  await app.captureScreen('settings-tag-editor-error');
});
