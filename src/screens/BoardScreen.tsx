import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { CardButton } from '@/components/Board/CardButton';
import { ColumnHeader } from '@/components/Board/ColumnHeader';
import { EmptyBoard } from '@/components/Board/EmptyBoard';
import { FilterBar } from '@/components/Board/FilterBar';
import { IconButton, LargeHeader, Screen } from '@/components/ui';
import { getBoardLayout } from '@/domain/boardLayout';
import { useBoard } from '@/hooks/useBoard';
import { useTheme } from '@/theme';

import { QuickAddComposer } from './QuickAddComposer';
import { ReminderBanner } from './ReminderBanner';

export function BoardScreen(): ReactNode {
  const board = useBoard();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const layout = getBoardLayout(width, width < 768);
  const search = (
    <IconButton icon="search" label="Search" variant="tinted" onPress={board.openSearch} />
  );

  return (
    <Screen
      isFullWidth
      isKeyboardAvoiding={false}
      header={<LargeHeader title="Board" actions={search} />}
    >
      <ReminderBanner style={{ marginHorizontal: 16, marginBottom: 8 }} />
      {board.hasTasks ? (
        <>
          <FilterBar
            filter={board.filter}
            tags={board.tags}
            onToggleTag={board.toggleTag}
            onOpenPriorities={board.clearFilter}
            onClear={board.clearFilter}
          />
          <ScrollView
            horizontal
            snapToOffsets={layout.snapOffsets}
            contentContainerStyle={{ gap: 10, paddingHorizontal: 16 }}
          >
            {board.columns.map(({ status, tasks, taskCount }) => (
              <View
                key={status}
                testID={`column-${status}`}
                style={{
                  width: layout.columnWidth,
                  borderRadius: 16,
                  backgroundColor: colors.column,
                }}
              >
                <ColumnHeader
                  status={status}
                  taskCount={taskCount}
                  isStacked={false}
                  onAddTask={board.addTask}
                  onOpenMenu={board.addTask}
                />
                <FlashList
                  data={tasks}
                  keyExtractor={(task) => task.id}
                  renderItem={({ item }) => (
                    <CardButton {...board.getCardContent(item)} onOpen={board.openTask} />
                  )}
                />
              </View>
            ))}
          </ScrollView>
        </>
      ) : (
        <EmptyBoard onAddTask={board.addTask} />
      )}
      <IconButton
        icon="add"
        label="Quick add"
        variant="primary"
        size={56}
        onPress={() => board.setIsQuickAddOpen(true)}
        style={{ position: 'absolute', right: 16, bottom: 12 }}
      />
      <QuickAddComposer
        isOpen={board.isQuickAddOpen}
        status="todo"
        onClose={() => board.setIsQuickAddOpen(false)}
      />
    </Screen>
  );
}
