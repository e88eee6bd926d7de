import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { BoardColumns } from '@/components/Board/BoardColumns';
import { BoardControls } from '@/components/Board/BoardControls';
import { BoardHeader } from '@/components/Board/BoardHeader';
import { PriorityFilterSheet, SortSheet } from '@/components/Board/BoardSheets';
import { CardMenu } from '@/components/Board/CardMenu';
import { DoneCheck } from '@/components/Board/DoneCheck';
import { EmptyBoard } from '@/components/Board/EmptyBoard';
import { FilterBar } from '@/components/Board/FilterBar';
import { EmptyState, Screen } from '@/components/ui';
import { BOTTOM_CONTROLS_HEIGHT } from '@/constants/layout';
import { useBoard } from '@/hooks/useBoard';
import { createStyleHook } from '@/theme';

import { QuickAddComposer } from './QuickAddComposer';
import { ReminderBanner } from './ReminderBanner';

export function BoardScreen(): ReactNode {
  const styles = useStyles();
  const board = useBoard();
  const { content, filter, overlay, overlayStatus } = board;

  const header = (
    <BoardHeader
      filter={filter}
      dueCounts={board.dueCounts}
      onToggleDue={board.toggleDue}
      onClearFilter={board.clearFilter}
      onSearch={content === 'empty' ? undefined : board.openSearch}
    />
  );

  return (
    <Screen isFullWidth isKeyboardAvoiding={false} header={header}>
      <ReminderBanner style={styles.banner} />
      {content === 'empty' ? (
        <EmptyBoard onAddTask={board.addTask} />
      ) : (
        <FilterBar
          filter={filter}
          tags={board.tags}
          onToggleTag={board.toggleTag}
          onToggleDue={board.toggleDue}
          onOpenPriorities={board.openPriorityFilter}
        />
      )}
      {content === 'noMatches' && (
        <ScrollView contentContainerStyle={styles.noMatches}>
          <EmptyState
            illustration="filter"
            title="No tasks match filters — clear filters."
            action={{ label: 'Clear filters', onPress: board.clearFilter }}
          />
        </ScrollView>
      )}
      {content === 'columns' ? (
        <BoardColumns
          columns={board.columns}
          filter={filter}
          hasDragHint={board.hasDragHint}
          actions={board.cardActions}
          getCardContent={board.getCardContent}
          onAddTask={board.addTask}
          onQuickAdd={board.openQuickAdd}
          onOpenColumnMenu={board.openSortMenu}
          onLoadMoreDone={board.loadMoreDone}
        />
      ) : (
        <BoardControls onQuickAdd={() => board.openQuickAdd('todo')} />
      )}
      {board.completionCount > 0 && <DoneCheck key={board.completionCount} />}

      {board.cardMenu && <CardMenu {...board.cardMenu} />}
      <SortSheet
        isOpen={overlay === 'sort'}
        status={overlayStatus}
        onSort={board.sortTasks}
        onClose={board.closeOverlay}
      />
      <PriorityFilterSheet
        isOpen={overlay === 'priorityFilter'}
        priorities={filter.priorities}
        onToggle={board.togglePriority}
        onClose={board.closeOverlay}
      />
      <QuickAddComposer
        isOpen={overlay === 'quickAdd'}
        status={overlayStatus}
        onClose={board.closeOverlay}
      />
    </Screen>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  noMatches: { flexGrow: 1, paddingBottom: BOTTOM_CONTROLS_HEIGHT },
}));
