import {
  deepLinkToSubscriptions,
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getTransactionJwsIOS,
  initConnection,
  isEligibleForIntroOfferIOS,
  type ProductSubscription,
  type ProductSubscriptionAndroid,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type SubscriptionOffer,
} from 'expo-iap';

import {
  SUBSCRIPTION_PLANS,
  type SubscriptionPlan,
  type SubscriptionProduct,
} from '@/domain/subscriptionProducts';
import type { Billing, PurchaseResult, Receipt } from '@/services/billing';

const ANDROID_PACKAGE_NAME = 'app.lanewise';
const PRODUCT_IDS: Record<SubscriptionPlan, string> = {
  monthly: 'lanewise.premium.monthly',
  yearly: 'lanewise.premium.yearly',
};

async function readReceipt(purchase: Purchase): Promise<Receipt | null> {
  const isPremium = Object.values(PRODUCT_IDS).includes(purchase.productId);
  if (!isPremium || purchase.purchaseState !== 'purchased' || !purchase.purchaseToken) return null;
  if (purchase.store !== 'apple') return { store: 'google', receipt: purchase.purchaseToken };
  // On iOS, purchaseToken falls back to a bare transaction id, which proves nothing.
  const isJws = purchase.purchaseToken.includes('.');
  const jws = isJws ? purchase.purchaseToken : await getTransactionJwsIOS(purchase.productId);
  return jws ? { store: 'apple', receipt: jws } : null;
}

function toFailedResult(error: unknown): PurchaseResult {
  const code = typeof error === 'object' && error !== null && 'code' in error ? error.code : null;
  if (code === ErrorCode.UserCancelled) return { status: 'cancelled' };
  if (code === ErrorCode.DeferredPayment || code === ErrorCode.Pending) {
    return { status: 'pending' };
  }
  return { status: 'failed' };
}

/** Play lists only the offers that the account is eligible for. A base plan has a single phase. */
function findPlayOffer(
  product: ProductSubscriptionAndroid,
  withTrial: boolean,
): SubscriptionOffer | undefined {
  return product.subscriptionOffers.find((offer) => {
    const phases = offer.pricingPhasesAndroid?.pricingPhaseList ?? [];
    return withTrial ? phases[0]?.priceAmountMicros === '0' : phases.length === 1;
  });
}

async function toSubscriptionProduct(
  plan: SubscriptionPlan,
  product: ProductSubscription,
): Promise<SubscriptionProduct> {
  if (product.platform === 'android') {
    // The product's own price can be that of a trial phase, so the base plan's is read.
    const phase = findPlayOffer(product, false)?.pricingPhasesAndroid?.pricingPhaseList[0];
    if (!phase) throw new Error(`productId=${product.id} has no base plan.`);
    return {
      plan,
      displayPrice: phase.formattedPrice,
      price: Number(phase.priceAmountMicros) / 1_000_000,
      currency: phase.priceCurrencyCode,
      isTrialEligible: findPlayOffer(product, true) !== undefined,
    };
  }
  const { displayPrice, price, currency, subscriptionGroupIdIOS: groupId } = product;
  if (typeof price !== 'number') throw new Error(`productId=${product.id} has no price.`);
  const isTrialEligible =
    product.introductoryPricePaymentModeIOS === 'free-trial' &&
    !!groupId &&
    (await isEligibleForIntroOfferIOS(groupId));
  return { plan, displayPrice, price, currency, isTrialEligible };
}

async function fetchStoreProduct(plan: SubscriptionPlan): Promise<ProductSubscription> {
  const [product] = (await fetchProducts({ skus: [PRODUCT_IDS[plan]], type: 'subs' })) ?? [];
  if (product?.type !== 'subs') {
    throw new Error(`The store has no subscription with productId=${PRODUCT_IDS[plan]}.`);
  }
  return product;
}

