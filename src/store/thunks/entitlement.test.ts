import { findEntitlement } from '@/db/repositories/entitlement';

import { createTestServices } from '../../../test/createTestServices';
import { createTestStore } from '../../../test/createTestStore';
import { buildErrorResponse, DROPPED_CONNECTION } from '../../../test/inMemoryServer';
import { connectServer } from '../../../test/premium';
import {
  loadEntitlement,
  purchaseSubscription,
  refreshEntitlement,
  restoreSubscription,
} from './entitlement';
import { runQuery } from './query';

const VERIFY_PATH = '/entitlement/verify';

async function setUpStore() {
  const services = createTestServices();
  const server = connectServer(services);
  const { store, dispatch } = await createTestStore({ services });
  const getStatus = () => store.getState().entitlement.cached.status;
  return { services, server, dispatch, getStatus, billing: services.billing };
}

/** Starts a trial, then opens a second store on the same database, as a relaunch does. */
async function relaunchDuringTrial() {
  const { services, server, billing, ...firstLaunch } = await setUpStore();
  await firstLaunch.dispatch(purchaseSubscription('monthly', true));
  const { store, dispatch } = await createTestStore({ services });
  await dispatch(loadEntitlement());
  const getStatus = () => store.getState().entitlement.cached.status;
  return { services, server, billing, dispatch, getStatus };
}

afterEach(() => jest.useRealTimers());

describe('purchaseSubscription', () => {
  it('stores the verified entitlement and finishes the purchase', async () => {
    const { dispatch, billing } = await setUpStore();
    expect(await dispatch(purchaseSubscription('yearly', true))).toBe('subscribed');
    expect(await dispatch(runQuery(findEntitlement))).toMatchObject({
      status: 'trial',
      plan: 'yearly',
      hasUsedTrial: true,
    });
    expect(billing.finishedReceipts).toHaveLength(1);
  });

  it.each([
    ['cancel', 'cancelled'],
    ['failure', 'failed'],
    ['pending', 'pending'],
  ] as const)('sends nothing when the store outcome is %s', async (storeOutcome, expected) => {
    const { dispatch, billing, server } = await setUpStore();
    billing.purchaseOutcome = storeOutcome;
    expect(await dispatch(purchaseSubscription('yearly', true))).toBe(expected);
    expect(server.requests).toEqual([]);
  });

  const unpaid = { status: 'none', plan: null, trialEndsAt: null, periodEndsAt: null };
  it.each([
    ['unverified', DROPPED_CONNECTION],
    ['rejected', buildErrorResponse(400, 'invalid_receipt')],
    ['pending', { body: { ...unpaid, hasUsedTrial: false } }],
  ])('leaves a purchase that is %s unfinished', async (expected, response) => {
    const { dispatch, billing, server, getStatus } = await setUpStore();
    server.enqueue(VERIFY_PATH, response);
    expect(await dispatch(purchaseSubscription('yearly', true))).toBe(expected);
    expect(billing.finishedReceipts).toEqual([]);
    expect(getStatus()).toBe('none');
  });
});

describe('refreshEntitlement', () => {
  it('resumes a purchase whose verification was interrupted', async () => {
    const { dispatch, billing, server, getStatus } = await setUpStore();
    server.enqueue(VERIFY_PATH, DROPPED_CONNECTION);
    await dispatch(purchaseSubscription('monthly', false));
    await dispatch(refreshEntitlement());
    expect(getStatus()).toBe('active');
    expect(billing.finishedReceipts).toHaveLength(1);
  });

  it('verifies an unchanged receipt once per launch', async () => {
    const { dispatch, server } = await relaunchDuringTrial();
    server.requests.length = 0;
    await dispatch(refreshEntitlement());
    await dispatch(refreshEntitlement());
    expect(server.getRequests(VERIFY_PATH)).toHaveLength(1);
  });

  it('ends Premium when the server reports it expired', async () => {
    const { dispatch, billing, getStatus } = await relaunchDuringTrial();
    await billing.expireSubscription();
    await dispatch(refreshEntitlement());
    expect(getStatus()).toBe('expired');
  });

  it('keeps Premium during a store outage', async () => {
    const { dispatch, server, getStatus } = await relaunchDuringTrial();
    server.enqueue(VERIFY_PATH, buildErrorResponse(503, 'store_unavailable'));
    await dispatch(refreshEntitlement());
    expect(getStatus()).toBe('trial');
  });

  it.each([
    [2, 'trial'],
    [4, 'expired'],
  ])('without a receipt, %d days into a trial, gives %s', async (dayCount, expected) => {
    const { dispatch, billing, getStatus } = await relaunchDuringTrial();
    await billing.resetAccount();
    jest.useFakeTimers({ now: Date.now() + dayCount * 86_400_000, advanceTimers: true });
    await dispatch(refreshEntitlement());
    expect(getStatus()).toBe(expected);
  });
});

describe('restoreSubscription', () => {
  it('restores a purchase from another phone', async () => {
    const { dispatch, billing, getStatus } = await setUpStore();
    await billing.completePurchase('yearly', { withTrial: false });
    expect(await dispatch(restoreSubscription())).toBe('subscribed');
    expect(getStatus()).toBe('active');
  });

  it('sends nothing when the account has no purchase', async () => {
    const { dispatch, server } = await setUpStore();
    expect(await dispatch(restoreSubscription())).toBe('notFound');
    expect(server.requests).toEqual([]);
  });

  it('reports a store that is unavailable', async () => {
    const { dispatch, billing } = await setUpStore();
    billing.isStoreAvailable = false;
    expect(await dispatch(restoreSubscription())).toBe('storeUnavailable');
  });
});
