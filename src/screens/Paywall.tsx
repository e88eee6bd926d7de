import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FeatureList } from '@/components/Paywall/FeatureList';
import { PaywallGlow, PaywallHero } from '@/components/Paywall/PaywallHero';
import { PaywallLink } from '@/components/Paywall/PaywallLink';
import { PlanPicker, PlanPickerSkeleton } from '@/components/Paywall/PlanPicker';
import { PurchaseNotice } from '@/components/Paywall/PurchaseNotice';
import { Banner, Button, Screen, StackHeader, Text } from '@/components/ui';
import { describeRenewalTerms } from '@/domain/subscriptionProducts';
import { usePaywall } from '@/hooks/usePaywall';
import { createStyleHook } from '@/theme';

/** The Premium offer. `onClose` adds a header, for use outside a tab. */
export function Paywall({ onClose }: { onClose?: () => void }): ReactNode {
  const styles = useStyles();
  const paywall = usePaywall();
  const { products, selectedProduct, hasTrial, isOnline, pendingOperation, outcome } = paywall;
  const isBusy = pendingOperation !== null;

  function renderAvailability(): ReactNode {
    if (!isOnline) {
      return <Banner icon="cloud-offline" message="You’re offline. Connect to subscribe." />;
    }
    if (paywall.hasLoadFailed) {
      const action = { label: 'Try again', onPress: paywall.reloadProducts };
      return <Banner tone="danger" message="The store’s prices didn’t load." action={action} />;
    }
    return products === null && <PlanPickerSkeleton />;
  }

  return (
    <Screen
      isScrollable
      testID="paywall"
      background={<PaywallGlow />}
      header={onClose && <StackHeader backVariant="close" onBack={onClose} />}
      contentStyle={styles.content}
    >
      <PaywallHero hasExpired={paywall.hasExpired} />
      <FeatureList />
      {paywall.isAvailable ? (
        <View style={styles.offer}>
          {products && (
            <PlanPicker
              products={products}
              selectedPlan={selectedProduct?.plan}
              locale={paywall.locale}
              isDisabled={isBusy}
              onSelect={paywall.selectPlan}
            />
          )}
          {renderAvailability()}
          {outcome && <PurchaseNotice outcome={outcome} onDismiss={paywall.dismissOutcome} />}
          <Button
            label={hasTrial ? 'Start 3-day free trial' : 'Subscribe'}
            isLoading={pendingOperation === 'purchase'}
            isDisabled={!isOnline || !selectedProduct || pendingOperation === 'restore'}
            onPress={paywall.purchaseSelectedPlan}
          />
          <View style={styles.smallPrint}>
            {selectedProduct && (
              <Text variant="caption" color="textSecondary" align="center">
                {describeRenewalTerms(selectedProduct, hasTrial)}
              </Text>
            )}
            <View style={styles.links}>
              <PaywallLink
                label={pendingOperation === 'restore' ? 'Restoring…' : 'Restore purchases'}
                isDisabled={!isOnline || isBusy}
                onPress={paywall.restorePurchases}
              />
              {paywall.links.map((link) => (
                <PaywallLink key={link.label} role="link" {...link} />
              ))}
            </View>
          </View>
        </View>
      ) : (
        <Banner
          tone="neutral"
          message="Premium isn’t available in this version of Lanewise. Everything else works as usual."
        />
      )}
    </Screen>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  content: { justifyContent: 'center', maxWidth: 480, paddingBottom: spacing.xs },
  offer: { gap: spacing.md },
  // Reserves the height of the terms, so that nothing moves when the prices arrive.
  smallPrint: { minHeight: 76, justifyContent: 'flex-end' },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
}));
