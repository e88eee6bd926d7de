import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import {
  Icon,
  LoadingState,
  playSelectionHaptic,
  PressableScale,
  Skeleton,
  Text,
} from '@/components/ui';
import {
  formatMonthlyEquivalent,
  getYearlySavingsPercent,
  PLAN_LABELS,
  type SubscriptionPlan,
  type SubscriptionProduct,
} from '@/domain/subscriptionProducts';
import { createStyleHook, useTheme } from '@/theme';

/** From this text scale the plans are stacked, so that a price stays on one line. */
const MIN_STACKED_FONT_SCALE = 1.4;
const PLAN_HEIGHT = 92;

interface PlanPickerProps {
  products: SubscriptionProduct[];
  selectedPlan: SubscriptionPlan | undefined;
  locale: string;
  isDisabled: boolean;
  onSelect: (plan: SubscriptionPlan) => void;
}

export function PlanPicker({
  products,
  selectedPlan,
  locale,
  isDisabled,
  onSelect,
}: PlanPickerProps): ReactNode {
  const styles = useStyles();
  const isStacked = useWindowDimensions().fontScale >= MIN_STACKED_FONT_SCALE;
  const savingsPercent = getYearlySavingsPercent(products);

  return (
    <View role="radiogroup" aria-label="Plan" style={[styles.plans, !isStacked && styles.row]}>
      {products.map((product) => {
        const { plan, displayPrice } = product;
        const isSelected = plan === selectedPlan;
        const isYearly = plan === 'yearly';
        const saving = isYearly && savingsPercent !== null ? `Save ${savingsPercent}%` : null;
        const detail = isYearly
          ? `${formatMonthlyEquivalent(product, locale)} a month`
          : 'Billed monthly';
        return (
          <PressableScale
            key={plan}
            role="radio"
            aria-checked={isSelected}
            aria-label={[PLAN_LABELS[plan], displayPrice, detail, saving]
              .filter(Boolean)
              .join(', ')}
            disabled={isDisabled}
            onPress={() => {
              playSelectionHaptic();
              onSelect(plan);
            }}
            style={[styles.plan, !isStacked && styles.fill, isSelected && styles.selectedPlan]}
          >
            <View style={styles.nameLine}>
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                size={16}
                color={isSelected ? 'primary' : 'textSecondary'}
              />
              <Text variant="label" color={isSelected ? 'text' : 'textSecondary'}>
                {PLAN_LABELS[plan]}
              </Text>
            </View>
            <Text variant="title">{displayPrice}</Text>
            <Text variant="caption" color="textSecondary">
              {detail}
            </Text>
            {saving && (
              <View style={styles.saving}>
                <Text variant="chip" color="onPrimary">
                  {saving}
                </Text>
              </View>
            )}
          </PressableScale>
        );
      })}
    </View>
  );
}

export function PlanPickerSkeleton(): ReactNode {
  const styles = useStyles();
  const { radius } = useTheme();
  return (
    <LoadingState label="Loading prices">
      <View style={[styles.plans, styles.row]}>
        <Skeleton height={PLAN_HEIGHT} radius={radius.panel} style={styles.fill} />
        <Skeleton height={PLAN_HEIGHT} radius={radius.panel} style={styles.fill} />
      </View>
    </LoadingState>
  );
}

const useStyles = createStyleHook(({ colors, radius, spacing }) => ({
  plans: { gap: spacing.md, paddingTop: spacing.sm },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  plan: {
    minHeight: PLAN_HEIGHT,
    justifyContent: 'center',
    padding: spacing.md,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radius.panel,
    backgroundColor: colors.card,
  },
  selectedPlan: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  saving: {
    position: 'absolute',
    top: -spacing.md,
    right: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.chip,
    backgroundColor: colors.primary,
  },
}));