/** Opens the store's payment sheet. The outcome arrives as an event, not as the return value. */
function requestSubscription(product: ProductSubscription, withTrial: boolean): Promise<unknown> {
  const sku = product.id;
  const offerToken =
    product.platform === 'android' ? findPlayOffer(product, withTrial)?.offerTokenAndroid : null;
  const subscriptionOffers = offerToken ? [{ sku, offerToken }] : [];
  return requestPurchase({
    type: 'subs',
    request: { apple: { sku }, google: { skus: [sku], subscriptionOffers } },
  });
}

export function createExpoBilling(): Billing {
  const purchasesByReceipt = new Map<string, Purchase>();
  let connection: Promise<unknown> | null = null;
  let isPurchasing = false;

  function connectToStore(): Promise<unknown> {
    connection ??= initConnection().catch((error: unknown) => {
      connection = null;
      throw error;
    });
    return connection;
  }

  /** Retains `purchase`, which `finishTransaction` requires, and returns its receipt. */
  async function registerPurchase(purchase: Purchase): Promise<Receipt | null> {
    const receipt = await readReceipt(purchase);
    if (receipt) purchasesByReceipt.set(receipt.receipt, purchase);
    return receipt;
  }

  async function getCurrentReceipt(): Promise<Receipt | null> {
    await connectToStore();
    const purchases = await getAvailablePurchases();
    const newestFirst = [...purchases].sort((a, b) => b.transactionDate - a.transactionDate);
    const receipts = await Promise.all(newestFirst.map(registerPurchase));
    return receipts.find((receipt) => receipt !== null) ?? null;
  }

  async function purchase(
    plan: SubscriptionPlan,
    { withTrial }: { withTrial: boolean },
  ): Promise<PurchaseResult> {
    const subscriptions: { remove(): void }[] = [];
    isPurchasing = true;
    try {
      await connectToStore();
      // Play would bill a second plan alongside the first, so an owned subscription is reused.
      const ownedReceipt = await getCurrentReceipt();
      if (ownedReceipt?.store === 'google') return { status: 'purchased', receipt: ownedReceipt };

      const product = await fetchStoreProduct(plan);
      const storePurchase = await new Promise<Purchase>((resolve, reject) => {
        subscriptions.push(
          // StoreKit repeats the existing transaction if the account already has the subscription.
          purchaseUpdatedListener(resolve, { dedupeTransactionIOS: false }),
          purchaseErrorListener(reject),
        );
        requestSubscription(product, withTrial).catch(reject);
      });
      if (storePurchase.purchaseState === 'pending') return { status: 'pending' };
      const receipt = await registerPurchase(storePurchase);
      return receipt ? { status: 'purchased', receipt } : { status: 'failed' };
    } catch (error) {
      return toFailedResult(error);
    } finally {
      isPurchasing = false;
      subscriptions.forEach((subscription) => subscription.remove());
    }
  }

  return {
    getCurrentReceipt,
    purchase,

    async getProducts() {
      await connectToStore();
      return Promise.all(
        SUBSCRIPTION_PLANS.map(async (plan) =>
          toSubscriptionProduct(plan, await fetchStoreProduct(plan)),
        ),
      );
    },

    async restore() {
      await connectToStore();
      await restorePurchases();
      return getCurrentReceipt();
    },

    async finishPurchase({ receipt }) {
      const storePurchase = purchasesByReceipt.get(receipt);
      if (!storePurchase) return;
      if ('isAcknowledgedAndroid' in storePurchase && storePurchase.isAcknowledgedAndroid) return;
      await finishTransaction({ purchase: storePurchase, isConsumable: false });
    },

    addReceiptListener(listener) {
      const subscription = purchaseUpdatedListener((storePurchase) => {
        if (isPurchasing) return;
        registerPurchase(storePurchase).then(
          (receipt) => receipt && listener(receipt),
          // The purchase stays unfinished, so the next launch reads it again.
          (error: unknown) => console.warn('Reading the receipt failed.', error),
        );
      });
      return () => subscription.remove();
    },

    async openSubscriptionManagement(plan) {
      await connectToStore();
      await deepLinkToSubscriptions({
        skuAndroid: PRODUCT_IDS[plan],
        packageNameAndroid: ANDROID_PACKAGE_NAME,
      });
    },
  };
}
