import { readFile } from 'node:fs/promises';

import { expect, test } from '../fixtures';
import { crashApp, importText, openTab } from '../harness/dataSteps';

test('scrubs the trend chart with a finger and changes the range', async ({ app, page, touch }) => {
  await app.open({ board: 'sample' });
  await openTab(page, 'Analytics');
  const chart = page.getByRole('slider', { name: /^Completed per day/ });
  await expect(chart).toHaveAttribute('aria-valuetext', /^Today: /);

  await touch.swipe(chart, { x: 95 });
  await expect(chart).toHaveAttribute('aria-valuetext', /^Yesterday: /);

  await page.getByRole('radio', { name: '30 days' }).tap();
  await expect(chart).toHaveAccessibleName(/in the last 30 days/);
  await expect(chart).toHaveAttribute('aria-valuetext', /^Today: /);
});

test('selects a weekday with a tap', async ({ app, page }) => {
  await app.open({ board: 'sample' });
  await openTab(page, 'Analytics');
  const chart = page.getByRole('slider', { name: /^Completed by weekday/ });

  for (const weekday of ['Mon', 'Sun']) {
    await chart.getByText(weekday).tap();
    await expect(chart).toHaveAttribute('aria-valuetext', new RegExp(`^${weekday}: `));
  }
});

test('restores an export of 2,000 tasks onto an empty board', async ({ app, page }) => {
  const exportTasks = async () => {
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      page.getByRole('button', { name: 'Export data' }).tap(),
    ]);
    return readFile(await download.path(), 'utf8');
  };
  await app.open({ board: 2_000 });
  await openTab(page, 'Settings');
  const text = await exportTasks();
  await app.dev.evaluate((dev) => dev.loadBoard('empty'));

  await importText(page, text);
  await page.getByRole('button', { name: 'Import 2,000 tasks' }).tap();
  await expect(page.getByText('Imported 2,000 tasks')).toBeVisible({ timeout: 60_000 });

  await app.restart();
  await openTab(page, 'Settings');
  expect(JSON.parse(await exportTasks()).tasks).toEqual(JSON.parse(text).tasks);
});

test('reports a crash without its message, and recovers', async ({ app, page }) => {
  await app.open({ board: 'sample', hasBackend: true });
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Send crash reports' }).tap();
  await expect(page.getByRole('switch', { name: 'Send crash reports' })).toBeChecked();

  const [request] = await Promise.all([
    page.waitForRequest('**/crash-reports'),
    crashApp(app, 'Call the dentist\n    at dentist (dentist.js:1:1)'),
  ]);
  expect(request.postDataJSON().errorType).toBe('TypeError');
  expect(request.postDataJSON().frames.length).toBeGreaterThan(0);
  expect(request.postData()).not.toMatch(/dentist|http/);
  expect((await request.response())?.ok()).toBe(true);

  await app.dev.evaluate((dev) =>
    dev.store.dispatch({ type: 'toast/dismissToast', payload: 'crash' }),
  );
  await page.getByRole('button', { name: 'Back to your board' }).tap();
  await expect(page.getByRole('heading', { name: 'Board' })).toBeVisible();
});
