import { useRef, useState } from 'react';

import { playSuccessHaptic } from '@/components/ui';
import { PURCHASE_NOTICES, type PurchaseOutcome } from '@/domain/purchaseOutcome';
import type { SubscriptionPlan } from '@/domain/subscriptionProducts';
import { toastActions } from '@/store/slices/toastSlice';
import type { AppThunk } from '@/store/store';
import { purchaseSubscription, restoreSubscription } from '@/store/thunks/entitlement';

import { useAppDispatch } from './useStore';

type StoreOperation = 'purchase' | 'restore';

export interface PurchaseControl {
  pendingOperation: StoreOperation | null;
  /** Why the last operation did not start Premium. A success is shown in a toast. */
  outcome: PurchaseOutcome | null;
  purchasePlan(plan: SubscriptionPlan, withTrial: boolean): void;
  restorePurchases(): void;
  dismissOutcome(): void;
}

/** Runs one purchase or restore at a time. */
export function usePurchase(): PurchaseControl {
  const dispatch = useAppDispatch();
  const [pendingOperation, setPendingOperation] = useState<StoreOperation | null>(null);
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);
  // A second tap can arrive before the render that disables the button.
  const isRunningRef = useRef(false);

  async function runOperation(
    operation: StoreOperation,
    thunk: AppThunk<Promise<PurchaseOutcome>>,
  ): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setPendingOperation(operation);
    setOutcome(null);
    const result = await dispatch(thunk);
    isRunningRef.current = false;
    setPendingOperation(null);
    if (result === 'subscribed') {
      playSuccessHaptic();
      dispatch(toastActions.showToast(PURCHASE_NOTICES.subscribed));
    } else {
      setOutcome(result);
    }
  }

  return {
    pendingOperation,
    outcome,
    purchasePlan: (plan, withTrial) =>
      void runOperation('purchase', purchaseSubscription(plan, withTrial)),
    restorePurchases: () => void runOperation('restore', restoreSubscription()),
    dismissOutcome: () => setOutcome(null),
  };
}
