import { useNavigation } from '@react-navigation/native';

import { useServices } from '@/components/App/ServicesContext';
import { useDateFormatter, useNow } from '@/components/Clock/ClockContext';
import { isPremium } from '@/domain/entitlement';
import { describeSubscription, type SubscriptionSummary } from '@/domain/subscriptionSummary';
import { openSubscriptionPage } from '@/store/thunks/externalPages';

import { useEntitlement } from './useEntitlement';
import { type PurchaseControl, usePurchase } from './usePurchase';
import { useAppDispatch, useAppSelector } from './useStore';

interface Subscription extends SubscriptionSummary, PurchaseControl {
  isAvailable: boolean;
  isOnline: boolean;
  isPremium: boolean;
  openPaywall(): void;
  openStorePage(): void;
}

export function useSubscription(): Subscription {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { config } = useServices();
  const entitlement = useEntitlement();
  const summary = describeSubscription(entitlement, useDateFormatter(), useNow());
  const purchase = usePurchase();
  const isOnline = useAppSelector((state) => state.assistant.isOnline);

  return {
    ...summary,
    ...purchase,
    isAvailable: config.apiBaseUrl !== null,
    isOnline,
    isPremium: isPremium(entitlement),
    openPaywall: () => navigation.navigate('Paywall'),
    openStorePage: () => void dispatch(openSubscriptionPage(entitlement.plan ?? 'monthly')),
  };
}
