import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { SortOrder } from '@/components/Board/BoardSheets';
import { useNow } from '@/components/Clock/ClockContext';
import {
  countDueTasks,
  getVisibleColumns,
  toggleValue,
  type VisibleColumn,
} from '@/domain/boardColumns';
import { type BoardFilter, type DueFilter, EMPTY_FILTER } from '@/domain/boardFilter';
import type { Tag } from '@/domain/tag';
import type { Priority, TaskStatus } from '@/domain/task';
import { selectBoard, selectOpenTasks, selectTags } from '@/store/selectors';
import { loadNextDonePage, sortColumn, updateFilter } from '@/store/thunks/board';

import { type BoardCardsModel, useBoardCards } from './useBoardCards';
import { useAppSelector, useRunThunk } from './useStore';

type BoardOverlay = 'quickAdd' | 'sort' | 'priorityFilter';

interface BoardModel extends BoardCardsModel {
  content: 'empty' | 'noMatches' | 'columns';
  columns: VisibleColumn[];
  dueCounts: Record<DueFilter, number>;
  filter: BoardFilter;
  tags: Tag[];
  hasDragHint: boolean;
  overlay: BoardOverlay | null;
  /** The column that the overlay is for. It outlasts `overlay`, through the closing animation. */
  overlayStatus: TaskStatus;
  openQuickAdd: (status: TaskStatus) => void;
  openSortMenu: (status: TaskStatus) => void;
  openPriorityFilter: () => void;
  closeOverlay: () => void;
  openSearch: () => void;
  addTask: (status: TaskStatus) => void;
  sortTasks: (status: TaskStatus, order: SortOrder) => void;
  loadMoreDone: () => void;
  toggleTag: (tagId: string) => void;
  togglePriority: (priority: Priority) => void;
  toggleDue: (due: DueFilter) => void;
  clearFilter: () => void;
}

export function useBoard(): BoardModel {
  const navigation = useNavigation();
  const runThunk = useRunThunk();
  const now = useNow();
  const cards = useBoardCards();
  const board = useAppSelector(selectBoard);
  const openTasks = useAppSelector(selectOpenTasks);
  const tags = useAppSelector(selectTags);
  const hasSeenDragHint = useAppSelector((state) => state.settings.hasSeenDragHint);
  const [overlay, setOverlay] = useState<BoardOverlay | null>(null);
  const [overlayStatus, setOverlayStatus] = useState<TaskStatus>('todo');

  const columns = getVisibleColumns(board, now);
  const hasTasks = openTasks.length + board.doneTotalCount > 0;
  const hasMatches = columns.some(({ taskCount }) => taskCount > 0);
  const emptyContent = hasTasks ? 'noMatches' : 'empty';

  const openColumnOverlay = (nextOverlay: BoardOverlay, status: TaskStatus): void => {
    setOverlay(nextOverlay);
    setOverlayStatus(status);
  };
  const patchFilter = (getChanges: (filter: BoardFilter) => Partial<BoardFilter>): void =>
    void runThunk(updateFilter((filter) => ({ ...filter, ...getChanges(filter) })));

  return {
    ...cards,
    content: hasMatches ? 'columns' : emptyContent,
    columns,
    dueCounts: countDueTasks(openTasks, now),
    filter: board.filter,
    tags,
    hasDragHint: !hasSeenDragHint,
    overlay,
    overlayStatus,
    openQuickAdd: (status) => openColumnOverlay('quickAdd', status),
    openSortMenu: (status) => openColumnOverlay('sort', status),
    openPriorityFilter: () => setOverlay('priorityFilter'),
    closeOverlay: () => setOverlay(null),
    openSearch: () => navigation.navigate('Search'),
    addTask: (status) => navigation.navigate('TaskEditor', { draft: { status } }),
    sortTasks: (status, order) => void runThunk(sortColumn(status, order)),
    loadMoreDone: () => void runThunk(loadNextDonePage()),
    toggleTag: (tagId) => patchFilter(({ tagIds }) => ({ tagIds: toggleValue(tagIds, tagId) })),
    togglePriority: (priority) =>
      patchFilter(({ priorities }) => ({ priorities: toggleValue(priorities, priority) })),
    toggleDue: (due) => patchFilter((filter) => ({ due: filter.due === due ? null : due })),
    clearFilter: () => patchFilter(() => EMPTY_FILTER),
  };
}
