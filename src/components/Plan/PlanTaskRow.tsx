import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useDateFormatter, useNow } from '@/components/Clock/ClockContext';
import {
  Icon,
  IconButton,
  type IconName,
  PressableScale,
  PRIORITY_LABELS,
  PriorityBadge,
  Text,
} from '@/components/ui';
import { isOverdue } from '@/domain/dueDate';
import type { PlanTask } from '@/domain/plan';
import { formatCount } from '@/domain/text';
import { createStyleHook } from '@/theme';

interface PlanTaskRowProps {
  task: PlanTask;
  dependencies: readonly PlanTask[];
  /** Adds the description, the subtasks' titles and the time of a distant due date. */
  isDetailed: boolean;
  onEdit: () => void;
  onRemove: () => void;
}

interface Detail {
  icon: IconName;
  text: string;
  color?: 'danger';
}

function describeDependencies(dependencies: readonly PlanTask[]): string {
  const titles = dependencies.map(({ title }) => `“${title}”`).join(', ');
  return dependencies.length > 1
    ? `After ${dependencies.length} tasks: ${titles}`
    : `After ${titles}`;
}

/** A proposed task. The row opens it for editing, and the × removes it. */
export function PlanTaskRow({
  task,
  dependencies,
  isDetailed,
  onEdit,
  onRemove,
}: PlanTaskRowProps): ReactNode {
  const styles = useStyles();
  const now = useNow();
  const { formatDueDate, formatRelativeDateTime } = useDateFormatter();
  const { title, description, priority, dueAt, subtaskTitles, tagNames } = task;

  const details: Detail[] = [];
  if (dueAt !== null) {
    const text = (isDetailed ? formatRelativeDateTime : formatDueDate)(dueAt, now);
    details.push(
      isOverdue(task, now)
        ? { icon: 'alert-circle', text: `${text} (past)`, color: 'danger' }
        : { icon: 'calendar-outline', text },
    );
  }
  if (subtaskTitles.length > 0) {
    const text = isDetailed
      ? subtaskTitles.join(', ')
      : formatCount(subtaskTitles.length, 'subtask');
    details.push({ icon: 'checkbox-outline', text });
  }
  if (tagNames.length > 0) details.push({ icon: 'pricetag-outline', text: tagNames.join(', ') });
  if (dependencies.length > 0) {
    details.push({ icon: 'git-branch-outline', text: describeDependencies(dependencies) });
  }

  return (
    <View style={styles.row}>
      <PressableScale
        aria-label={`Edit ${title}`}
        aria-valuetext={[
          `${PRIORITY_LABELS[priority]} priority`,
          ...details.map(({ text }) => text),
        ].join(', ')}
        pressedScale={1}
        onPress={onEdit}
        style={styles.body}
      >
        <Text variant="cardTitle">{title}</Text>
        {isDetailed && description !== '' && (
          <Text variant="label" weight="regular" color="textSecondary" numberOfLines={3}>
            {description}
          </Text>
        )}
        <View style={styles.details}>
          <PriorityBadge priority={priority} />
          {details.map(({ icon, text, color = 'textSecondary' as const }) => (
            <View key={icon} style={styles.detail}>
              <Icon name={icon} size={14} color={color} />
              <Text variant="caption" color={color} numberOfLines={2} style={styles.detailText}>
                {text}
              </Text>
            </View>
          ))}
        </View>
      </PressableScale>
      <IconButton
        icon="close"
        label={`Remove ${title}`}
        variant="plain"
        color="textSecondary"
        onPress={onRemove}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  body: { flex: 1, gap: 6, paddingVertical: spacing.md, paddingLeft: spacing.lg },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    rowGap: 6,
  },
  detail: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  detailText: { flexShrink: 1 },
}));
