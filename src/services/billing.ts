import type { SubscriptionPlan, SubscriptionProduct } from '@/domain/subscriptionProducts';

/** Proof of a purchase, as `POST /entitlement/verify` takes it. */
export interface Receipt {
  store: 'apple' | 'google';
  receipt: string;
}

export type PurchaseResult =
  | { status: 'purchased'; receipt: Receipt }
  /** Awaits a parent's approval or a delayed payment. The receipt listener reports completion. */
  | { status: 'pending' }
  | { status: 'cancelled' }
  | { status: 'failed' };

/** The app store's subscriptions. Every method except `purchase` rejects if the store fails. */
export interface Billing {
  getProducts(): Promise<SubscriptionProduct[]>;
  purchase(plan: SubscriptionPlan, options: { withTrial: boolean }): Promise<PurchaseResult>;
  /** Synchronizes with the store account, which can prompt the user to sign in. */
  restore(): Promise<Receipt | null>;
  /** The newest paid purchase, including an unfinished one. Never prompts. */
  getCurrentReceipt(): Promise<Receipt | null>;
  /** Confirms delivery to the store. Call it only after the server has verified `receipt`. */
  finishPurchase(receipt: Receipt): Promise<void>;
  /** Reports purchases that complete outside `purchase`. Returns the unsubscribe function. */
  addReceiptListener(listener: (receipt: Receipt) => void): () => void;
  /** Opens the store's page for changing or cancelling the subscription. */
  openSubscriptionManagement(plan: SubscriptionPlan): Promise<void>;
}
