import { findEntitlement, saveEntitlement } from '@/db/repositories/entitlement';
import {
  type Entitlement,
  type EntitlementStatus,
  expireEntitlement,
  hasPeriodEnded,
  isPremium,
} from '@/domain/entitlement';
import type { PurchaseOutcome } from '@/domain/purchaseOutcome';
import type { SubscriptionPlan } from '@/domain/subscriptionProducts';
import type { Receipt } from '@/services/billing';

import { entitlementActions } from '../slices/entitlementSlice';
import type { AppThunk } from '../store';
import { runWithErrorToast } from './toast';

type PurchaseThunk = AppThunk<Promise<PurchaseOutcome>>;

/** The server answers `none` for a purchase whose payment has not cleared. */
const OUTCOMES_BY_STATUS: Record<EntitlementStatus, PurchaseOutcome> = {
  none: 'pending',
  trial: 'subscribed',
  active: 'subscribed',
  expired: 'notFound',
};

export const loadEntitlement =
  (): AppThunk =>
  (dispatch, _getState, { database }) =>
    database.runExclusive(async (session) => {
      dispatch(entitlementActions.setEntitlement(await findEntitlement(session)));
    });

/** Updates Redux first, so that a failed write cannot withhold a paid subscription. */
const storeEntitlement =
  (fields: Omit<Entitlement, 'lastVerifiedAt'>): AppThunk =>
  async (dispatch, _getState, { database }) => {
    const entitlement = { ...fields, lastVerifiedAt: new Date().toISOString() };
    dispatch(entitlementActions.setEntitlement(entitlement));
    await dispatch(
      runWithErrorToast(() => database.write((session) => saveEntitlement(session, entitlement))),
    );
  };

export const revokeEntitlement = (): AppThunk => async (dispatch, getState) => {
  const { cached } = getState().entitlement;
  if (isPremium(cached)) await dispatch(storeEntitlement(expireEntitlement(cached)));
};

/** Has the server verify `receipt`, then finishes the purchase. An outage keeps the cache. */
export const verifyReceipt =
  (receipt: Receipt): PurchaseThunk =>
  async (dispatch, _getState, { api, services }) => {
    const result = await api.verifyReceipt(receipt);
    if (!result.ok) return result.failure === 'invalidReceipt' ? 'rejected' : 'unverified';

    await dispatch(storeEntitlement(result.data));
    if (result.data.status !== 'none') {
      await services.billing.finishPurchase(receipt).then(
        () => dispatch(entitlementActions.setVerifiedReceipt(receipt.receipt)),
        // The store keeps an unfinished purchase, so the next refresh finishes it.
        (error: unknown) => console.warn('finishPurchase failed.', error),
      );
    }
    return OUTCOMES_BY_STATUS[result.data.status];
  };

/**
 * Verifies the store's current receipt, unless it was verified since launch and its period is still
 * running. Without a receipt it sends nothing. Rejects when the store is unavailable.
 */
export const refreshEntitlement =
  (): AppThunk =>
  async (dispatch, getState, { services }) => {
    if (!(await services.network.isOnline())) return;
    const receipt = await services.billing.getCurrentReceipt();
    const { cached, verifiedReceipt } = getState().entitlement;
    const isCacheCurrent = isPremium(cached) && !hasPeriodEnded(cached, new Date());

    if (!receipt) {
      if (!isCacheCurrent) await dispatch(revokeEntitlement());
    } else if (!isCacheCurrent || receipt.receipt !== verifiedReceipt) {
      await dispatch(verifyReceipt(receipt));
    }
  };

export const purchaseSubscription =
  (plan: SubscriptionPlan, withTrial: boolean): PurchaseThunk =>
  async (dispatch, _getState, { services }) => {
    const result = await services.billing.purchase(plan, { withTrial });
    return result.status === 'purchased' ? dispatch(verifyReceipt(result.receipt)) : result.status;
  };

export const restoreSubscription =
  (): PurchaseThunk =>
  (dispatch, _getState, { services }) =>
    services.billing.restore().then(
      (receipt) => (receipt ? dispatch(verifyReceipt(receipt)) : 'notFound'),
      () => 'storeUnavailable',
    );
