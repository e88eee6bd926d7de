import { expect, test } from '../fixtures';

test('a free user starts a trial that the server verifies', async ({ app, page }) => {
  const postedPaths: string[] = [];
  page.on('request', (request) => {
    if (request.method() === 'POST') postedPaths.push(new URL(request.url()).pathname);
  });
  await app.open({ hasBackend: true });
  await page.getByRole('tab', { name: 'Assistant' }).tap();
  const trialButton = page.getByRole('button', { name: 'Start 3-day free trial' });
  await expect(trialButton).toBeEnabled();
  expect(postedPaths).toEqual([]);

  await trialButton.tap();
  await expect(page.getByRole('textbox', { name: 'Request' })).toBeVisible();
  expect(postedPaths).toEqual(['/auth/register', '/entitlement/verify']);

  await app.restart();
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await expect(page.getByText('Premium trial')).toBeVisible();
});

test('an expired subscription brings the paywall back', async ({ app, page }) => {
  await app.open({ isPremium: true });
  await page.getByRole('tab', { name: 'Assistant' }).tap();
  await app.dev.evaluate((dev) => dev.billing.expireSubscription());
  await expect(page.getByText('Premium has ended')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
});

test('a pending plan shows the task count that the server pushes', async ({ app, page }) => {
  await app.open({ isPremium: true });
  await page.getByRole('tab', { name: 'Assistant' }).tap();
  await page.getByRole('radio', { name: 'Plan project' }).tap();
  await page.getByRole('button', { name: 'Move house in six weeks' }).tap();
  const progressShown = page.waitForFunction(() =>
    /\d+ task/.test(document.querySelector('[aria-label="Writing the plan"]')?.textContent ?? ''),
  );
  await page.getByRole('button', { name: 'Send' }).tap();
  await progressShown;
  await expect(page.getByRole('button', { name: /^Add all/ })).toBeVisible();
});
