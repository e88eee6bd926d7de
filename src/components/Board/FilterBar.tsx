import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Chip, PRIORITY_LABELS } from '@/components/ui';
import type { BoardFilter, DueFilter } from '@/domain/boardFilter';
import type { Tag } from '@/domain/tag';
import { PRIORITIES } from '@/domain/task';
import { createStyleHook } from '@/theme';

const DUE_LABELS: Record<DueFilter, string> = { today: 'Due today', overdue: 'Overdue' };

interface FilterBarProps {
  filter: BoardFilter;
  tags: readonly Tag[];
  onToggleTag: (tagId: string) => void;
  onOpenPriorities: () => void;
  onToggleDue: (due: DueFilter) => void;
}

export function FilterBar({
  filter,
  tags,
  onToggleTag,
  onOpenPriorities,
  onToggleDue,
}: FilterBarProps): ReactNode {
  const styles = useStyles();
  const { due } = filter;
  const priorityNames = PRIORITIES.filter((priority) => filter.priorities.includes(priority))
    .map((priority) => PRIORITY_LABELS[priority])
    .join(', ');

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {due && <Chip label={DUE_LABELS[due]} isSelected onDismiss={() => onToggleDue(due)} />}
      <Chip
        label={priorityNames || 'Priority'}
        aria-label={priorityNames ? `Filter by priority: ${priorityNames}` : 'Filter by priority'}
        icon="flag-outline"
        trailingIcon="chevron-down"
        isSelected={priorityNames !== ''}
        onPress={onOpenPriorities}
      />
      {tags.map((tag) => (
        <Chip
          key={tag.id}
          role="checkbox"
          label={tag.name}
          dotColor={tag.color}
          isSelected={filter.tagIds.includes(tag.id)}
          onPress={() => onToggleTag(tag.id)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  bar: { flexGrow: 0, flexShrink: 0, marginBottom: spacing.sm },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
