import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES } from '@/constants/theme';
import type { VisibleColumn } from '@/domain/boardColumns';
import { type BoardFilter, isFilterActive } from '@/domain/boardFilter';
import { BOARD_MARGIN, COLUMN_GAP, getBoardLayout } from '@/domain/boardLayout';
import { TASK_STATUSES, type TaskStatus } from '@/domain/task';
import { createStyleHook } from '@/theme';

import { BoardColumn, type ColumnOptions } from './BoardColumn';
import { BoardControls } from './BoardControls';
import { ColumnPager } from './ColumnPager';
import { DragOverlay } from './drag/DragOverlay';
import { DropDock } from './drag/DropDock';
import { useCardDrag } from './drag/useCardDrag';
import { useBoardScrolling } from './useBoardScrolling';
import { useBoardViewport } from './useBoardViewport';

interface BoardColumnsProps extends Omit<ColumnOptions, 'isFiltered'> {
  columns: VisibleColumn[];
  filter: BoardFilter;
  hasDragHint: boolean;
  onQuickAdd: (status: TaskStatus) => void;
}

/** The four columns with their drag, pager and add button. */
export function BoardColumns({
  columns,
  filter,
  hasDragHint,
  onQuickAdd,
  ...options
}: BoardColumnsProps): ReactNode {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const viewport = useBoardViewport(
    getBoardLayout(width - left - right, width < SIZES.tabletBreakpoint),
  );
  const firstFilledIndex = columns.findIndex(({ tasks }) => tasks.length > 0);
  // The board opens on the first column with unfinished work, so that a first task is in view.
  const initialPageIndex =
    columns[firstFilledIndex]?.status === 'done' ? 0 : Math.max(firstFilledIndex, 0);
  const { pageIndex, pagePosition, scrollHandler, showColumn, realignPage } = useBoardScrolling(
    viewport,
    filter,
    initialPageIndex,
  );
  const { gesture, drag, draggedTaskId } = useCardDrag(viewport, options.actions);
  const { scrollRef, height } = viewport;
  const { isPaged, snapOffsets } = viewport.layout;

  const isDragging = draggedTaskId !== null;
  const draggedTask =
    isDragging && columns.flatMap(({ tasks }) => tasks).find((task) => task.id === draggedTaskId);

  return (
    <View
      testID="board"
      onLayout={({ nativeEvent }) => height.set(nativeEvent.layout.height)}
      style={styles.fill}
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.fill}>
          <Animated.ScrollView
            ref={scrollRef}
            testID="board-scroll"
            horizontal
            scrollEnabled={isPaged}
            scrollsToTop={false}
            snapToOffsets={snapOffsets}
            decelerationRate="fast"
            disableIntervalMomentum
            showsHorizontalScrollIndicator={false}
            onScroll={scrollHandler}
            onContentSizeChange={realignPage}
            contentContainerStyle={styles.columns}
          >
            {columns.map((column, columnIndex) => {
              const columnViewport = viewport.columns[columnIndex];
              return (
                columnViewport && (
                  <BoardColumn
                    key={column.status}
                    {...column}
                    {...options}
                    board={viewport}
                    viewport={columnViewport}
                    drag={drag}
                    draggedTaskId={draggedTaskId}
                    isFiltered={isFilterActive(filter)}
                    isInView={!isPaged || columnIndex === pageIndex}
                    hasDragHint={hasDragHint && columnIndex === firstFilledIndex}
                  />
                )
              );
            })}
          </Animated.ScrollView>
        </View>
      </GestureDetector>
      <BoardControls
        isHidden={isDragging}
        onQuickAdd={() => onQuickAdd(TASK_STATUSES[pageIndex] ?? 'todo')}
      >
        {isPaged && (
          <ColumnPager
            columns={columns}
            position={pagePosition}
            selectedIndex={pageIndex}
            onSelect={showColumn}
          />
        )}
      </BoardControls>
      {draggedTask && (
        <DragOverlay
          content={options.getCardContent(draggedTask)}
          viewport={viewport}
          drag={drag}
        />
      )}
      {isDragging && isPaged && <DropDock dockIndex={drag.dockIndex} />}
    </View>
  );
}

const useStyles = createStyleHook(() => ({
  fill: { flex: 1 },
  columns: { gap: COLUMN_GAP, paddingHorizontal: BOARD_MARGIN },
}));
