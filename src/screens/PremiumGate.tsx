import type { ReactNode } from 'react';

import { useIsPremium } from '@/hooks/useEntitlement';

import { Paywall } from './Paywall';

interface PremiumGateProps {
  /** Leaves a pushed screen from its paywall. Omit it in a tab. */
  onClose?: () => void;
  children: ReactNode;
}

/** Mounts `children` only while Premium is active, and the paywall otherwise. */
export function PremiumGate({ onClose, children }: PremiumGateProps): ReactNode {
  return useIsPremium() ? children : <Paywall onClose={onClose} />;
}
