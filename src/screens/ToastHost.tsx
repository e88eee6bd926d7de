import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Toast } from '@/components/ui';
import { BOTTOM_CONTROLS_HEIGHT, TAB_BAR_HEIGHT } from '@/constants/layout';
import { SPACING } from '@/constants/theme';
import { useToast } from '@/hooks/useToast';

/** The height of each route's bottom controls, above the safe area. */
const BOTTOM_OFFSETS: Record<string, number> = {
  Board: TAB_BAR_HEIGHT + BOTTOM_CONTROLS_HEIGHT,
  Analytics: TAB_BAR_HEIGHT,
  Assistant: TAB_BAR_HEIGHT,
  Settings: TAB_BAR_HEIGHT,
  TaskEditor: BOTTOM_CONTROLS_HEIGHT,
  PlanReview: BOTTOM_CONTROLS_HEIGHT,
  WorkloadReport: BOTTOM_CONTROLS_HEIGHT,
  Voice: 200,
};

export function ToastHost({ routeName }: { routeName: string }): ReactNode {
  const { toast, dismissToast } = useToast();
  const insets = useSafeAreaInsets();
  const bottomOffset = insets.bottom + (BOTTOM_OFFSETS[routeName] ?? 0) + SPACING.sm;
  return <Toast toast={toast} bottomOffset={bottomOffset} onDismiss={dismissToast} />;
}
