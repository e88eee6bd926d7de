import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addYears } from 'date-fns/addYears';

import type { SubscriptionPlan } from '@/domain/subscriptionProducts';
import type { Billing, Receipt } from '@/services/billing';
import type { SecureStorage } from '@/services/secureStorage';

export type PurchaseOutcome = 'success' | 'cancel' | 'failure' | 'pending';

export interface FakeBilling extends Billing {
  /** What the next `purchase` does. */
  purchaseOutcome: PurchaseOutcome;
  /** When false, the methods that query the store reject. */
  isStoreAvailable: boolean;
  readonly finishedReceipts: Receipt[];
  readonly managedPlans: SubscriptionPlan[];
  /** Completes a purchase outside the app, as an approval or another phone would. */
  completePurchase(plan: SubscriptionPlan, options: { withTrial: boolean }): Promise<Receipt>;
  /** Ends the current period a minute ago and reports the receipt to the listeners. */
  expireSubscription(): Promise<void>;
  /** Returns to a store account that has never subscribed. */
  resetAccount(): Promise<void>;
}

const STORAGE_KEY = 'fakeBilling.receipt';
const RECEIPT_PREFIX = 'dev:';

function getPeriodEnd(plan: SubscriptionPlan, isTrial: boolean): Date {
  if (isTrial) return addDays(new Date(), 3);
  return plan === 'yearly' ? addYears(new Date(), 1) : addMonths(new Date(), 1);
}

/** A stand-in store. It keeps the account's purchase in `storage`, so that it survives a reload. */
export function createFakeBilling(storage: SecureStorage): FakeBilling {
  const listeners = new Set<(receipt: Receipt) => void>();

  async function readReceipt(): Promise<Receipt | null> {
    if (!billing.isStoreAvailable) throw new Error('isStoreAvailable=false');
    const receipt = await storage.getItem(STORAGE_KEY);
    return receipt ? { store: 'apple', receipt } : null;
  }

  async function writeReceipt(fields: object): Promise<Receipt> {
    const receipt = RECEIPT_PREFIX + JSON.stringify(fields);
    await storage.setItem(STORAGE_KEY, receipt);
    return { store: 'apple', receipt };
  }

  function createReceipt(plan: SubscriptionPlan, isTrial: boolean): Promise<Receipt> {
    const id = `${Date.now()}-${Math.random().toString(36).slice(2)}`;
    return writeReceipt({ id, plan, isTrial, expiresAt: getPeriodEnd(plan, isTrial) });
  }

  const billing: FakeBilling = {
    purchaseOutcome: 'success',
    isStoreAvailable: true,
    finishedReceipts: [],
    managedPlans: [],
    restore: readReceipt,
    getCurrentReceipt: readReceipt,

    async getProducts() {
      const isTrialEligible = (await readReceipt()) === null;
      return [
        { plan: 'yearly', displayPrice: '$39.99', price: 39.99, currency: 'USD', isTrialEligible },
        { plan: 'monthly', displayPrice: '$4.99', price: 4.99, currency: 'USD', isTrialEligible },
      ];
    },

    async purchase(plan, { withTrial }) {
      switch (billing.purchaseOutcome) {
        case 'success':
          return { status: 'purchased', receipt: await createReceipt(plan, withTrial) };
        case 'cancel':
          return { status: 'cancelled' };
        case 'failure':
          return { status: 'failed' };
        case 'pending':
          return { status: 'pending' };
      }
    },

    async finishPurchase(receipt) {
      billing.finishedReceipts.push(receipt);
    },

    addReceiptListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async openSubscriptionManagement(plan) {
      billing.managedPlans.push(plan);
    },

    async completePurchase(plan, { withTrial }) {
      const receipt = await createReceipt(plan, withTrial);
      listeners.forEach((listener) => listener(receipt));
      return receipt;
    },

    async expireSubscription() {
      const current = await readReceipt();
      if (!current) return;
      const fields: object = JSON.parse(current.receipt.slice(RECEIPT_PREFIX.length));
      const receipt = await writeReceipt({ ...fields, expiresAt: new Date(Date.now() - 60_000) });
      listeners.forEach((listener) => listener(receipt));
    },

    resetAccount: () => storage.deleteItem(STORAGE_KEY),
  };
  return billing;
}
