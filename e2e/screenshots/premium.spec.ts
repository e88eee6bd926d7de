import type { Page } from '@playwright/test';

import { expect, test } from '../fixtures';
import { getButton } from '../taskScreens';

const tapTab = (page: Page, name: string) => page.getByRole('tab', { name }).tap();

async function sendPrompt(page: Page, prompt: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Request' }).fill(prompt);
  await getButton(page, 'Send').tap();
}

test('paywall', async ({ app, page }) => {
  await app.open({ hasBackend: true });
  await tapTab(page, 'Assistant');
  await app.captureScreen('paywall');
  await app.dev.evaluate((dev) => void (dev.billing.purchaseOutcome = 'pending'));
  await getButton(page, 'Start 3-day free trial').tap();
  await app.captureScreen('paywall-pending');

  await tapTab(page, 'Settings');
  await app.captureScreen('subscription-free');
  await app.dev.evaluate((dev) => dev.billing.completePurchase('yearly', { withTrial: true }));
  await expect(page.getByText('Premium trial')).toBeVisible();
  await app.captureScreen('subscription-trial');

  await app.dev.evaluate((dev) => dev.billing.expireSubscription());
  await getButton(page, 'Subscribe').tap();
  await app.captureScreen('paywall-expired');
});

test('paywall without prices', async ({ app, page }) => {
  await app.open({
    beforeLaunch: (dev) => void (dev.billing.getProducts = () => new Promise(() => {})),
  });
  await tapTab(page, 'Assistant');
  await app.captureScreen('paywall-loading');
  await app.dev.evaluate((dev) => dev.network.setOnline(false));
  await app.captureScreen('paywall-offline');
  await app.dev.evaluate((dev) => {
    dev.billing.getProducts = () => Promise.reject(new Error('The store is unavailable.'));
    dev.network.setOnline(true);
  });
  await app.captureScreen('paywall-failed');
});

test('assistant', async ({ app, page }) => {
  await app.open({ isPremium: true });
  await tapTab(page, 'Assistant');
  await app.captureScreen('assistant');

  await sendPrompt(page, 'Call the dentist tomorrow at 5pm');
  await expect(page.getByRole('button', { name: /^Add all/ })).toBeVisible();
  await app.restart();
  await tapTab(page, 'Assistant');

  // Holds the response back, so that the last progress event stays on screen.
  await page.route('**/ai/run', (route) => void route.fetch().catch(() => {}));
  await page.getByRole('radio', { name: 'Plan project' }).tap();
  await sendPrompt(page, 'Launch my portfolio site in a month. I can work on weekday evenings.');
  await expect(page.getByRole('progressbar', { name: 'Checking dates and order' })).toBeVisible();
  await app.captureScreen('assistant-pending');
  await getButton(page, 'Cancel').tap();

  await page.route('**/ai/run', (route) => route.fulfill({ status: 504 }));
  await getButton(page, 'Send').tap();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await app.captureScreen('assistant-failed');

  await page.getByRole('radio', { name: 'Analyze workload' }).tap();
  await page.getByRole('textbox', { name: 'Request' }).clear();
  await app.dev.evaluate((dev) => dev.network.setOnline(false));
  await app.captureScreen('assistant-offline');
});

for (const [name, options] of [
  ['small', { size: 'small' }],
  ['large-text', { fontScale: 2 }],
] as const) {
  test(`paywall and assistant, ${name}`, async ({ app, page }) => {
    await app.open({ ...options, hasBackend: true });
    await tapTab(page, 'Assistant');
    await page.getByRole('button', { name: 'Restore purchases' }).scrollIntoViewIfNeeded();
    await app.captureScreen(`paywall-${name}`);
    await app.dev.evaluate((dev) => dev.billing.completePurchase('monthly', { withTrial: false }));
    await page.getByRole('radio', { name: 'Analyze workload' }).tap();
    await app.captureScreen(`assistant-${name}`);
    await tapTab(page, 'Settings');
    await app.captureScreen(`subscription-${name}`);
  });
}
