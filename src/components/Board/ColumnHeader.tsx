import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton, StatusIcon, Text } from '@/components/ui';
import { STATUS_LABELS, type TaskStatus } from '@/domain/task';
import { createStyleHook } from '@/theme';

interface ColumnHeaderProps {
  status: TaskStatus;
  taskCount: number;
  /** Puts the buttons under the title, for a column too narrow for one row. */
  isStacked: boolean;
  onAddTask: (status: TaskStatus) => void;
  onOpenMenu: (status: TaskStatus) => void;
}

export function ColumnHeader({
  status,
  taskCount,
  isStacked,
  onAddTask,
  onOpenMenu,
}: ColumnHeaderProps): ReactNode {
  const styles = useStyles();
  const label = STATUS_LABELS[status];
  return (
    <View style={isStacked ? styles.stackedHeader : styles.header}>
      <View
        accessible
        role="heading"
        aria-label={getColumnLabel(status, taskCount)}
        style={[styles.heading, isStacked ? styles.stackedHeading : styles.fill]}
      >
        <StatusIcon status={status} />
        <Text variant="headline" numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.title}>
          {label}
        </Text>
        <Text variant="label" color="textSecondary" maxFontSizeMultiplier={1.4} isTabular>
          {taskCount}
        </Text>
      </View>
      <View style={styles.buttons}>
        <IconButton
          icon="ellipsis-horizontal"
          label={`Sort ${label}`}
          variant="plain"
          color="textSecondary"
          onPress={() => onOpenMenu(status)}
        />
        <IconButton
          icon="add"
          label={`Add task to ${label}`}
          variant="plain"
          onPress={() => onAddTask(status)}
        />
      </View>
    </View>
  );
}

/** "To Do, 3 tasks" */
export function getColumnLabel(status: TaskStatus, taskCount: number): string {
  return `${STATUS_LABELS[status]}, ${taskCount} ${taskCount === 1 ? 'task' : 'tasks'}`;
}

const useStyles = createStyleHook(({ spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  stackedHeader: { paddingHorizontal: spacing.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingLeft: 10 },
  stackedHeading: { paddingTop: spacing.md },
  fill: { flex: 1 },
  title: { flexShrink: 1 },
  buttons: { flexDirection: 'row', justifyContent: 'space-between' },
}));
