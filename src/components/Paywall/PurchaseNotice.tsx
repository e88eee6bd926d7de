import type { ReactNode } from 'react';

import { Banner, useAnnouncement } from '@/components/ui';
import { PURCHASE_NOTICES, type PurchaseOutcome } from '@/domain/purchaseOutcome';

interface PurchaseNoticeProps {
  outcome: PurchaseOutcome;
  onDismiss: () => void;
}

export function PurchaseNotice({ outcome, onDismiss }: PurchaseNoticeProps): ReactNode {
  const { tone, message } = PURCHASE_NOTICES[outcome];
  useAnnouncement(message);
  return <Banner tone={tone} message={message} onDismiss={onDismiss} />;
}
