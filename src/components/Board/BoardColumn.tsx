import { FlashList } from '@shopify/flash-list';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedScrollHandler } from 'react-native-reanimated';

import { Text } from '@/components/ui';
import { BOTTOM_CONTROLS_HEIGHT } from '@/constants/layout';
import type { VisibleColumn } from '@/domain/boardColumns';
import { type Task, TASK_STATUSES, type TaskStatus } from '@/domain/task';
import { applyOpacity, createStyleHook, useTheme } from '@/theme';

import type { CardActions } from './cardActions';
import { CardButton } from './CardButton';
import { CardCell } from './CardCell';
import type { CardContent } from './cardContent';
import { ColumnContext } from './ColumnContext';
import { ColumnHeader } from './ColumnHeader';
import { LIST_BOTTOM_PADDING, measureColumnRows } from './columnRows';
import { DragHint } from './drag/DragHint';
import type { DragState } from './drag/dragState';
import { DropOutline, DropPlaceholder } from './drag/DropIndicators';
import type { BoardViewport, ColumnViewport } from './useBoardViewport';
import { useEnteringTasks } from './useEnteringTasks';

const AnimatedTaskList = Animated.createAnimatedComponent(FlashList<Task>);

const MIN_SINGLE_ROW_HEADER_WIDTH = 240;
const DRAW_DISTANCE = 250;
const MAX_SPARE_CELL_COUNT = 3;

/** FlashList's default pins the first visible card, which hides a card that is added above it. */
const UNPINNED_CONTENT = { disabled: true };

const EMPTY_MESSAGES: Record<TaskStatus, string> = {
  todo: 'Nothing to do.\nTap + to add a task.',
  in_progress: 'Drag a card here\nwhen you start on it.',
  blocked: 'Nothing is blocked.',
  done: 'Drag a card here\nwhen it’s finished.',
};

/** The props that every column shares. */
export interface ColumnOptions {
  isFiltered: boolean;
  actions: CardActions;
  getCardContent: (task: Task) => CardContent;
  onAddTask: (status: TaskStatus) => void;
  onOpenColumnMenu: (status: TaskStatus) => void;
  onLoadMoreDone: () => void;
}

interface BoardColumnProps extends VisibleColumn, ColumnOptions {
  board: BoardViewport;
  viewport: ColumnViewport;
  drag: DragState;
  draggedTaskId: string | null;
  /** Only a column that the user can scroll renders cards beyond its viewport. */
  isInView: boolean;
  hasDragHint: boolean;
}

const getTaskId = (task: Task): string => task.id;

export function BoardColumn({
  status,
  tasks,
  taskCount,
  board,
  viewport,
  drag,
  draggedTaskId,
  isInView,
  hasDragHint,
  isFiltered,
  actions,
  getCardContent,
  onAddTask,
  onOpenColumnMenu,
  onLoadMoreDone,
}: BoardColumnProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { enteringTaskIds, clearEnteringTasks } = useEnteringTasks(tasks);
  const { listRef, rows, scrollY } = viewport;
  const scrollHandler = useAnimatedScrollHandler((event) => scrollY.set(event.contentOffset.y));
  const { columnWidth } = board.layout;

  const isDragging = draggedTaskId !== null;
  const context = {
    columnIndex: TASK_STATUSES.indexOf(status),
    tasks,
    enteringTaskIds,
    drag,
    isDragging,
    draggedIndex: isDragging ? tasks.findIndex((task) => task.id === draggedTaskId) : -1,
  };

  function handleListLayout(): void {
    if (listRef.current) rows.set(measureColumnRows(listRef.current, tasks));
    if (enteringTaskIds.size > 0) clearEnteringTasks();
  }

  return (
    <ColumnContext value={context}>
      <View testID={`column-${status}`} style={[styles.column, { width: columnWidth }]}>
        <ColumnHeader
          status={status}
          taskCount={taskCount}
          isStacked={columnWidth < MIN_SINGLE_ROW_HEADER_WIDTH}
          onAddTask={onAddTask}
          onOpenMenu={onOpenColumnMenu}
        />
        <View
          testID="column-body"
          onLayout={({ nativeEvent }) => board.listTop.set(nativeEvent.layout.y)}
          style={styles.body}
        >
          {tasks.length === 0 && (
            <Text variant="label" color="textSecondary" align="center" style={styles.emptyMessage}>
              {isFiltered ? 'No matching tasks here.' : EMPTY_MESSAGES[status]}
            </Text>
          )}
          <AnimatedTaskList
            ref={listRef}
            testID={`card-list-${status}`}
            data={tasks}
            keyExtractor={getTaskId}
            renderItem={({ item }) => <CardButton {...getCardContent(item)} actions={actions} />}
            CellRendererComponent={CardCell}
            ListHeaderComponent={DropPlaceholder}
            ListFooterComponent={
              hasDragHint && !isDragging ? <DragHint onDismiss={actions.dismissDragHint} /> : null
            }
            drawDistance={isInView ? DRAW_DISTANCE : 0}
            maxItemsInRecyclePool={MAX_SPARE_CELL_COUNT}
            maintainVisibleContentPosition={UNPINNED_CONTENT}
            onScroll={scrollHandler}
            onCommitLayoutEffect={handleListLayout}
            onEndReached={status === 'done' ? onLoadMoreDone : undefined}
            onEndReachedThreshold={1}
            scrollsToTop={isInView}
            showsVerticalScrollIndicator={false}
            contentContainerStyle={styles.listContent}
          />
          {board.layout.isPaged && (
            <LinearGradient
              colors={[applyOpacity(colors.column, 0), colors.column]}
              locations={[0, 0.6]}
              style={styles.fade}
            />
          )}
        </View>
        <DropOutline />
      </View>
    </ColumnContext>
  );
}

const useStyles = createStyleHook(({ colors, radius, spacing }) => ({
  column: {
    overflow: 'hidden',
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
    backgroundColor: colors.column,
  },
  body: { flex: 1, overflow: 'hidden' },
  listContent: { paddingBottom: LIST_BOTTOM_PADDING },
  emptyMessage: { position: 'absolute', top: spacing.xl, left: spacing.lg, right: spacing.lg },
  fade: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: BOTTOM_CONTROLS_HEIGHT + spacing.lg,
    pointerEvents: 'none',
  },
}));
