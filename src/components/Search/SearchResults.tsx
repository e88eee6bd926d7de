import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef } from 'react';

import { Text } from '@/components/ui';
import type { Tag } from '@/domain/tag';
import type { Task } from '@/domain/task';
import { formatCount } from '@/domain/text';
import { createStyleHook } from '@/theme';

import { SearchResultRow } from './SearchResultRow';

interface SearchResultsProps {
  query: string;
  terms: readonly string[];
  tasks: readonly Task[];
  matchCount: number;
  tags: readonly Tag[];
  onOpenTask: (taskId: string) => void;
  onEndReached: () => void;
}

export function SearchResults({
  query,
  terms,
  tasks,
  matchCount,
  tags,
  onOpenTask,
  onEndReached,
}: SearchResultsProps): ReactNode {
  const styles = useStyles();
  const listRef = useRef<FlashListRef<Task>>(null);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [query]);

  return (
    <FlashList
      ref={listRef}
      testID="search-results"
      data={tasks}
      keyExtractor={(task) => task.id}
      renderItem={({ item }) => (
        <SearchResultRow task={item} tags={tags} terms={terms} onPress={onOpenTask} />
      )}
      ListHeaderComponent={
        <Text aria-live="polite" variant="label" color="textSecondary" style={styles.count}>
          {formatCount(matchCount, 'task')}
        </Text>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReached={onEndReached}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  count: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
}));
