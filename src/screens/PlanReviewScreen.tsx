import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PlanActions } from '@/components/Plan/PlanActions';
import { PlanHeading } from '@/components/Plan/PlanHeading';
import { PlanRepairBanner } from '@/components/Plan/PlanRepairBanner';
import { PlanSectionList } from '@/components/Plan/PlanSectionList';
import { PlanTaskSheet } from '@/components/Plan/PlanTaskSheet';
import { PlanTimeline } from '@/components/Plan/PlanTimeline';
import { Banner, EmptyState, Screen, StackHeader, Text, Toast } from '@/components/ui';
import { BOTTOM_CONTROLS_HEIGHT } from '@/constants/layout';
import { SPACING } from '@/constants/theme';
import { usePlanReview } from '@/hooks/usePlanReview';
import type { RootScreenProps } from '@/navigation/routes';

export function PlanReviewScreen({ route, navigation }: RootScreenProps<'PlanReview'>): ReactNode {
  const { plan: proposal } = route.params;
  const review = usePlanReview(proposal);
  const insets = useSafeAreaInsets();
  const { plan, sections, phaseCount, range, edit } = review;
  const taskCount = plan.tasks.length;

  return (
    <>
      <Screen
        isScrollable
        header={
          <StackHeader
            title={proposal.mode === 'plan' ? 'Review plan' : 'Review tasks'}
            onBack={navigation.goBack}
          />
        }
        footer={
          <>
            {review.saveError !== null && <Banner tone="danger" message={review.saveError} />}
            <PlanActions
              taskCount={taskCount}
              isSaving={review.isSaving}
              onDiscard={navigation.goBack}
              onAddAll={review.addAll}
            />
          </>
        }
      >
        {taskCount === 0 ? (
          <EmptyState
            illustration="assistant"
            title="No tasks left"
            message="You removed every suggestion. Bring them back, or discard and ask again."
            action={{ label: 'Restore all', onPress: review.restorePlan }}
          />
        ) : (
          <>
            <PlanHeading
              title={proposal.title}
              taskCount={taskCount}
              phaseCount={phaseCount}
              range={range}
            />
            {phaseCount > 0 && range && (
              <PlanTimeline sections={sections} range={range} onChangeStart={review.changeStart} />
            )}
            <PlanRepairBanner repairs={review.repairs} />
            <PlanSectionList
              plan={plan}
              sections={sections}
              onEditTask={review.openEdit}
              onRemoveTask={review.removeTask}
            />
            <Text variant="caption" color="textSecondary" align="center">
              Tap a task to change it before you add it.
            </Text>
          </>
        )}
      </Screen>
      <Toast
        toast={review.toast}
        bottomOffset={insets.bottom + BOTTOM_CONTROLS_HEIGHT + SPACING.sm}
        onDismiss={review.dismissToast}
      />
      {edit && (
        <PlanTaskSheet
          key={edit.id}
          isOpen={edit.isOpen}
          plan={plan}
          task={edit.task}
          labels={review.labels}
          reminderBlocker={review.reminderBlocker}
          onSave={review.saveEdit}
          onClose={review.closeEdit}
        />
      )}
    </>
  );
}
