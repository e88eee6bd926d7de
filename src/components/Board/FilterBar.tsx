import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Chip, PRIORITY_LABELS } from '@/components/ui';
import { type BoardFilter, isFilterActive } from '@/domain/boardFilter';
import type { Tag } from '@/domain/tag';
import { PRIORITIES } from '@/domain/task';
import { createStyleHook } from '@/theme';

interface FilterBarProps {
  filter: BoardFilter;
  tags: readonly Tag[];
  onToggleTag: (tagId: string) => void;
  onOpenPriorities: () => void;
  onClear: () => void;
}

export function FilterBar({
  filter,
  tags,
  onToggleTag,
  onOpenPriorities,
  onClear,
}: FilterBarProps): ReactNode {
  const styles = useStyles();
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
      {isFilterActive(filter) && <Chip label="Clear" icon="close" onPress={onClear} />}
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  bar: { flexGrow: 0, marginBottom: spacing.sm },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
