import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useDateFormatter, useNow } from '@/components/Clock/ClockContext';
import { ColorDot, Icon, type IconName, PressableScale, StatusIcon, Text } from '@/components/ui';
import { isOverdue } from '@/domain/dueDate';
import { describeMatch, type SearchExcerpt } from '@/domain/search';
import type { Tag } from '@/domain/tag';
import { STATUS_LABELS, type Task } from '@/domain/task';
import { createStyleHook } from '@/theme';

import { HighlightedText } from './HighlightedText';

const EXCERPT_FIELDS: Record<SearchExcerpt['field'], { icon: IconName; label: string }> = {
  description: { icon: 'reorder-three-outline', label: 'Description' },
  notes: { icon: 'document-text-outline', label: 'Notes' },
  subtask: { icon: 'checkbox-outline', label: 'Subtask' },
};

interface SearchResultRowProps {
  task: Task;
  tags: readonly Tag[];
  terms: readonly string[];
  onPress: (taskId: string) => void;
}

export function SearchResultRow({ task, tags, terms, onPress }: SearchResultRowProps): ReactNode {
  const styles = useStyles();
  const now = useNow();
  const { formatDueDate, formatRelativeDate } = useDateFormatter();
  const {
    titleSegments,
    excerpt,
    tags: taskTags,
    hiddenTagCount,
  } = describeMatch(task, tags, terms);

  const isTaskOverdue = isOverdue(task, now);
  const dueLabel =
    task.dueAt && `${isTaskOverdue ? 'Overdue' : 'Due'} ${formatDueDate(task.dueAt, now)}`;
  const dateLabel = task.completedAt ? formatRelativeDate(task.completedAt, now) : dueLabel;
  const excerptLabel =
    excerpt &&
    `${EXCERPT_FIELDS[excerpt.field].label}: ${excerpt.segments.map(({ text }) => text).join('')}`;
  const labelParts = [task.title, STATUS_LABELS[task.status], dateLabel, excerptLabel];

  return (
    <PressableScale
      aria-label={[...labelParts, ...taskTags.map(({ name }) => name)].filter(Boolean).join(', ')}
      onPress={() => onPress(task.id)}
      style={styles.row}
    >
      <View style={styles.icon}>
        <StatusIcon status={task.status} />
      </View>
      <View style={styles.body}>
        <HighlightedText
          segments={titleSegments}
          variant="cardTitle"
          color={task.status === 'done' ? 'textSecondary' : 'text'}
        />
        {excerpt && (
          <View style={styles.excerpt}>
            <View style={styles.icon}>
              <Icon name={EXCERPT_FIELDS[excerpt.field].icon} size={14} color="textSecondary" />
            </View>
            <HighlightedText
              segments={excerpt.segments}
              variant="label"
              weight="regular"
              color="textSecondary"
              numberOfLines={2}
              style={styles.excerptText}
            />
          </View>
        )}
        <View style={styles.details}>
          <Text variant="caption" color="textSecondary">
            {STATUS_LABELS[task.status]}
            {dateLabel && ' · '}
            <Text variant="caption" color={isTaskOverdue ? 'danger' : 'textSecondary'}>
              {dateLabel}
            </Text>
          </Text>
          {taskTags.map(({ id, color, segments }) => (
            <View key={id} style={styles.tag}>
              <ColorDot color={color} />
              <HighlightedText
                segments={segments}
                variant="caption"
                color="textSecondary"
                style={styles.tagName}
              />
            </View>
          ))}
          {hiddenTagCount > 0 && (
            <Text variant="caption" color="textSecondary">{`+${hiddenTagCount}`}</Text>
          )}
        </View>
      </View>
    </PressableScale>
  );
}

const useStyles = createStyleHook(({ colors, radius, spacing }) => ({
  row: {
    flexDirection: 'row',
    gap: 10,
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  icon: { paddingTop: 1 },
  body: { flex: 1, gap: 6 },
  excerpt: { flexDirection: 'row', gap: 6 },
  excerptText: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  tag: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  tagName: { flexShrink: 1 },
}));
