import { type ReactNode, useEffect } from 'react';

import { useIsPremium } from '@/hooks/useEntitlement';
import type { RootScreenProps } from '@/navigation/routes';

import { Paywall } from './Paywall';

/** The paywall opened from Settings. It closes once Premium starts. */
export function PaywallScreen({ navigation }: RootScreenProps<'Paywall'>): ReactNode {
  const isPremium = useIsPremium();
  useEffect(() => {
    if (isPremium) navigation.goBack();
  }, [isPremium, navigation]);

  return <Paywall onClose={() => navigation.goBack()} />;
}
