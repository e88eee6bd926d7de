import type { ReactNode } from 'react';

import { PurchaseNotice } from '@/components/Paywall/PurchaseNotice';
import { SubscriptionStatusRow } from '@/components/Paywall/SubscriptionStatusRow';
import { Button, ListGroup, ListRow } from '@/components/ui';
import { useSubscription } from '@/hooks/useSubscription';

export function SubscriptionSection(): ReactNode {
  const subscription = useSubscription();
  const { isPremium, isOnline, outcome } = subscription;
  if (!subscription.isAvailable) return null;

  return (
    <>
      <ListGroup>
        <SubscriptionStatusRow title={subscription.title} detail={subscription.detail}>
          <Button
            label={isPremium ? 'Manage' : 'Subscribe'}
            variant="tinted"
            size="small"
            isDisabled={!isPremium && !isOnline}
            onPress={isPremium ? subscription.openStorePage : subscription.openPaywall}
          />
        </SubscriptionStatusRow>
        <ListRow
          icon="refresh-outline"
          title="Restore purchases"
          value={isOnline ? undefined : 'Offline'}
          hasChevron={false}
          isLoading={subscription.pendingOperation === 'restore'}
          isDisabled={!isOnline}
          onPress={subscription.restorePurchases}
        />
        {isPremium && (
          <ListRow
            icon="close-circle-outline"
            title="Cancel subscription"
            value="In the store"
            onPress={subscription.openStorePage}
          />
        )}
      </ListGroup>
      {outcome && <PurchaseNotice outcome={outcome} onDismiss={subscription.dismissOutcome} />}
    </>
  );
}
