import { PURCHASE_NOTICES } from '@/domain/purchaseOutcome';
import type { SubscriptionPlan } from '@/domain/subscriptionProducts';
import type { Services } from '@/services/services';

import { toastActions } from '../slices/toastSlice';
import type { AppThunk } from '../store';

const LINK_FAILURE_MESSAGE = 'That link couldn’t be opened.';
const SETTINGS_FAILURE_MESSAGE =
  'Couldn’t open your phone’s settings. Find Lanewise in the Settings app.';

/** Opens a page outside the app. Never rejects: a failure shows `message` in a toast. */
const openExternalPage =
  (open: (services: Services) => Promise<void>, message: string): AppThunk =>
  (dispatch, _getState, { services }) =>
    open(services).catch(() => void dispatch(toastActions.showToast({ message, tone: 'error' })));

export const openUrl = (url: string): AppThunk =>
  openExternalPage(({ device }) => device.openUrl(url), LINK_FAILURE_MESSAGE);

export const openSystemSettings = (): AppThunk =>
  openExternalPage(({ device }) => device.openSystemSettings(), SETTINGS_FAILURE_MESSAGE);

export const openExactAlarmSettings = (): AppThunk =>
  openExternalPage(({ scheduler }) => scheduler.requestExactAlarms(), SETTINGS_FAILURE_MESSAGE);

export const openSubscriptionPage = (plan: SubscriptionPlan): AppThunk =>
  openExternalPage(
    ({ billing }) => billing.openSubscriptionManagement(plan),
    PURCHASE_NOTICES.storeUnavailable.message,
  );
