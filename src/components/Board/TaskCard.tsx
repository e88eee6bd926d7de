import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import {
  Badge,
  Icon,
  type IconName,
  PriorityBadge,
  ProgressBar,
  StatusIcon,
  TagBadge,
  Text,
  type TextColor,
} from '@/components/ui';
import { countDoneSubtasks, type Task } from '@/domain/task';
import { createStyleHook } from '@/theme';

import { type CardContent, type CardDates, getDisplayedTags } from './cardContent';

const MAX_TITLE_LINE_COUNT = 3;

const DUE_COLORS = { overdue: 'danger', today: 'warning' } as const;

interface TaskCardProps extends CardContent, CardDates {
  style?: StyleProp<ViewStyle>;
}

/** The face of a card. It has no state, so a list can recycle it and a drag can copy it. */
export function TaskCard({
  task,
  tags,
  openDependencyCount,
  dueDate,
  completionText,
  style,
}: TaskCardProps): ReactNode {
  const styles = useStyles();
  const isDone = task.status === 'done';
  const displayedTags = getDisplayedTags(tags);
  const hiddenTagCount = tags.length - displayedTags.length;
  const hasSubtasks = task.subtasks.length > 0;
  const hasFooter = isDone || dueDate !== null || openDependencyCount > 0 || hasSubtasks;

  return (
    <View style={[styles.card, style]}>
      <View style={styles.titleRow}>
        {isDone && <StatusIcon status="done" />}
        <Text
          variant="cardTitle"
          color={isDone ? 'textSecondary' : 'text'}
          numberOfLines={MAX_TITLE_LINE_COUNT}
          style={styles.title}
        >
          {task.title}
        </Text>
      </View>
      <View style={styles.badges}>
        <PriorityBadge priority={task.priority} />
        {displayedTags.map((tag, index) => (
          // An index key lets a recycled cell reuse its badges.
          <TagBadge key={index} name={tag.name} color={tag.color} />
        ))}
        {hiddenTagCount > 0 && <Badge label={`+${hiddenTagCount}`} />}
      </View>
      {hasFooter && (
        <View style={styles.footer}>
          {completionText && <Detail icon="checkmark" text={completionText} />}
          {dueDate && (
            <Detail
              icon={dueDate.state === 'overdue' ? 'alert-circle' : 'calendar-clear-outline'}
              text={isDone ? `Due ${dueDate.text}` : dueDate.text}
              color={dueDate.state ? DUE_COLORS[dueDate.state] : undefined}
              trailingIcon={task.repeatFrequency ? 'repeat' : undefined}
            />
          )}
          {openDependencyCount > 0 && (
            <Detail icon="git-branch-outline" text={`Waits on ${openDependencyCount}`} />
          )}
          {hasSubtasks && <SubtaskProgress task={task} />}
        </View>
      )}
    </View>
  );
}

interface DetailProps {
  icon: IconName;
  text: string;
  /** Emphasizes the detail. */
  color?: TextColor;
  trailingIcon?: IconName;
}

function Detail({ icon, text, color, trailingIcon }: DetailProps): ReactNode {
  const styles = useStyles();
  const textColor = color ?? 'textSecondary';
  return (
    <View style={styles.detail}>
      <Icon name={icon} size={13} color={textColor} />
      <Text variant={color ? 'chip' : 'caption'} color={textColor} style={styles.detailText}>
        {text}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={15} color={textColor} />}
    </View>
  );
}

function SubtaskProgress({ task }: { task: Task }): ReactNode {
  const styles = useStyles();
  const doneCount = countDoneSubtasks(task);
  const totalCount = task.subtasks.length;
  return (
    <View style={styles.progress}>
      <View aria-hidden style={styles.progressBar}>
        <ProgressBar
          isAnimated={false}
          label="Subtasks"
          progress={doneCount / totalCount}
          color={doneCount === totalCount ? 'success' : 'accent'}
        />
      </View>
      <Text variant="caption" color="textSecondary" isTabular>
        {`${doneCount}/${totalCount}`}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radius, shadows, spacing }) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: 6 },
  title: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: 6,
  },
  detail: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  detailText: { flexShrink: 1 },
  progress: { flexDirection: 'row', alignItems: 'center', gap: 6, marginLeft: 'auto' },
  progressBar: { width: 44 },
}));
