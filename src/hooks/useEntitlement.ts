import { useNow } from '@/components/Clock/ClockContext';
import { applyOfflineGrace, type Entitlement, isPremium } from '@/domain/entitlement';

import { useAppSelector } from './useStore';

/** Returns the entitlement that applies now. */
export function useEntitlement(): Entitlement {
  const cached = useAppSelector((state) => state.entitlement.cached);
  return applyOfflineGrace(cached, useNow());
}

export function useIsPremium(): boolean {
  return isPremium(useEntitlement());
}
