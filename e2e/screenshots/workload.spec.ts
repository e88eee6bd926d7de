import { expect, test } from '../fixtures';

const navigateToReport = (app) =>
  app.dev.evaluate((dev) => dev.navigation.navigate('WorkloadReport', { question: '' }));

async function openReport(app, page, options) {
  await app.open({ board: 'busy', isPremium: true, ...options });
  await navigateToReport(app);
  await expect(page.getByLabel(/Burnout risk/)).toBeVisible();
}

const scrollToHeading = (page, name) =>
  page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());

test('busy report', async ({ app, page }) => {
  await openReport(app, page);
  await app.captureScreen('workload-busy');

  await page.getByRole('slider').tap({ position: { x: 58, y: 60 } });
  await scrollToHeading(page, 'Next 14 days');
  await app.captureScreen('workload-day');

  await page.getByRole('button', { name: /overloaded\. About/ }).tap();
  await app.captureScreen('workload-reason');
  await page.getByRole('button', { name: 'Close' }).last().tap();

  await scrollToHeading(page, 'Do next');
  await app.captureScreen('workload-do-next');

  await page.getByRole('button', { name: /^Move \d due date/ }).tap();
  await scrollToHeading(page, 'Lighten the week');
  await app.captureScreen('workload-moved');

  await page.getByRole('button', { name: 'What was sent' }).dispatchEvent('click');
  await app.captureScreen('workload-sent');
});

for (const [name, options] of Object.entries({
  low: { board: 'sample' },
  'over-limit': { board: 10_100 },
  tablet: { size: 'tablet' },
})) {
  test(`${name} report`, async ({ app, page }) => {
    await openReport(app, page, options);
    await app.captureScreen(`workload-${name}`);
  });
}

for (const [name, options] of Object.entries({
  'small-longest': { size: 'small', board: 'longest' },
  'large-text': { fontScale: 2 },
})) {
  test(`${name} report`, async ({ app, page }) => {
    await openReport(app, page, options);
    await app.captureScreen(`workload-${name}`);
    await scrollToHeading(page, 'Do next');
    await app.captureScreen(`workload-${name}-scrolled`);
  });
}

test('loading, failed and empty', async ({ app, page }) => {
  await app.open({ board: 'sample', isPremium: true });
  const heldRoute = new Promise((resolve) => page.route('**/ai/run', resolve));
  await navigateToReport(app);
  await app.captureScreen('workload-loading');

  await (await heldRoute).abort();
  await expect(page.getByText('No report yet')).toBeVisible();
  await app.captureScreen('workload-failed');

  await app.dev.evaluate((dev) => dev.loadBoard('empty'));
  await app.captureScreen('workload-empty');
});
