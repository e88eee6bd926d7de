import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useDateFormatter } from '@/components/Clock/ClockContext';
import { ColorDot, ListGroup, SectionHeader } from '@/components/ui';
import { getPlanDependencies, type Plan, type PlanTask } from '@/domain/plan';
import type { PlanSection } from '@/domain/planTimeline';
import { createStyleHook, useMotion } from '@/theme';

import { formatDayRange } from './formatDayRange';
import { PlanTaskRow } from './PlanTaskRow';

interface PlanSectionListProps {
  plan: Plan;
  sections: readonly PlanSection[];
  onEditTask: (task: PlanTask) => void;
  onRemoveTask: (task: PlanTask) => void;
}

/** The proposed tasks, one card per phase. */
export function PlanSectionList({
  plan,
  sections,
  onEditTask,
  onRemoveTask,
}: PlanSectionListProps): ReactNode {
  const styles = useStyles();
  const motion = useMotion();
  const dateFormatter = useDateFormatter();
  const hasPhases = sections.some(({ phaseName }) => phaseName !== null);

  return sections.map(({ phaseName, color, range, tasks }) => (
    <Animated.View key={phaseName ?? ''} layout={motion.reflow} style={styles.section}>
      {hasPhases && (
        <View style={styles.header}>
          <ColorDot color={color} />
          <View style={styles.headerText}>
            <SectionHeader
              title={phaseName ?? 'Other tasks'}
              detail={range ? formatDayRange(range, dateFormatter) : undefined}
            />
          </View>
        </View>
      )}
      <ListGroup>
        {tasks.map((task) => (
          <Animated.View key={task.id} entering={motion.fadeIn} layout={motion.reflow}>
            <PlanTaskRow
              task={task}
              dependencies={getPlanDependencies(plan, task)}
              isDetailed={!hasPhases}
              onEdit={() => onEditTask(task)}
              onRemove={() => onRemoveTask(task)}
            />
          </Animated.View>
        ))}
      </ListGroup>
    </Animated.View>
  ));
}

const useStyles = createStyleHook(({ spacing }) => ({
  section: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  headerText: { flex: 1 },
}));
