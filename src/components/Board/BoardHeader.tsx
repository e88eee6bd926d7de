import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { useDateFormatter, useNow } from '@/components/Clock/ClockContext';
import { Button, IconButton, PressableScale, Text } from '@/components/ui';
import { type BoardFilter, type DueFilter, isFilterActive } from '@/domain/boardFilter';
import { createStyleHook } from '@/theme';

const DUE_FILTERS = [
  { due: 'today', suffix: 'due today', color: 'textSecondary' },
  { due: 'overdue', suffix: 'overdue', color: 'danger' },
] as const;

interface BoardHeaderProps {
  filter: BoardFilter;
  dueCounts: Record<DueFilter, number>;
  onToggleDue: (due: DueFilter) => void;
  onClearFilter: () => void;
  /** Absent while there is nothing to search. */
  onSearch?: () => void;
}

/** Has the metrics of `LargeHeader`, with a status line whose counts are buttons. */
export function BoardHeader({
  filter,
  dueCounts,
  onToggleDue,
  onClearFilter,
  onSearch,
}: BoardHeaderProps): ReactNode {
  const styles = useStyles();
  const today = useDateFormatter().formatLongDate(useNow());
  const dueFilters = DUE_FILTERS.filter(({ due }) => dueCounts[due] > 0);

  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <Text role="heading" variant="largeTitle" maxFontSizeMultiplier={1.4}>
          Board
        </Text>
        <View style={styles.statusLine}>
          {dueFilters.length === 0 && (
            <Text variant="label" color="textSecondary">
              {today}
            </Text>
          )}
          {dueFilters.map(({ due, suffix, color }, index) => (
            <Fragment key={due}>
              {index > 0 && (
                <Text variant="label" color="textSecondary" aria-hidden>
                  ·
                </Text>
              )}
              <PressableScale
                aria-label={`${dueCounts[due]} ${suffix}`}
                accessibilityHint="Filters the board"
                aria-selected={filter.due === due}
                onPress={() => onToggleDue(due)}
                style={styles.dueButton}
              >
                <Text
                  variant="label"
                  color={color}
                  weight={due === 'overdue' ? 'semibold' : undefined}
                >
                  {`${dueCounts[due]} ${suffix}`}
                </Text>
              </PressableScale>
            </Fragment>
          ))}
        </View>
      </View>
      {isFilterActive(filter) && (
        <Button
          label="Clear"
          aria-label="Clear all filters"
          variant="plain"
          size="small"
          onPress={() => onClearFilter()}
        />
      )}
      {onSearch && (
        <IconButton icon="search" label="Search" variant="tinted" onPress={() => onSearch()} />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  statusLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  // The padding makes a 44-point target of one line of text; the margins take the space back.
  dueButton: {
    paddingTop: 18,
    marginTop: -18,
    paddingBottom: spacing.sm,
    marginBottom: -spacing.sm,
  },
}));
