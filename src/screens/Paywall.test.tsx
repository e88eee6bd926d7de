import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { DAY_MS } from '@/constants/time';

import { buildTestTask } from '../../test/builders';
import { pressButton } from '../../test/controls';
import { connectServer } from '../../test/premium';
import { createPlatformServices, renderApp } from '../../test/renderApp';
import { renderPremiumApp } from '../../test/renderPremiumApp';

const TRIAL_BUTTON = { name: 'Start 3-day free trial' };

async function renderFreeApp(tab: 'Assistant' | 'Settings', services = createPlatformServices()) {
  const server = connectServer(services);
  const app = await renderApp({ services });
  await app.navigate('Tabs', { screen: tab });
  return { ...app, server };
}

afterEach(() => jest.useRealTimers());

describe('paywall', () => {
  it('starts a trial of the chosen plan', async () => {
    const { store } = await renderFreeApp('Assistant');
    await fireEvent.press(await screen.findByRole('radio', { name: /^Monthly, \$4\.99/ }));
    expect(screen.getByText(/^Free for 3 days, then \$4\.99 a month\. Renews/)).toBeVisible();

    await pressButton(TRIAL_BUTTON.name);

    expect(await screen.findByLabelText('Request')).toBeVisible();
    expect(store.getState().entitlement.cached).toMatchObject({ status: 'trial', plan: 'monthly' });
  });

  it.each([
    ['cancel', 'Purchase cancelled. You weren’t charged.'],
    ['failure', 'The purchase didn’t go through. Please try again.'],
  ] as const)('explains the store outcome %s and allows another try', async (outcome, message) => {
    const { services } = await renderFreeApp('Assistant');
    services.billing.purchaseOutcome = outcome;
    await pressButton(TRIAL_BUTTON.name);
    expect(await screen.findByText(message)).toBeVisible();
    expect(screen.getByRole('button', TRIAL_BUTTON)).toBeEnabled();
  });

  it('unlocks when a pending purchase is approved', async () => {
    const { services } = await renderFreeApp('Assistant');
    services.billing.purchaseOutcome = 'pending';
    await pressButton(TRIAL_BUTTON.name);
    await screen.findByText(/waiting for approval/);
    await act(() => services.billing.completePurchase('yearly', { withTrial: true }));
    expect(await screen.findByLabelText('Request')).toBeVisible();
  });

  it('disables Subscribe until the phone is online', async () => {
    const services = createPlatformServices();
    services.network.setOnline(false);
    await renderFreeApp('Assistant', services);
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();

    await act(async () => services.network.setOnline(true));
    expect(await screen.findByRole('button', TRIAL_BUTTON)).toBeEnabled();
  });

  it('loads the prices again after a store failure', async () => {
    const { services, navigate } = await renderFreeApp('Settings');
    services.billing.isStoreAvailable = false;
    await navigate('Tabs', { screen: 'Assistant' });
    await screen.findByText('The store’s prices didn’t load.');
    services.billing.isStoreAvailable = true;
    await pressButton('Try again');
    expect(await screen.findByRole('radio', { name: /^Yearly, \$39\.99/ })).toBeChecked();
  });

  it('offers no second trial on this install, whatever the store account', async () => {
    const { services } = await renderFreeApp('Assistant');
    await pressButton(TRIAL_BUTTON.name);
    await screen.findByLabelText('Request');
    await act(async () => {
      await services.billing.expireSubscription();
      await services.billing.resetAccount();
    });
    expect(await screen.findByText(/^\$39\.99 a year\./)).toBeVisible();
    expect(screen.queryByRole('button', TRIAL_BUTTON)).toBeNull();
  });

  it('opens the terms', async () => {
    const { services } = await renderFreeApp('Assistant');
    await fireEvent.press(screen.getByRole('link', { name: 'Terms' }));
    expect(services.device.openedUrls).toEqual([services.config.termsUrl]);
  });

  it('sells nothing in a build without a server address', async () => {
    const app = await renderApp();
    await app.navigate('Tabs', { screen: 'Assistant' });
    expect(screen.getByText(/^Premium isn’t available/)).toBeVisible();
    expect(screen.queryByRole('button', { name: /Subscribe|trial/ })).toBeNull();
  });
});

describe('expiry', () => {
  it('shows the paywall and leaves tasks from the assistant on the board', async () => {
    const app = await renderPremiumApp({ tasks: [buildTestTask({ title: 'Pack', source: 'ai' })] });
    await act(() => app.services.billing.expireSubscription());
    expect(await screen.findByText('Premium has ended')).toBeVisible();
    expect(app.getColumnTitles('todo')).toEqual(['Pack']);
  });

  it.each([
    [2, 'Nothing is sent until you ask'],
    [4, 'Premium has ended'],
  ])('offline, %d days after the period ends, shows %j', async (dayCount, expectedText) => {
    const app = await renderPremiumApp();
    const periodEndMs = Date.parse(app.store.getState().entitlement.cached.periodEndsAt!);
    await act(async () => app.services.network.setOnline(false));
    jest.useFakeTimers({ now: periodEndMs + dayCount * DAY_MS, advanceTimers: true });

    await (await app.restart()).navigate('Tabs', { screen: 'Assistant' });

    expect(await screen.findByText(expectedText)).toBeVisible();
  });
});

describe('Settings', () => {
  it('subscribes through the paywall and returns with the status', async () => {
    const { navigation } = await renderFreeApp('Settings');
    await pressButton('Subscribe');
    await pressButton(TRIAL_BUTTON.name);
    await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Settings'));
    expect(screen.getByText('Premium trial')).toBeVisible();
  });

  it('says when there is nothing to restore', async () => {
    await renderFreeApp('Settings');
    await pressButton('Restore purchases');
    expect(await screen.findByText('This store account has no active subscription.')).toBeVisible();
  });

  it("cancels on the store's page", async () => {
    const app = await renderPremiumApp();
    await app.navigate('Tabs', { screen: 'Settings' });
    await pressButton('Cancel subscription');
    expect(app.services.billing.managedPlans).toEqual(['monthly']);
  });
});
