import { useEffect, useState } from 'react';

import { useServices } from '@/components/App/ServicesContext';
import { isTrialOffered } from '@/domain/entitlement';
import type { SubscriptionPlan, SubscriptionProduct } from '@/domain/subscriptionProducts';
import { openUrl } from '@/store/thunks/externalPages';

import { useEntitlement } from './useEntitlement';
import { type PurchaseControl, usePurchase } from './usePurchase';
import { useAppDispatch, useAppSelector } from './useStore';

interface Paywall extends Omit<PurchaseControl, 'purchasePlan'> {
  /** False in a build with no server address, which could not deliver what it sells. */
  isAvailable: boolean;
  isOnline: boolean;
  hasExpired: boolean;
  locale: string;
  /** Null until the store has answered. */
  products: SubscriptionProduct[] | null;
  hasLoadFailed: boolean;
  selectedProduct: SubscriptionProduct | undefined;
  hasTrial: boolean;
  links: { label: string; onPress(): void }[];
  selectPlan(plan: SubscriptionPlan): void;
  reloadProducts(): void;
  purchaseSelectedPlan(): void;
}

export function usePaywall(): Paywall {
  const dispatch = useAppDispatch();
  const { billing, config, device } = useServices();
  const entitlement = useEntitlement();
  const isOnline = useAppSelector((state) => state.assistant.isOnline);
  const { purchasePlan, ...purchase } = usePurchase();
  const [products, setProducts] = useState<SubscriptionProduct[] | null>(null);
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  const [attemptCount, setAttemptCount] = useState(0);
  const [selectedPlan, selectPlan] = useState<SubscriptionPlan>('yearly');
  const isAvailable = config.apiBaseUrl !== null;

  useEffect(() => {
    if (!isAvailable || !isOnline) return;
    let isCurrent = true;
    billing.getProducts().then(
      (storeProducts) => isCurrent && setProducts(storeProducts),
      () => isCurrent && setHasLoadFailed(true),
    );
    return () => {
      isCurrent = false;
    };
  }, [billing, isAvailable, isOnline, attemptCount]);

  const selectedProduct = products?.find(({ plan }) => plan === selectedPlan);
  const hasTrial = selectedProduct !== undefined && isTrialOffered(selectedProduct, entitlement);

  return {
    ...purchase,
    isAvailable,
    isOnline,
    hasExpired: entitlement.status === 'expired',
    locale: device.getLocale(),
    products,
    hasLoadFailed: hasLoadFailed && products === null,
    selectedProduct,
    hasTrial,
    links: [
      { label: 'Terms', url: config.termsUrl },
      { label: 'Privacy', url: config.privacyUrl },
    ].flatMap(({ label, url }) =>
      url ? { label, onPress: () => void dispatch(openUrl(url)) } : [],
    ),
    selectPlan,
    reloadProducts: () => {
      setHasLoadFailed(false);
      setAttemptCount((count) => count + 1);
    },
    purchaseSelectedPlan: () => purchasePlan(selectedPlan, hasTrial),
  };
}
