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
import type { PlanTask } from '@/domain/plan';
import { formatCount } from '@/domain/text';
import { createStyleHook } from '@/theme';

interface PlanTaskRowProps {
  task: PlanTask;
  dependencies: readonly PlanTask[];
  /** Otherwise the time is shown only for a task that is due within a day. */
  isTimeShown: boolean;
  onEdit: () => void;
  onRemove: () => void;
}

interface Detail {
  icon: IconName;
  text: string;
  color?: 'danger';
}

function describeDependencies([first, ...others]: readonly PlanTask[]): Detail | null {
  if (!first) return null;
  const text = others.length > 0 ? `After ${others.length + 1} tasks: ` : 'After ';
  const titles = [first, ...others].map(({ title }) => `“${title}”`).join(', ');
  return { icon: 'git-branch-outline', text: `${text}${titles}` };
}

/** A proposed task. The row opens it for editing, and the × removes it. */
export function PlanTaskRow({
  task,
  dependencies,
  isTimeShown,
  onEdit,
  onRemove,
}: PlanTaskRowProps): ReactNode {
  const styles = useStyles();
  const now = useNow();
  const { formatDueDate, formatRelativeDateTime } = useDateFormatter();
  const { title, priority, dueAt, subtaskTitles, tagNames } = task;

  const details: Detail[] = [];
  if (dueAt !== null) {
    const text = (isTimeShown ? formatRelativeDateTime : formatDueDate)(dueAt, now);
    details.push(
      dueAt < now.toISOString()
        ? { icon: 'alert-circle', text: `${text} (past)`, color: 'danger' }
        : { icon: 'calendar-outline', text },
    );
  }
  if (subtaskTitles.length > 0) {
    details.push({ icon: 'checkbox-outline', text: formatCount(subtaskTitles.length, 'subtask') });
  }
  if (tagNames.length > 0) details.push({ icon: 'pricetag-outline', text: tagNames.join(', ') });
  const dependencyDetail = describeDependencies(dependencies);
  if (dependencyDetail) details.push(dependencyDetail);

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
